import {selectDraft} from '../../src/store/selectors/drafts';
import {
  selectQueueEntries,
  selectUnsyncedCount,
} from '../../src/store/selectors/queue';
import {selectTankVolume} from '../../src/store/selectors/tickets';
import {
  discardDraft,
  saveDraftPhoto,
  saveDraftValues,
} from '../../src/store/thunks/drafts';
import {handleBackground, shutDownApp} from '../../src/store/thunks/lifecycle';
import {
  cleanTrap,
  createImage,
  draftCleaning,
  inspectEntity,
  saveCleaningDraft,
  saveSkip,
} from './support/fieldWork';
import {startPhone} from './support/phone';
import {
  countReceivedPhotos,
  listRowIds,
  listStatuses,
  POST_JOB,
  POST_PHOTO,
  waitForEmptyQueue,
  waitForStatuses,
} from './support/queries';
import {setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

async function arrangeOfflineDraft() {
  const phone = await startPhone(server, 'driver');
  phone.network.setOffline(true);
  return {phone, draft: await draftCleaning(phone, 'Bakehouse')};
}

/** Kills the process after the save has written the queue and before it writes the drafts. */
async function interruptSave(phone, draft) {
  phone.killAtWrite('drafts');
  await Promise.race([saveCleaningDraft(phone, draft), phone.exit]);
}

describe('1. A record is on disk before its save is confirmed', () => {
  test('keeps the record and its photos when the app is killed right after the save', async () => {
    const {phone, draft} = await arrangeOfflineDraft();

    await saveCleaningDraft(phone, draft);
    await phone.restartApp();

    expect(phone.select(selectQueueEntries)).toMatchObject([
      {id: draft.id, body: {volumeL: 400}},
    ]);
    expect(await phone.listFileNames()).toHaveLength(2);
  });

  test('rejects the save, keeps the draft and sends nothing when the write fails', async () => {
    const phone = await startPhone(server, 'driver');
    const draft = await draftCleaning(phone, 'Bakehouse');
    phone.setFailingKeys(['queue']);

    await expect(saveCleaningDraft(phone, draft)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    await phone.syncAll();
    expect(phone.select(selectDraft, draft.key)).toEqual(draft);
    expect(listStatuses(phone, POST_JOB)).toEqual([]);
  });

  test('confirms neither of two overlapping saves when the first write fails', async () => {
    const {phone, draft} = await arrangeOfflineDraft();
    let secondSave;
    phone.interceptWrites(() => {
      phone.setFailingKeys([]);
      secondSave = saveCleaningDraft(phone, draft);
      throw new Error('Database or disk is full');
    });

    await expect(saveCleaningDraft(phone, draft)).rejects.toThrow('is full');

    await expect(secondSave).rejects.toThrow('concurrent save');
    expect(phone.select(selectDraft, draft.key)).toEqual(draft);
  });

  test('rejects a save that follows the shutdown of the store', async () => {
    const {phone, draft} = await arrangeOfflineDraft();

    phone.dispatch(shutDownApp());

    await expect(saveCleaningDraft(phone, draft)).rejects.toThrow('shut down');
  });

  test("keeps a cleaning's photos when a skip of the same draft overlaps its save", async () => {
    const {phone, draft} = await arrangeOfflineDraft();

    await Promise.all([
      saveCleaningDraft(phone, draft),
      saveSkip(phone, draft),
    ]);

    expect(await phone.listFileNames()).toHaveLength(2);
  });

  test('repeats a failed write when the app goes to the background', async () => {
    const phone = await startPhone(server, 'driver');
    phone.setFailingKeys(['cache']);
    await cleanTrap(phone, 'Bakehouse');
    await waitForEmptyQueue(phone);
    phone.setFailingKeys([]);

    await phone.dispatch(handleBackground());

    await phone.restartApp();
    expect(phone.select(selectTankVolume)).toBe(400);
  });
});

describe('2. A record has one id, so it is never doubled', () => {
  test('stores a job once when the app is killed after a lost response', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({type: 'lostResponse', ...POST_JOB, count: 1});
    const {id} = await cleanTrap(phone, 'Bakehouse');
    await waitForStatuses(phone, POST_JOB, ['ERR_NETWORK']);

    await phone.restartApp();
    await phone.syncAll();

    expect(listStatuses(phone, POST_JOB)).toEqual(['ERR_NETWORK', 200]);
    expect(await listRowIds(server, 'trap_jobs')).toEqual([id]);
  });

  test.each([
    ['an inspection', {method: 'POST', url: '/inspections'}],
    ['a photo', POST_PHOTO],
  ])('stores %s once when its response is lost', async (_, filter) => {
    const phone = await startPhone(server, 'inspector');
    phone.network.addFault({type: 'lostResponse', ...filter, count: 1});

    const {id} = await inspectEntity(phone, 'Cedar Bakery');
    await phone.syncAll();
    await waitForEmptyQueue(phone);

    expect(listStatuses(phone, filter)).toEqual(['ERR_NETWORK', 200]);
    expect(await listRowIds(server, 'inspections')).toEqual([id]);
    expect(await countReceivedPhotos(server)).toBe(1);
  });

  test('counts a job once while it is both queued and in the refreshed cache', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({type: 'lostResponse', ...POST_JOB});
    await cleanTrap(phone, 'Bakehouse');
    await phone.syncAll();

    await phone.syncAll();

    expect(phone.select(selectUnsyncedCount)).toBe(1);
    expect(phone.select(selectTankVolume)).toBe(400);
  });

  test('removes the draft of a record that was queued just before a kill', async () => {
    const {phone, draft} = await arrangeOfflineDraft();
    await interruptSave(phone, draft);

    await phone.restartApp();

    expect(phone.select(selectUnsyncedCount)).toBe(1);
    expect(phone.select(selectDraft, draft.key)).toBeUndefined();
  });

  test('does not restore the draft of a synced record when its removal could not be written', async () => {
    const phone = await startPhone(server, 'driver');
    const draft = await draftCleaning(phone, 'Bakehouse');
    phone.setFailingKeys(['drafts']);
    await saveCleaningDraft(phone, draft);
    await phone.syncAll();

    await phone.restartApp();

    expect(phone.select(selectDraft, draft.key)).toBeUndefined();
  });

  test.each([
    ['keystroke', draft => saveDraftValues(draft, {notes: 'Late'})],
    ['photo', draft => saveDraftPhoto(draft, createImage())],
  ])('does not restore a saved draft for a late %s', async (_, createEdit) => {
    const {phone, draft} = await arrangeOfflineDraft();
    await saveCleaningDraft(phone, draft);

    await phone.dispatch(createEdit(draft));

    expect(phone.select(selectDraft, draft.key)).toBeUndefined();
  });
});

describe('Discarding a draft', () => {
  test('deletes its photo files', async () => {
    const {phone, draft} = await arrangeOfflineDraft();

    await phone.dispatch(discardDraft(draft.key));

    expect(await phone.listFileNames()).toEqual([]);
  });

  test('keeps its photo files while the stored draft still refers to them', async () => {
    const {phone, draft} = await arrangeOfflineDraft();
    phone.setFailingKeys(['drafts']);

    await phone.dispatch(discardDraft(draft.key));

    expect(await phone.listFileNames()).toHaveLength(2);
  });
});
