import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {
  refusedTrapJobs,
  requests,
  trapJobs,
  traps,
} from '../../src/db/schema/index.js';
import {createNextShiftDriver} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {updateRow} from '../support/factories.js';
import {findRow} from '../support/queries.js';
import {arrangeRequest, buildCleaning} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;

async function arrangeQueuedJob(options) {
  const scenario = await arrangeRequest(testApp, options);
  const body = buildCleaning(scenario, {volumeL: 400});
  const sendJob = () => scenario.driver.api.post('/trap-jobs').send(body);
  return {...scenario, body, sendJob};
}

function findCopies(jobId) {
  return db
    .select()
    .from(refusedTrapJobs)
    .where(eq(refusedTrapJobs.jobId, jobId));
}

test('answers 409 and keeps a copy when the request is cancelled', async () => {
  const {driver, body, sendJob} = await arrangeQueuedJob({
    requestValues: {status: 'cancelled', closedAt: new Date()},
  });

  expect(await sendJob()).toBeApiError(409, 'request_cancelled');
  expect(await findCopies(body.id)).toMatchObject([
    {
      body,
      performedBy: driver.id,
      errorCode: 'request_cancelled',
      resolvedAt: null,
    },
  ]);
});

test('answers 404 and keeps a copy when the request is reassigned', async () => {
  const {driver, request, body, sendJob} = await arrangeQueuedJob();
  const otherDriver = await createNextShiftDriver(testApp, driver);
  await updateRow(db, requests, request.id, {driverId: otherDriver.id});

  expect(await sendJob()).toBeApiError(404, 'not_found');
  expect(await findCopies(body.id)).toMatchObject([
    {body, errorCode: 'not_found'},
  ]);
});

test('keeps one copy when a job is refused twice', async () => {
  const {body, sendJob} = await arrangeQueuedJob({
    trapValues: {capacityL: 100},
  });

  await sendJob().expect(422);
  await sendJob().expect(422);

  expect(await findCopies(body.id)).toMatchObject([
    {errorCode: 'volume_limit_exceeded'},
  ]);
});

test('accepts a retry and resolves the copy once the cause is fixed', async () => {
  const {body, sendJob} = await arrangeQueuedJob({
    trapValues: {capacityL: 100},
  });
  await sendJob().expect(422);
  await updateRow(db, traps, body.trapId, {capacityL: 500});

  await sendJob().expect(201);

  expect(await findCopies(body.id)).toMatchObject([
    {resolvedAt: expect.any(Date)},
  ]);
});

test('stores no job when its photo ids are refused', async () => {
  const {body, sendJob} = await arrangeQueuedJob();
  body.photos[1].id = body.photos[0].id;

  expect(await sendJob()).toBeApiError(409, 'id_conflict');
  expect(await findRow(db, trapJobs, body.id)).toBeUndefined();
});
