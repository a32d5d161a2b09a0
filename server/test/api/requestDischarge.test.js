import {expect, test} from 'vitest';
import {setUpTestApp} from '../support/app.js';
import {findAuditEvents} from '../support/queries.js';
import {
  approveTicket,
  arrangeLoad,
  buildCleaning,
  buildSkip,
  buildTicket,
  dischargeTicket,
  getRequest,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();

async function approveJob({driver, operator}, job) {
  const body = buildTicket({operator, jobs: [job]});
  const ticket = await postRecord(driver, '/tickets', body);
  return {operator, ticket: await approveTicket({operator, ticket})};
}

async function dischargeJob(load, job) {
  await dischargeTicket(await approveJob(load, job));
}

function postJob(load, buildJob, trapIndex) {
  return postRecord(load.driver, '/trap-jobs', buildJob(load, {trapIndex}));
}

async function getRequestStatus(load) {
  const {status} = await getRequest(load);
  return status;
}

test('discharges and audits a collected request when its last job is discharged', async () => {
  const load = await arrangeLoad(testApp, {volumes: [400, 400]});
  await dischargeJob(load, load.jobs[0]);

  await dischargeJob(load, load.jobs[1]);

  expect(await getRequestStatus(load)).toBe('discharged');
  expect(await findAuditEvents(testApp.db, load.request.id)).toMatchObject([
    {action: 'request_started', userId: load.driver.id},
    {action: 'request_collected', userId: load.driver.id},
    {action: 'request_discharged', userId: load.operator.id},
  ]);
});

test('keeps a request collected while one of its jobs is only approved', async () => {
  const load = await arrangeLoad(testApp, {volumes: [400, 400]});
  await approveJob(load, load.jobs[1]);

  await dischargeJob(load, load.jobs[0]);

  expect(await getRequestStatus(load)).toBe('collected');
});

test('keeps a request in progress while one of its traps is pending', async () => {
  const load = await arrangeLoad(testApp, {volumes: [400], trapCount: 2});

  await dischargeJob(load, load.jobs[0]);

  expect(await getRequestStatus(load)).toBe('in_progress');
});

test('discharges a request when its last trap is skipped after the discharge', async () => {
  const load = await arrangeLoad(testApp, {volumes: [400], trapCount: 2});
  await dischargeJob(load, load.jobs[0]);

  await postJob(load, buildSkip, 1);

  expect(await getRequestStatus(load)).toBe('discharged');
});

test('keeps a request collected when every trap is skipped', async () => {
  const load = await arrangeLoad(testApp, {volumes: [], trapCount: 1});

  await postJob(load, buildSkip, 0);

  expect(await getRequestStatus(load)).toBe('collected');
});

test('returns a discharged request to collected when a cleaning replaces its skip', async () => {
  const load = await arrangeLoad(testApp, {volumes: [400], trapCount: 2});
  await postJob(load, buildSkip, 1);
  await dischargeJob(load, load.jobs[0]);

  await postJob(load, buildCleaning, 1);

  expect(await getRequestStatus(load)).toBe('collected');
});

test('discharges a request when its five tickets are discharged at once', async () => {
  const load = await arrangeLoad(testApp, {volumes: Array(5).fill(400)});
  const approvals = await Promise.all(
    load.jobs.map(job => approveJob(load, job)),
  );

  await Promise.all(approvals.map(dischargeTicket));

  expect(await getRequestStatus(load)).toBe('discharged');
});
