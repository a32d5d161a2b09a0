import {createSerialTask} from '../utils/serialTask';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/**
 * Wraps `runPass` so that its runs never overlap, and runs it again with
 * exponential backoff for as long as it rejects or resolves with
 * `{shouldRetry: true}`. `runNow` restarts the backoff and never rejects.
 *
 * @param {() => Promise<{shouldRetry: boolean}>} runPass
 * @param {AbortSignal} signal Stops the task permanently.
 */
export function createRetryingTask(runPass, signal) {
  let timerId = null;
  let delayMs = INITIAL_DELAY_MS;
  // A success does not end the backoff at once, because a successful pass can
  // start the call whose failure leads to the next scheduleRetry.
  let backoffExpiresAt = Infinity;

  function cancelRetry() {
    clearTimeout(timerId);
    timerId = null;
  }

  function scheduleRetry() {
    if (timerId !== null || signal.aborted) {
      return;
    }
    if (Date.now() >= backoffExpiresAt) {
      delayMs = INITIAL_DELAY_MS;
    }
    backoffExpiresAt = Infinity;
    timerId = setTimeout(requestRun, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }

  const requestRun = createSerialTask(async () => {
    cancelRetry();
    if (signal.aborted) {
      return;
    }
    const {shouldRetry} = await runPass().catch(error => {
      console.error('A sync pass rejected', error);
      return {shouldRetry: true};
    });
    if (shouldRetry) {
      scheduleRetry();
    } else {
      backoffExpiresAt = Date.now() + MAX_DELAY_MS;
    }
  });

  function runNow() {
    delayMs = INITIAL_DELAY_MS;
    return requestRun();
  }

  signal.addEventListener('abort', cancelRetry);
  return {runNow, scheduleRetry};
}
