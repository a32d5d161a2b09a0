import {expect, test} from 'vitest';
import {getDayRange} from '../../src/time.js';

test.each([
  ['2025-03-30', 'Europe/Madrid', '2025-03-29T23:00Z', '2025-03-30T22:00Z'],
  ['2025-10-26', 'Europe/Madrid', '2025-10-25T22:00Z', '2025-10-26T23:00Z'],
  ['2025-09-07', 'America/Santiago', '2025-09-07T04:00Z', '2025-09-08T03:00Z'],
])(
  'getDayRange follows the clock change on %s in %s',
  (date, timeZone, start, end) => {
    expect(getDayRange(date, timeZone)).toEqual({
      start: new Date(start),
      end: new Date(end),
    });
  },
);
