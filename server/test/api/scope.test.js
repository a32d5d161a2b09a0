import {describe, expect, test} from 'vitest';
import {tankers, users} from '../../src/db/schema/index.js';
import {createActor, createCrew, createOperator} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {
  insertCompany,
  insertTanker,
  insertTariff,
  updateRow,
} from '../support/factories.js';
import {
  arrangeInvoice,
  assignRequest,
  buildCleaning,
  buildInvoice,
  buildSkip,
  buildTicket,
  createJpeg,
  getRecord,
  listIds,
  postPhoto,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
await insertTariff(db);

/** Arranges a crew with an invoiced ticket and one job that is on no ticket. */
async function arrangeRecords() {
  const scenario = await arrangeInvoice(testApp);
  const request = await assignRequest(testApp, scenario.driver);
  const body = buildCleaning({...scenario, request});
  return {
    ...scenario,
    job: await postRecord(scenario.driver, '/trap-jobs', body),
  };
}

const records = await arrangeRecords();
const {companyId} = records.driver;
const otherTanker = await insertTanker(db, {companyId});
const otherCrew = await createCrew(testApp);
const colleague = await createActor(testApp, {
  role: 'driver',
  companyId,
  tankerId: otherTanker.id,
});

const CREW_LIST_PATHS = ['/requests', '/trap-jobs', '/tickets'];
const MEASUREMENT = {measuredL: 1200, grade: 'B'};
const REASON = {reason: 'Mistake'};

function callRoute(actor, method, pathTemplate, body) {
  const path = pathTemplate.replace(/{(\w+)}/, (_, name) => records[name].id);
  return actor.api[method](path).send(body);
}

describe.each([
  ['a driver of another company', otherCrew.driver],
  ['an assistant of another company', otherCrew.assistant],
  ['a driver of the same company on another tanker', colleague],
  [
    'an assistant with no driver',
    await createActor(testApp, {role: 'assistant', companyId}),
  ],
  ['a driver with no company', await createActor(testApp, {role: 'driver'})],
])('%s', (_, actor) => {
  test.each(CREW_LIST_PATHS)('gets an empty list from %s', async path => {
    expect(await listIds(actor, path)).toEqual([]);
  });

  test.each([
    ['get', '/requests/{request}', undefined],
    ['patch', '/requests/{request}', {status: 'in_progress'}],
    ['get', '/requests/{request}/service-record', undefined],
    ['post', '/trap-jobs', buildSkip(records)],
    ['post', '/trap-jobs/{job}/correct', {volumeL: 1, ...REASON}],
    ['get', '/tickets/{ticket}', undefined],
    ['get', '/tickets/{ticket}/manifest', undefined],
  ])('gets 404 from %s %s', async (method, path, body) => {
    expect(await callRoute(actor, method, path, body)).toBeApiError(
      404,
      'not_found',
    );
  });

  test("cannot find the crew's tickets by tankerId", async () => {
    expect(
      await listIds(actor, '/tickets', {tankerId: records.tanker.id}),
    ).toEqual([]);
  });

  test("cannot upload the crew's photo", async () => {
    const response = await postPhoto(
      actor,
      records.job.photos[0].id,
      await createJpeg(),
    );

    expect(response).toBeApiError(404, 'not_found');
  });
});

test.each([
  ['another company', otherCrew.driver],
  ['another tanker', colleague],
])("a driver of %s cannot put the crew's job on a ticket", async (_, actor) => {
  const body = buildTicket({...records, jobs: [records.job]});

  expect(await actor.api.post('/tickets').send(body)).toBeApiError(
    404,
    'not_found',
  );
});

describe.each([
  ['an operator of another plant', await createOperator(testApp)],
  ['an operator with no plant', await createActor(testApp, {role: 'operator'})],
])('%s', (_, actor) => {
  test.each([
    ['no filter', {}],
    ['its plate', {plate: records.tanker.plate}],
    ['its number', {number: records.ticket.number}],
  ])('does not find the ticket with %s', async (__, query) => {
    expect(await listIds(actor, '/tickets', query)).toEqual([]);
  });

  test('gets no invoices and no totals', async () => {
    expect(await getRecord(actor, '/invoices')).toMatchObject({
      items: [],
      totals: [],
    });
  });

  test.each([
    ['get', '/tickets/{ticket}', undefined],
    ['post', '/tickets/{ticket}/approve', MEASUREMENT],
    ['post', '/tickets/{ticket}/reject', REASON],
    ['post', '/tickets/{ticket}/discharge', undefined],
    ['post', '/tickets/{ticket}/correct', MEASUREMENT],
    ['get', '/tickets/{ticket}/charge', undefined],
    ['get', '/tickets/{ticket}/manifest', undefined],
    ['post', '/invoices', buildInvoice(records)],
    ['get', '/invoices/{invoice}', undefined],
    ['post', '/invoices/{invoice}/void', REASON],
    ['get', '/invoices/{invoice}/document', undefined],
  ])('gets 404 from %s %s', async (method, path, body) => {
    expect(await callRoute(actor, method, path, body)).toBeApiError(
      404,
      'not_found',
    );
  });
});

test.each(CREW_LIST_PATHS)(
  '%s becomes empty when driver and tanker move to another company',
  async path => {
    const {driver, tanker} = await arrangeRecords();
    const company = await insertCompany(db);
    expect(await listIds(driver, path)).not.toEqual([]);

    await updateRow(db, users, driver.id, {companyId: company.id});
    await updateRow(db, tankers, tanker.id, {companyId: company.id});

    expect(await listIds(driver, path)).toEqual([]);
  },
);
