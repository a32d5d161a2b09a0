import {createSerialTask} from '../utils/serialTask';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/**
 * Wraps `runPass` so that its runs never overlap, and runs it again with
 * exponential backoff for as long as it resolves with `{shouldRetry: true}`.
 *
 * @param {() => Promise<{shouldRetry: boolean}>} runPass
 * @param {AbortSignal} signal Stops the task permanently.
 */
export function createRetryingTask(runPass, signal) {
  let timerId = null;
  let delayMs = INITIAL_DELAY_MS;

  function cancelRetry() {
    clearTimeout(timerId);
    timerId = null;
  }

  function scheduleRetry() {
    if (timerId === null && !signal.aborted) {
      timerId = setTimeout(runNow, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    }
  }

  const runNow = createSerialTask(async () => {
    cancelRetry();
    if (signal.aborted) {
      return;
    }
    const {shouldRetry} = await runPass();
    if (shouldRetry) {
      scheduleRetry();
    } else {
      delayMs = INITIAL_DELAY_MS;
    }
  });

  signal.addEventListener('abort', cancelRetry);
  return {runNow, scheduleRetry};
}
