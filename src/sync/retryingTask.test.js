import {createRetryingTask} from './retryingTask';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** `runTimes` collects the start of each pass, in seconds. */
function createRecordingTask(runPass) {
  const abortController = new AbortController();
  const runTimes = [];
  const task = createRetryingTask(async () => {
    runTimes.push(Date.now() / 1000);
    return runPass();
  }, abortController.signal);
  return {...task, runTimes, abortController};
}

function failPass() {
  return {shouldRetry: true};
}

function completePass() {
  return {shouldRetry: false};
}

test('doubles the delay from 1 s up to 30 s while the passes fail', async () => {
  const {runNow, runTimes} = createRecordingTask(failPass);

  await runNow();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(runTimes).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('schedules nothing after a successful pass', async () => {
  const {runNow} = createRecordingTask(completePass);

  await runNow();

  expect(jest.getTimerCount()).toBe(0);
});

test('replaces the pending retry and restarts the backoff on runNow', async () => {
  const {runNow, runTimes} = createRecordingTask(failPass);
  await runNow();
  await jest.advanceTimersByTimeAsync(10_000);

  await runNow();
  await jest.advanceTimersByTimeAsync(6000);

  expect(runTimes).toEqual([0, 1, 3, 7, 10, 11, 13]);
});

test('logs and retries a pass that rejects', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {runNow, runTimes} = createRecordingTask(() =>
    Promise.reject(new TypeError('entry is undefined')),
  );

  await runNow();
  await jest.advanceTimersByTimeAsync(3000);

  expect(runTimes).toEqual([0, 1, 3]);
  expect(logError).toHaveBeenCalledTimes(3);
});

test('backs off when scheduleRetry follows each successful pass', async () => {
  const {runNow, scheduleRetry, runTimes} = createRecordingTask(completePass);
  await runNow();

  for (let index = 0; index < 4; index += 1) {
    scheduleRetry();
    await jest.runOnlyPendingTimersAsync();
  }

  expect(runTimes).toEqual([0, 1, 3, 7, 15]);
});

test('restarts the backoff 30 s after a successful pass', async () => {
  const {scheduleRetry, runTimes} = createRecordingTask(completePass);
  scheduleRetry();
  await jest.advanceTimersByTimeAsync(31_000);

  scheduleRetry();
  await jest.runOnlyPendingTimersAsync();

  expect(runTimes).toEqual([1, 32]);
});

test('runs nothing after the signal aborts', async () => {
  const {runNow, runTimes, abortController} = createRecordingTask(failPass);
  await runNow();

  abortController.abort();
  await runNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimes).toEqual([0]);
});
