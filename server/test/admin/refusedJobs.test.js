import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {cancelRequest, reassignRequest} from '../../src/admin/requests.js';
import {auditEvents, requests, users} from '../../src/db/schema/index.js';
import {createCrew} from '../support/actors.js';
import {insertTanker, updateRow} from '../support/factories.js';
import {
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
  buildSkip,
  createJpeg,
  getTimestampHoursAgo,
  listIds,
  postPhoto,
  postRecord,
} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, createAdminClient, listRows} = backOffice;

function sendJob(actor, job) {
  return actor.api.post('/trap-jobs').send(job);
}

async function postAction(job, action, body) {
  const client = await createAdminClient();
  return client.post(`/admin/refused-jobs/${job.id}/${action}`).send(body);
}

async function exportRefusedJobs() {
  const client = await createAdminClient();
  const {text} = await client.get('/admin/exports/refused-jobs').expect(200);
  return text;
}

async function listAuditEvents(action) {
  const events = await listRows(auditEvents);
  return events.filter(event => event.action === action);
}

/** Arranges a job that is refused because another company has taken over its request. */
async function arrangeReassignedJob() {
  const scenario = await arrangeRequest(backOffice, {trapCount: 2});
  const {request, driver} = scenario;
  const otherCrew = await createCrew(backOffice);
  await reassignRequest(db, {
    externalReference: request.externalReference,
    driverUsername: otherCrew.driver.username,
    now: new Date(),
  });
  await postRecord(
    otherCrew.driver,
    '/trap-jobs',
    buildCleaning({...otherCrew, request}, {trapIndex: 1}),
  );
  const job = buildCleaning(scenario, {
    volumeL: 400.1,
    cleanedAt: getTimestampHoursAgo(5),
  });
  await sendJob(driver, job).expect(404);
  return {...scenario, job};
}

/** Arranges the assistant's refused copy of a cleaning that the driver recorded. */
async function arrangeDuplicateJob() {
  const scenario = await arrangeLoad(backOffice, {volumes: [400]});
  const job = buildCleaning(scenario);
  await sendJob(scenario.assistant, job).expect(409);
  return job;
}

describe('accept', () => {
  test("adds the job to its crew's tanker load", async () => {
    const {driver, job} = await arrangeReassignedJob();

    await postAction(job, 'accept');

    expect(await listIds(driver, '/trap-jobs')).toEqual([job.id]);
    expect(await exportRefusedJobs()).not.toContain(job.id);
  });

  test("answers the phone's Retry with the job at its original time", async () => {
    const {driver, job} = await arrangeReassignedJob();
    await postAction(job, 'accept');

    const {status, body} = await sendJob(driver, job);

    expect(status).toBe(200);
    expect(body).toMatchObject({id: job.id, cleanedAt: job.cleanedAt});
  });

  test("lets the phone upload the job's photos", async () => {
    const {driver, job} = await arrangeReassignedJob();
    await postAction(job, 'accept');

    const response = await postPhoto(
      driver,
      job.photos[0].id,
      await createJpeg(),
    );

    expect(response.status).toBe(201);
  });

  test('stores the job of a second tanker at the same trap', async () => {
    const scenario = await arrangeLoad(backOffice, {volumes: [400]});
    const {request, driver, assistant} = scenario;
    const tanker = await insertTanker(db, {companyId: driver.companyId});
    const job = buildCleaning({request, tanker});
    await sendJob(assistant, job).expect(409);

    const {body} = await postAction(job, 'accept');

    expect(body).toMatchObject({
      externalReference: `${request.externalReference}-${job.id.slice(0, 8)}`,
      status: 'collected',
      driverUsername: driver.username,
    });
  });

  test('audits one acceptance when it is sent twice', async () => {
    const {job} = await arrangeReassignedJob();
    await postAction(job, 'accept');

    const {status} = await postAction(job, 'accept');

    expect(status).toBe(200);
    expect(await listAuditEvents('refused_job_accepted')).toMatchObject([
      {recordId: job.id, apiKeyId: expect.any(String)},
    ]);
  });

  test('refuses a duplicate on the same tanker', async () => {
    const job = await arrangeDuplicateJob();

    expect(await postAction(job, 'accept')).toBeApiError(
      409,
      'trap_already_recorded',
    );
  });

  test('refuses a skip', async () => {
    const scenario = await arrangeRequest(backOffice);
    const job = buildSkip(scenario);
    await cancelRequest(db, {...scenario.request, now: new Date()});
    await sendJob(scenario.driver, job).expect(409);

    expect(await postAction(job, 'accept')).toBeApiError(
      409,
      'job_not_cleaned',
    );
  });

  test('refuses a job whose author is in no crew', async () => {
    const {driver, job} = await arrangeReassignedJob();
    await updateRow(db, users, driver.id, {role: null});

    expect(await postAction(job, 'accept')).toBeApiError(422, 'invalid_driver');
  });

  test("creates no request when the volume exceeds the trap's limit", async () => {
    const scenario = await arrangeRequest(backOffice);
    const job = buildCleaning(scenario, {volumeL: 700});
    await sendJob(scenario.driver, job).expect(422);

    expect(await postAction(job, 'accept')).toBeApiError(
      422,
      'volume_limit_exceeded',
    );
    expect(await listRows(requests)).toHaveLength(1);
  });
});

describe('dismiss', () => {
  const dismissJob = (job, reason = 'Duplicate') =>
    postAction(job, 'dismiss', {reason});

  test('removes the job from the report', async () => {
    const job = await arrangeDuplicateJob();

    await dismissJob(job);

    expect(await exportRefusedJobs()).not.toContain(job.id);
  });

  test('audits one dismissal with its reason when it is sent twice', async () => {
    const job = await arrangeDuplicateJob();
    await dismissJob(job);

    const {status} = await dismissJob(job);

    expect(status).toBe(204);
    expect(await listAuditEvents('refused_job_dismissed')).toMatchObject([
      {recordId: job.id, details: {reason: 'Duplicate'}},
    ]);
  });

  test('allows a dismissed job to be accepted', async () => {
    const {job} = await arrangeReassignedJob();
    await dismissJob(job);

    expect((await postAction(job, 'accept')).status).toBe(200);
  });

  test('refuses a stored job', async () => {
    const {job} = await arrangeReassignedJob();
    await postAction(job, 'accept');

    expect(await dismissJob(job)).toBeApiError(409, 'trap_already_recorded');
  });

  test('refuses a blank reason', async () => {
    const job = await arrangeDuplicateJob();

    expect(await dismissJob(job, ' ')).toBeApiError(422, 'reason_required');
  });

  test('answers 404 for an unknown id', async () => {
    expect(await dismissJob({id: randomUUID()})).toBeApiError(404, 'not_found');
  });
});
