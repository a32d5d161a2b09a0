import {spawnSync} from 'node:child_process';
import sharp from 'sharp';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {setUpTestApp} from '../support/app.js';
import {countStatuses, sendInParallel} from '../support/parallel.js';
import {startPushPoll} from '../support/push.js';
import {
  lockRequestRow,
  openTransaction,
  waitForBlockedStatement,
} from '../support/queries.js';
import {
  arrangeLoad,
  arrangeRequest,
  arrangeTicket,
  buildCleaning,
  createJpeg,
  getRequest,
  postPhoto,
  rejectTicket,
} from '../support/scenarios.js';
import {SERVER_PATH, startServerProcess} from '../support/serverProcess.js';

const testApp = await setUpTestApp();
const {db, config} = testApp;
const JPEG = await createJpeg({width: 640, height: 480});

async function startServer() {
  const server = await startServerProcess(config);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('exits with 1 and names each missing setting', () => {
  const {status, stderr} = spawnSync(process.execPath, [SERVER_PATH], {
    env: {DATABASE_URL: config.databaseUrl, TIME_ZONE: config.timeZone},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain(
    'PHOTO_DIRECTORY is not set\nURL_SIGNING_SECRET is not set',
  );
});

describe('on SIGTERM', () => {
  test('finishes a job that is in flight and exits with 0', async () => {
    const server = await startServer();
    const scenario = await arrangeRequest(testApp);
    const driver = server.connectActor(scenario.driver);
    const lock = await lockRequestRow(db, scenario.request.id);

    const [response, exitCode] = await Promise.all([
      driver.api.post('/trap-jobs').send(buildCleaning(scenario)),
      waitForBlockedStatement(db).then(() => server.stop('SIGTERM')),
      server.waitForLogEntry('draining').then(lock.commit),
    ]);

    expect(response.status).toBe(201);
    expect(exitCode).toBe(0);
  });

  test('ends a long poll with an empty page and exits with 0', async () => {
    const server = await startServer();
    const {driver} = await arrangeRequest(testApp);
    const poll = await startPushPoll(db, server.connectActor(driver));

    const exitCode = await server.stop('SIGTERM');

    expect(await poll.page).toMatchObject({items: []});
    expect(exitCode).toBe(0);
  });
});

test('records no photo when killed during an upload, and serves the retry whole', async () => {
  const server = await startServer();
  const load = await arrangeLoad(testApp, {volumes: [400]});
  const photoId = load.jobs[0].photos[0].id;
  // The lock stops the upload between writing its files and committing its row.
  const lock = await openTransaction(db, 'lock table audit_events');

  await Promise.all([
    expect(
      Promise.resolve(
        postPhoto(server.connectActor(load.driver), photoId, JPEG),
      ),
    ).rejects.toThrow(),
    waitForBlockedStatement(db).then(() => server.stop('SIGKILL')),
  ]);
  await lock.commit();

  expect(await getRequest(load)).toMatchObject({jobs: [{photoUrls: []}]});
  const retry = await postPhoto(load.driver, photoId, JPEG).expect(201);
  const download = await load.driver.api.get(retry.body.url);
  expect(await sharp(download.body).raw().toBuffer()).toHaveLength(
    640 * 480 * 3,
  );
});

describe('two processes on one database', () => {
  let server;
  beforeAll(async () => {
    server = await startServerProcess(config);
  });
  afterAll(() => server.stop('SIGKILL'));

  test('save a job once when each gets it 10 times', async () => {
    const scenario = await arrangeRequest(testApp);
    const drivers = [scenario.driver, server.connectActor(scenario.driver)];
    const body = buildCleaning(scenario);

    const responses = await sendInParallel(20, index =>
      drivers[index % 2].api.post('/trap-jobs').send(body),
    );

    expect(countStatuses(responses)).toEqual({201: 1, 200: 19});
  });

  test('answer a poll on one when the other rejects a ticket', async () => {
    const scenario = await arrangeTicket(testApp);
    const poll = await startPushPoll(db, server.connectActor(scenario.driver));

    await rejectTicket(scenario);

    expect(await poll.page).toMatchObject({items: [{type: 'ticket_rejected'}]});
  });

  test('serve from one a photo that the other stored and signed', async () => {
    const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});

    const {body} = await postPhoto(driver, jobs[0].photos[0].id, JPEG);

    await server.connectActor(driver).api.get(body.url).expect(200);
  });

  test('share the count of failed sign-ins', async () => {
    const credentials = {username: 'dana', password: 'wrong'};
    await sendInParallel(10, () =>
      testApp.createClient().post('/auth/login').send(credentials),
    );

    await server
      .connectActor({})
      .api.post('/auth/login')
      .send(credentials)
      .expect(429);
  });
});
