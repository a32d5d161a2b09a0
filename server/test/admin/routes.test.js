import {describe, expect, test} from 'vitest';
import {createApiKey, revokeApiKey} from '../../src/admin/apiKeys.js';
import {runBackOfficeTransaction} from '../../src/admin/lock.js';
import {apiKeys, tariffs} from '../../src/db/schema/index.js';
import {createOperator} from '../support/actors.js';
import {setUpBackOffice} from './support.js';

const backOffice = await setUpBackOffice();
const {db, createClient, createAdminClient, listRows, logLines} = backOffice;

const TARIFF = {
  grade: 'A',
  validFrom: '01/02/2026',
  ratePerM3: 120.5,
  currency: 'EUR',
};

describe.each([
  ['post', '/admin/imports/entities'],
  ['get', '/admin/exports/invoices'],
  ['post', '/admin/requests/SR-1/cancel'],
  ['post', '/admin/requests/SR-1/reassign'],
  ['post', '/admin/requests/SR-1/reopen'],
])('%s %s', (method, path) => {
  test('answers 401 to an app token in either header', async () => {
    const {api, token} = await createOperator(backOffice);

    expect(await api[method](path).set('X-API-Key', token)).toBeApiError(
      401,
      'unauthenticated',
    );
  });

  test('answers 401 to a revoked key', async () => {
    const client = await createAdminClient('erp');
    await revokeApiKey(db, {name: 'erp', now: new Date()});

    expect(await client[method](path)).toBeApiError(401, 'unauthenticated');
  });
});

describe('API keys', () => {
  const createKey = () => createApiKey(db, {name: 'erp', now: new Date()});

  test('answers 401 to an API key on a route of the app', async () => {
    const key = await createKey();

    expect(
      await createClient(key).get('/entities').set('X-API-Key', key),
    ).toBeApiError(401, 'unauthenticated');
  });

  test('keeps a key out of the database and the log', async () => {
    const key = await createKey();

    await createClient()
      .get('/admin/exports/jobs')
      .set('X-API-Key', key)
      .expect(200);

    expect(JSON.stringify([await listRows(apiKeys), logLines])).not.toContain(
      key,
    );
  });

  test('reuses the name of a revoked key', async () => {
    await createKey();
    await revokeApiKey(db, {name: 'erp', now: new Date()});

    await createKey();

    expect(await listRows(apiKeys)).toHaveLength(2);
  });

  test('refuses a second key with the same name', async () => {
    await createKey();

    await expect(createKey()).rejects.toThrow('"erp" is taken');
  });
});

describe('POST /admin/imports/{resource}', () => {
  async function postTariffs(body) {
    const client = await createAdminClient();
    return client.post('/admin/imports/tariffs').send(body);
  }

  test('imports JSON rows with the given dateOrder', async () => {
    const {body} = await postTariffs({rows: [TARIFF], dateOrder: 'dmy'});

    expect(body.createdCount).toBe(1);
    expect(await listRows(tariffs)).toMatchObject([
      {validFrom: '2026-02-01', ratePerM3: '120.50'},
    ]);
  });

  test('answers 422 with the row errors', async () => {
    const response = await postTariffs({rows: [TARIFF]});

    expect(response).toBeApiError(422, 'invalid_import');
    expect(response.body.error.details.errors).toMatchObject([
      {rowNumber: 1, column: 'validFrom', value: '01/02/2026'},
    ]);
  });

  test('answers 200 with the row errors for skipInvalid', async () => {
    const {body} = await postTariffs({rows: [TARIFF], skipInvalid: true});

    expect(body).toMatchObject({
      skippedCount: 1,
      errors: [{column: 'validFrom'}],
    });
  });

  test('lists the keys that name no column', async () => {
    const {body} = await postTariffs({
      rows: [{...TARIFF, isActive: false}],
      dateOrder: 'dmy',
    });

    expect(body.ignoredColumns).toEqual(['isActive']);
  });

  test('serves the app while 30 imports wait for the back-office lock', async () => {
    const client = await createAdminClient();
    const operator = await createOperator(backOffice);
    const postImport = () =>
      client.post('/admin/imports/tariffs').send({rows: []}).expect(200);

    const {pendingImports, response} = await runBackOfficeTransaction(
      db,
      async () => {
        const promise = Promise.all(Array.from({length: 30}, postImport));
        await backOffice.waitForBlockedQueries(3);
        return {
          pendingImports: promise,
          response: await operator.api.get('/tickets'),
        };
      },
    );
    await pendingImports;

    expect(response.status).toBe(200);
  });

  test('writes nothing for dryRun', async () => {
    await postTariffs({rows: [TARIFF], dateOrder: 'dmy', dryRun: true});

    expect(await listRows(tariffs)).toEqual([]);
  });

  test('refuses a row with two keys for one column', async () => {
    const rows = [{...TARIFF, rate_per_m3: 99}];

    expect(await postTariffs({rows, dateOrder: 'dmy'})).toBeApiError(
      422,
      'invalid_import',
    );
  });
});
