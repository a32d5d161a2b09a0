import {screen} from '@testing-library/react-native';
import {
  cleanAllTraps,
  createDischargedTicket,
  openCleaningForm,
  pressButton,
  pressTab,
} from '../utils';
import {cleanTrap, draftCleaning} from '../offline/support/fieldWork';
import {
  listRowIds,
  listStatuses,
  POST_JOB,
  POST_TICKET,
  waitForStatuses,
} from '../offline/support/queries';
import {pressButtonTwice, renderArrangedApp} from '../offline/support/screens';
import {setUpFieldWorkServer} from '../offline/support/server';

const server = setUpFieldWorkServer();

/** Opens a cleaning form that is filled in for 400 L. */
async function openFilledForm() {
  const app = await renderArrangedApp(server, 'driver', phone =>
    draftCleaning(phone, 'Bakehouse'),
  );
  await pressTab(/^In progress/);
  await openCleaningForm('Cedar Bakery', 'Bakehouse');
  return app;
}

/** Opens Discharge with two 400 L jobs sent and a third held back by 503s. */
async function openPartlySyncedLoad() {
  const app = await renderArrangedApp(server, 'driver', async phone => {
    await cleanTrap(phone, 'Main kitchen');
    await cleanTrap(phone, 'Dishwash area');
    await phone.syncAll();
    phone.network.addFault({type: 'serverError', status: 503, ...POST_JOB});
    await cleanTrap(phone, 'Bakehouse');
  });
  await pressTab('Discharge');
  return app;
}

describe('Save cleaning', () => {
  test('shows 400 L on Summary when the response is lost and the job is sent again', async () => {
    const app = await openFilledForm();
    app.controls.network.addFault({
      type: 'lostResponse',
      ...POST_JOB,
      count: 1,
    });

    await pressButton('Save cleaning');
    await waitForStatuses(app, POST_JOB, ['ERR_NETWORK', 200]);
    await pressTab('Summary');

    expect(await screen.findByText('400 L')).toBeOnTheScreen();
    expect(await listRowIds(server, 'trap_jobs')).toHaveLength(1);
  });

  test('sends one job when pressed twice before the next render', async () => {
    const app = await openFilledForm();

    await pressButtonTwice('Save cleaning');

    await screen.findByText('Cleaning saved');
    await screen.findByText('Synced');
    expect(listStatuses(app, POST_JOB)).toEqual([201]);
  });

  test('keeps the form and says why when the disk is full', async () => {
    const {controls} = await openFilledForm();
    controls.storage.setWritesFailing(true);

    await pressButton('Save cleaning');

    expect(
      await screen.findByText(/^Not saved: this phone’s storage is full/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('400')).toBeOnTheScreen();
    expect(screen.queryByText('Cleaning saved')).not.toBeOnTheScreen();
  });
});

describe('Submit for discharge', () => {
  test('sends the queued third job first and declares 1,200 L', async () => {
    const {controls} = await openPartlySyncedLoad();
    controls.network.clearFaults();

    await pressButton('Submit for discharge');

    await screen.findByText('Show this at the gate');
    expect(
      await server.runSql('select declared_l::float from tickets'),
    ).toEqual([{declared_l: 1200}]);
  });

  test('explains and creates no ticket while the third job cannot be sent', async () => {
    const app = await openPartlySyncedLoad();

    await pressButton('Submit for discharge');

    expect(
      await screen.findByText(/^Not all of these jobs reached the server/),
    ).toBeOnTheScreen();
    expect(listStatuses(app, POST_TICKET)).toEqual([]);
  });

  test('creates one ticket when pressed twice before the next render', async () => {
    await cleanAllTraps(await server.signIn('driver'));
    const app = await renderArrangedApp(server, 'driver');
    await pressTab('Discharge');

    await pressButtonTwice('Submit for discharge');

    await screen.findByText('Show this at the gate');
    expect(listStatuses(app, POST_TICKET)).toEqual([201]);
  });
});

describe('Issue invoice', () => {
  const POST_INVOICE = {method: 'POST', url: '/invoices'};

  async function openBilling() {
    await createDischargedTicket(server);
    const app = await renderArrangedApp(server, 'operator');
    await pressTab('Tickets');
    await pressButton('K 48213');
    await pressButton('Billing');
    return app;
  }

  test('creates one invoice when pressed twice before the next render', async () => {
    const app = await openBilling();

    await pressButtonTwice('Issue invoice');

    await screen.findByText('Void invoice');
    expect(listStatuses(app, POST_INVOICE)).toEqual([201]);
  });

  test('offers the issued invoice, not a second one, when the response is lost', async () => {
    const {controls} = await openBilling();
    controls.network.addFault({type: 'lostResponse', ...POST_INVOICE});

    await pressButton('Issue invoice');

    expect(await screen.findByText('View invoice')).toBeOnTheScreen();
    expect(await server.runSql('select amount from invoices')).toEqual([
      {amount: '180.00'},
    ]);
  });
});
