import {screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  pullToRefresh,
  renderApp,
  selectOption,
  setAppState,
  setUpTestServer,
  TAG_IDS,
} from '../utils';

const server = setUpTestServer();

async function renderEntities(arrangeDevice) {
  const app = await renderApp({server, username: 'inspector', arrangeDevice});
  await screen.findByText('Lantern Noodle Bar');
  return app;
}

/** FlashList recycles its cells, so the order on screen is that of their `index`. */
function listEntityNames() {
  function getCellIndex(element) {
    return element.props.index ?? getCellIndex(element.parent);
  }
  return screen
    .getAllByText(/^(Café Marina|Cedar Bakery|Lantern Noodle Bar)$/)
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map(element => element.props.children);
}

async function applyFilter(label, optionLabel) {
  await pressButton('Filter and sort');
  await selectOption(label, optionLabel);
  await pressButton(/^Show \d entit/);
}

describe('Entity sync', () => {
  test('resumes an interrupted first download at its second page after a restart', async () => {
    await server.importRows(
      'entities',
      Array.from({length: 2000}, (_, index) => ({
        licenceNo: `L${index}`,
        name: `Kitchen ${index}`,
      })),
    );
    const {controls, signIn, restartApp} = await renderApp({server});
    const {addFault, getRequests} = controls.network;
    const url = '/entities';
    const deliverFirstPage = addFault({type: 'pausedResponse', url, count: 1});
    await signIn('inspector');
    await waitFor(() => expect(getRequests({url})).toHaveLength(1));
    const removeServerError = addFault({type: 'serverError', url});
    deliverFirstPage();
    await screen.findByText('Download paused');
    expect(screen.getByText('50%')).toBeOnTheScreen();

    await setAppState('background');
    await restartApp();
    removeServerError();
    await setAppState('active');

    expect(await screen.findByText('2,003 results')).toBeOnTheScreen();
    const firstPageRequests = getRequests({url}).filter(
      ({params}) => !params.cursor && !params.updatedSince,
    );
    expect(firstPageRequests).toHaveLength(1);
  });

  test('drops a deactivated entity on a refresh that asks only for changes', async () => {
    const {controls} = await renderEntities();
    await server.importRows('entities', [
      {licenceNo: '1002', name: 'Cedar Bakery', active: false},
    ]);

    await pullToRefresh('Café Marina');

    await screen.findByText('2 results');
    expect(listEntityNames()).toEqual(['Café Marina', 'Lantern Noodle Bar']);
    const {params} = controls.network.getRequests({url: '/entities'}).at(-1);
    expect(params.updatedSince).toEqual(expect.any(String));
  });
});

describe('Entities', () => {
  test('finds an entity and its traps after a restart with no connection', async () => {
    const {controls, restartApp} = await renderEntities();
    await screen.findByText(/^Last synced/);
    await setAppState('background');
    controls.network.setOffline(true);
    await restartApp();
    await setAppState('active');

    await fillField('Name or licence number', 'cafe');
    await screen.findByText('1 result');
    await pressButton('Café Marina');

    expect(await screen.findByText('Grill line')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  });

  test('lists only the entities of the chosen area', async () => {
    await renderEntities();

    await applyFilter('Area', 'Old Town');

    expect(listEntityNames()).toEqual(['Lantern Noodle Bar']);
  });

  test("sorts by the distance from the phone's position", async () => {
    await renderEntities(({location}) =>
      location.setPosition({lat: 25.206, lng: 55.28}),
    );

    await applyFilter('Sort by', 'Nearest first');

    expect(listEntityNames()).toEqual([
      'Cedar Bakery',
      'Lantern Noodle Bar',
      'Café Marina',
    ]);
  });

  test('explains why it asks and stays sorted by name when location access is denied', async () => {
    await renderEntities(({permissions}) =>
      permissions.setStatus('location', 'denied'),
    );

    await applyFilter('Sort by', 'Nearest first');

    expect(
      await screen.findByText(/Your position is used to find the nearest/),
    ).toBeOnTheScreen();
    expect(listEntityNames()).toEqual([
      'Café Marina',
      'Cedar Bakery',
      'Lantern Noodle Bar',
    ]);
  });

  test('opens the entity of the trap tag that the middle button reads', async () => {
    const {controls} = await renderEntities();

    await pressButton('Scan trap tag');
    controls.nfc.holdTag(TAG_IDS.grillLine);

    expect(
      await screen.findByRole('heading', {name: 'Café Marina'}),
    ).toBeOnTheScreen();
  });

  test("shows a cleaning with its photos and evidence in the entity's history", async () => {
    const driver = await server.signIn('driver');
    await driver.cleanTrap('Bakehouse', {volumeL: 350, selectionMethod: 'nfc'});
    await renderEntities();

    await pressButton('Cedar Bakery');
    await pressTab('Cleanings');

    expect(await screen.findByText('350 L')).toBeOnTheScreen();
    expect(screen.getByText('Tag read')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open before photo')).toBeOnTheScreen();
  });
});

describe('Map', () => {
  test("shows a pressed pin's card while the tiles fail to load", async () => {
    await renderEntities(({maps}) => maps.setTilesFailing(true));
    await pressTab('Map');

    await pressButton('Café Marina');

    expect(await screen.findByText('Harbour · 1003')).toBeOnTheScreen();
  });

  test("has pins only for the entities that match the list's filter", async () => {
    await renderEntities();
    await pressRadio('Due');

    await pressTab('Map');

    expect(
      await screen.findByLabelText('Lantern Noodle Bar'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cedar Bakery')).not.toBeOnTheScreen();
  });

  test('counts the entities that have no coordinates', async () => {
    await server.importRows('entities', [{licenceNo: '1004', name: 'Nomad'}]);
    await renderEntities();

    await pressTab('Map');

    expect(
      await screen.findByText('1 entity has no coordinates'),
    ).toBeOnTheScreen();
  });

  test('leads back to the list when the build has no map key', async () => {
    await renderEntities(({maps}) => maps.setAvailable(false));
    await pressTab('Map');
    await screen.findByText('The map is not available');

    await pressButton('Open the list');

    expect(await screen.findByText('3 results')).toBeOnTheScreen();
  });
});
