import {
  addDays,
  isOnDate,
  isRequestLate,
  isTicketStale,
  toApiTimestamp,
  toCalendarDate,
} from './dates';

describe('isRequestLate', () => {
  test.each([
    ['assigned', '2027-01-08T08:30:00.000Z', false],
    ['assigned', '2027-01-08T08:30:00.001Z', true],
    ['in_progress', '2027-01-08T12:00:00.000Z', false],
    ['cancelled', '2027-01-08T12:00:00.000Z', false],
  ])(
    'for status %s, scheduled at 08:00, at %s is %s',
    (status, now, expected) => {
      const request = {status, scheduledAt: '2027-01-08T08:00:00.000Z'};

      expect(isRequestLate(request, Date.parse(now))).toBe(expected);
    },
  );
});

describe('isTicketStale', () => {
  test.each([
    ['pending', '2027-01-09T08:00:00.000Z', false],
    ['pending', '2027-01-09T08:00:00.001Z', true],
    ['approved', '2027-01-12T08:00:00.000Z', false],
    ['rejected', '2027-01-12T08:00:00.000Z', false],
  ])(
    'for status %s, created on 8 January at 08:00, at %s is %s',
    (status, now, expected) => {
      const ticket = {status, createdAt: '2027-01-08T08:00:00.000Z'};

      expect(isTicketStale(ticket, Date.parse(now))).toBe(expected);
    },
  );
});

describe('addDays', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-10', 30, '2027-04-09'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('toCalendarDate', () => {
  test.each(['2027-01-08T00:00:00.000', '2027-01-08T23:59:59.999'])(
    'returns the local day at the local time %s',
    localTime => {
      expect(toCalendarDate(Date.parse(localTime))).toBe('2027-01-08');
    },
  );
});

describe('isOnDate', () => {
  test('is false for a null time', () => {
    expect(isOnDate(null, '2027-01-08')).toBe(false);
  });
});

describe('toApiTimestamp', () => {
  test('keeps the instant to the millisecond', () => {
    const time = Date.parse('2027-01-08T08:00:00.123Z');

    expect(Date.parse(toApiTimestamp(time))).toBe(time);
  });
});
