import {screen} from '@testing-library/react-native';
import {
  createApprovedTicket,
  createInvoice,
  fillMeasurement,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  setUpTestServer,
  startButtonAction,
  waitForSharedFile,
} from '../utils';

const server = setUpTestServer();

async function renderApprovedTicket() {
  await createApprovedTicket(server, {measuredL: 1200, grade: 'B'});
  const app = await renderApp({server, username: 'operator'});
  await pressTab('Tickets');
  await pressButton('K 48213');
  return app;
}

/** Marks a ticket of 1,200 L and grade B as discharged, which opens Billing. */
async function renderBilling() {
  const app = await renderApprovedTicket();
  await pressButton('Mark discharged');
  return {...app, operator: await server.signIn('operator')};
}

async function renderInvoice() {
  const invoice = await createInvoice(server);
  const app = await renderApp({server, username: 'operator'});
  await pressTab('Invoices');
  await pressButton('Swift Drains');
  return {...app, invoice};
}

describe('Billing', () => {
  test('shows the new amount and issues nothing when the charge has changed', async () => {
    const {operator} = await renderBilling();
    await screen.findByText('AED 180.00');
    await server.importRows('tariffs', [
      {grade: 'B', validFrom: '2021-01-01', ratePerM3: '160', currency: 'AED'},
    ]);

    await pressButton('Issue invoice');

    expect(await screen.findByText(/The charge has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('AED 192.00')).toBeOnTheScreen();
    expect(await operator.listItems('/invoices')).toEqual([]);
  });

  test('is refused with the cause, after the discharge, when no tariff is in force', async () => {
    await server.runSql('delete from tariffs');

    await renderBilling();

    expect(await screen.findByText(/No tariff for grade B/)).toBeOnTheScreen();
    expect(screen.getByText('Discharged')).toBeOnTheScreen();
    expect(screen.queryByText('Issue invoice')).not.toBeOnTheScreen();
  });

  test('does not open when the discharge is answered after the operator went back', async () => {
    const {controls} = await renderApprovedTicket();
    const deliverResponse = controls.network.addFault({
      type: 'pausedResponse',
      url: /\/discharge$/,
    });
    await startButtonAction('Mark discharged');
    await pressButton('Back');

    deliverResponse();

    expect(await screen.findByText('Not billed')).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Tickets'})).toBeSelected();
  });

  test('disables Issue invoice with "Connect to continue." when offline', async () => {
    const {controls} = await renderBilling();
    await screen.findByRole('button', {name: 'Issue invoice', disabled: false});

    controls.network.setOffline(true);

    expect(await screen.findByText('Connect to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Issue invoice'})).toBeDisabled();
  });
});

describe('Invoice', () => {
  test('is reissued at the corrected grade after it is voided', async () => {
    await renderInvoice();
    await pressButton('Void invoice');
    await pressRadio('Wrong grade');
    await pressButton('Void this invoice');
    await screen.findByText('Void');

    await pressButton('View ticket');
    await pressButton('Edit');
    await fillMeasurement('1200', 'C');
    await pressButton('Save correction');
    await pressButton('Billing');
    await pressButton('Issue invoice');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', {name: '240.00'}),
    ).toHaveTextContent(/Issued/);
    expect(screen.getByRole('button', {name: '180.00'})).toHaveTextContent(
      /Void/,
    );
    expect(screen.getByText('AED 240.00')).toBeOnTheScreen();
  });

  test('is shared as a PDF', async () => {
    const {controls, invoice} = await renderInvoice();

    await pressButton('Share invoice');

    expect(await waitForSharedFile(controls)).toEqual({
      fileName: `${invoice.number}.pdf`,
      signature: '%PDF',
    });
  });
});
