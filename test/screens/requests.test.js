import {screen, waitFor} from '@testing-library/react-native';
import {
  buildFixtures,
  fillField,
  openCleaningForm,
  pressButton,
  pressTab,
  pullToRefresh,
  renderApp,
  sendSystemBack,
  setAppState,
  setUpTestServer,
  startRequest,
  TAG_IDS,
} from '../utils';

const server = setUpTestServer();

describe('Requests', () => {
  test('shows the name, status, time, area and trap count in a row', async () => {
    await renderApp({server, username: 'driver'});

    expect(
      await screen.findByRole('button', {name: 'Lantern Noodle Bar'}),
    ).toHaveTextContent(/Assigned.*\d\d:\d\d.*Old Town.*2 traps/);
  });

  test('shows "No requests assigned." to a driver with none', async () => {
    await renderApp({server, username: 'other.driver'});

    expect(await screen.findByText('No requests assigned.')).toBeOnTheScreen();
  });

  test('drops a cancelled request on a pull to refresh', async () => {
    await renderApp({server, username: 'driver'});
    await screen.findByText('Assigned 2');
    await server.admin.post('/requests/REQ-2/cancel');

    await pullToRefresh('Lantern Noodle Bar');

    expect(await screen.findByText('Assigned 1')).toBeOnTheScreen();
  });

  test('drops a cancelled request on a return to the foreground', async () => {
    await renderApp({server, username: 'driver'});
    await screen.findByText('Assigned 2');
    await setAppState('background');
    await server.admin.post('/requests/REQ-2/cancel');

    await setAppState('active');

    expect(await screen.findByText('Assigned 1')).toBeOnTheScreen();
  });

  test('keeps the list and says "Not updated" when a refresh fails', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    await screen.findByText('Synced');
    controls.network.addFault({type: 'serverError', url: '/requests'});

    await pullToRefresh('Cedar Bakery');

    expect(await screen.findByText('Not updated')).toBeOnTheScreen();
    expect(screen.getByText('Cedar Bakery')).toBeOnTheScreen();
  });

  async function renderCancelledDraft() {
    const {restartApp} = await renderApp({server, username: 'driver'});
    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    await fillField('Volume collected', '350');

    await server.admin.post('/requests/REQ-2/cancel');
    await restartApp();
    await pressTab(/In progress/);
    return screen.findByRole('button', {name: 'Cancelled'});
  }

  test('lists a cancelled request that has a draft', async () => {
    expect(await renderCancelledDraft()).toHaveTextContent(
      /Cedar Bakery.*Draft/,
    );
  });

  test('stops listing a cancelled request when its draft is discarded', async () => {
    await renderCancelledDraft();

    await pressButton('Cedar Bakery');
    await pressButton('Bakehouse');
    await pressButton('Discard draft');
    await pressButton('Discard');
    await screen.findByText('0 of 1 done');
    await pressButton('Back');

    expect(await screen.findByText('Nothing in progress')).toBeOnTheScreen();
  });

  test('tells an assistant with no driver to ask the office', async () => {
    await server.importRows('users', [
      {
        username: 'unlinked',
        name: 'Una Assistant',
        role: 'assistant',
        companyCode: 'COLLECTOR',
      },
    ]);

    await renderApp({server, username: 'unlinked'});

    expect(
      await screen.findByText('You are not linked to a driver'),
    ).toBeOnTheScreen();
  });
});

describe('Request detail', () => {
  test('explains instead of offering Start when the crew has no tanker', async () => {
    await server.runSql('update users set tanker_id = null');
    await renderApp({server, username: 'driver'});

    await pressButton('Cedar Bakery');

    await screen.findByText('Bakehouse');
    expect(screen.getByText('Your crew has no tanker')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Start'})).not.toBeOnTheScreen();
  });

  test('lists a draft whose trap the office removed from the request', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    await screen.findByText('Synced');
    // The office can change a request only until Start reaches the server.
    controls.network.setOffline(true);
    await openCleaningForm('Lantern Noodle Bar', 'Main kitchen');
    await fillField('Volume collected', '350');
    await pressButton('Back');
    const [request] = buildFixtures().requests;
    await server.importRows('requests', [
      {...request, trapLabels: 'Dishwash area'},
    ]);

    controls.network.setOffline(false);

    await screen.findByText('0 of 1 done');
    expect(
      screen.getByRole('button', {name: 'Main kitchen'}),
    ).toHaveTextContent(/Draft/);
  });

  test("opens the maps app at the entity's position on Navigate", async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    await pressButton('Lantern Noodle Bar');

    await pressButton('Navigate');

    expect(controls.externalApps.getOpenedLinks()).toMatchObject([
      {type: 'directions', destination: {lat: 25.201, lng: 55.271}},
    ]);
  });
});

describe('Tag scan', () => {
  const PROMPT = 'Hold your phone to the tag';

  async function startScan() {
    const {controls} = await renderApp({server, username: 'driver'});
    await startRequest('Cedar Bakery');
    await pressButton('Scan trap tag');
    await waitFor(() => expect(controls.nfc.isReading()).toBe(true));
    return controls;
  }

  test('offers Start and opens the form when the middle button reads a tag of an assigned request', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    await screen.findByText('Lantern Noodle Bar');

    await pressButton('Scan trap tag');
    controls.nfc.holdTag(TAG_IDS.dishwashArea);
    await pressButton('Start request');

    expect(
      await screen.findByRole('heading', {name: 'Dishwash area'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Tag read')).toBeOnTheScreen();
  });

  test('offers the settings when NFC is off', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    controls.nfc.setAvailability('disabled');

    await pressButton('Scan trap tag');
    await pressButton('Open settings');

    expect(screen.getByText('NFC is turned off')).toBeOnTheScreen();
    expect(controls.externalApps.getOpenedLinks()).toEqual([
      {type: 'nfcSettings'},
    ]);
  });

  test('offers the list when the phone has no NFC', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    controls.nfc.setAvailability('unsupported');

    await pressButton('Scan trap tag');

    expect(await screen.findByText('This phone has no NFC')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Choose from list'}),
    ).toBeEnabled();
  });

  test.each([
    {appState: 'background', isReading: false},
    // iOS is inactive while its own NFC sheet shows.
    {appState: 'inactive', isReading: true},
  ])(
    'has isReading $isReading when the app state is $appState',
    async ({appState, isReading}) => {
      const controls = await startScan();

      await setAppState(appState);

      expect(controls.nfc.isReading()).toBe(isReading);
    },
  );

  test('releases the reader when a notification opens another screen', async () => {
    const controls = await startScan();

    controls.notifications.pressNotification('ticket-id');

    await screen.findByText('Nothing to submit');
    await waitFor(() => expect(controls.nfc.isReading()).toBe(false));
  });

  test('closes its sheet and stays on the request after Android Back or the iOS escape gesture', async () => {
    await startScan();

    await sendSystemBack(screen.getByText(PROMPT));

    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
    expect(screen.getByText('Bakehouse')).toBeOnTheScreen();
  });
});
