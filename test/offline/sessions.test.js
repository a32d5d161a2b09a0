import {selectDraft} from '../../src/store/selectors/drafts';
import {selectJobs} from '../../src/store/selectors/jobs';
import {
  selectDeviceUnsyncedCount,
  selectQueueEntries,
} from '../../src/store/selectors/queue';
import {selectRequests} from '../../src/store/selectors/requests';
import {selectUser} from '../../src/store/slices/session';
import {saveDraftPhoto} from '../../src/store/thunks/drafts';
import {
  cleanTrap,
  createImage,
  draftCleaning,
  saveCleaningDraft,
} from './support/fieldWork';
import {startPhone} from './support/phone';
import {
  countReceivedPhotos,
  listStatuses,
  POST_JOB,
  POST_PHOTO,
  revokeTokens,
  waitForStatuses,
} from './support/queries';
import {setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

/** Resolves with an online phone on which the assistant has a job that cannot be sent yet. */
async function queueAssistantJob() {
  const phone = await startPhone(server, 'assistant');
  phone.network.addFault({type: 'captivePortal', ...POST_JOB});
  await cleanTrap(phone, 'Bakehouse');
  await phone.syncAll();
  return phone;
}

async function listJobAuthors() {
  const rows = await server.runSql(
    'select username from trap_jobs join users on users.id = performed_by',
  );
  return rows.map(({username}) => username);
}

describe('9. Unsynced work outlives the session and belongs to its author', () => {
  test.each([
    ['sign-out', phone => phone.signOut()],
    ['a 401', phone => revokeTokens(server).then(phone.syncAll)],
  ])(
    'clears the session and the cache, and nothing else, on %s',
    async (_, endSession) => {
      const phone = await queueAssistantJob();
      await draftCleaning(phone, 'Main kitchen');

      await endSession(phone);
      await phone.restartApp();

      expect(phone.select(selectUser)).toBeNull();
      expect(phone.select(selectRequests)).toEqual([]);
      expect(phone.select(selectDeviceUnsyncedCount)).toBe(1);
      expect(await phone.listFileNames()).toHaveLength(4);
    },
  );

  test("neither shows nor sends the assistant's work when the driver signs in", async () => {
    const phone = await queueAssistantJob();
    const draft = await draftCleaning(phone, 'Main kitchen');

    await phone.switchUser('driver');
    phone.network.clearFaults();
    await phone.syncAll();

    expect(phone.select(selectJobs)).toEqual([]);
    expect(phone.select(selectDraft, draft.key)).toBeUndefined();
    expect(await listJobAuthors()).toEqual([]);
  });

  test('restores the draft and sends the job when its author signs in again', async () => {
    const phone = await queueAssistantJob();
    const draft = await draftCleaning(phone, 'Main kitchen');
    await phone.switchUser('driver');
    phone.network.clearFaults();

    await phone.switchUser('assistant');

    expect(phone.select(selectDraft, draft.key)).toEqual(draft);
    expect(await listJobAuthors()).toEqual(['assistant']);
    expect(await countReceivedPhotos(server)).toBe(2);
  });

  test.each([
    [201, () => {}],
    [401, () => revokeTokens(server)],
  ])(
    "keeps the driver signed in when the assistant's call answers %i after the switch",
    async (status, arrangeToken) => {
      const phone = await startPhone(server, 'assistant');
      await arrangeToken();
      const resumeResponse = phone.network.addFault({
        type: 'pausedResponse',
        ...POST_JOB,
      });
      // The token stays valid, so that the job cannot race its revocation.
      phone.network.addFault({type: 'serverError', url: '/auth/logout'});
      await cleanTrap(phone, 'Bakehouse');
      await waitForStatuses(phone, POST_JOB, ['pending']);
      await phone.signOut();
      await phone.signIn('other.driver');

      resumeResponse();
      await phone.syncAll();

      expect(listStatuses(phone, POST_JOB)).toEqual([status]);
      expect(phone.select(selectUser).username).toBe('other.driver');
      expect(phone.select(selectQueueEntries)).toEqual([]);
      expect(phone.select(selectJobs)).toEqual([]);
    },
  );

  test("does not upload the assistant's next photo with the driver's token", async () => {
    const phone = await startPhone(server, 'assistant');
    const resumeResponse = phone.network.addFault({
      type: 'pausedResponse',
      ...POST_PHOTO,
    });
    await cleanTrap(phone, 'Bakehouse');
    await waitForStatuses(phone, POST_PHOTO, ['pending']);
    await phone.signOut();
    await phone.signIn('driver');

    resumeResponse();
    await phone.syncAll();

    expect(listStatuses(phone, POST_PHOTO)).toHaveLength(1);
  });

  test.each([
    ['record', saveCleaningDraft],
    [
      'photo',
      (phone, draft) => phone.dispatch(saveDraftPhoto(draft, createImage())),
    ],
  ])(
    'refuses a %s that arrives after the session has ended',
    async (_, saveWork) => {
      const phone = await startPhone(server, 'driver');
      const draft = await draftCleaning(phone, 'Bakehouse');

      await phone.signOut();

      await expect(saveWork(phone, draft)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );
});

describe('An interrupted sign-out', () => {
  test("does not send the assistant's job as the driver when the session could not be written", async () => {
    const phone = await queueAssistantJob();
    phone.setFailingKeys(['session']);
    await phone.signOut();
    phone.network.clearFaults();

    await Promise.allSettled([phone.signIn('driver')]);
    await phone.restartApp();
    await phone.syncAll();

    expect(await listJobAuthors()).toEqual([]);
  });

  test('refuses a sign-in while the previous cache cannot be cleared from the disk', async () => {
    const phone = await startPhone(server, 'driver');
    phone.setFailingKeys(['cache']);

    await phone.signOut();

    await expect(phone.signIn('other.driver')).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
  });

  test('is completed by the next sign-in once the disk accepts writes', async () => {
    const phone = await startPhone(server, 'driver');
    phone.setFailingKeys(['session', 'cache']);
    await phone.signOut();
    phone.setFailingKeys([]);

    await phone.signIn('other.driver');
    await phone.restartApp();

    expect(phone.select(selectUser).username).toBe('other.driver');
    expect(phone.select(selectRequests)).toEqual([]);
  });

  test.each(['session', 'cache'])(
    'shows the next user none of the cache after a kill during the write of "%s"',
    async key => {
      const phone = await startPhone(server, 'driver');
      phone.killAtWrite(key);
      await Promise.race([phone.signOut(), phone.exit]);
      await phone.restartApp();

      await phone.signIn('other.driver');
      await phone.restartApp();

      expect(phone.select(selectUser).username).toBe('other.driver');
      expect(phone.select(selectRequests)).toEqual([]);
    },
  );

  test('stays signed out after a restart when the keychain kept the token', async () => {
    const phone = await startPhone(server, 'driver');
    phone.controls.keychain.setLocked(true);
    await phone.signOut();
    phone.controls.keychain.setLocked(false);

    await phone.restartApp();

    expect(phone.select(selectUser)).toBeNull();
  });
});
