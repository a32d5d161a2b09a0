import {
  deriveRequestStatus,
  getTrapDueTime,
  getTrapStatus,
  MS_PER_DAY,
} from '@trapline/domain';
import {expect, test} from 'vitest';

test.each([
  ['ok', 'exactly 7 days are left', 23 * MS_PER_DAY],
  ['due', '1 ms under 7 days is left', 23 * MS_PER_DAY + 1],
  ['due', 'the interval ends now', 30 * MS_PER_DAY],
  ['overdue', 'the interval ended 1 ms ago', 30 * MS_PER_DAY + 1],
])('getTrapStatus returns %s when %s', (expected, _, nowMs) => {
  expect(getTrapStatus(getTrapDueTime(0, 30), nowMs)).toBe(expected);
});

test('getTrapStatus returns overdue for a trap that was never cleaned', () => {
  expect(getTrapStatus(getTrapDueTime(null, 30), 0)).toBe('overdue');
});

test.each([
  ['assigned', 0, 'assigned'],
  ['assigned', 1, 'in_progress'],
  ['in_progress', 2, 'collected'],
  ['cancelled', 2, 'cancelled'],
  ['discharged', 2, 'discharged'],
])(
  'deriveRequestStatus maps %s with %d of 2 jobs to %s',
  (status, jobCount, expected) => {
    expect(deriveRequestStatus({status, trapCount: 2, jobCount})).toBe(
      expected,
    );
  },
);
