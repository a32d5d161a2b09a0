import {act, render, screen, userEvent} from '@testing-library/react-native';
import {createRef} from 'react';
import {createFakeMaps} from '../../dev/fakes/map';

const REGION = {
  latitude: 25.2,
  longitude: 55.3,
  latitudeDelta: 0.04,
  longitudeDelta: 0.04,
};
const BAKERY = {
  id: 'bakery',
  title: 'Bakery',
  color: 'red',
  lat: 25.2,
  lng: 55.3,
};
const GRILL = {...BAKERY, id: 'grill', title: 'Grill', lat: 25.201};

function renderClusterMap(props) {
  const {maps, controls} = createFakeMaps();
  const mapRef = createRef();
  const handlers = {
    onRegionChange: jest.fn(),
    onPinPress: jest.fn(),
    onGridClusterPress: jest.fn(),
    onMapPress: jest.fn(),
  };
  render(
    <maps.ClusterMap
      ref={mapRef}
      initialRegion={REGION}
      pins={[]}
      gridClusters={[]}
      selectedPinId={null}
      userPosition={null}
      {...handlers}
      {...props}
    />,
  );
  return {...handlers, controls, mapRef};
}

test('reports the id of a pressed pin', async () => {
  const {onPinPress} = renderClusterMap({pins: [BAKERY]});

  await userEvent.press(screen.getByRole('button', {name: 'Bakery'}));

  expect(onPinPress).toHaveBeenCalledWith('bakery');
});

test.each([
  ['110 m apart', GRILL],
  ['at one address', {...GRILL, lat: BAKERY.lat}],
])('separates two pins %s when their cluster is pressed', async (_, grill) => {
  renderClusterMap({pins: [BAKERY, grill]});

  await userEvent.press(screen.getByRole('button', {name: '2 entities'}));

  expect(screen.getByRole('button', {name: 'Bakery'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Grill'})).toBeOnTheScreen();
});

test('keeps the selected pin out of a cluster', () => {
  renderClusterMap({pins: [BAKERY, GRILL], selectedPinId: 'grill'});

  expect(screen.getByRole('button', {name: 'Grill'})).toBeSelected();
});

test('reports a pressed grid cluster', async () => {
  const cluster = {id: 'cell', count: 214, lat: 25.2, lng: 55.3};
  const {onGridClusterPress} = renderClusterMap({gridClusters: [cluster]});

  await userEvent.press(screen.getByRole('button', {name: '214 entities'}));

  expect(onGridClusterPress).toHaveBeenCalledWith(cluster);
});

test('reports the new region after animateToRegion', () => {
  const {mapRef, onRegionChange} = renderClusterMap();

  act(() => mapRef.current.animateToRegion({...REGION, latitude: 25.25}));

  expect(onRegionChange).toHaveBeenLastCalledWith(
    expect.objectContaining({latitude: 25.25, longitude: 55.3}),
  );
});

test.each([
  [false, 1],
  [true, 0],
])(
  'draws the pins when setTilesFailing is %s, with %i tile layers',
  (areTilesFailing, expectedLayerCount) => {
    const {controls} = renderClusterMap({pins: [BAKERY]});

    act(() => controls.setTilesFailing(areTilesFailing));

    expect(
      screen.queryAllByTestId('map-tiles', {includeHiddenElements: true}),
    ).toHaveLength(expectedLayerCount);
    expect(screen.getByRole('button', {name: 'Bakery'})).toBeOnTheScreen();
  },
);
