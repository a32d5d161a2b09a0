import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillCleaningForm,
  fillField,
  openCleaningForm,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  saveCleaning,
  selectOption,
  setAppState,
  setUpTestServer,
  startRequest,
  TAG_IDS,
  waitForItems,
} from '../utils';

const server = setUpTestServer();

/** Opens the form of Main kitchen, a 500 L trap and the first of its request's two. */
async function renderCleaningForm(arrangeDevice) {
  const app = await renderApp({server, username: 'driver', arrangeDevice});
  await openCleaningForm('Lantern Noodle Bar', 'Main kitchen');
  return app;
}

async function waitForJob() {
  const [job] = await waitForItems(await server.signIn('driver'), '/trap-jobs');
  return job;
}

describe('Trap cleaning', () => {
  test('sends the typed values, the tag read and the position', async () => {
    const position = {lat: 25.201, lng: 55.271, accuracyM: 8};
    const {controls} = await renderApp({server, username: 'driver'});
    controls.location.setPosition(position);
    await startRequest('Cedar Bakery');
    await pressButton('Scan trap tag');
    controls.nfc.holdTag(TAG_IDS.bakehouse);

    await selectOption('Trap condition', 'Damaged');
    await fillField('Notes (optional)', 'Cracked baffle');
    await saveCleaning({volumeText: '12,5', ackName: 'Mei Lin'});

    expect(await waitForJob()).toMatchObject({
      volumeL: 12.5,
      condition: 'damaged',
      notes: 'Cracked baffle',
      ackName: 'Mei Lin',
      selectionMethod: 'nfc',
      gpsPosition: position,
    });
  });

  test('shows an error under each required field of an empty form', async () => {
    await renderCleaningForm();

    await pressButton('Save cleaning');

    expect(screen.getByText('Enter the volume in litres.')).toBeOnTheScreen();
    expect(screen.getByText('Add a before photo.')).toBeOnTheScreen();
    expect(screen.getByText('Add an after photo.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the customer’s name.')).toBeOnTheScreen();
  });

  test('saves 500 L for a 500 L trap with no confirmation', async () => {
    await renderCleaningForm();

    await saveCleaning({volumeText: '500'});

    expect(await screen.findByText(/500 L collected/)).toBeOnTheScreen();
  });

  test('saves 500.1 L for a 500 L trap after a confirmation', async () => {
    await renderCleaningForm();
    await fillCleaningForm({volumeText: '500.1'});

    await pressButton('Save cleaning');
    await screen.findByText('More than the trap holds');
    await pressButton('Save 500.1 L');

    expect(await screen.findByText(/500\.1 L collected/)).toBeOnTheScreen();
  });

  test('warns when the volume would overfill the tanker', async () => {
    await server.runSql('update tankers set capacity_l = 300');
    await renderCleaningForm();

    await fillField('Volume collected', '300.1');

    expect(screen.getByText(/Only 300 L is free/)).toBeOnTheScreen();
  });

  test("carries the customer's name, and not the volume, over to the next trap", async () => {
    await renderCleaningForm();
    await saveCleaning({ackName: 'Mei Lin'});

    await pressButton('Dishwash area');

    expect(await screen.findByLabelText('Customer’s name')).toHaveDisplayValue(
      'Mei Lin',
    );
    expect(screen.getByLabelText('Volume collected')).toHaveDisplayValue('');
  });

  test('saves with no position when location access is denied', async () => {
    await renderCleaningForm(({permissions}) =>
      permissions.setStatus('location', 'denied'),
    );
    await screen.findByText(/You can save without it/);

    await saveCleaning();

    expect(await waitForJob()).toMatchObject({gpsPosition: null});
  });

  test('re-renders neither the request list nor the trap list on a keystroke', async () => {
    await renderCleaningForm();
    // The first keystroke creates the draft, which both lists show.
    await fillField('Volume collected', '3');
    const [requestRow, trapRow] = ['Cedar Bakery', 'Dishwash area'].map(text =>
      screen.getByText(text, {includeHiddenElements: true}),
    );
    const [requestProps, trapProps] = [requestRow.props, trapRow.props];

    fireEvent.changeText(screen.getByLabelText('Volume collected'), '35');

    expect(screen.getByText('7% of trap')).toBeOnTheScreen();
    expect(requestRow.props).toBe(requestProps);
    expect(trapRow.props).toBe(trapProps);
  });
});

describe('Skip', () => {
  async function skipTrap(reason) {
    await pressButton('Skip trap');
    await pressRadio(reason);
    await pressButton('Skip this trap');
    await screen.findByText('Trap skipped');
  }

  test('is blocked when the reason is white space', async () => {
    await renderCleaningForm();
    await pressButton('Skip trap');

    await fillField('Reason', '  ');
    await pressButton('Skip this trap');

    expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  });

  test('moves the request to Done today when it is of the last trap', async () => {
    await renderApp({server, username: 'driver'});
    await openCleaningForm('Cedar Bakery', 'Bakehouse');

    await skipTrap('Business closed');

    await pressTab('Done today 1');
    expect(
      await screen.findByRole('button', {name: 'Cedar Bakery'}),
    ).toHaveTextContent(/Collected/);
  });

  test('is replaced by a later cleaning of the trap', async () => {
    await renderCleaningForm();
    await skipTrap('No access');

    await pressButton('Main kitchen');
    await saveCleaning({volumeText: '400'});

    expect(await waitForJob()).toMatchObject({status: 'cleaned', volumeL: 400});
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
    expect(screen.queryByText('Skipped')).not.toBeOnTheScreen();
  });
});

describe('Camera', () => {
  async function openCamera() {
    await renderCleaningForm();
    await pressButton('Take before photo');
    await screen.findByTestId('viewfinder');
  }

  function queryRunningCamera() {
    return screen.queryByTestId('viewfinder', {includeHiddenElements: true});
  }

  test('takes the photo from the gallery when access is denied', async () => {
    await renderCleaningForm(({permissions}) =>
      permissions.setStatus('camera', 'denied'),
    );

    await pressButton('Take before photo');
    await screen.findByText('Camera access is off');
    await pressButton('Choose from gallery');

    expect(
      await screen.findByRole('button', {name: 'Open before photo'}),
    ).toBeOnTheScreen();
  });

  test('runs until the photo is saved when it is closed during a capture', async () => {
    await openCamera();

    fireEvent.press(screen.getByRole('button', {name: 'Shutter'}));
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(queryRunningCamera()).toBeOnTheScreen();
    await screen.findByLabelText('Volume collected');
    expect(screen.getByLabelText('Open before photo')).toBeOnTheScreen();
  });

  test('is released in the background', async () => {
    await openCamera();

    await setAppState('background');

    expect(queryRunningCamera()).not.toBeOnTheScreen();
  });

  test('is released while the photo viewer covers it', async () => {
    await openCamera();
    await pressButton('Shutter');

    await pressButton('Open before photo');

    await screen.findByRole('button', {name: 'Delete photo'});
    expect(queryRunningCamera()).not.toBeOnTheScreen();
  });
});
