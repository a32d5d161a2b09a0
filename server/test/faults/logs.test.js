import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {hashPassword} from '../../src/modules/auth/passwords.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {setUpTestApp} from '../support/app.js';
import {insertUser} from '../support/factories.js';
import {
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
  createJpeg,
  postPhoto,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db, createClient, logLines} = testApp;

/** Sends one request and returns its response and its log line. */
async function captureLog(request) {
  const previousCount = logLines.length;
  const response = await request;
  await expect.poll(() => logLines.length).toBe(previousCount + 1);
  return {response, line: logLines.at(-1)};
}

test('logs a sign-in without its password or token', async () => {
  const password = generateToken();
  const {username} = await insertUser(db, {
    role: 'inspector',
    passwordHash: await hashPassword(password),
  });

  const {response, line} = await captureLog(
    createClient().post('/auth/login').send({username, password}).expect(200),
  );

  expect(line).toContain('/auth/login');
  expect(line).not.toContain(password);
  expect(line).not.toContain(response.body.token);
});

test('neither logs nor echoes a malformed sign-in body', async () => {
  const password = `x${generateToken().slice(0, 7)}`;

  const {response, line} = await captureLog(
    createClient()
      .post('/auth/login')
      .type('json')
      .send(`{"password": ${password}}`)
      .expect(400),
  );

  expect(line + response.text).not.toContain(password);
});

test('logs the user id of a call without its token', async () => {
  const {driver} = await arrangeRequest(testApp);

  const {line} = await captureLog(driver.api.get('/requests'));

  expect(line).toContain(driver.id);
  expect(line).not.toContain(driver.token);
});

test('logs a back-office call without its API key', async () => {
  const key = generateToken();

  const {line} = await captureLog(
    createClient().get('/admin/exports/jobs').set('X-API-Key', key),
  );

  expect(line).toContain('/admin/exports/jobs');
  expect(line).not.toContain(key);
});

test('logs a photo download without its signature', async () => {
  const {driver, jobs} = await arrangeLoad(testApp, {volumes: [400]});
  const {body} = await postPhoto(
    driver,
    jobs[0].photos[0].id,
    await createJpeg(),
  );

  const {line} = await captureLog(createClient().get(body.url));

  expect(line).toContain(body.id);
  expect(line).not.toContain(body.url.split('signature=')[1]);
});

test('logs the cause of a failed query without its parameters', async () => {
  await db.execute(
    sql`alter table trap_jobs add constraint notes_refused check (notes is null)`,
  );
  const scenario = await arrangeRequest(testApp);
  const notes = generateToken();

  const {response, line} = await captureLog(
    scenario.driver.api
      .post('/trap-jobs')
      .send(buildCleaning(scenario, {notes})),
  );

  expect(response).toBeApiError(500, 'internal_error');
  expect(line).toContain('notes_refused');
  expect(line + response.text).not.toContain(notes);
});
