import {expect, onTestFinished, test} from 'vitest';
import {
  closeDatabase,
  createDatabase,
  runTransaction,
} from '../../src/db/client.js';
import {serveApp, setUpTestApp} from '../support/app.js';
import {startPushPoll} from '../support/push.js';
import {lockRequestRow, waitForBlockedStatement} from '../support/queries.js';
import {
  arrangeRequest,
  arrangeTicket,
  buildCleaning,
  rejectTicket,
} from '../support/scenarios.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';

const testApp = await setUpTestApp();
const {db, config} = testApp;

async function startProxy() {
  const proxy = await startDatabaseProxy(config.databaseUrl);
  onTestFinished(proxy.stop);
  return proxy;
}

/** Serves a second app that reaches the same database through `proxy`. */
async function serveAppThrough(proxy) {
  const app = await serveApp({...config, databaseUrl: proxy.databaseUrl});
  onTestFinished(app.close);
  return app;
}

async function arrangeProxiedDriver(arrangeScenario) {
  const scenario = await arrangeScenario(testApp);
  const proxy = await startProxy();
  const {createClient, logLines} = await serveAppThrough(proxy);
  const driver = {api: createClient(scenario.driver.token)};
  await driver.api.get('/auth/me').expect(200);
  return {...scenario, driver, proxy, createClient, logLines};
}

function waitForListenerConnections(logLines, count) {
  return expect
    .poll(() =>
      logLines.filter(line => line.includes('push listener connected')),
    )
    .toHaveLength(count);
}

test('answers 503, not 401, when the database is down during the token lookup', async () => {
  const {driver, proxy} = await arrangeProxiedDriver(arrangeRequest);

  await proxy.stop();

  expect(await driver.api.get('/requests')).toBeApiError(
    503,
    'service_unavailable',
  );
});

test.each([
  ['get', '/health', undefined],
  ['post', '/auth/login', {username: 'dana', password: 'wrong'}],
])(
  'answers %s %s with 503 while the database is down',
  async (method, path, body) => {
    const {createClient, proxy} = await arrangeProxiedDriver(arrangeRequest);

    await proxy.stop();

    expect(await createClient()[method](path).send(body)).toBeApiError(
      503,
      'service_unavailable',
    );
  },
);

test('accepts the same session once the database is back', async () => {
  const {driver, proxy} = await arrangeProxiedDriver(arrangeRequest);
  await proxy.stop();
  await driver.api.get('/requests').expect(503);

  await proxy.restart();

  await driver.api.get('/requests').expect(200);
});

test('answers 503 to a job whose transaction is interrupted, and saves its retry', async () => {
  const scenario = await arrangeProxiedDriver(arrangeRequest);
  const {driver, proxy, request} = scenario;
  const body = buildCleaning(scenario);
  const lock = await lockRequestRow(db, request.id);

  const [response] = await Promise.all([
    driver.api.post('/trap-jobs').send(body),
    waitForBlockedStatement(db).then(proxy.stop),
  ]);
  await lock.commit();
  await proxy.restart();

  expect(response).toBeApiError(503, 'service_unavailable');
  await driver.api.post('/trap-jobs').send(body).expect(201);
});

test('frees the pool slot of a connection that is lost before BEGIN', async () => {
  const proxy = await startProxy();
  const proxiedDb = createDatabase(proxy.databaseUrl);
  onTestFinished(() => closeDatabase(proxiedDb));
  proxiedDb.$client.once('acquire', proxy.stop);

  await expect(runTransaction(proxiedDb, () => {})).rejects.toThrow('begin');

  expect(proxiedDb.$client.totalCount).toBe(0);
});

test('delivers a rejection that happened while the push listener was disconnected', async () => {
  const scenario = await arrangeProxiedDriver(arrangeTicket);
  const poll = await startPushPoll(db, scenario.driver);
  // A full round trip lets the poll's query result pass through the proxy first.
  await scenario.driver.api.get('/auth/me');
  await scenario.proxy.stop();

  await rejectTicket(scenario);
  await scenario.proxy.restart();

  expect(await poll.page).toMatchObject({items: [{type: 'ticket_rejected'}]});
});

test('delivers a rejection after the push listener has reconnected', async () => {
  const scenario = await arrangeProxiedDriver(arrangeTicket);
  await scenario.proxy.stop();
  await scenario.proxy.restart();
  await waitForListenerConnections(scenario.logLines, 2);
  const poll = await startPushPoll(db, scenario.driver);

  await rejectTicket(scenario);

  expect(await poll.page).toMatchObject({items: [{type: 'ticket_rejected'}]});
});

test('connects the push listener when the database starts after the server', async () => {
  const proxy = await startProxy();
  await proxy.stop();
  const {createClient, logLines} = await serveAppThrough(proxy);

  await proxy.restart();

  await waitForListenerConnections(logLines, 1);
  await createClient().get('/health').expect(200);
});
