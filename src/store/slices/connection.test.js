import {connectionSlice, markServerReachable} from './connection';

test.each([
  ['a phone clock that is an hour ahead', -3_600_000, 200, -3_600_000],
  ['a difference of one minute', 60_000, 200, 0],
  ['a response read after an hour of suspension', -3_600_000, 3_600_200, 0],
  ['a response with no Date header', NaN, 200, 0],
])(
  'derives the clock offset from %s',
  (_, clockOffsetMs, roundTripMs, expectedOffsetMs) => {
    const state = connectionSlice.reducer(
      undefined,
      markServerReachable({clockOffsetMs, roundTripMs}),
    );

    expect(state.clockOffsetMs).toBe(expectedOffsetMs);
  },
);
