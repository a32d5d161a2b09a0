// Equal to the iOS session limit. Android has none.
const SCAN_TIMEOUT_MS = 60_000;

// Opening a request takes up to four native calls, and a cancellation that
// arrives before the last one has no effect.
const MAX_CANCEL_ATTEMPTS = 6;

/**
 * Adds a timeout, abort and mutual exclusion to a native tag request. A read
 * resolves at once; the next one starts after the native request has closed.
 *
 * @param {object} native Neither function rejects.
 * @param {(prompt: string) => Promise<object>} native.requestTag
 * @param {() => Promise<void>} native.cancelRequest
 * @returns {import('../types').NfcService['readTag']}
 */
export function createTagReader({requestTag, cancelRequest}) {
  let previousScan = Promise.resolve();

  async function scanTag({prompt, signal}, onResult) {
    if (signal.aborted) {
      onResult({status: 'cancelled'});
      return;
    }

    let isPending = true;
    const request = requestTag(prompt).finally(() => {
      isPending = false;
    });
    onResult(await waitForResult(request, signal));

    let attemptCount = 0;
    do {
      await cancelRequest();
      attemptCount += 1;
    } while (isPending && attemptCount < MAX_CANCEL_ATTEMPTS);
  }

  return options =>
    new Promise(resolve => {
      previousScan = previousScan.then(() => scanTag(options, resolve));
    });
}

function waitForResult(request, signal) {
  let timer;
  return new Promise(resolve => {
    timer = setTimeout(() => resolve({status: 'timeout'}), SCAN_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve({status: 'cancelled'}));
    request.then(resolve);
  }).finally(() => clearTimeout(timer));
}
