import {createTagReader} from './tagReader';

const TAG_RESULT = {status: 'read', tagId: '04A23B1C'};

/** By default a native request stays pending until it is cancelled. */
function createReader() {
  let resolveRequest = () => {};
  const requestTag = jest.fn(
    () =>
      new Promise(resolve => {
        resolveRequest = resolve;
      }),
  );
  const cancelRequest = jest.fn(async () =>
    resolveRequest({status: 'cancelled'}),
  );
  const readTag = createTagReader({requestTag, cancelRequest});

  function startScan() {
    const controller = new AbortController();
    const result = readTag({
      prompt: 'Hold near the tag',
      signal: controller.signal,
    });
    return {result, controller};
  }

  return {requestTag, cancelRequest, startScan};
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('returns the tag and closes the request after a read', async () => {
  const {requestTag, cancelRequest, startScan} = createReader();
  requestTag.mockResolvedValue(TAG_RESULT);

  expect(await startScan().result).toEqual(TAG_RESULT);
  expect(cancelRequest).toHaveBeenCalledTimes(1);
});

test('reports a timeout and closes the request after 60 s', async () => {
  const {cancelRequest, startScan} = createReader();
  const {result} = startScan();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toEqual({status: 'timeout'});
  expect(cancelRequest).toHaveBeenCalled();
});

test('reports a cancellation and closes the request on abort', async () => {
  const {cancelRequest, startScan} = createReader();
  const {result, controller} = startScan();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toEqual({status: 'cancelled'});
  expect(cancelRequest).toHaveBeenCalled();
});

test('opens no request when aborted before the scan starts', async () => {
  const {requestTag, startScan} = createReader();
  const {result, controller} = startScan();

  controller.abort();

  expect(await result).toEqual({status: 'cancelled'});
  expect(requestTag).not.toHaveBeenCalled();
});

test('cancels again when the first cancellation has no effect', async () => {
  const {requestTag, cancelRequest, startScan} = createReader();
  cancelRequest.mockResolvedValueOnce();
  const {controller} = startScan();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await requestTag.mock.results[0].value).toEqual({status: 'cancelled'});
});

test.each([
  [999, 1],
  [1000, 2],
])(
  'after %i ms of a 1000 ms cancellation, has opened %i of two requests',
  async (elapsedMs, expectedCount) => {
    const {requestTag, cancelRequest, startScan} = createReader();
    requestTag.mockResolvedValue(TAG_RESULT);
    cancelRequest.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 1000)),
    );

    startScan();
    startScan();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(requestTag).toHaveBeenCalledTimes(expectedCount);
  },
);
