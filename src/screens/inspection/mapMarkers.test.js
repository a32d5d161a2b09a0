import {getRegionForItems, prepareMarkers} from './mapMarkers';

const REGION = {
  latitude: 25.2,
  longitude: 55.3,
  latitudeDelta: 0.4,
  longitudeDelta: 0.4,
};

function buildItem(lat, lng) {
  return {entity: {lat, lng}};
}

/** Spreads `count` items over the middle 0.2 degrees of REGION. */
function buildCity(count) {
  return Array.from({length: count}, (_, index) =>
    buildItem(25.1 + (0.2 * index) / count, 55.2 + (index % 100) * 0.002),
  );
}

describe('prepareMarkers', () => {
  test('gives each of 500 visible items its own pin', () => {
    const {pinItems, gridClusters} = prepareMarkers(buildCity(500), REGION);

    expect(pinItems).toHaveLength(500);
    expect(gridClusters).toEqual([]);
  });

  test.each([501, 15000])(
    'aggregates %i visible items into at most 500 markers with true counts',
    count => {
      const {pinItems, gridClusters} = prepareMarkers(buildCity(count), REGION);

      expect(pinItems.length + gridClusters.length).toBeLessThanOrEqual(500);
      expect(
        gridClusters.reduce((sum, cell) => sum + cell.count, pinItems.length),
      ).toBe(count);
    },
  );

  test('keeps a pin for an item that is alone in its cell', () => {
    const remoteItem = buildItem(25.39, 55.49);
    const foodHall = Array.from({length: 600}, () => buildItem(25.125, 55.25));

    expect(prepareMarkers([...foodHall, remoteItem], REGION)).toMatchObject({
      pinItems: [remoteItem],
      gridClusters: [{count: 600, lat: 25.125, lng: 55.25}],
    });
  });

  test('keeps the same clusters when the map pans', () => {
    const items = buildCity(1000);
    const pannedRegion = {...REGION, latitude: 25.23, longitude: 55.33};

    expect(prepareMarkers(items, pannedRegion)).toEqual(
      prepareMarkers(items, REGION),
    );
  });

  test.each([
    [25.41, 55.3],
    [25.2, 55.09],
    [null, null],
  ])('leaves out an item at %s, %s, which is not in the region', (lat, lng) => {
    expect(prepareMarkers([buildItem(lat, lng)], REGION).pinItems).toEqual([]);
  });
});

describe('getRegionForItems', () => {
  test.each([1, 50])('returns a region that shows all of %i items', count => {
    const items = buildCity(count);

    expect(prepareMarkers(items, getRegionForItems(items)).pinItems).toEqual(
      items,
    );
  });

  test('stays on the city when one item of 300 is at 0, 0', () => {
    const region = getRegionForItems([...buildCity(299), buildItem(0, 0)]);

    expect(region.latitude).toBeCloseTo(25.2, 1);
    expect(region.latitudeDelta).toBeLessThan(1);
  });

  test('returns a finite region when no item has coordinates', () => {
    const region = getRegionForItems([buildItem(null, null)]);

    expect(Object.values(region).filter(Number.isFinite)).toHaveLength(4);
  });
});
