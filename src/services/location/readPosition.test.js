import {readPosition} from './readPosition';

function createSuccessResponse(accuracy) {
  return onSuccess =>
    onSuccess({coords: {latitude: 25.2, longitude: 55.3, accuracy}});
}

function reportTimeout(_onSuccess, onError) {
  onError({code: 3, message: 'Location request timed out'});
}

afterEach(() => {
  jest.useRealTimers();
});

test('returns the first position when high accuracy succeeds', async () => {
  const getCurrentPosition = jest.fn(createSuccessResponse(8));

  const position = await readPosition({getCurrentPosition});

  expect(position).toEqual({lat: 25.2, lng: 55.3, accuracyM: 8});
  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('falls back to low accuracy when high accuracy fails', async () => {
  const getCurrentPosition = jest
    .fn(createSuccessResponse(900))
    .mockImplementationOnce(reportTimeout);

  const position = await readPosition({getCurrentPosition});

  expect(position.accuracyM).toBe(900);
  expect(
    getCurrentPosition.mock.calls.map(call => call[2].enableHighAccuracy),
  ).toEqual([true, false]);
});

test('returns null when both requests fail', async () => {
  expect(await readPosition({getCurrentPosition: reportTimeout})).toBeNull();
});

test('returns null when the provider calls neither callback', async () => {
  jest.useFakeTimers();

  const position = readPosition({getCurrentPosition: jest.fn()});
  await jest.runAllTimersAsync();

  expect(await position).toBeNull();
});
