import {expect, test} from 'vitest';
import {formatMoney} from '../../src/modules/documents/layout/format.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff} from '../support/factories.js';
import {arrangeInvoice, postRecord} from '../support/scenarios.js';
import {getInvoiceDocument} from './support.js';

const testApp = await setUpTestApp();
await insertTariff(testApp.db, {
  grade: 'B',
  validFrom: '2020-01-01',
  ratePerM3: '125.00',
  currency: 'EUR',
});

function voidInvoice({operator, invoice}, reason) {
  return postRecord(operator, `/invoices/${invoice.id}/void`, {reason});
}

test('names the invoice number, ticket, plant and collector', async () => {
  const scenario = await arrangeInvoice(testApp);
  const {invoice, ticket} = scenario;

  const {text} = await getInvoiceDocument(scenario);

  expect(text).toContain(`No. ${invoice.number}`);
  expect(text).toContain(`Ticket ${ticket.number}`);
  expect(text).toContain(`FROM ${ticket.plant.name}`);
  expect(text).toContain(`BILL TO ${ticket.company.name}`);
});

test('shows 125.13 for 1,001 L at 125.00', async () => {
  const scenario = await arrangeInvoice(testApp, {volumes: [1001]});

  const {text} = await getInvoiceDocument(scenario);

  expect(text).toContain(
    'grade B Tariff in force from 1 Jan 2020 1.001 m³ EUR 125.00 EUR 125.13 Total EUR 125.13',
  );
});

test('has no void mark on an issued invoice', async () => {
  const {text} = await getInvoiceDocument(await arrangeInvoice(testApp));

  expect(text).toContain('Invoice Issued');
  expect(text).not.toMatch(/void/i);
});

test('marks a void invoice as void, with the reason', async () => {
  const scenario = await arrangeInvoice(testApp);
  await voidInvoice(scenario, 'Wrong grade');

  const {text} = await getInvoiceDocument(scenario);

  expect(text).toContain('VOID');
  expect(text).toContain('Do not pay this invoice. Wrong grade');
});

test('keeps the billed grade and volume on a void invoice after its ticket is corrected', async () => {
  const scenario = await arrangeInvoice(testApp, {volumes: [1200]});
  await voidInvoice(scenario, 'Wrong measurement');
  await postRecord(
    scenario.operator,
    `/tickets/${scenario.ticket.id}/correct`,
    {measuredL: 1100, grade: 'A'},
  );

  const {text} = await getInvoiceDocument(scenario);

  expect(text).toMatch(/grade B .* 1\.2 m³/);
});

test('formats the largest amount without losing a digit', () => {
  expect(formatMoney('9999999999999999.99', 'EUR')).toBe(
    'EUR 9,999,999,999,999,999.99',
  );
});
