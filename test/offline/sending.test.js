import {waitFor} from '@testing-library/react-native';
import {
  getEntryError,
  selectQueueEntries,
  selectQueueEntry,
  selectUnsyncedCount,
} from '../../src/store/selectors/queue';
import {selectRequests} from '../../src/store/selectors/requests';
import {selectTankVolume} from '../../src/store/selectors/tickets';
import {selectIsOnline} from '../../src/store/slices/connection';
import {selectUser} from '../../src/store/slices/session';
import {startRequest} from '../../src/store/thunks/collection';
import {handleForeground, syncNow} from '../../src/store/thunks/lifecycle';
import {retryEntry} from '../../src/store/thunks/queue';
import {cleanTrap, findTrap} from './support/fieldWork';
import {startPhone} from './support/phone';
import {
  listRowIds,
  listStatuses,
  POST_JOB,
  waitForEmptyQueue,
  waitForStatuses,
} from './support/queries';
import {setUpFieldWorkServer} from './support/server';

const server = setUpFieldWorkServer();

/** Resolves with an offline phone that has a 400 L job queued for each trap. */
async function queueJobs(...trapLabels) {
  const phone = await startPhone(server, 'driver');
  phone.network.setOffline(true);
  const jobIds = [];
  for (const trapLabel of trapLabels) {
    jobIds.push((await cleanTrap(phone, trapLabel)).id);
  }
  await phone.syncAll();
  return {phone, jobIds};
}

function reconnectPhone(phone) {
  phone.network.setOffline(false);
  return phone.syncAll();
}

function listTransmittedJobIds(phone) {
  return phone.network
    .getRequests(POST_JOB)
    .filter(({status}) => status !== 'ERR_NETWORK')
    .map(({body}) => body.id);
}

describe('3. Records are sent in order, one at a time', () => {
  test('sends three queued jobs in the order of their saves', async () => {
    const {phone, jobIds} = await queueJobs(
      'Main kitchen',
      'Bakehouse',
      'Dishwash area',
    );

    await reconnectPhone(phone);

    expect(listTransmittedJobIds(phone)).toEqual(jobIds);
  });

  test('holds the second job while the first has no response', async () => {
    const {phone, jobIds} = await queueJobs('Main kitchen', 'Bakehouse');
    phone.network.addFault({type: 'pausedResponse', ...POST_JOB});

    phone.network.setOffline(false);

    await waitFor(async () =>
      expect(await listRowIds(server, 'trap_jobs')).toContain(jobIds[0]),
    );
    expect(listTransmittedJobIds(phone)).toEqual([jobIds[0]]);
  });

  test('sends a job once when reconnect, foreground and pull to refresh fire together', async () => {
    const {phone, jobIds} = await queueJobs('Bakehouse');

    phone.network.setOffline(false);
    await Promise.all([
      phone.dispatch(handleForeground()),
      phone.dispatch(syncNow()),
    ]);

    expect(listTransmittedJobIds(phone)).toEqual(jobIds);
  });
});

describe('4. A record leaves the queue only when the API confirms it', () => {
  test.each([
    ['429', {type: 'serverError', status: 429, code: 'rate_limited'}],
    ['500', {type: 'serverError', status: 500}],
    ['503', {type: 'serverError', status: 503, code: 'service_unavailable'}],
    ['200 with JSON that lacks its id', {type: 'serverError', status: 200}],
  ])('keeps a job waiting after %s', async (_, fault) => {
    const {phone} = await queueJobs('Bakehouse');
    phone.network.addFault({...fault, ...POST_JOB});

    await reconnectPhone(phone);

    expect(phone.select(selectQueueEntries)).toMatchObject([
      {status: 'waiting'},
    ]);
  });

  test('keeps the queue, the cache and the session behind a captive portal', async () => {
    const {phone} = await queueJobs('Bakehouse');
    phone.network.addFault({type: 'captivePortal'});

    await reconnectPhone(phone);

    expect(phone.select(selectIsOnline)).toBe(false);
    expect(phone.select(selectQueueEntries)).toMatchObject([
      {status: 'waiting'},
    ]);
    expect(phone.select(selectRequests)).toHaveLength(2);
    expect(phone.select(selectUser).username).toBe('driver');
  });

  test('times out a call that gets no answer and retries it on a timer', async () => {
    const phone = await startPhone(server, 'driver');
    phone.network.addFault({
      type: 'noResponse',
      ...POST_JOB,
      count: 1,
      timeoutMs: 20,
    });

    await cleanTrap(phone, 'Bakehouse');

    await waitForEmptyQueue(phone);
    expect(listStatuses(phone, POST_JOB)).toEqual(['ECONNABORTED', 201]);
  });

  test('keeps a sent job in the total when the app is killed during the write of the cache', async () => {
    const {phone} = await queueJobs('Bakehouse');
    phone.network.addFault({type: 'noResponse', method: 'GET'});
    const cacheWrite = phone.stallWrite('cache');
    phone.network.setOffline(false);
    await cacheWrite;
    await phone.flushKeys('queue');

    await phone.restartApp();

    expect(phone.select(selectTankVolume)).toBe(400);
  });

  test('applies a slower refresh without removing a job that was sent meanwhile', async () => {
    const phone = await startPhone(server, 'driver');
    await server.admin.post('/requests/REQ-1/cancel');
    const resumeResponse = phone.network.addFault({
      type: 'pausedResponse',
      url: '/plants',
    });
    const refresh = phone.dispatch(syncNow());
    await waitForStatuses(
      phone,
      {url: /^\/(requests|trap-jobs)$/},
      [200, 200, 200, 200],
    );
    await cleanTrap(phone, 'Bakehouse');
    await waitForEmptyQueue(phone);

    resumeResponse();
    await refresh;

    expect(phone.select(selectTankVolume)).toBe(400);
    expect(findTrap(phone, 'Main kitchen').request.status).toBe('cancelled');
  });
});

describe('5. A refused record stays and blocks no other', () => {
  test('sends the later jobs and keeps the job of a cancelled request with its photos', async () => {
    const {phone, jobIds} = await queueJobs(
      'Bakehouse',
      'Main kitchen',
      'Dishwash area',
    );
    await server.admin.post('/requests/REQ-2/cancel');

    await reconnectPhone(phone);

    expect(phone.select(selectQueueEntries)).toMatchObject([
      {id: jobIds[0], status: 'failed', error: {code: 'request_cancelled'}},
    ]);
    expect(await phone.listFileNames()).toHaveLength(2);
    expect(await listRowIds(server, 'trap_jobs')).toHaveLength(2);
  });

  test("reloads and counts only the assistant's job when that reached the server first", async () => {
    const phone = await startPhone(server, 'driver');
    const assistant = await server.signIn('assistant');
    await assistant.cleanTrap('Bakehouse', {
      volumeL: 250,
      shouldUploadPhotos: false,
    });

    const {id} = await cleanTrap(phone, 'Bakehouse');

    await waitFor(() => expect(phone.select(selectTankVolume)).toBe(250));
    expect(getEntryError(phone.select(selectQueueEntry, id)).code).toBe(
      'trap_already_recorded',
    );
  });

  test('sends a later job after the first has had five 500s', async () => {
    const {phone, jobIds} = await queueJobs('Bakehouse', 'Main kitchen');
    phone.network.addFault({type: 'serverError', ...POST_JOB, count: 5});

    await waitFor(async () => {
      await reconnectPhone(phone);
      expect(phone.select(selectUnsyncedCount)).toBe(0);
    });

    const [first, second] = jobIds;
    expect(listTransmittedJobIds(phone)).toEqual([
      ...Array(5).fill(first),
      second,
      first,
    ]);
  });

  test('drops a Start that the server refuses', async () => {
    const {phone} = await queueJobs();
    await phone.dispatch(startRequest(findTrap(phone, 'Bakehouse').request));
    await server.admin.post('/requests/REQ-2/cancel');

    await reconnectPhone(phone);

    expect(phone.select(selectQueueEntries)).toEqual([]);
    expect(findTrap(phone, 'Bakehouse').request.status).toBe('cancelled');
  });
});

describe('6. The server keeps a copy of a refused job', () => {
  function reassignRequest(driverUsername) {
    return server.admin.post('/requests/REQ-2/reassign', {driverUsername});
  }

  async function arrangeRefusedJob() {
    const {phone, jobIds} = await queueJobs('Bakehouse');
    await reassignRequest('other.driver');
    await reconnectPhone(phone);
    return {phone, jobId: jobIds[0]};
  }

  test('stores the volume of a job whose request was reassigned', async () => {
    const {jobId} = await arrangeRefusedJob();

    expect(
      await server.runSql(
        'select body from refused_trap_jobs where job_id = $1',
        [jobId],
      ),
    ).toMatchObject([{body: {id: jobId, volumeL: 400}}]);
  });

  test('accepts a retry after the office has fixed the cause', async () => {
    const {phone, jobId} = await arrangeRefusedJob();
    await reassignRequest('driver');

    await phone.dispatch(retryEntry(jobId));

    await waitForEmptyQueue(phone);
    expect(await listRowIds(server, 'trap_jobs')).toEqual([jobId]);
  });
});
