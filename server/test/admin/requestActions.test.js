import {describe, expect, test} from 'vitest';
import {runTransaction} from '../../src/db/client.js';
import {auditEvents, traps, users} from '../../src/db/schema/index.js';
import {createCrew, createNextShiftDriver} from '../support/actors.js';
import {updateRow} from '../support/factories.js';
import {
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
  buildSkip,
  listIds,
  postRecord,
} from '../support/scenarios.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, createAdminClient, listRows, waitForBlockedQueries} = backOffice;

async function postAction(request, action, body) {
  const client = await createAdminClient();
  return client
    .post(`/admin/requests/${request.externalReference}/${action}`)
    .send(body);
}

function postReassignment(request, driver) {
  return postAction(request, 'reassign', {driverUsername: driver.username});
}

describe('cancel', () => {
  test('audits one cancellation with its API key when it is sent twice', async () => {
    const {request} = await arrangeRequest(backOffice);
    await postAction(request, 'cancel');

    const {body} = await postAction(request, 'cancel');

    expect(body.status).toBe('cancelled');
    const events = await listRows(auditEvents);
    expect(events.filter(event => event.recordId === request.id)).toMatchObject(
      [
        {
          action: 'request_cancelled',
          apiKeyId: expect.any(String),
        },
      ],
    );
  });

  test('refuses a request that has a cleaned job', async () => {
    const {request} = await arrangeLoad(backOffice, {volumes: [400]});

    expect(await postAction(request, 'cancel')).toBeApiError(
      409,
      'request_has_cleaned_job',
    );
  });

  test('refuses a request whose cleaning is not committed yet', async () => {
    const scenario = await arrangeRequest(backOffice);
    const {driver, request} = scenario;

    // The trap's row lock suspends the cleaning after it has locked the request.
    const calls = await runTransaction(db, async tx => {
      await updateRow(tx, traps, request.trapIds[0], {capacityL: 500});
      const cleaning = postRecord(
        driver,
        '/trap-jobs',
        buildCleaning(scenario),
      );
      await waitForBlockedQueries(1);
      const cancellation = postAction(request, 'cancel');
      await waitForBlockedQueries(2);
      return [cancellation, cleaning];
    });

    const [response] = await Promise.all(calls);
    expect(response).toBeApiError(409, 'request_has_cleaned_job');
  });

  test('answers 404 for an unknown reference', async () => {
    expect(
      await postAction({externalReference: 'SR-0'}, 'cancel'),
    ).toBeApiError(404, 'not_found');
  });
});

describe('reopen', () => {
  test.each([
    [[], 'assigned'],
    [[0], 'in_progress'],
    [[0, 1], 'collected'],
  ])(
    'returns a two-trap request with skips at %j to %s',
    async (skippedIndexes, expectedStatus) => {
      const scenario = await arrangeRequest(backOffice, {trapCount: 2});
      for (const trapIndex of skippedIndexes) {
        await postRecord(
          scenario.driver,
          '/trap-jobs',
          buildSkip(scenario, {trapIndex}),
        );
      }
      await postAction(scenario.request, 'cancel');

      const {body} = await postAction(scenario.request, 'reopen');

      expect(body.status).toBe(expectedStatus);
    },
  );

  test('lets the crew retry a job that the cancellation refused', async () => {
    const scenario = await arrangeRequest(backOffice);
    const {api} = scenario.driver;
    const job = buildCleaning(scenario);
    await postAction(scenario.request, 'cancel');
    await api.post('/trap-jobs').send(job).expect(409);

    await postAction(scenario.request, 'reopen');

    expect((await api.post('/trap-jobs').send(job)).status).toBe(201);
  });

  test('refuses a collected request', async () => {
    const {request} = await arrangeLoad(backOffice, {volumes: [400]});

    expect(await postAction(request, 'reopen')).toBeApiError(
      409,
      'request_status_conflict',
    );
  });
});

describe('reassign', () => {
  test('moves a request to a driver of another company', async () => {
    const {request, driver} = await arrangeRequest(backOffice);
    const {driver: newDriver} = await createCrew(backOffice);

    await postReassignment(request, newDriver);

    expect(await listIds(newDriver, '/requests')).toEqual([request.id]);
    expect(await listIds(driver, '/requests')).toEqual([]);
  });

  test('refuses another company once a job is cleaned', async () => {
    const {request} = await arrangeLoad(backOffice, {
      volumes: [400],
      trapCount: 2,
    });
    const {driver} = await createCrew(backOffice);

    expect(await postReassignment(request, driver)).toBeApiError(
      409,
      'request_has_cleaned_job',
    );
  });

  test.each([{active: false}, {role: 'assistant'}])(
    'refuses a user with %j',
    async values => {
      const {request, driver} = await arrangeRequest(backOffice);
      const user = await createNextShiftDriver(backOffice, driver);
      await updateRow(db, users, user.id, values);

      expect(await postReassignment(request, user)).toBeApiError(
        422,
        'invalid_driver',
      );
    },
  );

  test('refuses a collected request', async () => {
    const {request, driver} = await arrangeLoad(backOffice, {volumes: [400]});
    const newDriver = await createNextShiftDriver(backOffice, driver);

    expect(await postReassignment(request, newDriver)).toBeApiError(
      409,
      'request_status_conflict',
    );
  });

  test('returns a collected request to the crew whose cleaning was refused', async () => {
    const scenario = await arrangeRequest(backOffice);
    const {request, driver} = scenario;
    const newDriver = await createNextShiftDriver(backOffice, driver);
    const job = buildCleaning(scenario);
    await postReassignment(request, newDriver);
    await postRecord(newDriver, '/trap-jobs', buildSkip(scenario));
    await driver.api.post('/trap-jobs').send(job).expect(404);

    await postReassignment(request, driver);

    expect((await driver.api.post('/trap-jobs').send(job)).status).toBe(201);
  });
});
