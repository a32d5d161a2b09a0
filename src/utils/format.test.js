import {i18n} from '../languages/i18n';
import {
  formatAmount,
  formatCubicMetres,
  formatDate,
  formatDayAndTime,
  formatDistance,
  formatElapsedTime,
  formatLitres,
  formatRecentTime,
  formatTrapSummary,
  joinDetails,
} from './format';

// A timestamp with no UTC offset is local, so the results hold in every time zone.
const NOW = Date.parse('2027-01-08T12:00');

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['2027-01-07T23:59', 'Yesterday,\u00a023:59'],
  ['2027-01-08T00:00', 'Today,\u00a000:00'],
  ['2027-01-09T00:00', 'Tomorrow,\u00a000:00'],
  ['2027-01-11T08:30', '11\u00a0Jan,\u00a008:30'],
  ['2026-01-11T08:30', '11 Jan 2026,\u00a008:30'],
])('formatDayAndTime shows %s as "%s" on 8 January 2027', (time, expected) => {
  expect(formatDayAndTime(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T08:30', '08:30'],
  ['2027-01-07T08:30', 'Yesterday,\u00a008:30'],
])('formatRecentTime shows %s as "%s" on 8 January', (time, expected) => {
  expect(formatRecentTime(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T12:05', '0\u00a0min'],
  ['2027-01-08T11:01', '59\u00a0min'],
  ['2027-01-08T11:00', '1\u00a0h'],
  ['2027-01-07T10:00', '26\u00a0h'],
  ['2027-01-04T12:00', '4 days'],
])(
  'formatElapsedTime shows %s as "%s" at noon on 8 January',
  (time, expected) => {
    expect(formatElapsedTime(time, NOW)).toBe(expected);
  },
);

test.each([
  [254, '250\u00a0m'],
  [994, '990\u00a0m'],
  [995, '1\u00a0km'],
  [1249, '1.2\u00a0km'],
])('formatDistance shows %i metres as "%s"', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test.each([
  ['en', '12,500.5'],
  ['es', '12.500,5'],
  ['ar', '١٢٬٥٠٠٫٥'],
])(
  'formatLitres in "%s" writes the number as %s',
  async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatLitres(12500.5)).toContain(expected);
  },
);

test.each([
  ['en', /^8 Jan 2027$/],
  ['es', /^8 .*ene.* 2027$/],
  ['ar', /^٨ يناير ٢٠٢٧$/],
])(
  'formatDate in "%s" keeps the day of a calendar date',
  async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatDate('2027-01-08')).toMatch(expected);
  },
);

test.each([
  ['150.00', '150.00'],
  ['125.13', '125.13'],
  ['12345.60', '12,345.60'],
])('formatAmount shows "%s" as "%s"', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test('formatCubicMetres keeps a tenth of a litre', () => {
  expect(formatCubicMetres('1.0003')).toBe('1.0003\u00a0m³');
});

test('formatTrapSummary says "Never cleaned" when lastCleanedAt is null', () => {
  expect(formatTrapSummary({capacityL: 500, lastCleanedAt: null}, NOW)).toBe(
    '500\u00a0L · Never cleaned',
  );
});

test('joinDetails leaves out empty parts', () => {
  expect(joinDetails(null, 'Harbour', '', '1003')).toBe('Harbour · 1003');
});
