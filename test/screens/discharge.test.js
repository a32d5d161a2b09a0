import {act, screen} from '@testing-library/react-native';
import {
  cleanAllTraps,
  createDischargedTicket,
  createPendingTicket,
  fillField,
  openCleaningForm,
  pressButton,
  pressCheckbox,
  pressTab,
  pullToRefresh,
  rejectTicket,
  renderApp,
  saveCleaning,
  selectOption,
  setUpTestServer,
  waitForItems,
  waitForNotifications,
  waitForSharedFile,
} from '../utils';

const server = setUpTestServer();

async function renderTab(tabName) {
  const app = await renderApp({server, username: 'driver'});
  await pressTab(tabName);
  return app;
}

/** Opens Discharge with three jobs of 400 L. */
async function renderLoad() {
  const driver = await server.signIn('driver');
  await cleanAllTraps(driver);
  const app = await renderTab('Discharge');
  await screen.findByText('3 selected');
  return {...app, driver};
}

describe('Discharge', () => {
  test('submits an over-capacity load only after a job is deselected', async () => {
    await server.runSql('update tankers set capacity_l = 800');
    const {driver} = await renderLoad();
    await pressButton('Submit for discharge');
    await screen.findByText(/A ticket can hold 800 L at most/);

    await pressCheckbox('Cedar Bakery');
    await pressButton('Submit for discharge');
    await pressButton('Back');

    expect(await driver.listItems('/tickets')).toMatchObject([
      {declaredL: 800},
    ]);
    expect(
      await screen.findByRole('checkbox', {checked: true}),
    ).toHaveTextContent(/Cedar Bakery/);
  });

  test('requires a choice of plant when there are two', async () => {
    await server.importRows('companies', [
      {code: 'NORTH', name: 'North Works', type: 'plant'},
    ]);
    const {driver} = await renderLoad();
    await pressButton('Submit for discharge');
    await screen.findByText('Choose the plant that you are at.');

    await selectOption('Plant', 'North Works');
    await pressButton('Submit for discharge');

    expect(await waitForItems(driver, '/tickets')).toMatchObject([
      {plant: {name: 'North Works'}},
    ]);
  });

  test("corrects a job's volume with a reason", async () => {
    const {driver} = await renderLoad();

    await pressButton(/Correct volume: Cedar Bakery/);
    await fillField('Correct volume', '40');
    await fillField('Reason', 'Typing error');
    await pressButton('Save correction');

    expect(await screen.findByText('840 L')).toBeOnTheScreen();
    expect(await driver.listItems('/trap-jobs')).toContainEqual(
      expect.objectContaining({volumeL: 40, correctionReason: 'Typing error'}),
    );
  });

  test('warns when a started request has an unrecorded trap', async () => {
    const assistant = await server.signIn('assistant');
    await assistant.cleanTrap('Main kitchen');

    await renderTab('Discharge');

    expect(
      await screen.findByRole('button', {name: /^1 trap not recorded/}),
    ).toHaveTextContent(/Lantern Noodle Bar/);
  });

  test('disables Submit with "Connect to continue." when offline', async () => {
    const {controls} = await renderLoad();

    controls.network.setOffline(true);

    expect(await screen.findByText('Connect to continue.')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Submit for discharge'}),
    ).toBeDisabled();
  });
});

describe('Rejection', () => {
  const REASON = 'Engine oil in the load';

  async function renderRejection() {
    const ticket = await createPendingTicket(server);
    await rejectTicket(server, ticket, REASON);
    const app = await renderApp({server, username: 'driver'});
    const [notification] = await waitForNotifications(app.controls);
    return {...app, ticket, notification};
  }

  test('is announced by a refresh when push is off', async () => {
    const ticket = await createPendingTicket(server);
    const {controls} = await renderTab('Discharge');
    await screen.findByText(ticket.number);
    controls.push.setEnabled(false);
    await rejectTicket(server, ticket, REASON);

    await pullToRefresh(ticket.number);

    expect(await waitForNotifications(controls)).toMatchObject([
      {title: `Ticket ${ticket.number} was rejected`, body: REASON},
    ]);
  });

  test('is announced once when a refresh and a push both find it', async () => {
    const {controls, ticket} = await renderRejection();

    await act(async () =>
      controls.push.emitTicketRejected({
        ticketId: ticket.id,
        ticketNumber: ticket.number,
        rejectReason: REASON,
      }),
    );

    expect(controls.notifications.getShownNotifications()).toHaveLength(1);
  });

  test('is not announced again by the refresh after a restart', async () => {
    const {controls, restartApp} = await renderRejection();
    await server.importRows('requests', [
      {
        externalReference: 'REQ-3',
        licenceNo: '1003',
        driverUsername: 'driver',
        scheduledAt: new Date().toISOString(),
      },
    ]);

    await restartApp();

    await screen.findByText('Café Marina');
    expect(controls.notifications.getShownNotifications()).toHaveLength(1);
  });

  test('opens Discharge when its notification is pressed', async () => {
    const {controls, notification} = await renderRejection();

    controls.notifications.pressNotification(notification.id);

    expect(
      await screen.findByText(/Its jobs are back in this list/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Discharge'})).toBeSelected();
  });

  test('opens Discharge when its notification launches the app', async () => {
    const {controls, notification, killApp, restartApp} =
      await renderRejection();
    await killApp();

    controls.notifications.pressNotification(notification.id);
    await restartApp();

    expect(
      await screen.findByRole('tab', {name: 'Discharge', selected: true}),
    ).toBeOnTheScreen();
  });
});

describe('Summary', () => {
  /** Resolves with the element that a screen reader speaks as `label` and its value. */
  async function findFigure(label) {
    let [element] = await screen.findAllByText(label);
    while (!(element.type === 'View' && element.props.accessible)) {
      element = element.parent;
    }
    return element;
  }

  test("totals today's work, with the litres discharged as measured", async () => {
    await createDischargedTicket(server, {measuredL: 1150});

    await renderTab('Summary');

    expect(await findFigure('Requests done')).toHaveTextContent(/^2\D/);
    expect(await findFigure('Traps cleaned')).toHaveTextContent(/^3\D/);
    expect(await findFigure('Collected')).toHaveTextContent(/1,200 L/);
    expect(await findFigure('Discharged')).toHaveTextContent(/1,150 L/);
  });

  test('includes a cleaning that is not synced', async () => {
    const {controls} = await renderApp({server, username: 'driver'});
    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    controls.network.setOffline(true);
    await saveCleaning({volumeText: '350'});

    await pressTab('Summary');

    expect(await findFigure('Requests done')).toHaveTextContent(/^1\D/);
    expect(await findFigure('Collected')).toHaveTextContent(/350 L/);
  });
});

describe('Sharing', () => {
  test("shares a ticket's manifest as a PDF", async () => {
    const ticket = await createPendingTicket(server);
    const {controls} = await renderTab('Discharge');
    await pressButton(ticket.number);

    await pressButton('Share manifest');

    expect(await waitForSharedFile(controls)).toEqual({
      fileName: `manifest-${ticket.number}.pdf`,
      signature: '%PDF',
    });
  });

  test('returns to Sign-in when the download is answered with 401', async () => {
    const ticket = await createPendingTicket(server);
    await renderApp({
      server,
      username: 'driver',
      arrangeDevice: controls => controls.push.setEnabled(false),
    });
    await pressTab('Discharge');
    await pressButton(ticket.number);
    await server.runSql('delete from sessions');

    await pressButton('Share manifest');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(screen.queryByText(/reach the server/)).not.toBeOnTheScreen();
  });

  test("shares a collected request's service record as a PDF", async () => {
    const driver = await server.signIn('driver');
    await driver.cleanTrap('Bakehouse');
    const {controls} = await renderTab('Done today 1');
    await pressButton('Cedar Bakery');

    await pressButton('Share service record');

    expect(await waitForSharedFile(controls)).toEqual({
      fileName: 'service-record-REQ-2.pdf',
      signature: '%PDF',
    });
  });
});
