/**
 * Returns `services` for one launch of the app on the phone `fakes`. After
 * `kill`, their storage and HTTP calls never settle, so code that was running
 * can change nothing that the next launch reads.
 */
export function startAppProcess({services, controls}) {
  let isKilled = false;

  async function haltIfKilled() {
    if (isKilled) {
      await new Promise(() => {});
    }
  }

  function guardFunction(serviceFunction) {
    return (...args) =>
      isKilled
        ? haltIfKilled()
        : serviceFunction(...args).finally(haltIfKilled);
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
    kill() {
      isKilled = true;
      controls.network.dropConnections();
    },
  };
}
