import {BILLABLE_TICKET_STATUSES} from '@trapline/domain';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {buildPage, decodeCursor, encodeCursor} from '../../pagination.js';
import {getDayRange, getLocalDate} from '../../time.js';
import {requireRecord, requireText} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {createRecordOnce} from '../idempotency/service.js';
import {lockPlant} from '../plants/queries.js';
import {findTariffInForce, lockTariffInForce} from '../tariffs/queries.js';
import {lockTicket, updateTicket} from '../tickets/queries.js';
import {lockPlantTicket} from '../tickets/review.js';
import {getTicketWithoutJobs} from '../tickets/service.js';
import {
  assertNoIssuedInvoice,
  assertTicketStatus,
} from '../tickets/validation.js';
import {calculateAmount} from './amount.js';
import {
  findInvoice,
  findInvoices,
  insertInvoice,
  markInvoiceVoid,
  sumIssuedInvoices,
} from './queries.js';

async function calculateCharge(db, {ticket, timeZone, findTariff}) {
  const {grade, measuredL} = ticket;
  const date = getLocalDate(ticket.createdAt, timeZone);
  const tariff = await findTariff(db, grade, date);
  if (!tariff) {
    throw new ApiError(
      'tariff_not_found',
      `No tariff for grade ${grade} is in force on ${date}`,
      {grade, date},
    );
  }
  const {volumeM3, amount} = calculateAmount(measuredL, tariff.ratePerM3);
  return {ticketId: ticket.id, measuredL, volumeM3, amount, tariff};
}

export async function getTicketCharge(db, {user, ticketId, timeZone}) {
  const ticket = await getTicketWithoutJobs(db, {user, ticketId});
  assertTicketStatus(ticket, BILLABLE_TICKET_STATUSES);
  return calculateCharge(db, {ticket, timeZone, findTariff: findTariffInForce});
}

function assertExpectedAmount(amount, expectedAmount) {
  if (expectedAmount !== undefined && expectedAmount !== amount) {
    throw new ApiError(
      'amount_changed',
      `The amount is ${amount}; expectedAmount is ${expectedAmount}`,
      {amount},
    );
  }
}

async function billTicket(tx, {user, body, timeZone, now}) {
  const ticket = await lockPlantTicket(
    tx,
    user,
    body.ticketId,
    BILLABLE_TICKET_STATUSES,
  );
  assertNoIssuedInvoice(ticket);
  const {volumeM3, amount, tariff} = await calculateCharge(tx, {
    ticket,
    timeZone,
    findTariff: lockTariffInForce,
  });
  assertExpectedAmount(amount, body.expectedAmount);

  await updateTicket(tx, ticket.id, {isBilled: true});
  await insertAuditEvent(tx, {
    userId: user.id,
    action: 'invoice_issued',
    recordId: body.id,
    details: {ticketId: ticket.id, amount, currency: tariff.currency},
    now,
  });
  // A database sequence would leave a gap after each rollback.
  await lockPlant(tx, ticket.plantId);
  await insertInvoice(tx, {
    id: body.id,
    ticketId: ticket.id,
    companyId: ticket.companyId,
    plantId: ticket.plantId,
    tariffId: tariff.id,
    volumeM3,
    rate: tariff.ratePerM3,
    amount,
    currency: tariff.currency,
    issuedBy: user.id,
    issuedAt: now,
  });
}

export function issueInvoice(db, {user, body, timeZone, now}) {
  return createRecordOnce(db, {
    user,
    body,
    insertRecord: tx => billTicket(tx, {user, body, timeZone, now}),
    findRecord: findInvoice,
  });
}

export async function getInvoice(db, {user, invoiceId}) {
  const [invoice] = await findInvoices(db, user, {id: invoiceId, limit: 1});
  return requireRecord(invoice, 'Invoice', invoiceId);
}

export async function listInvoices(db, {user, query, timeZone, now}) {
  const currentDate = getLocalDate(now, timeZone);
  const date = query.date ?? currentDate;
  const dayRange = getDayRange(date, timeZone);
  const [rows, totals] = await Promise.all([
    findInvoices(db, user, {
      ...dayRange,
      ...decodeCursor(query.cursor),
      limit: query.limit + 1,
    }),
    sumIssuedInvoices(db, user, dayRange),
  ]);
  const page = buildPage(rows, query.limit, invoice =>
    encodeCursor(invoice.issuedAt, invoice.id),
  );
  return {...page, date, currentDate, totals};
}

export function voidInvoice(db, {user, invoiceId, reason, now}) {
  return runTransaction(db, async tx => {
    const invoice = await getInvoice(tx, {user, invoiceId});
    const voidReason = requireText(reason, 'reason', 'reason_required');

    await lockTicket(tx, user, invoice.ticketId);
    if (!(await markInvoiceVoid(tx, invoiceId, {voidReason, voidedAt: now}))) {
      throw new ApiError(
        'invoice_already_void',
        `Invoice ${invoice.number} is already void`,
      );
    }
    await updateTicket(tx, invoice.ticketId, {isBilled: false});
    await insertAuditEvent(tx, {
      userId: user.id,
      action: 'invoice_voided',
      recordId: invoiceId,
      details: {reason: voidReason},
      now,
    });
    return findInvoice(tx, invoiceId);
  });
}
