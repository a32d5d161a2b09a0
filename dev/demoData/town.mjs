// The town is defined in grid coordinates: metres from TOWN_CENTER along its
// streets, with x increasing towards the east and y towards the south.

export const TOWN_CENTER = {lat: 25.2, lng: 55.3};

/** The clockwise rotation of the street grid on a north-up map. */
export const GRID_ROTATION_DEGREES = -24;
export const BLOCK_SIZE_M = 100;
export const CREEK_WIDTH_M = 110;
export const LAGOON = {x: -500, y: 2750, radiusM: 260};

export const METRES_PER_LAT_DEGREE = 111195;
export const METRES_PER_LNG_DEGREE =
  METRES_PER_LAT_DEGREE * Math.cos((TOWN_CENTER.lat * Math.PI) / 180);

export const PARKS = [
  {x: 300, y: -400, width: 200, height: 300},
  {x: 1300, y: 200, width: 300, height: 500},
  {x: 1800, y: 900, width: 400, height: 200},
  {x: 1100, y: -1300, width: 300, height: 200},
  {x: 200, y: 1700, width: 400, height: 300},
  {x: -1500, y: 900, width: 200, height: 400},
  {x: -2200, y: 2600, width: 500, height: 300},
  {x: 900, y: 3300, width: 300, height: 300},
];

export const AREAS = [
  {
    name: 'Old Town',
    x: 100,
    y: 200,
    streets: ['Spice Lane', 'Canal Street', 'Fort Road', 'Weavers Street'],
  },
  {
    name: 'Harbour',
    x: 300,
    y: -1100,
    streets: ['Quay Street', 'Fish Market Road', 'Anchor Lane'],
  },
  {
    name: 'Marina',
    x: 1900,
    y: -1300,
    streets: ['Marina Promenade', 'Pearl Street', 'Lighthouse Road'],
  },
  {
    name: 'Garden District',
    x: 1800,
    y: 400,
    streets: ['Jasmine Avenue', 'Orchard Road', 'Fountain Street'],
  },
  {
    name: 'Creekside',
    x: -1400,
    y: 300,
    streets: ['Ferry Road', 'Boatyard Lane', 'Heron Street'],
  },
  {
    name: 'University Quarter',
    x: 400,
    y: 1500,
    streets: ['College Avenue', 'Library Street', 'Observatory Road'],
  },
  {
    name: 'Palm Heights',
    x: -1600,
    y: 2100,
    streets: ['Date Palm Avenue', 'Lagoon Road', 'Falcon Street'],
  },
  {
    name: 'Eastside',
    x: 1700,
    y: 2400,
    streets: ['Depot Road', 'Foundry Street', 'Refinery Road'],
  },
  {
    name: 'Airport District',
    x: 0,
    y: 3600,
    streets: ['Terminal Avenue', 'Cargo Way', 'Compass Street'],
  },
];

/** Returns the grid y of the shore at grid `x`. The sea has smaller y values. */
export function getCoastY(x) {
  return -1650 - 0.3 * x + 170 * Math.sin(x / 700) + 60 * Math.sin(x / 260);
}

/** Returns the grid x of the creek's centre line at grid `y`. */
export function getCreekX(y) {
  return LAGOON.x + 210 * Math.sin((y - LAGOON.y) / 520);
}

export function isInWater({x, y}) {
  return (
    y < getCoastY(x) ||
    (y < LAGOON.y && Math.abs(x - getCreekX(y)) < CREEK_WIDTH_M) ||
    Math.hypot(x - LAGOON.x, y - LAGOON.y) < LAGOON.radiusM
  );
}

export function isInPark({x, y}) {
  return PARKS.some(
    park =>
      x > park.x &&
      x < park.x + park.width &&
      y > park.y &&
      y < park.y + park.height,
  );
}

function rotateVector({x, y}, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function convertPointToGrid({lat, lng}) {
  const eastM = (lng - TOWN_CENTER.lng) * METRES_PER_LNG_DEGREE;
  const southM = (TOWN_CENTER.lat - lat) * METRES_PER_LAT_DEGREE;
  return rotateVector({x: eastM, y: southM}, -GRID_ROTATION_DEGREES);
}

/** Converts grid coordinates to `{lat, lng}` with six decimals. */
export function convertGridToPoint(gridPosition) {
  const {x: eastM, y: southM} = rotateVector(
    gridPosition,
    GRID_ROTATION_DEGREES,
  );
  return {
    lat: Number((TOWN_CENTER.lat - southM / METRES_PER_LAT_DEGREE).toFixed(6)),
    lng: Number((TOWN_CENTER.lng + eastM / METRES_PER_LNG_DEGREE).toFixed(6)),
  };
}

/** On site for both Lantern Noodle Bar and Saffron House Kitchen. */
export const DEFAULT_POSITION = {
  ...convertGridToPoint({x: -150, y: 0}),
  accuracyM: 12,
};
