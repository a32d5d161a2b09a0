import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {requests} from '../../src/db/schema/index.js';
import {createActor, createNextShiftDriver} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff, updateRow} from '../support/factories.js';
import {countStatuses, sendInParallel} from '../support/parallel.js';
import {findAuditEvents} from '../support/queries.js';
import {
  arrangeApprovedTicket,
  arrangeEntity,
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
  buildInspection,
  buildInvoice,
  buildSkip,
  buildTicket,
  postRecord,
  rejectTicket,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
await insertTariff(testApp.db);

const JOB = {
  path: '/trap-jobs',
  role: 'driver',
  arrangeScenario: arrangeRequest,
  buildBody: buildCleaning,
  change: {volumeL: 401},
};
const TICKET = {
  path: '/tickets',
  role: 'driver',
  arrangeScenario: arrangeLoad,
  buildBody: buildTicket,
  change: {plantId: randomUUID()},
};
const INVOICE = {
  path: '/invoices',
  role: 'operator',
  arrangeScenario: arrangeApprovedTicket,
  buildBody: buildInvoice,
  change: {expectedAmount: '1.00'},
};
const INSPECTION = {
  path: '/inspections',
  role: 'inspector',
  arrangeScenario: arrangeEntity,
  buildBody: buildInspection,
  change: {result: 'warning'},
};

async function arrangeCall({path, role, arrangeScenario, buildBody}) {
  const scenario = await arrangeScenario(testApp);
  const body = buildBody(scenario);
  const sendBody = (content = body) =>
    scenario[role].api.post(path).send(content);
  return {...scenario, author: scenario[role], body, sendBody};
}

async function arrangeStoredRecord(resource) {
  const call = await arrangeCall(resource);
  const response = await call.sendBody().expect(201);
  return {...call, record: response.body};
}

describe.each([JOB, TICKET, INVOICE, INSPECTION])('POST $path', resource => {
  test('answers a replay with 200 and the stored record', async () => {
    const {record, sendBody} = await arrangeStoredRecord(resource);

    await sendBody().expect(200, record);
  });

  test('answers 200 to a replay whose keys are in another order', async () => {
    const {body, sendBody} = await arrangeStoredRecord(resource);

    await sendBody(Object.fromEntries(Object.entries(body).reverse())).expect(
      200,
    );
  });

  test('answers 409 to the same id with other content', async () => {
    const {body, sendBody} = await arrangeStoredRecord(resource);

    expect(await sendBody({...body, ...resource.change})).toBeApiError(
      409,
      'id_conflict',
    );
  });

  test('answers 409 to the same body from another author', async () => {
    const {author, body} = await arrangeStoredRecord(resource);
    const {role, companyId, tankerId} = author;
    const colleague = await createActor(testApp, {role, companyId, tankerId});

    expect(await colleague.api.post(resource.path).send(body)).toBeApiError(
      409,
      'id_conflict',
    );
  });

  test('creates the record once from 20 parallel calls', async () => {
    const {body, sendBody} = await arrangeCall(resource);

    const responses = await sendInParallel(20, () => sendBody());

    expect(countStatuses(responses)).toEqual({201: 1, 200: 19});
    expect(await findAuditEvents(testApp.db, body.id)).toHaveLength(1);
  });
});

describe('a replay answers 200', () => {
  test('with the current volume for a corrected job', async () => {
    const {driver, record, sendBody} = await arrangeStoredRecord(JOB);
    await postRecord(driver, `/trap-jobs/${record.id}/correct`, {
      volumeL: 40,
      reason: 'Typing error',
    });

    const {body} = await sendBody().expect(200);

    expect(body.volumeL).toBe(40);
  });

  test('for a job whose request has been reassigned', async () => {
    const {driver, request, record, sendBody} = await arrangeStoredRecord(JOB);
    const otherDriver = await createNextShiftDriver(testApp, driver);
    await updateRow(testApp.db, requests, request.id, {
      driverId: otherDriver.id,
    });

    await sendBody().expect(200, record);
  });

  test('for a skip that a cleaning has replaced', async () => {
    const call = await arrangeStoredRecord({...JOB, buildBody: buildSkip});
    await postRecord(call.assistant, '/trap-jobs', buildCleaning(call));

    await call.sendBody().expect(200, call.record);
  });

  test('for a rejected ticket, and does not resubmit it', async () => {
    const {operator, record, sendBody} = await arrangeStoredRecord(TICKET);
    await rejectTicket({operator, ticket: record});

    const {body} = await sendBody().expect(200);

    expect(body.status).toBe('rejected');
  });

  test('for a void invoice, and does not reissue it', async () => {
    const {operator, record, sendBody} = await arrangeStoredRecord(INVOICE);
    await postRecord(operator, `/invoices/${record.id}/void`, {
      reason: 'Wrong grade',
    });

    const {body} = await sendBody().expect(200);

    expect(body.status).toBe('void');
  });
});
