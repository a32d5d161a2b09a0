import {createSerialTask} from './serialTask';

/** Each run stays pending until the test settles its item of `runs`. */
function createManualTask() {
  const runs = [];
  const requestRun = createSerialTask(
    () => new Promise((resolve, reject) => runs.push({resolve, reject})),
  );
  return {runs, requestRun};
}

function flushMicrotasks() {
  return new Promise(setImmediate);
}

test('shares one run between calls made in the same tick', async () => {
  const {runs, requestRun} = createManualTask();

  requestRun();
  requestRun();
  await flushMicrotasks();

  expect(runs).toHaveLength(1);
});

test('starts no run while another is in progress', async () => {
  const {runs, requestRun} = createManualTask();
  requestRun();
  await flushMicrotasks();

  requestRun();
  await flushMicrotasks();

  expect(runs).toHaveLength(1);
});

test.each(['resolve', 'reject'])(
  'settles calls made during a run with one further run when the first calls %s',
  async settleName => {
    const {runs, requestRun} = createManualTask();
    const firstCall = requestRun();
    await flushMicrotasks();
    const laterCalls = [requestRun(), requestRun()];

    runs[0][settleName]('first');
    await Promise.allSettled([firstCall, flushMicrotasks()]);
    runs[1].resolve('second');

    expect(await Promise.all(laterCalls)).toEqual(['second', 'second']);
    expect(runs).toHaveLength(2);
  },
);

test('rejects the call whose run fails', async () => {
  const requestRun = createSerialTask(() => Promise.reject(new Error('EIO')));

  await expect(requestRun()).rejects.toThrow('EIO');
});
