import {describe, expect, test} from 'vitest';
import {users} from '../../src/db/schema/index.js';
import {createNextShiftDriver} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {updateRow} from '../support/factories.js';
import {findAuditEvents} from '../support/queries.js';
import {
  arrangeLoad,
  arrangeRequest,
  arrangeTicket,
  buildSkip,
  buildTicket,
  listIds,
  listIdsByPage,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();

function correctJob(actor, job, values) {
  return actor.api
    .post(`/trap-jobs/${job.id}/correct`)
    .send({volumeL: 40, reason: 'Typing error', ...values});
}

describe('GET /trap-jobs', () => {
  test('pages through the jobs on the tanker, latest first', async () => {
    const {assistant, jobs} = await arrangeLoad(testApp);

    const pages = await listIdsByPage(assistant, '/trap-jobs', {limit: 2});

    expect(pages).toEqual([[jobs[2].id, jobs[1].id], [jobs[0].id]]);
  });

  test('leaves out a job that is on a ticket', async () => {
    const {driver, operator, jobs} = await arrangeLoad(testApp, {
      volumes: [400, 400],
    });

    await postRecord(
      driver,
      '/tickets',
      buildTicket({operator, jobs: [jobs[0]]}),
    );

    expect(await listIds(driver, '/trap-jobs')).toEqual([jobs[1].id]);
  });

  test('leaves out a skip that names the tanker', async () => {
    const {driver, tanker, request} = await arrangeRequest(testApp);

    await postRecord(
      driver,
      '/trap-jobs',
      buildSkip({request}, {tankerId: tanker.id}),
    );

    expect(await listIds(driver, '/trap-jobs')).toEqual([]);
  });

  test("gives the next shift the tanker's jobs without their requests", async () => {
    const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});

    const nextDriver = await createNextShiftDriver(testApp, driver);

    expect(await listIds(nextDriver, '/trap-jobs')).toEqual([jobs[0].id]);
    expect(await listIds(nextDriver, '/requests')).toEqual([]);
  });

  test('is empty for a crew with no tanker', async () => {
    const {driver} = await arrangeLoad(testApp, {volumes: [400]});

    await updateRow(testApp.db, users, driver.id, {tankerId: null});

    expect(await listIds(driver, '/trap-jobs')).toEqual([]);
  });
});

describe('POST /trap-jobs/:id/correct', () => {
  test('keeps the first volume through two corrections', async () => {
    const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});
    await correctJob(driver, jobs[0], {volumeL: 40});

    const {body} = await correctJob(driver, jobs[0], {
      volumeL: 45,
      reason: ' Gauge ',
    });

    expect(body).toMatchObject({
      volumeL: 45,
      originalVolumeL: 400,
      correctionReason: 'Gauge',
    });
  });

  test('records the old volume and the user in the audit log', async () => {
    const {assistant, jobs} = await arrangeLoad(testApp, {volumes: [400]});

    await correctJob(assistant, jobs[0], {volumeL: 40});

    const events = await findAuditEvents(testApp.db, jobs[0].id);
    expect(events.at(-1)).toMatchObject({
      action: 'job_corrected',
      userId: assistant.id,
      details: {previous: {volumeL: 400}, volumeL: 40},
    });
  });

  test("accepts the next shift's correction", async () => {
    const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});
    const nextDriver = await createNextShiftDriver(testApp, driver);

    await correctJob(nextDriver, jobs[0]).expect(200);
  });

  test.each([
    [{reason: ' '}, 'reason_required'],
    [{volumeL: 0}, 'invalid_volume'],
    [{volumeL: 600.1}, 'volume_limit_exceeded'],
  ])('refuses %j with %s', async (values, code) => {
    const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});

    expect(await correctJob(driver, jobs[0], values)).toBeApiError(422, code);
  });

  test('answers 409 for a job on a ticket', async () => {
    const {driver, jobs} = await arrangeTicket(testApp);

    expect(await correctJob(driver, jobs[0])).toBeApiError(
      409,
      'job_already_on_ticket',
    );
  });

  test('answers 409 for a skip', async () => {
    const {driver, request} = await arrangeRequest(testApp);
    const skip = await postRecord(driver, '/trap-jobs', buildSkip({request}));

    expect(await correctJob(driver, skip)).toBeApiError(409, 'job_not_cleaned');
  });
});
