import {calculateDistance, isOffSite} from '@trapline/domain';
import {expect, test} from 'vitest';

test.each([
  ['along a meridian', {lat: 25, lng: 55}, {lat: 26, lng: 55}],
  ['across the antimeridian', {lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}],
])('calculateDistance returns 111,195 m for one degree %s', (_, from, to) => {
  expect(calculateDistance(from, to)).toBeCloseTo(111195, 0);
});

test.each([
  [250, 0, false],
  [251, 0, true],
  [400, 150, false],
  [401, 150, true],
])(
  'isOffSite at %d m with accuracy %d m returns %s',
  (distanceM, accuracyM, expected) => {
    expect(isOffSite({distanceM, accuracyM})).toBe(expected);
  },
);
