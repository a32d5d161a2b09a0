import {createFakeServices} from '../../dev/fakes';
import {validateCleaningDraft} from '../../src/screens/collection/cleaningForm';
import {listChecklistItems} from '../../src/screens/inspection/inspectionForm';
import {
  selectCleaningDraftContexts,
  selectInspectionDraftContexts,
} from '../../src/store/selectors/drafts';
import {selectOwnInspections} from '../../src/store/selectors/inspections';
import {
  getEntryError,
  selectDeviceUnsyncedCount,
  selectUnsyncedEntries,
  toLocalRecord,
} from '../../src/store/selectors/queue';
import {handleBackground} from '../../src/store/thunks/lifecycle';
import VERSION_1 from './fixtures/storage-v1.json';
import {openCleaningDraft, openInspectionDraft} from './support/fieldWork';
import {createPhone} from './support/phone';

const {items, sessionsByUsername, fileNames} = VERSION_1;
const QUEUE_JSON = JSON.stringify(items.queue);

afterEach(() => jest.useRealTimers());

/** Creates a phone that holds the fixture. `jsonByKey` replaces stored values. */
function createStoredPhone(username, jsonByKey = {}) {
  const objectsByKey = {...items, session: sessionsByUsername[username]};
  const entriesByStoreName = {
    keychain: [['sessionToken', 'token']],
    photoFiles: fileNames.map(fileName => [fileName, new Blob(['image'])]),
    storage: [
      ...Object.entries(objectsByKey).map(([key, object]) => [
        key,
        JSON.stringify(object),
      ]),
      ...Object.entries(jsonByKey),
    ],
  };
  const fakes = createFakeServices({
    getStore: name => new Map(entriesByStoreName[name]),
  });
  fakes.controls.network.setOffline(true);
  return createPhone(null, fakes);
}

async function launchStoredPhone(username, jsonByKey) {
  const phone = createStoredPhone(username, jsonByKey);
  await phone.restartApp();
  return phone;
}

describe('Storage that version 1 wrote', () => {
  test("opens with the driver's sent, refused and waiting jobs", async () => {
    const phone = await launchStoredPhone('driver');

    const entries = phone.select(selectUnsyncedEntries);

    expect(entries.map(toLocalRecord)).toMatchObject([
      {trapLabel: 'Main kitchen', status: 'cleaned', volumeL: 400},
      {trapLabel: 'Bakehouse', status: 'cleaned', volumeL: 120.5},
      {trapLabel: 'Dishwash area', status: 'skipped', skipReason: 'No access'},
    ]);
    expect(entries.map(getEntryError)).toMatchObject([
      {code: 'photo_upload_failed'},
      {code: 'request_cancelled'},
      null,
    ]);
  });

  test('sends its first waiting entry with the stored body', async () => {
    const phone = await launchStoredPhone('driver');
    const {user} = sessionsByUsername.driver;

    await phone.syncAll();

    expect(phone.network.getRequests({method: 'POST'})[0]).toMatchObject({
      url: '/trap-jobs',
      body: items.queue.entriesByUserId[user.id][2].body,
    });
  });

  test("opens with the driver's cleaning draft", async () => {
    const phone = await launchStoredPhone('driver');

    const [context] = phone.select(selectCleaningDraftContexts);
    const draft = openCleaningDraft(phone, {
      ...context,
      request: {...context.request, jobs: []},
    });

    expect(validateCleaningDraft(draft, {capacityL: 500})).toEqual({
      volumeL: 350,
      errors: {},
    });
  });

  test("opens with the inspector's queued report", async () => {
    const phone = await launchStoredPhone('inspector');

    expect(phone.select(selectOwnInspections)).toMatchObject([
      {entityName: 'Cedar Bakery', result: 'pass', checklist: [{fillPct: 10}]},
    ]);
  });

  test("opens with the inspector's draft", async () => {
    const phone = await launchStoredPhone('inspector');

    const [context] = phone.select(selectInspectionDraftContexts);
    const draft = openInspectionDraft(phone, context);

    expect(listChecklistItems(draft, [])).toMatchObject([
      {row: {trapLabel: 'Grill line', fillPct: 60, odour: true}},
    ]);
  });

  test("keeps every user's photo files", async () => {
    const phone = await launchStoredPhone('driver');

    expect(await phone.listFileNames()).toEqual(fileNames);
  });
});

describe('A launch', () => {
  test('waits for a queue that takes 6 s to read', async () => {
    jest.useFakeTimers();
    const phone = createStoredPhone('driver');
    phone.controls.storage.setReadDelay(6000);

    await Promise.all([
      phone.restartApp(),
      jest.advanceTimersByTimeAsync(7000),
    ]);

    expect(phone.select(selectDeviceUnsyncedCount)).toBe(4);
    expect(phone.controls.storage.getItems().queue).toBe(QUEUE_JSON);
  });

  test.each([
    ['the queue fails to read', {}, /queue/],
    ['the drafts fail to read', {}, /drafts/],
    ['the queue is truncated', {queue: QUEUE_JSON.slice(0, 100)}, null],
    [
      'the queue has no migration',
      {queue: JSON.stringify({...items.queue, _persist: {version: 999}})},
      null,
    ],
  ])(
    'fails and changes nothing when %s',
    async (_, jsonByKey, failingKeyPattern) => {
      jest.useFakeTimers();
      const phone = createStoredPhone('driver', jsonByKey);
      const storedItems = phone.controls.storage.getItems();
      phone.controls.storage.setReadsFailing(true, failingKeyPattern);

      await expect(phone.restartApp()).rejects.toMatchObject({
        code: 'storage_read_failed',
      });

      await jest.runAllTimersAsync();
      expect(phone.controls.storage.getItems()).toEqual(storedItems);
      expect(await phone.listFileNames()).toEqual(fileNames);
    },
  );

  test('keeps the queue when only the cache is unreadable', async () => {
    const phone = await launchStoredPhone('driver', {cache: '{"requests":'});

    expect(phone.select(selectDeviceUnsyncedCount)).toBe(4);
  });

  test('rewrites no stored key', async () => {
    const phone = await launchStoredPhone('driver');
    await phone.dispatch(handleBackground());
    const handleWrite = jest.fn();
    phone.interceptWrites(handleWrite);

    await phone.restartApp();
    await phone.dispatch(handleBackground());

    expect(handleWrite).not.toHaveBeenCalled();
  });
});
