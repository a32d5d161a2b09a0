/**
 * Wraps an async function so that its runs never overlap. Calls made during a
 * run share one further run, so each caller's promise settles with a run that
 * started after its call.
 */
export function createSerialTask(runTask) {
  let currentRun = Promise.resolve();
  let nextRun = null;

  function startNextRun() {
    nextRun = null;
    currentRun = runTask();
    return currentRun;
  }

  return function requestRun() {
    nextRun ??= currentRun.then(startNextRun, startNextRun);
    return nextRun;
  };
}
