import {describe, expect, test} from 'vitest';
import {tickets} from '../../src/db/schema/index.js';
import {createOperator} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff, updateRow} from '../support/factories.js';
import {findAuditEvents} from '../support/queries.js';
import {
  arrangeApprovedTicket,
  arrangeInvoice,
  arrangeTicketWithStatus,
  buildInvoice,
  dischargeTicket,
  getRecord,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
await insertTariff(db, {
  grade: 'A',
  validFrom: '2020-01-01',
  ratePerM3: '100.00',
});
await insertTariff(db, {
  grade: 'A',
  validFrom: '2025-03-10',
  ratePerM3: '125.00',
});
await insertTariff(db, {
  grade: 'B',
  validFrom: '2020-01-01',
  ratePerM3: '150.00',
});
await insertTariff(db, {
  grade: 'C',
  validFrom: '2999-01-01',
  ratePerM3: '200.00',
});

function postInvoice(scenario, values) {
  return scenario.operator.api
    .post('/invoices')
    .send(buildInvoice(scenario, values));
}

function getCharge({operator, ticket}) {
  return operator.api.get(`/tickets/${ticket.id}/charge`);
}

function voidInvoice({operator, invoice}, reason = 'Wrong grade') {
  return operator.api.post(`/invoices/${invoice.id}/void`).send({reason});
}

function correctTicket({operator, ticket}, measurement) {
  return postRecord(operator, `/tickets/${ticket.id}/correct`, measurement);
}

function arrangeMeasuredTicket(measuredL, grade) {
  return arrangeApprovedTicket(testApp, {
    volumes: [1050],
    measurement: {measuredL, grade},
  });
}

describe.each([
  ['GET /tickets/:id/charge', getCharge],
  ['POST /invoices', postInvoice],
])('%s', (_, requestAmount) => {
  test.each([
    [1000, 'B', '150.00'],
    [1001, 'A', '125.13'],
    [1000.1, 'B', '150.02'],
  ])('prices %d L of grade %s at %s', async (measuredL, grade, amount) => {
    const scenario = await arrangeMeasuredTicket(measuredL, grade);

    const {body} = await requestAmount(scenario);

    expect(body.amount).toBe(amount);
  });

  test.each([
    ['100.00', '2025-03-09T23:59:59.999+04:00'],
    ['125.00', '2025-03-10T00:00:00.000+04:00'],
  ])(
    'uses the rate %s for a ticket created at %s',
    async (amount, createdAt) => {
      const scenario = await arrangeMeasuredTicket(1000, 'A');
      await updateRow(db, tickets, scenario.ticket.id, {
        createdAt: new Date(createdAt),
      });

      const {body} = await requestAmount(scenario);

      expect(body.amount).toBe(amount);
    },
  );

  test('prices a discharged ticket', async () => {
    const scenario = await arrangeTicketWithStatus(testApp, 'discharged');

    const {body} = await requestAmount(scenario);

    expect(body).toMatchObject({volumeM3: '1.2000', amount: '180.00'});
  });

  test.each(['pending', 'rejected'])(
    'answers 409 for a %s ticket',
    async status => {
      const scenario = await arrangeTicketWithStatus(testApp, status);

      expect(await requestAmount(scenario)).toBeApiError(
        409,
        'ticket_status_conflict',
      );
    },
  );

  test('answers 422 with the grade when no tariff is in force', async () => {
    const scenario = await arrangeMeasuredTicket(1000, 'C');

    const response = await requestAmount(scenario);

    expect(response).toBeApiError(422, 'tariff_not_found');
    expect(response.body.error.details.grade).toBe('C');
  });
});

test('discharges a ticket when no tariff is in force', async () => {
  const scenario = await arrangeMeasuredTicket(1000, 'C');

  expect(await dischargeTicket(scenario)).toMatchObject({status: 'discharged'});
});

test.each([
  [undefined, '125.00'],
  ['2025-03-09T19:59:59Z', '100.00'],
  ['2025-03-09T20:00:00Z', '125.00'],
])(
  'GET /tariffs at %s lists grade A at %s and no future tariff',
  async (at, ratePerM3) => {
    const operator = await createOperator(testApp);

    const {items} = await getRecord(operator, '/tariffs', {at});

    expect(items).toMatchObject([{grade: 'A', ratePerM3}, {grade: 'B'}]);
  },
);

describe('issuing an invoice', () => {
  test("bills the collector under the plant's first number", async () => {
    const scenario = await arrangeApprovedTicket(testApp);

    const {body} = await postInvoice(scenario, {
      expectedAmount: '180.00',
    }).expect(201);

    expect(body).toMatchObject({
      number: 'INV-000001',
      status: 'issued',
      companyId: scenario.driver.companyId,
      plantId: scenario.operator.companyId,
      issuedBy: scenario.operator.id,
      rate: '150.00',
      currency: 'EUR',
    });
  });

  test("sets the ticket's invoiceId", async () => {
    const {operator, ticket, invoice} = await arrangeInvoice(testApp);

    expect(await getRecord(operator, `/tickets/${ticket.id}`)).toMatchObject({
      invoiceId: invoice.id,
    });
  });

  test('answers 409 when the amount has changed since it was shown', async () => {
    const scenario = await arrangeApprovedTicket(testApp);
    const charge = await getCharge(scenario);
    await correctTicket(scenario, {measuredL: 1100, grade: 'B'});

    const response = await postInvoice(scenario, {
      expectedAmount: charge.body.amount,
    });

    expect(response).toBeApiError(409, 'amount_changed');
  });

  test('answers 409 when the ticket has an issued invoice', async () => {
    const scenario = await arrangeInvoice(testApp);

    expect(await postInvoice(scenario)).toBeApiError(
      409,
      'ticket_already_invoiced',
    );
  });

  test('uses no number when it is refused', async () => {
    const scenario = await arrangeApprovedTicket(testApp);
    await postInvoice(scenario, {expectedAmount: '1.00'}).expect(409);

    const {body} = await postInvoice(scenario);

    expect(body.number).toBe('INV-000001');
  });
});

describe('voiding an invoice', () => {
  test('stores and audits the reason', async () => {
    const scenario = await arrangeInvoice(testApp);

    const {body} = await voidInvoice(scenario, 'Wrong grade');

    expect(body).toMatchObject({status: 'void', voidReason: 'Wrong grade'});
    expect(await findAuditEvents(db, body.id)).toMatchObject([
      {action: 'invoice_issued'},
      {
        action: 'invoice_voided',
        userId: scenario.operator.id,
        details: {reason: 'Wrong grade'},
      },
    ]);
  });

  test('needs a reason that is not blank', async () => {
    const scenario = await arrangeInvoice(testApp);

    expect(await voidInvoice(scenario, ' ')).toBeApiError(
      422,
      'reason_required',
    );
  });

  test('allows a correction and a new invoice with the next number', async () => {
    const scenario = await arrangeInvoice(testApp);
    await voidInvoice(scenario);
    await correctTicket(scenario, {measuredL: 1200, grade: 'A'});

    const {body} = await postInvoice(scenario);

    expect(body).toMatchObject({
      number: 'INV-000002',
      grade: 'A',
      amount: '150.00',
    });
  });

  test('keeps its figures when the ticket is corrected', async () => {
    const scenario = await arrangeInvoice(testApp);
    const {body} = await voidInvoice(scenario);

    await correctTicket(scenario, {measuredL: 1100, grade: 'A'});

    expect(await getRecord(scenario.operator, `/invoices/${body.id}`)).toEqual(
      body,
    );
  });

  test('answers 409 the second time and leaves the new invoice in force', async () => {
    const scenario = await arrangeInvoice(testApp);
    await voidInvoice(scenario);
    await postInvoice(scenario).expect(201);

    expect(await voidInvoice(scenario)).toBeApiError(
      409,
      'invoice_already_void',
    );
    expect(await postInvoice(scenario)).toBeApiError(
      409,
      'ticket_already_invoiced',
    );
  });
});
