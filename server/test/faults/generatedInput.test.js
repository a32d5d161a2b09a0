import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createApiKey} from '../../src/admin/apiKeys.js';
import {encodeCursor} from '../../src/pagination.js';
import {createInspector} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {generateValue} from '../support/arbitraries.js';
import {createSessionToken, insertTariff} from '../support/factories.js';
import {OPERATIONS} from '../support/openapi.js';
import {
  arrangeApprovedTicket,
  arrangeInvoice,
  arrangeLoad,
  buildTicket,
  createJpeg,
  postRecord,
} from '../support/scenarios.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 30);
const TIMEOUT_PER_RUN_MS = 1500;

const testApp = await setUpTestApp();
const {db} = testApp;
// With the listener closed, a long poll returns without waiting.
await testApp.pushListener.close();

await insertTariff(db);
const apiKey = await createApiKey(db, {name: 'generated', now: new Date()});
const JPEG = await createJpeg();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const CURSORS = [
  undefined,
  '0',
  '9'.repeat(20),
  UNKNOWN_ID,
  encodeCursor(new Date('2025-03-10'), UNKNOWN_ID),
  encodeCursor(new Date('0000-01-01'), UNKNOWN_ID),
  Buffer.from(`2025-03-10T08:00:00+23:59 ${UNKNOWN_ID}`).toString('base64url'),
];

/** Arranges records for `operation` to act on. Returns its user and their ids by field. */
async function arrangeOperation({path, roles = ['driver']}) {
  const {driver, operator, tanker, request, jobs} = await arrangeLoad(testApp, {
    volumes: [40, 40, 40],
    trapCount: 8,
  });
  const pending = await postRecord(
    driver,
    '/tickets',
    buildTicket({operator, jobs: [jobs[0]]}),
  );
  const {ticket: approved} = await arrangeApprovedTicket(testApp, {operator});
  const {invoice} = await arrangeInvoice(testApp, {operator});
  const inspector = await createInspector(testApp);
  const idsByResource = {
    requests: [request.id],
    'trap-jobs': jobs.map(job => job.id),
    photos: jobs.flatMap(job => job.photos.map(photo => photo.id)),
    tickets: [pending.id, approved.id],
    invoices: [invoice.id],
  };

  return {
    user: {driver, operator, inspector}[roles[0]],
    resourceIds: [...(idsByResource[path.split('/')[1]] ?? []), UNKNOWN_ID],
    knownValues: {
      requestId: [request.id],
      externalReference: [request.externalReference, 'unknown'],
      driverUsername: [driver.username, operator.username],
      trapId: request.trapIds,
      entityId: [request.entityId],
      tankerId: [tanker.id],
      plantId: [operator.companyId],
      jobIds: jobs.map(job => [job.id]),
      ticketId: idsByResource.tickets,
      expectedAmount: [undefined, '0.00', '9999999999999999.99'],
      cursor: CURSORS,
    },
  };
}

function generateParameters(operation, location, knownValues) {
  const parameters = operation.parameters.filter(
    parameter => parameter.in === location,
  );
  const entries = parameters.map(({name, schema, required}) => {
    const value = generateValue(schema, name, knownValues);
    return [
      name,
      required ? value : fc.option(value, {nil: undefined, freq: 2}),
    ];
  });
  return fc.record(Object.fromEntries(entries));
}

function generateUpload(photoIds) {
  return fc.record({
    id: generateValue({}, 'id', {id: photoIds}).map(formatValue),
    content: fc.oneof(
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
      fc.nat(JPEG.length).map(length => JPEG.subarray(0, length)),
    ),
  });
}

function generateCall(operation, {resourceIds, knownValues}) {
  return fc.record({
    pathValues: generateParameters(operation, 'path', {
      ...knownValues,
      id: resourceIds,
    }),
    query: generateParameters(operation, 'query', knownValues),
    ...(operation.bodySchema && {
      body: generateValue(operation.bodySchema, '', knownValues),
    }),
    ...(operation.operationId === 'uploadPhoto' && {
      upload: generateUpload(resourceIds),
    }),
  });
}

function formatValue(value) {
  if (Array.isArray(value)) {
    return value.map(formatValue).join(',');
  }
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

function buildUrl(pathTemplate, {pathValues, query}) {
  const path = pathTemplate.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(formatValue(pathValues[name])),
  );
  const queryEntries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, formatValue(value)]);
  return `${path}?${new URLSearchParams(queryEntries)}`;
}

async function sendCall({method, path}, user, call) {
  const token = await createSessionToken(db, user.id);
  const client = testApp.createClient(token).set('X-API-Key', apiKey);
  const httpRequest = client[method](buildUrl(path, call));
  if (call.upload) {
    return httpRequest
      .field('id', call.upload.id)
      .attach('file', call.upload.content, 'photo.jpg');
  }
  return 'body' in call
    ? httpRequest.type('json').send(JSON.stringify(call.body))
    : httpRequest;
}

test.each(OPERATIONS)(
  '$route answers generated input without a server error',
  async operation => {
    const scenario = await arrangeOperation(operation);

    await fc.assert(
      fc.asyncProperty(generateCall(operation, scenario), async call => {
        const {status} = await sendCall(operation, scenario.user, call);

        expect(status, testApp.logLines.at(-1)).toBeLessThan(500);
      }),
      {seed: SEED, numRuns: RUN_COUNT},
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
