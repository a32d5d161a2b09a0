import {groupBy} from '../../utils/collections';

/**
 * @typedef {import('../../services/types').Region} Region
 * @typedef {import('../../store/selectors/entities').EntityItem} EntityItem
 */

// The clustering library indexes every marker on the JavaScript thread, so it
// gets at most this many. More are aggregated by grid cell here.
const MAX_PIN_COUNT = 500;

const MAX_GRID_COLUMN_COUNT = 4;
const STREET_LEVEL_DELTA = 0.008;
// The search field and the controls cover the top and bottom of the map.
const FIT_PADDING_RATIOS = {lat: 1.8, lng: 1.2};
// A few wrong coordinates in a registry must not zoom the map out to the world.
const FIT_OUTLIER_RATIO = 0.01;
const WORLD_REGION = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 120,
};

export function hasCoordinates({entity}) {
  return entity.lat !== null;
}

function filterVisibleItems(
  items,
  {latitude, longitude, latitudeDelta, longitudeDelta},
) {
  return items.filter(
    ({entity: {lat, lng}}) =>
      lat !== null &&
      Math.abs(lat - latitude) <= latitudeDelta / 2 &&
      Math.abs(lng - longitude) <= longitudeDelta / 2,
  );
}

// Cell widths are powers of two and heights follow the whole degree of
// latitude, so panning does not change the cell boundaries.
function aggregateByCell(items, region) {
  const cellWidth =
    2 ** Math.ceil(Math.log2(region.longitudeDelta / MAX_GRID_COLUMN_COUNT));
  const cellHeight =
    cellWidth * Math.cos((Math.trunc(region.latitude) * Math.PI) / 180);
  const itemsByCell = groupBy(
    items,
    ({entity}) =>
      `${Math.floor(entity.lng / cellWidth)}:${Math.floor(entity.lat / cellHeight)}`,
  );
  return [...itemsByCell].map(([id, cellItems]) => ({
    id: `${cellWidth}:${id}`,
    items: cellItems,
  }));
}

function toGridCluster({id, items}) {
  const getMean = axis =>
    items.reduce((sum, {entity}) => sum + entity[axis], 0) / items.length;
  return {id, count: items.length, lat: getMean('lat'), lng: getMean('lng')};
}

/**
 * Splits the items inside `region` into single pins and counted grid clusters.
 *
 * @param {EntityItem[]} items
 * @param {Region} region
 * @returns {{pinItems: EntityItem[], gridClusters: import('../../services/types').GridCluster[]}}
 */
export function prepareMarkers(items, region) {
  const visibleItems = filterVisibleItems(items, region);
  if (visibleItems.length <= MAX_PIN_COUNT) {
    return {pinItems: visibleItems, gridClusters: []};
  }
  const cells = aggregateByCell(visibleItems, region);
  return {
    pinItems: cells
      .filter(cell => cell.items.length === 1)
      .map(cell => cell.items[0]),
    gridClusters: cells
      .filter(cell => cell.items.length > 1)
      .map(toGridCluster),
  };
}

/** @returns {Region} */
export function getRegionAround({lat, lng}, delta = STREET_LEVEL_DELTA) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: delta,
    longitudeDelta: delta,
  };
}

function getExtent(entities, axis) {
  const sorted = new Float64Array(entities.map(entity => entity[axis])).sort();
  const outlierCount = Math.floor(sorted.length * FIT_OUTLIER_RATIO);
  const [minimum, maximum] = [
    sorted[outlierCount],
    sorted[sorted.length - 1 - outlierCount],
  ];
  return {
    center: (minimum + maximum) / 2,
    delta: Math.min(
      WORLD_REGION.latitudeDelta,
      Math.max(
        STREET_LEVEL_DELTA,
        (maximum - minimum) * FIT_PADDING_RATIOS[axis],
      ),
    ),
  };
}

/** @returns {Region} A region that shows the items. */
export function getRegionForItems(items) {
  const entities = items.filter(hasCoordinates).map(item => item.entity);
  if (entities.length === 0) {
    return WORLD_REGION;
  }
  const lat = getExtent(entities, 'lat');
  const lng = getExtent(entities, 'lng');
  return {
    latitude: lat.center,
    longitude: lng.center,
    latitudeDelta: lat.delta,
    longitudeDelta: lng.delta,
  };
}
