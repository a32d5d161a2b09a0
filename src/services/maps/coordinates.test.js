import {calculateDistance} from '@trapline/domain';

import {getDistinctCoordinates} from './coordinates';

const FOOD_HALL = {lat: 25.2, lng: 55.3};

test('keeps the coordinates of distinct points', () => {
  expect(getDistinctCoordinates([FOOD_HALL, {lat: 25.2, lng: 55.4}])).toEqual([
    {latitude: 25.2, longitude: 55.3},
    {latitude: 25.2, longitude: 55.4},
  ]);
});

test('spreads 20 points at one address between 5 m and 60 m apart', () => {
  const points = getDistinctCoordinates(Array(20).fill(FOOD_HALL)).map(
    ({latitude, longitude}) => ({lat: latitude, lng: longitude}),
  );

  const distances = points.flatMap((from, index) =>
    points.slice(index + 1).map(to => calculateDistance(from, to)),
  );

  expect(Math.min(...distances)).toBeGreaterThan(5);
  expect(Math.max(...distances)).toBeLessThan(60);
});
