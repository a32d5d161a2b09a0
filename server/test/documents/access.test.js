import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createCrew, createOperator} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff} from '../support/factories.js';
import {arrangeInvoice} from '../support/scenarios.js';
import {arrangeInspection} from './support.js';

const testApp = await setUpTestApp();
await insertTariff(testApp.db);
const {driver, assistant, operator, request, ticket, invoice} =
  await arrangeInvoice(testApp);
const {inspector, inspection} = await arrangeInspection(testApp);
const {driver: otherDriver} = await createCrew(testApp);
const otherOperator = await createOperator(testApp);

const actors = {
  driver,
  assistant,
  operator,
  inspector,
  otherDriver,
  otherOperator,
};
const paths = {
  manifest: `/tickets/${ticket.id}/manifest`,
  serviceRecord: `/requests/${request.id}/service-record`,
  invoice: `/invoices/${invoice.id}/document`,
  inspectionReport: `/inspections/${inspection.id}/report`,
};

test.each([
  ['manifest', 'driver'],
  ['manifest', 'assistant'],
  ['manifest', 'operator'],
  ['serviceRecord', 'driver'],
  ['serviceRecord', 'assistant'],
  ['serviceRecord', 'inspector'],
  ['invoice', 'operator'],
  ['inspectionReport', 'inspector'],
])('sends the %s as a PDF to the %s', async (documentName, actorName) => {
  const response = await actors[actorName].api.get(paths[documentName]);

  expect(response.status).toBe(200);
  expect(response.type).toBe('application/pdf');
});

test.each([
  ['manifest', 'inspector'],
  ['serviceRecord', 'operator'],
  ['invoice', 'driver'],
  ['invoice', 'assistant'],
  ['invoice', 'inspector'],
  ['inspectionReport', 'driver'],
  ['inspectionReport', 'assistant'],
  ['inspectionReport', 'operator'],
])(
  'answers 403 for the %s when the role is %s',
  async (documentName, actorName) => {
    const response = await actors[actorName].api.get(paths[documentName]);

    expect(response).toBeApiError(403, 'forbidden');
  },
);

test.each([
  ['manifest', 'otherDriver'],
  ['manifest', 'otherOperator'],
  ['serviceRecord', 'otherDriver'],
  ['invoice', 'otherOperator'],
])(
  'answers 404 when the %s is outside the scope of %s',
  async (documentName, actorName) => {
    const response = await actors[actorName].api.get(paths[documentName]);

    expect(response).toBeApiError(404, 'not_found');
  },
);

test('answers 404 for the report of an unknown inspection', async () => {
  const response = await inspector.api.get(
    `/inspections/${randomUUID()}/report`,
  );

  expect(response).toBeApiError(404, 'not_found');
});

test.each(Object.keys(paths))(
  'answers 401 for the %s without a session',
  async documentName => {
    const response = await testApp.createClient().get(paths[documentName]);

    expect(response).toBeApiError(401, 'unauthenticated');
  },
);
