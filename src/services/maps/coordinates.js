// About 7 m of latitude.
const OFFSET_DEGREES = 0.00006;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** @param {import('../types').Point} point */
export function convertToCoordinate({lat, lng}) {
  return {latitude: lat, longitude: lng};
}

/**
 * Returns one coordinate per point. Points with equal coordinates, such as the
 * kitchens of a food hall, are offset along a spiral so that each can be pressed.
 *
 * @param {import('../types').Point[]} points
 */
export function getDistinctCoordinates(points) {
  const countByPosition = new Map();

  return points.map(({lat, lng}) => {
    const positionKey = `${lat},${lng}`;
    const duplicateIndex = countByPosition.get(positionKey) ?? 0;
    countByPosition.set(positionKey, duplicateIndex + 1);

    const radius = OFFSET_DEGREES * Math.sqrt(duplicateIndex);
    const angle = GOLDEN_ANGLE * duplicateIndex;
    return {
      latitude: lat + radius * Math.sin(angle),
      longitude: lng + radius * Math.cos(angle),
    };
  });
}
