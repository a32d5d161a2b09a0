/**
 * Returns `services` for one launch of the app on the phone `fakes`. After
 * `killProcess`, their storage and HTTP calls never settle, so code that was running
 * can change nothing that the next launch reads.
 *
 * The start and the end of each storage or HTTP call is one step.
 * `scheduleKill(stepCount)` lets that many steps pass and kills at the next.
 */
export function startAppProcess({services, controls}) {
  let isKilled = false;
  let remainingStepCount = Infinity;
  let reportExit;
  const exit = new Promise(resolve => {
    reportExit = resolve;
  });

  function killProcess() {
    isKilled = true;
    controls.network.dropConnections();
    reportExit();
  }

  /** Returns false when the process is killed before this step. */
  function takeStep() {
    if (remainingStepCount === 0 && !isKilled) {
      killProcess();
    }
    remainingStepCount -= 1;
    return !isKilled;
  }

  function haltCaller() {
    return new Promise(() => {});
  }

  function guardFunction(serviceFunction) {
    return (...args) =>
      takeStep()
        ? serviceFunction(...args).finally(() => takeStep() || haltCaller())
        : haltCaller();
  }

  function guardService(service) {
    return Object.fromEntries(
      Object.entries(service).map(([name, serviceFunction]) => [
        name,
        guardFunction(serviceFunction),
      ]),
    );
  }

  const {getPhotoUri, ...asyncPhotoFiles} = services.photoFiles;
  controls.locale.applyRtlLayout();

  return {
    services: {
      ...services,
      httpAdapter: guardFunction(services.httpAdapter),
      storage: guardService(services.storage),
      tokenStorage: guardService(services.tokenStorage),
      photoFiles: {getPhotoUri, ...guardService(asyncPhotoFiles)},
    },
    exit,
    killProcess,
    isKilled: () => isKilled,
    scheduleKill(stepCount) {
      remainingStepCount = stepCount;
    },
  };
}
