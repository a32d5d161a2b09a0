/** Starts `sendRequest(index)` `count` times at once and returns the responses. */
export function sendInParallel(count, sendRequest) {
  return Promise.all(
    Array.from({length: count}, (_, index) => sendRequest(index)),
  );
}

/** Returns the number of responses for each HTTP status. */
export function countStatuses(responses) {
  const countByStatus = {};
  for (const {status} of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
