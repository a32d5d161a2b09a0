import {
  getEntryError,
  selectNeedsAttention,
  selectQueueEntries,
  selectUnsyncedCount,
} from '../../src/store/selectors/queue';
import {startRequest} from '../../src/store/thunks/collection';
import {syncNow} from '../../src/store/thunks/lifecycle';
import {retryEntry} from '../../src/store/thunks/queue';
import {buildFixtures} from '../utils/fixtures.mjs';
import {cleanTrap, findTrap, inspectEntity} from './support/fieldWork';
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
import {resetFieldWork, setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

/** Saves an inspection whose one photo meets `fault` in seven or more passes. */
async function arrangeFailingPhoto(fault) {
  const phone = await startPhone(server, 'inspector');
  phone.network.addFault({...fault, ...POST_PHOTO});
  const {id} = await inspectEntity(phone, 'Cedar Bakery');
  await phone.syncRepeatedly(7);
  return {phone, entryId: id};
}

/** Replaces the driver's requests with one for a new entity that has these traps. */
async function assignTraps(labels) {
  const licenceNo = '2001';
  const [request] = buildFixtures().requests;
  await server.importRows('entities', [{licenceNo, name: 'Food Court'}]);
  await server.importRows(
    'traps',
    labels.map(label => ({
      licenceNo,
      label,
      capacityL: 500,
      cleaningIntervalDays: 30,
    })),
  );
  await resetFieldWork(server, [{...request, licenceNo}]);
}

describe('3. Photos follow their record and delay nothing else', () => {
  test('uploads no photo before the server has its record', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({type: 'serverError', ...POST_JOB});

    await cleanTrap(phone, 'Bakehouse');
    await phone.syncAll();

    expect(listStatuses(phone, POST_PHOTO)).toEqual([]);
  });

  async function startSlowUpload() {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({type: 'delay', ...POST_PHOTO, delayMs: 60_000});
    await cleanTrap(phone, 'Main kitchen');
    await waitForStatuses(phone, POST_PHOTO, ['pending']);
    return phone;
  }

  test('sends another job while an upload is in progress', async () => {
    const phone = await startSlowUpload();

    await cleanTrap(phone, 'Dishwash area');
    await phone.dispatch(syncNow());

    expect(await listRowIds(server, 'trap_jobs')).toHaveLength(2);
    expect(listStatuses(phone, POST_PHOTO)).toEqual(['pending']);
  });

  test('refreshes while an upload is in progress', async () => {
    const phone = await startSlowUpload();
    await server.admin.post('/requests/REQ-2/cancel');

    await phone.dispatch(syncNow());

    expect(findTrap(phone, 'Bakehouse').request.status).toBe('cancelled');
    expect(listStatuses(phone, POST_PHOTO)).toEqual(['pending']);
  });

  test('tries the next photo after one whose upload timed out', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({
      type: 'noResponse',
      ...POST_PHOTO,
      count: 1,
      timeoutMs: 20,
    });

    const {
      photos: [before, after],
    } = await cleanTrap(phone, 'Bakehouse');
    await phone.syncRepeatedly(2);

    expect(
      phone.network.getRequests(POST_PHOTO).map(({body}) => body.get('id')),
    ).toEqual([before.id, after.id, before.id]);
  });
});

describe('7. A photo gets one attempt and five retries', () => {
  test('stops uploading a photo after six 500s', async () => {
    const {phone} = await arrangeFailingPhoto({type: 'serverError'});

    expect(listStatuses(phone, POST_PHOTO)).toEqual(Array(6).fill(500));
    expect(phone.select(selectQueueEntries).map(getEntryError)).toMatchObject([
      {code: 'photo_upload_failed'},
    ]);
  });

  test('gives a photo six more attempts after Retry', async () => {
    const {phone, entryId} = await arrangeFailingPhoto({type: 'serverError'});

    await phone.dispatch(retryEntry(entryId));
    await phone.syncRepeatedly(7);

    expect(listStatuses(phone, POST_PHOTO)).toHaveLength(12);
  });

  test.each([
    ['no response', {type: 'noResponse', timeoutMs: 1}],
    ['a captive portal', {type: 'captivePortal'}],
    ['a 503', {type: 'serverError', status: 503, code: 'service_unavailable'}],
  ])('uses no retry for %s', async (_, fault) => {
    const {phone} = await arrangeFailingPhoto(fault);

    phone.network.clearFaults();
    await phone.syncAll();

    expect(await countReceivedPhotos(server)).toBe(1);
  });

  test('uses no retry while the phone is offline', async () => {
    const phone = await startPhone(server, 'inspector');
    phone.network.addFault({type: 'noResponse', ...POST_PHOTO, count: 1});
    await inspectEntity(phone, 'Cedar Bakery');
    await waitForStatuses(phone, POST_PHOTO, ['pending']);

    phone.network.setOffline(true);
    await phone.syncRepeatedly(7);

    expect(phone.select(selectUnsyncedCount)).toBe(1);
    expect(phone.select(selectNeedsAttention)).toBe(false);
  });

  test('starts one upload pass for a series of records, not one for each', async () => {
    const phone = await startPhone(server, 'driver');
    const resumeResponse = phone.network.addFault({
      type: 'pausedResponse',
      ...POST_JOB,
    });
    await cleanTrap(phone, 'Bakehouse');
    await cleanTrap(phone, 'Main kitchen');
    await cleanTrap(phone, 'Dishwash area');

    resumeResponse();
    await waitForEmptyQueue(phone);

    const urls = phone.network
      .getRequests({method: 'POST', url: /^\/(trap-jobs|photos)$/})
      .map(({url}) => url);
    expect(urls).toEqual([
      ...Array(3).fill('/trap-jobs'),
      ...Array(6).fill('/photos'),
    ]);
  });
});

describe('8. A record counts as unsynced until it and its photos are on the server', () => {
  test('counts a job and not a Start', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.setOffline(true);

    await phone.dispatch(startRequest(findTrap(phone, 'Bakehouse').request));
    await cleanTrap(phone, 'Bakehouse');

    expect(phone.select(selectUnsyncedCount)).toBe(1);
  });

  test('counts a sent inspection while its photo is uploading', async () => {
    const phone = await startPhone(server, 'inspector');
    phone.network.addFault({type: 'noResponse', ...POST_PHOTO});

    await inspectEntity(phone, 'Cedar Bakery');

    await waitForStatuses(phone, POST_PHOTO, ['pending']);
    expect(phone.select(selectUnsyncedCount)).toBe(1);
  });

  test('leaves no count and no photo file after 50 jobs have synced', async () => {
    const labels = Array.from({length: 50}, (_, index) => `Trap ${index}`);
    await assignTraps(labels);
    const phone = await startPhone(server, 'driver');

    for (const label of labels) {
      await cleanTrap(phone, label);
    }
    await phone.syncAll();

    expect(await countReceivedPhotos(server)).toBe(100);
    expect(phone.select(selectUnsyncedCount)).toBe(0);
    expect(await phone.listFileNames()).toEqual([]);
  }, 180_000);
});
