import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressTab} from '../utils';
import {cleanTrap} from '../offline/support/fieldWork';
import {
  countReceivedPhotos,
  listRowIds,
  POST_JOB,
  POST_PHOTO,
  revokeTokens,
} from '../offline/support/queries';
import {renderArrangedApp, renderQueuedJob} from '../offline/support/screens';
import {setUpFieldWorkServer} from '../offline/support/server';

const server = setUpFieldWorkServer();

async function openRefusedJob() {
  const app = await renderArrangedApp(server, 'driver', async phone => {
    await server.admin.post('/requests/REQ-2/cancel');
    await cleanTrap(phone, 'Bakehouse', {notes: 'Lid is cracked'});
    await phone.syncAll();
  });
  await pressButton('1 unsynced');
  await screen.findByText('Needs attention');
  return app;
}

describe('Unsynced records', () => {
  test('opens from the badge and lists an offline job under Waiting', async () => {
    await renderQueuedJob(server);

    await pressButton('1 unsynced');

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^Bakehouse · 400 L/)).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('opens from Profile', async () => {
    await renderQueuedJob(server);
    await pressTab('Profile');

    await pressButton('1 record is not sent yet');

    expect(await screen.findByText(/^Bakehouse · 400 L/)).toBeOnTheScreen();
  });

  test.each([
    ['Sending the record', POST_JOB],
    ['Record sent · photo 1 of 2', POST_PHOTO],
  ])('shows "%s" under Sending during that call', async (text, filter) => {
    const {controls} = await renderQueuedJob(server);
    await pressButton('1 unsynced');
    controls.network.addFault({type: 'noResponse', ...filter});

    controls.network.setOffline(false);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  test('shows the reason, values and photos of a refused job', async () => {
    await openRefusedJob();

    await pressButton('View record');

    expect(await screen.findByText('Lid is cracked')).toBeOnTheScreen();
    expect(
      screen.getByText('The office cancelled this request.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^400 (L|litres)$/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Open \w+ photo$/)).toHaveLength(2);
  });

  test('sends a refused job on Retry once its request is reopened', async () => {
    await openRefusedJob();
    await server.admin.post('/requests/REQ-2/reopen');

    await pressButton('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(await listRowIds(server, 'trap_jobs')).toHaveLength(1);
  });

  test('deletes a refused job and its photos when Discard is confirmed', async () => {
    const {services} = await openRefusedJob();
    await pressButton('View record');
    await pressButton('Discard');
    expect(await services.photoFiles.listFileNames()).toHaveLength(2);

    await pressButton('Discard record');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await services.photoFiles.listFileNames()).toEqual([]),
    );
  });

  test('keeps the badge over a restart and uploads on Retry after a photo has used its retries', async () => {
    const {controls} = await renderArrangedApp(
      server,
      'driver',
      async phone => {
        phone.network.addFault({type: 'serverError', ...POST_PHOTO});
        await cleanTrap(phone, 'Bakehouse');
        await phone.syncRepeatedly(6);
      },
    );
    controls.network.clearFaults();
    await pressButton('1 unsynced');
    await screen.findByText(/^A photo could not be uploaded\./);

    await pressButton('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(await countReceivedPhotos(server)).toBe(2);
  });

  test.each([
    ['missing', 'deleteFile'],
    ['empty', 'truncateFile'],
  ])(
    'reports the record whose photo file is %s and sends the rest',
    async (_, controlName) => {
      await renderArrangedApp(server, 'driver', async phone => {
        phone.network.setOffline(true);
        const {photos} = await cleanTrap(phone, 'Bakehouse');
        await cleanTrap(phone, 'Main kitchen');
        phone.controls.photoFiles[controlName](photos[0].fileName);
        phone.network.setOffline(false);
        await phone.syncAll();
      });

      await pressButton('1 unsynced');

      expect(
        await screen.findByText(/^A photo is missing from this phone\./),
      ).toBeOnTheScreen();
      expect(await countReceivedPhotos(server)).toBe(3);
    },
  );
});

describe('The end of a session', () => {
  test('warns with the unsynced count before sign-out', async () => {
    await renderQueuedJob(server);
    await pressTab('Profile');

    await pressButton('Sign out');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^1 record is not sent yet.*Your work stays on this phone/,
    );
  });

  test('shows Sign-in with the count after a revocation, and sends both jobs after the same user signs in', async () => {
    const {controls, signIn} = await renderArrangedApp(
      server,
      'driver',
      async phone => {
        phone.network.setOffline(true);
        await cleanTrap(phone, 'Bakehouse');
        await cleanTrap(phone, 'Main kitchen');
      },
    );
    await revokeTokens(server);
    controls.network.setOffline(false);
    await screen.findByText('2 unsynced records on this phone');

    await signIn('driver');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await listRowIds(server, 'trap_jobs')).toHaveLength(2);
  });
});
