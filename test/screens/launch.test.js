import {screen} from '@testing-library/react-native';
import {
  createPendingTicket,
  fillField,
  openCleaningForm,
  pressButton,
  pressTab,
  saveCleaning,
  takePhoto,
} from '../utils';
import {cleanTrap} from '../offline/support/fieldWork';
import {startPhone} from '../offline/support/phone';
import {countReceivedPhotos} from '../offline/support/queries';
import {renderArrangedApp, renderQueuedJob} from '../offline/support/screens';
import {setUpFieldWorkServer} from '../offline/support/server';

const HOUR_MS = 60 * 60 * 1000;

const server = setUpFieldWorkServer();
const spies = [];

afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

function replaceMethod(object, methodName, implementation) {
  const spy = jest.spyOn(object, methodName).mockImplementation(implementation);
  spies.push(spy);
  return spy;
}

function shiftPhoneClock(offsetMs) {
  replaceMethod(Date, 'now', () => new Date().getTime() + offsetMs);
}

describe('A launch', () => {
  test('restores the volume, notes and before photo of a form that was open at a kill', async () => {
    const {restartApp} = await renderArrangedApp(server, 'driver');
    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    await fillField('Volume collected', '350');
    await fillField('Notes (optional)', 'Lid is cracked');
    await takePhoto('before');

    await restartApp();
    await pressTab(/^In progress/);
    await pressButton('Cedar Bakery');
    await pressButton('Bakehouse');

    expect(await screen.findByDisplayValue('350')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lid is cracked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open before photo')).toBeOnTheScreen();
  });

  test('opens the cached list and saves a job offline, three days after sign-in', async () => {
    await renderArrangedApp(server, 'driver', phone => {
      phone.network.setOffline(true);
      shiftPhoneClock(72 * HOUR_MS);
    });

    await openCleaningForm('Cedar Bakery', 'Bakehouse');
    await saveCleaning();

    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  test('shows and uploads queued photos after the document directory has moved', async () => {
    const {controls, restartApp} = await renderQueuedJob(server);
    controls.photoFiles.moveDocumentDirectory();

    await restartApp();
    await pressButton('1 unsynced');
    await pressButton('Cedar Bakery');
    const thumbnail = await screen.findByLabelText('Open before photo');
    const image = await fetch(thumbnail.findByType('Image').props.source.uri);
    controls.network.setOffline(false);

    expect((await image.blob()).size).toBeGreaterThan(0);
    await screen.findByText('This record is synced');
    expect(await countReceivedPhotos(server)).toBe(2);
  });

  test('offers a retry when the queue cannot be read, and then shows the queue', async () => {
    const {controls, restartApp} = await renderQueuedJob(server);
    controls.storage.setReadsFailing(true, /queue/);
    await restartApp();
    await screen.findByText('Can’t open your saved work');
    controls.storage.setReadsFailing(false);

    await pressButton('Try again');

    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });
});

describe('A render error', () => {
  async function causeRenderError({services}) {
    // React logs each error that a boundary catches.
    replaceMethod(console, 'error', () => {});
    replaceMethod(services.maps, 'PinMap', () => {
      throw new Error('PinMap failed to render');
    });
    await pressButton('Lantern Noodle Bar');
  }

  test('shows the recovery screen and touches no stored data', async () => {
    const app = await renderQueuedJob(server);
    const readStoredData = async () => ({
      items: app.controls.storage.getItems(),
      token: await app.services.tokenStorage.getToken(),
      fileNames: await app.services.photoFiles.listFileNames(),
    });
    const storedData = await readStoredData();

    await causeRenderError(app);

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(await readStoredData()).toEqual(storedData);
  });

  test('still sends the queue after Try again', async () => {
    const app = await renderQueuedJob(server);
    await causeRenderError(app);

    await pressButton('Try again');
    app.controls.network.setOffline(false);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await countReceivedPhotos(server)).toBe(2);
  });
});

describe.each([
  ['in 1970', 24 * HOUR_MS - Date.now()],
  ['25 hours ahead', 25 * HOUR_MS],
])('With the phone clock %s', (_, offsetMs) => {
  test('stores a job saved after an offline launch with the time of its arrival', async () => {
    shiftPhoneClock(offsetMs);
    const phone = await startPhone(server, 'driver');
    phone.network.setOffline(true);
    await phone.restartApp();
    await cleanTrap(phone, 'Bakehouse');

    phone.network.setOffline(false);
    await phone.syncAll();

    const [job] = await server.runSql('select * from trap_jobs');
    expect(job.cleaned_at).toEqual(job.received_at);
  });

  test('shows a one-hour-old ticket as pending, not stale', async () => {
    await createPendingTicket(server);
    await server.runSql(
      "update tickets set created_at = now() - interval '1 hour'",
    );
    shiftPhoneClock(offsetMs);
    await renderArrangedApp(server, 'driver');

    await pressTab('Summary');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByText('Stale')).not.toBeOnTheScreen();
  });
});
