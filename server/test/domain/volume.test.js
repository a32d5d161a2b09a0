import {
  calculateDiscrepancy,
  exceedsVolume,
  getMaxTrapVolume,
  hasValidPrecision,
  parseLitres,
  sumLitres,
} from '@trapline/domain';
import {describe, expect, test} from 'vitest';

describe('parseLitres', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 450 ', 450],
    ['٤٥٠', 450],
    ['۴۵۰', 450],
    ['١٢٫٥', 12.5],
    ['.5', 0.5],
    ['12.50', 12.5],
    ['1000000', 1000000],
  ])('reads "%s" as %d', (text, litres) => {
    expect(parseLitres(text)).toEqual({litres});
  });

  test.each([
    [' ', 'required'],
    ['1,200', 'thousands_separator'],
    ['1.200', 'thousands_separator'],
    ['1 200', 'thousands_separator'],
    ['١٬٢٠٠', 'thousands_separator'],
    ['1e3', 'not_a_number'],
    ['12abc', 'not_a_number'],
    ['-5', 'not_a_number'],
    ['12.55', 'too_many_decimals'],
    ['0', 'not_positive'],
    ['1000000.1', 'too_large'],
  ])('refuses "%s" with %s', (text, error) => {
    expect(parseLitres(text)).toEqual({error});
  });
});

test('sumLitres adds without floating-point error', () => {
  expect(sumLitres([0.1, 0.2])).toBe(0.3);
});

test.each([
  [1000.3, true],
  [400, true],
  [400.05, false],
])('hasValidPrecision(%d) returns %s', (litres, expected) => {
  expect(hasValidPrecision(litres)).toBe(expected);
});

test.each([
  [36, 43.2],
  [500, 600],
])('getMaxTrapVolume(%d) returns %d', (capacityL, expected) => {
  expect(getMaxTrapVolume(capacityL)).toBe(expected);
});

test.each([
  [500, false],
  [500.1, true],
])('exceedsVolume(%d, 500) returns %s', (volumeL, expected) => {
  expect(exceedsVolume(volumeL, 500)).toBe(expected);
});

describe('calculateDiscrepancy for 1,200 L declared', () => {
  test.each([
    [1079.9, true],
    [1080, false],
    [1320, false],
    [1320.1, true],
  ])('gives %d L measured isFlagged %s', (measuredL, isFlagged) => {
    expect(calculateDiscrepancy({declaredL: 1200, measuredL})).toMatchObject({
      isFlagged,
    });
  });

  test('returns a negative percent for a lower measurement', () => {
    expect(
      calculateDiscrepancy({declaredL: 1200, measuredL: 900}).percent,
    ).toBe(-25);
  });
});
