import {AREAS, BLOCK_SIZE_M, isInPark, isInWater} from '../demoData/town.mjs';
import {
  BRAND_NAMES,
  BUSINESS_SIZES,
  CONTACT_NAMES,
  CONTACT_ROLES,
} from '../demoData/vocabulary.mjs';

const GENERATED_ENTITY_COUNT = 280;
const AREA_RADIUS_M = 800;
const STREET_SETBACK_M = 20;

const BUSINESS_KINDS = BUSINESS_SIZES.flatMap(size =>
  size.kinds.map(kind => ({kind, size})),
);

/** The sum of two uniform values makes an area densest at its centre. */
function generateCoordinate(random, centerM) {
  const maxOffset = AREA_RADIUS_M / BLOCK_SIZE_M / 2;
  const blockOffset =
    random.getInteger(-maxOffset, maxOffset) +
    random.getInteger(-maxOffset, maxOffset - 1);
  return (
    centerM +
    blockOffset * BLOCK_SIZE_M +
    random.getInteger(STREET_SETBACK_M, BLOCK_SIZE_M - STREET_SETBACK_M)
  );
}

function generateGridPosition(random, area) {
  let position;
  do {
    position = {
      x: generateCoordinate(random, area.x),
      y: generateCoordinate(random, area.y),
    };
  } while (isInWater(position) || isInPark(position));
  return position;
}

/** Returns an age that is overdue for 15% of entities, due for 20% and ok for the rest. */
function generateCleanedDaysAgo(random, intervalDays) {
  const percentile = random.getInteger(1, 100);
  if (percentile <= 15) {
    return intervalDays + random.getInteger(1, 40);
  }
  if (percentile <= 35) {
    return intervalDays - random.getInteger(1, 6);
  }
  return random.getInteger(8, intervalDays - 8);
}

function generateTraps(random, size) {
  const cleaningIntervalDays = random.pickItem([30, 30, 30, 45, 60, 90]);
  const cleanedDaysAgo = generateCleanedDaysAgo(random, cleaningIntervalDays);
  return size.trapLabels.map(labels => ({
    label: random.pickItem(labels),
    capacityL: random.pickItem(size.capacitiesL),
    cleaningIntervalDays,
    cleanedDaysAgo,
    isUntagged: random.getBoolean(10),
  }));
}

export function generateEntities(random) {
  const unusedNames = BRAND_NAMES.flatMap(brand =>
    BUSINESS_KINDS.map(({kind, size}) => ({name: `${brand} ${kind}`, size})),
  );

  return Array.from({length: GENERATED_ENTITY_COUNT}, (_, index) => {
    const nameIndex = random.getInteger(0, unusedNames.length - 1);
    const [{name, size}] = unusedNames.splice(nameIndex, 1);
    const area = random.pickItem(AREAS);
    return {
      licenceNo: String(500000 + index * 1000 + random.getInteger(0, 999)),
      name,
      area: area.name,
      address: `${random.getInteger(1, 140)} ${random.pickItem(area.streets)}`,
      gridPosition: generateGridPosition(random, area),
      contactRole: random.pickItem(CONTACT_ROLES),
      contactName: random.pickItem(CONTACT_NAMES),
      traps: generateTraps(random, size),
    };
  });
}
