import {describe, expect, test} from 'vitest';
import {users} from '../../src/db/schema/index.js';
import {createNextShiftDriver} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTanker, insertTariff, updateRow} from '../support/factories.js';
import {
  arrangeApprovedTicket,
  arrangeInvoice,
  arrangeLoad,
  arrangeTicket,
  buildCleaning,
  buildSkip,
  buildTicket,
  getRecord,
  getTimestampHoursAgo,
  listIds,
  listIdsByPage,
  postRecord,
  rejectTicket,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
await insertTariff(db);

function submitLoad(load, values) {
  return load.driver.api.post('/tickets').send(buildTicket(load, values));
}

test('GET /plants lists plants and no collectors', async () => {
  const {driver, operator} = await arrangeLoad(testApp, {volumes: [400]});

  const plantIds = await listIds(driver, '/plants');

  expect(plantIds).toContain(operator.companyId);
  expect(plantIds).not.toContain(driver.companyId);
});

describe('POST /tickets', () => {
  test.each([
    [[400, 400, 400], 1200],
    [[0.1, 0.2], 0.3],
  ])(
    'creates a pending ticket for jobs of %j L with declaredL %d',
    async (volumes, declaredL) => {
      const load = await arrangeLoad(testApp, {volumes});

      const {body} = await submitLoad(load).expect(201);

      expect(body).toMatchObject({
        status: 'pending',
        declaredL,
        number: expect.stringMatching(/^\d{6}$/),
      });
    },
  );

  test("makes an assistant's ticket the driver's, with the assistant as performedBy", async () => {
    const load = await arrangeLoad(testApp);

    const ticket = await postRecord(
      load.assistant,
      '/tickets',
      buildTicket(load),
    );

    expect(ticket).toMatchObject({
      driverId: load.driver.id,
      performedBy: load.assistant.id,
    });
  });

  test("accepts a load equal to the tanker's capacity", async () => {
    const load = await arrangeLoad(testApp, {
      volumes: [400, 400],
      tankerValues: {capacityL: 800},
    });

    await submitLoad(load).expect(201);
  });

  test("refuses a load 0.1 L over the tanker's capacity", async () => {
    const load = await arrangeLoad(testApp, {
      volumes: [400, 400.1],
      tankerValues: {capacityL: 800},
    });

    const response = await submitLoad(load);

    expect(response).toBeApiError(422, 'tanker_capacity_exceeded');
    expect(response.body.error.details.capacityL).toBe(800);
  });

  test("accepts an earlier shift's jobs", async () => {
    const load = await arrangeLoad(testApp);
    const driver = await createNextShiftDriver(testApp, load.driver);

    await submitLoad({...load, driver}).expect(201);
  });

  test('refuses all jobs when one is already on a ticket', async () => {
    const load = await arrangeLoad(testApp, {volumes: [400, 400]});
    await submitLoad(load, {jobIds: [load.jobs[0].id]});

    expect(await submitLoad(load)).toBeApiError(409, 'job_already_on_ticket');
    expect(await listIds(load.driver, '/trap-jobs')).toEqual([load.jobs[1].id]);
  });

  test('creates no ticket when one of its jobs has not reached the server', async () => {
    const load = await arrangeLoad(testApp, {volumes: [400, 400]});
    const queuedJob = buildCleaning(load);

    const response = await submitLoad({
      ...load,
      jobs: [...load.jobs, queuedJob],
    });

    expect(response).toBeApiError(404, 'not_found');
    expect(await listIds(load.driver, '/tickets')).toEqual([]);
  });

  test('refuses a skipped job', async () => {
    const load = await arrangeLoad(testApp, {volumes: [], trapCount: 1});
    const skip = await postRecord(load.driver, '/trap-jobs', buildSkip(load));

    expect(await submitLoad(load, {jobIds: [skip.id]})).toBeApiError(
      409,
      'job_not_cleaned',
    );
  });

  test.each([0, 2])(
    'refuses jobIds with %d copies of a job',
    async copyCount => {
      const load = await arrangeLoad(testApp, {volumes: [400]});
      const jobIds = Array(copyCount).fill(load.jobs[0].id);

      expect(await submitLoad(load, {jobIds})).toBeApiError(
        400,
        'invalid_request',
      );
    },
  );

  test('refuses a collector as plantId', async () => {
    const load = await arrangeLoad(testApp, {volumes: [400]});

    expect(
      await submitLoad(load, {plantId: load.driver.companyId}),
    ).toBeApiError(404, 'not_found');
  });

  test('refuses a crew with no tanker', async () => {
    const load = await arrangeLoad(testApp, {volumes: [400]});
    await updateRow(db, users, load.driver.id, {tankerId: null});

    expect(await submitLoad(load)).toBeApiError(422, 'tanker_not_assigned');
  });

  test("refuses a job on the crew's previous tanker", async () => {
    const load = await arrangeLoad(testApp, {volumes: [400]});
    const tanker = await insertTanker(db, {companyId: load.driver.companyId});
    await updateRow(db, users, load.driver.id, {tankerId: tanker.id});

    expect(await submitLoad(load)).toBeApiError(422, 'invalid_tanker');
  });
});

describe('GET /tickets', async () => {
  const {
    operator,
    driver,
    tanker,
    ticket: pending,
  } = await arrangeTicket(testApp, {
    tankerValues: {plate: 'K 48213', nfcTagId: '04:A2:3F:9B'},
  });
  const {ticket: approved} = await arrangeApprovedTicket(testApp, {operator});
  const {ticket: billed} = await arrangeInvoice(testApp, {operator});
  const rejected = await rejectTicket(await arrangeTicket(testApp, {operator}));

  test.each([
    ['its plate', 'plate=K+48213'],
    ['its plate in another case and with other separators', 'plate=k-482.13'],
    ['its plate in Arabic-Indic digits', {plate: 'K٤٨٢١٣'}],
    ['its tag id with colons', 'nfcTagId=04:a2:3f:9b'],
    ['its tag id without colons', {nfcTagId: '04a23f9b'}],
    ['its number', {number: `# ${pending.number}`}],
    ['its tankerId', {tankerId: tanker.id}],
  ])('finds a ticket by %s', async (_, query) => {
    expect(await listIds(operator, '/tickets', query)).toEqual([pending.id]);
  });

  test.each([
    {plate: 'K 4821'},
    {plate: '--'},
    {number: 'abc'},
    {number: '99999999999'},
  ])('finds no ticket for %j', async query => {
    expect(await listIds(operator, '/tickets', query)).toEqual([]);
  });

  test('names the tanker, company, driver and plant', async () => {
    const {items} = await getRecord(operator, '/tickets', {
      number: pending.number,
    });

    expect(items[0]).toMatchObject({
      tanker: {plate: 'K 48213', capacityL: 5000},
      company: {name: 'Northside Haulage'},
      driver: {name: 'Dana Driver'},
      plant: {name: 'Eastgate Recycling'},
    });
  });

  test('lists the approved tickets that are not billed', async () => {
    const query = {status: 'approved,discharged', isBilled: false};

    expect(await listIds(operator, '/tickets', query)).toEqual([approved.id]);
  });

  test('keeps open tickets and drops those closed before activeSince', async () => {
    const query = {activeSince: getTimestampHoursAgo(-1)};

    expect(await listIds(operator, '/tickets', query)).toEqual([
      pending.id,
      approved.id,
      billed.id,
    ]);
  });

  test('keeps a ticket that was closed at activeSince', async () => {
    const query = {activeSince: rejected.reviewedAt};

    expect(await listIds(operator, '/tickets', query)).toContain(rejected.id);
  });

  test('pages through tickets, oldest first', async () => {
    expect(await listIdsByPage(operator, '/tickets', {limit: 2})).toEqual([
      [pending.id, approved.id],
      [billed.id, rejected.id],
    ]);
  });

  test("gives the next shift the tanker's tickets", async () => {
    const nextDriver = await createNextShiftDriver(testApp, driver);

    expect(await listIds(nextDriver, '/tickets')).toEqual([pending.id]);
  });
});
