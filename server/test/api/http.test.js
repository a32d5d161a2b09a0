import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {MAX_JSON_BODY_BYTES} from '../../src/limits.js';
import {
  createCrew,
  createInspector,
  createOperator,
} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {driver} = await createCrew(testApp);
const operator = await createOperator(testApp);
const inspector = await createInspector(testApp);

async function postCleaning(values) {
  const scenario = await arrangeRequest(testApp);
  return scenario.driver.api
    .post('/trap-jobs')
    .send(buildCleaning(scenario, values));
}

function buildPhotos(count) {
  return Array.from({length: count}, (_, index) => ({
    id: randomUUID(),
    kind: ['before', 'after'][index % 2],
  }));
}

describe('responses', () => {
  test('GET /health answers 200 without a session', async () => {
    await testApp.createClient().get('/health').expect(200, {status: 'ok'});
  });

  test.each(['/health', '/requests', '/tariffs', '/unknown'])(
    'GET %s has no-store and a Date header',
    async path => {
      await driver.api
        .get(path)
        .expect('Cache-Control', 'no-store')
        .expect('Date', /GMT$/);
    },
  );

  test('a list is gzipped', async () => {
    const load = await arrangeLoad(testApp);

    await load.driver.api
      .get('/requests')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });

  test.each([
    ['get', '/unknown'],
    ['get', '/'],
    ['delete', '/requests'],
  ])('%s %s answers 404 in the error format', async (method, path) => {
    expect(await driver.api[method](path)).toBeApiError(404, 'not_found');
  });
});

describe('limits', () => {
  test.each([
    [201, 'notes of 4,000 characters', {notes: '😀'.repeat(4000)}],
    [400, 'notes of 4,001 characters', {notes: 'x'.repeat(4001)}],
    [201, 'an ackName of 200 characters', {ackName: 'x'.repeat(200)}],
    [400, 'an ackName of 201 characters', {ackName: 'x'.repeat(201)}],
    [201, '20 photos', {photos: buildPhotos(20)}],
    [400, '21 photos', {photos: buildPhotos(21)}],
    [413, 'a body over 256 KiB', {notes: 'x'.repeat(MAX_JSON_BODY_BYTES)}],
  ])('a job gets %d with %s', async (status, _, values) => {
    const response = await postCleaning(values);

    expect(response.status).toBe(status);
  });

  test.each([
    ['/requests?limit=0', 400],
    ['/requests?limit=200', 200],
    ['/requests?limit=201', 400],
    ['/entities?limit=2000', 200],
    ['/entities?limit=2001', 400],
  ])('GET %s answers %d', async (path, status) => {
    await inspector.api.get(path).expect(status);
  });

  test('/admin answers 401 without parsing the body when the key is wrong', async () => {
    const response = await testApp
      .createClient()
      .post('/admin/imports/users')
      .set('X-API-Key', 'wrong')
      .type('json')
      .send('{malformed');

    expect(response).toBeApiError(401, 'unauthenticated');
  });
});

describe('malformed input', () => {
  const id = 'a1b2c3d4-0000-4000-8000-000000000000';

  test.each([
    {id: id.toUpperCase()},
    {id: `urn:uuid:${id}`},
    {cleanedAt: '0000-01-01T00:00:00Z'},
    {cleanedAt: '99999-01-01T00:00:00Z'},
    {cleanedAt: '9999-12-31T23:59:59-23:00'},
    {cleanedAt: '2025-02-30T00:00:00Z'},
    {cleanedAt: '2016-12-31T23:59:60Z'},
    {cleanedAt: '2025-03-10T08:00:00'},
    {gpsPosition: {lat: 91, lng: 0, accuracyM: 0}},
  ])('a job with %j gets a 400 that names the field', async values => {
    const response = await postCleaning(values);

    expect(response).toBeApiError(400, 'invalid_request');
    expect(response.body.error.message).toContain(Object.keys(values)[0]);
  });

  test.each([
    ['NUL', 'a\0b', 'ab'],
    ['half an emoji', 'Done \ud83d', 'Done \ufffd'],
    [
      'SQL and quotes',
      `'); drop table users; --"`,
      `'); drop table users; --"`,
    ],
  ])('a job with %s in its notes is saved', async (_, notes, expected) => {
    const {body} = await postCleaning({notes});

    expect(body.notes).toBe(expected);
  });

  test.each([
    ['truncated JSON', 'json', '{"id":'],
    ['an array', 'json', '[]'],
    ['null', 'json', 'null'],
    ['deeply nested JSON', 'json', '['.repeat(100000) + ']'.repeat(100000)],
    ['no content', 'json', ''],
    ['plain text', 'text', 'hello'],
    ['an unknown charset', 'application/json; charset=unknown', '{}'],
  ])('a body of %s gets 400', async (_, type, content) => {
    expect(
      await driver.api.post('/trap-jobs').type(type).send(content),
    ).toBeApiError(400, 'invalid_request');
  });

  test.each([
    ['/requests/1', driver],
    ['/requests/%E0%A4%A', driver],
    ['/requests?status=done', driver],
    ['/requests?driverId=1', driver],
    ['/requests?cursor=abc', driver],
    ['/trap-jobs?cursor=abc', driver],
    ['/push-messages?cursor=-1', driver],
    ['/tickets?plate=a%00b', operator],
    ['/tickets?plate=a&plate=b', operator],
    ['/tickets?number=', operator],
    ['/invoices?date=2025-02-30', operator],
    ['/invoices?date=0000-01-01', operator],
    ['/entities?cursor=abc', inspector],
    ['/traps?updatedSince=yesterday', inspector],
  ])('GET %s gets 400', async (path, actor) => {
    expect(await actor.api.get(path)).toBeApiError(400, 'invalid_request');
  });
});
