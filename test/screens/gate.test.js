import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  createPendingTicket,
  fillField,
  fillMeasurement,
  pressButton,
  pressRadio,
  rejectTicket,
  renderApp,
  sendSystemBack,
  setUpTestServer,
  startButtonAction,
  TAG_IDS,
} from '../utils';

const server = setUpTestServer();

async function renderGate() {
  const ticket = await createPendingTicket(server);
  const app = await renderApp({server, username: 'operator'});
  return {...app, ticket};
}

async function renderReview() {
  const app = await renderGate();
  await pressButton('K 48213');
  await screen.findByLabelText('Measured');
  return app;
}

describe('Identify tanker', () => {
  test("shows the tanker, company, driver and ticket of a tanker's tag", async () => {
    const {controls, ticket} = await renderGate();

    await pressButton('Tanker tag');
    controls.nfc.holdTag(TAG_IDS.tanker);

    await screen.findByText('Show all waiting');
    expect(screen.getByText('K 48213')).toBeOnTheScreen();
    expect(screen.getByText('Swift Drains')).toBeOnTheScreen();
    expect(screen.getByText('Dana Driver')).toBeOnTheScreen();
    expect(await screen.findByText(ticket.number)).toBeOnTheScreen();
  });

  test('lists the ticket of a typed number', async () => {
    const {ticket} = await renderGate();

    await fillField('Plate or ticket number', ticket.number);

    await screen.findByText('Show all waiting');
    expect(await screen.findByText(ticket.number)).toBeOnTheScreen();
  });

  test('opens the ticket of a scanned code', async () => {
    const {controls, ticket} = await renderGate();

    await pressButton('Scan ticket or tanker');
    controls.camera.holdCode(ticket.number);

    expect(
      await screen.findByRole('heading', {name: `Ticket ${ticket.number}`}),
    ).toBeOnTheScreen();
  });

  test('refuses a scanned code that is not a ticket number', async () => {
    const {controls} = await renderApp({server, username: 'operator'});

    await pressButton('Scan ticket or tanker');
    controls.camera.holdCode('Lunch menu');

    expect(
      await screen.findByText('This is not a ticket code.'),
    ).toBeOnTheScreen();
  });

  test('shows "No pending discharge for this tanker." when a plate has no ticket', async () => {
    await renderGate();

    await fillField('Plate or ticket number', 'K 51906');

    expect(
      await screen.findByText('No pending discharge for this tanker.'),
    ).toBeOnTheScreen();
  });
});

describe('Review ticket', () => {
  test('requires the measured volume and the grade, which start empty', async () => {
    await renderReview();

    await pressButton('Approve');

    expect(screen.getByText('Enter the volume in litres.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the waste grade.')).toBeOnTheScreen();
  });

  test('approves a ticket that is listed as stale after 25 hours', async () => {
    await createPendingTicket(server);
    await server.runSql(
      "update tickets set created_at = now() - interval '25 hours'",
    );
    await renderApp({server, username: 'operator'});
    await pressButton(/^Stale/);

    await fillMeasurement('1200', 'A');
    await pressButton('Approve');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  test('shows a message and reloads the ticket when another operator has rejected it', async () => {
    const {ticket} = await renderReview();
    await fillMeasurement('1200', 'A');
    await rejectTicket(server, ticket, 'Engine oil in the load');

    await pressButton('Approve');

    expect(
      await screen.findByText(/This ticket has already changed/),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Engine oil in the load')).toBeOnTheScreen();
  });

  test('does not discharge the ticket on a double tap on Approve', async () => {
    const {controls} = await renderReview();
    await fillMeasurement('1200', 'A');

    await pressButton('Approve');
    // Pressing in the poll that first finds the button leaves no time for its delay to end.
    await waitFor(() =>
      fireEventAsync.press(
        screen.getByRole('button', {name: 'Mark discharged'}),
      ),
    );

    await screen.findByRole('button', {
      name: 'Mark discharged',
      disabled: false,
    });
    expect(controls.network.getRequests({url: /\/discharge$/})).toEqual([]);
  });

  test('returns to Sign-in with no unexpected error when Approve gets a 401', async () => {
    await renderReview();
    await fillMeasurement('1200', 'A');
    await server.runSql('delete from sessions');

    await pressButton('Approve');

    expect(await screen.findByLabelText('User name')).toBeOnTheScreen();
    expect(screen.queryByText(/Something went wrong/)).not.toBeOnTheScreen();
  });

  test('disables Approve and Reject with "Connect to continue." when offline', async () => {
    const {controls} = await renderReview();

    controls.network.setOffline(true);

    expect(await screen.findByText('Connect to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Reject'})).toBeDisabled();
  });

  test("shows a job's evidence in plain words", async () => {
    const driver = await server.signIn('driver');
    const job = await driver.cleanTrap('Bakehouse', {
      volumeL: 55,
      selectionMethod: 'nfc',
      // 0.01 degrees north of the entity.
      gpsPosition: {lat: 25.216, lng: 55.279, accuracyM: 10},
      shouldUploadPhotos: false,
    });
    const firstTicket = await driver.submitTicket([job]);
    await rejectTicket(server, firstTicket, 'Volume is wrong');
    await driver.post(`/trap-jobs/${job.id}/correct`, {
      volumeL: 550,
      reason: 'Typing error',
    });
    await driver.submitTicket([job]);
    await renderApp({server, username: 'operator'});

    await pressButton('K 48213');

    for (const text of [
      'Tag read',
      'Recorded 1.1 km from the business',
      'Over the trap’s 500 L capacity',
      'Volume corrected from 55 L',
      `Was on rejected ticket ${firstTicket.number}`,
      'Photo not received yet',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('does not re-render the job list on a keystroke', async () => {
    await renderReview();
    const jobRow = screen.getByText('Cedar Bakery');
    const {props} = jobRow;

    fireEvent.changeText(screen.getByLabelText('Measured'), '600');

    expect(screen.getByText('50% below declared')).toBeOnTheScreen();
    expect(jobRow.props).toBe(props);
  });
});

describe('Reject dialog', () => {
  async function renderDialog() {
    const app = await renderReview();
    await pressButton('Reject');
    return app;
  }

  test('sends a preset and typed text as one reason', async () => {
    await renderDialog();

    await pressRadio('Contaminated');
    await fillField('Reason', 'Engine oil');
    await pressButton('Reject ticket');

    expect(
      await screen.findByText('Contaminated. Engine oil'),
    ).toBeOnTheScreen();
  });

  test('stays open on Back or the escape gesture when it holds typed text', async () => {
    await renderDialog();
    await fillField('Reason', 'Engine oil');

    await sendSystemBack(screen.getByLabelText('Reason'));

    expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  });

  test('ignores Cancel while the rejection is being sent', async () => {
    const {controls} = await renderDialog();
    const deliverResponse = controls.network.addFault({
      type: 'pausedResponse',
      url: /\/reject$/,
    });
    await pressRadio('Contaminated');
    await startButtonAction('Reject ticket');

    await pressButton('Cancel');

    expect(screen.getByRole('button', {name: 'Reject ticket'})).toBeBusy();
    deliverResponse();
    expect(await screen.findByText('Ticket rejected')).toBeOnTheScreen();
  });
});
