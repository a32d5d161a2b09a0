import {describe, expect, test} from 'vitest';
import {tickets} from '../../src/db/schema/index.js';
import {setUpTestApp} from '../support/app.js';
import {insertTariff, updateRow} from '../support/factories.js';
import {findAuditEvents} from '../support/queries.js';
import {
  arrangeApprovedTicket,
  arrangeInvoice,
  arrangeTicket,
  arrangeTicketWithStatus,
  buildTicket,
  dischargeTicket,
  getRecord,
  getTimestampHoursAgo,
  listIds,
  postRecord,
  rejectTicket,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
await insertTariff(db);

const BODY_BY_ACTION = {
  approve: {measuredL: 1200, grade: 'B'},
  correct: {measuredL: 1200, grade: 'B'},
  reject: {reason: 'Contaminated'},
};

function postAction({operator, ticket}, action, values) {
  return operator.api
    .post(`/tickets/${ticket.id}/${action}`)
    .send({...BODY_BY_ACTION[action], ...values});
}

test.each([
  ['approve', 'pending', 'approved'],
  ['reject', 'pending', 'rejected'],
  ['reject', 'approved', 'rejected'],
  ['discharge', 'approved', 'discharged'],
  ['correct', 'approved', 'approved'],
  ['correct', 'discharged', 'discharged'],
])(
  '%s takes a ticket from %s to %s',
  async (action, status, expectedStatus) => {
    const scenario = await arrangeTicketWithStatus(testApp, status);

    const {body} = await postAction(scenario, action).expect(200);

    expect(body).toMatchObject({
      status: expectedStatus,
      operatorId: scenario.operator.id,
    });
  },
);

test.each([
  ['approve', 'approved'],
  ['approve', 'rejected'],
  ['approve', 'discharged'],
  ['reject', 'rejected'],
  ['reject', 'discharged'],
  ['discharge', 'pending'],
  ['discharge', 'rejected'],
  ['discharge', 'discharged'],
  ['correct', 'pending'],
  ['correct', 'rejected'],
])(
  '%s answers 409 with the status when the ticket is %s',
  async (action, status) => {
    const scenario = await arrangeTicketWithStatus(testApp, status);

    const response = await postAction(scenario, action);

    expect(response).toBeApiError(409, 'ticket_status_conflict');
    expect(response.body.error.details).toEqual({status});
  },
);

test.each(['reject', 'correct'])(
  '%s answers 409 while an invoice is issued',
  async action => {
    const scenario = await arrangeInvoice(testApp);

    expect(await postAction(scenario, action)).toBeApiError(
      409,
      'ticket_already_invoiced',
    );
  },
);

describe.each([
  ['approve', arrangeTicket],
  ['correct', arrangeApprovedTicket],
])('%s, for 1,200 L declared,', (action, arrangeScenario) => {
  test.each([1080, 1320])(
    'accepts %d L without a note or a flag',
    async measuredL => {
      const scenario = await arrangeScenario(testApp);

      const {body} = await postAction(scenario, action, {measuredL});

      expect(body).toMatchObject({measuredL, isFlagged: false});
    },
  );

  test.each([
    [{measuredL: 1079.9}, 'note_required'],
    [{measuredL: 1320.1}, 'note_required'],
    [{measuredL: 1000, note: '  '}, 'note_required'],
    [{measuredL: 0, note: 'Empty'}, 'invalid_volume'],
    [{measuredL: 1200.05}, 'invalid_volume'],
  ])('refuses %j with %s', async (values, code) => {
    const scenario = await arrangeScenario(testApp);

    expect(await postAction(scenario, action, values)).toBeApiError(422, code);
  });

  test('accepts and flags 1,000 L with a note', async () => {
    const scenario = await arrangeScenario(testApp);

    const {body} = await postAction(scenario, action, {
      measuredL: 1000,
      note: 'Meter checked',
    });

    expect(body).toMatchObject({
      isFlagged: true,
      approvalNote: 'Meter checked',
    });
  });
});

test('approves a ticket that has been pending for over 24 hours', async () => {
  const scenario = await arrangeTicket(testApp);
  const createdAt = new Date(getTimestampHoursAgo(25));
  await updateRow(db, tickets, scenario.ticket.id, {createdAt});

  await postAction(scenario, 'approve').expect(200);
});

test('audits each change of a ticket with its user and the old measurement', async () => {
  const scenario = await arrangeApprovedTicket(testApp);
  const {driver, operator, ticket} = scenario;

  await postAction(scenario, 'correct', {measuredL: 1150, grade: 'C'});
  await dischargeTicket(scenario);

  expect(await findAuditEvents(db, ticket.id)).toMatchObject([
    {action: 'ticket_created', userId: driver.id},
    {action: 'ticket_approved', userId: operator.id},
    {
      action: 'ticket_corrected',
      userId: operator.id,
      details: {
        previous: {measuredL: 1200, grade: 'B'},
        measuredL: 1150,
        grade: 'C',
      },
    },
    {action: 'ticket_discharged', userId: operator.id},
  ]);
});

describe('a rejection', () => {
  test('needs a reason that is not blank', async () => {
    const scenario = await arrangeTicket(testApp);

    expect(await postAction(scenario, 'reject', {reason: ' '})).toBeApiError(
      422,
      'reason_required',
    );
  });

  test("returns the jobs to the tanker's load", async () => {
    const scenario = await arrangeTicket(testApp);

    await rejectTicket(scenario);

    expect(await listIds(scenario.driver, '/trap-jobs')).toEqual([
      scenario.jobs[0].id,
    ]);
  });

  test('keeps the declared volume when its job is corrected', async () => {
    const {driver, jobs, ticket} = await arrangeTicketWithStatus(
      testApp,
      'rejected',
    );

    await postRecord(driver, `/trap-jobs/${jobs[0].id}/correct`, {
      volumeL: 120,
      reason: 'Typing error',
    });

    expect(await getRecord(driver, `/tickets/${ticket.id}`)).toMatchObject({
      declaredL: 1200,
      jobs: [{volumeL: 1200, originalVolumeL: null, rejectedTicketNumbers: []}],
    });
  });

  test('is named on the jobs of the resubmitted ticket', async () => {
    const scenario = await arrangeTicketWithStatus(testApp, 'rejected');

    const ticket = await postRecord(
      scenario.driver,
      '/tickets',
      buildTicket(scenario),
    );

    expect(ticket.jobs).toMatchObject([
      {rejectedTicketNumbers: [scenario.ticket.number]},
    ]);
  });
});
