import {
  isBlank,
  normalizeIdentifier,
  normalizeUsername,
} from '@trapline/domain';
import {expect, test} from 'vitest';

test.each([
  [undefined, true],
  [null, true],
  [' \t\n\u00a0', true],
  [' a ', false],
])('isBlank(%j) returns %s', (text, expected) => {
  expect(isBlank(text)).toBe(expected);
});

test.each([
  ['case', 'k48213', 'K48213'],
  ['accents', 'Café', 'CAFE'],
  ['separators', '04:a2-3f 9b', '04A23F9B'],
  ['digit script', 'K ٤٨٢١٣', 'K48213'],
  ['Arabic vowel marks and tatweel', 'مَطْعَـم', 'مطعم'],
])('normalizeIdentifier ignores %s', (_, text, expected) => {
  expect(normalizeIdentifier(text)).toBe(expected);
});

test('normalizeUsername removes case and outer spaces', () => {
  expect(normalizeUsername('  Dana.Driver ')).toBe('dana.driver');
});
