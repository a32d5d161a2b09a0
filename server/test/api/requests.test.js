import {describe, expect, test} from 'vitest';
import {createCrew, createInspector} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {findAuditEvents} from '../support/queries.js';
import {
  arrangeLoad,
  arrangeRequest,
  assignRequest,
  getRecord,
  getTimestampHoursAgo,
  listIds,
  listIdsByPage,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();

async function arrangeRequests(valuesList) {
  const {driver} = await createCrew(testApp);
  const ids = [];
  for (const requestValues of valuesList) {
    ids.push((await assignRequest(testApp, driver, {requestValues})).id);
  }
  return {driver, ids};
}

function startRequest(actor, request, values) {
  return actor.api
    .patch(`/requests/${request.id}`)
    .send({status: 'in_progress', ...values});
}

describe('GET /requests', () => {
  test.each(['driver', 'assistant'])(
    'gives the %s a request with its entity, traps and jobs',
    async role => {
      const scenario = await arrangeLoad(testApp, {volumes: [400]});

      const {items} = await getRecord(scenario[role], '/requests');

      expect(items).toMatchObject([
        {
          id: scenario.request.id,
          trapIds: scenario.request.trapIds,
          entity: {name: 'Harbour Grill'},
          traps: [{label: 'Trap 1', capacityL: 500, status: 'ok'}],
          jobs: [{volumeL: 400, performedByName: 'Dana Driver'}],
        },
      ]);
    },
  );

  test('filters by a list of statuses', async () => {
    const {driver, ids} = await arrangeRequests([
      {status: 'assigned'},
      {status: 'in_progress'},
    ]);

    expect(
      await listIds(driver, '/requests?status=in_progress,collected'),
    ).toEqual([ids[1]]);
  });

  test('keeps an open request of an earlier day with activeSince', async () => {
    const {driver, ids} = await arrangeRequests([
      {scheduledAt: new Date('2025-03-01T08:00:00Z')},
    ]);

    expect(
      await listIds(driver, '/requests?activeSince=2025-03-10T00:00:00Z'),
    ).toEqual(ids);
  });

  test('drops a request that was closed before activeSince', async () => {
    const {driver, ids} = await arrangeRequests([
      {status: 'collected', closedAt: new Date('2025-03-09T19:59:59.999Z')},
      {status: 'collected', closedAt: new Date('2025-03-09T20:00:00.000Z')},
    ]);

    const activeSince = '2025-03-10T00:00:00+04:00';
    expect(await listIds(driver, '/requests', {activeSince})).toEqual([ids[1]]);
  });

  test('lists the latest scheduledAt first', async () => {
    const {driver, ids} = await arrangeRequests([
      {scheduledAt: new Date('2025-03-10T08:00:00Z')},
      {scheduledAt: new Date('2025-03-10T09:00:00Z')},
    ]);

    expect(await listIds(driver, '/requests')).toEqual([ids[1], ids[0]]);
  });

  test('pages through requests that have the same scheduledAt', async () => {
    const {driver, ids} = await arrangeRequests(
      Array(3).fill({scheduledAt: new Date()}),
    );

    const pages = await listIdsByPage(driver, '/requests', {limit: 2});

    const [third, second, first] = ids.toSorted();
    expect(pages).toEqual([[first, second], [third]]);
  });

  test("gives an inspector an entity's history", async () => {
    const {request} = await arrangeRequest(testApp);
    await arrangeRequest(testApp);
    const inspector = await createInspector(testApp);

    expect(
      await listIds(inspector, '/requests', {entityId: request.entityId}),
    ).toEqual([request.id]);
  });
});

describe('PATCH /requests/:id', () => {
  test("starts an assigned request at the phone's time", async () => {
    const {driver, request} = await arrangeRequest(testApp);
    const startedAt = getTimestampHoursAgo(2);

    const {body} = await startRequest(driver, request, {startedAt});

    expect(body).toMatchObject({status: 'in_progress', startedAt});
  });

  test('keeps the first start time when started twice', async () => {
    const {driver, assistant, request} = await arrangeRequest(testApp);
    const first = await startRequest(driver, request);

    await startRequest(assistant, request).expect(200, first.body);
  });

  test('leaves a collected request collected', async () => {
    const {driver, request} = await arrangeLoad(testApp, {volumes: [400]});

    const {body} = await startRequest(driver, request);

    expect(body.status).toBe('collected');
  });

  test('answers 409 for a cancelled request', async () => {
    const {driver, request} = await arrangeRequest(testApp, {
      requestValues: {status: 'cancelled', closedAt: new Date()},
    });

    expect(await startRequest(driver, request)).toBeApiError(
      409,
      'request_cancelled',
    );
  });

  test('records the acting assistant in the audit log', async () => {
    const {assistant, request} = await arrangeRequest(testApp);

    await startRequest(assistant, request);

    expect(await findAuditEvents(testApp.db, request.id)).toMatchObject([
      {action: 'request_started', userId: assistant.id},
    ]);
  });
});
