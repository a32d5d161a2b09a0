import {describe, expect, test} from 'vitest';
import {invoices} from '../../src/db/schema/index.js';
import {createOperator} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff, updateRow} from '../support/factories.js';
import {
  arrangeInvoice,
  getRecord,
  listIds,
  listIdsByPage,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
await insertTariff(db, {grade: 'B', ratePerM3: '150.00'});

describe('GET /invoices', async () => {
  const operator = await createOperator(testApp);

  async function issueInvoiceAt(timestamp) {
    const {invoice} = await arrangeInvoice(testApp, {operator});
    await updateRow(db, invoices, invoice.id, {issuedAt: new Date(timestamp)});
    return invoice;
  }
  await issueInvoiceAt('2025-03-09T23:59:59.999+04:00');
  const first = await issueInvoiceAt('2025-03-10T00:00:00+04:00');
  const voided = await issueInvoiceAt('2025-03-10T12:00:00+04:00');
  const last = await issueInvoiceAt('2025-03-10T23:59:59.999+04:00');
  await issueInvoiceAt('2025-03-11T00:00:00+04:00');
  await postRecord(operator, `/invoices/${voided.id}/void`, {
    reason: 'Wrong grade',
  });

  test('pages through one day in TIME_ZONE, latest first', async () => {
    const pages = await listIdsByPage(operator, '/invoices', {
      date: '2025-03-10',
      limit: 2,
    });

    expect(pages).toEqual([[last.id, voided.id], [first.id]]);
  });

  test("totals the whole day's issued invoices on each page", async () => {
    const {totals} = await getRecord(operator, '/invoices', {
      date: '2025-03-10',
      limit: 1,
    });

    expect(totals).toEqual([
      {currency: 'EUR', amount: '360.00', volumeM3: '2.4000', invoiceCount: 2},
    ]);
  });

  test('lists the current day when date is absent', async () => {
    const scenario = await arrangeInvoice(testApp);

    expect(await listIds(scenario.operator, '/invoices')).toEqual([
      scenario.invoice.id,
    ]);
  });
});
