import {and, count, desc, eq, gte, lt, sql, sum} from 'drizzle-orm';
import {defineFilteredQuery, defineWriteQuery} from '../../db/preparedQuery.js';
import {
  companies,
  invoices,
  tankers,
  tariffs,
  tickets,
  users,
} from '../../db/schema/index.js';
import {isBeforeCursor} from '../../pagination.js';
import {formatInvoiceNumber} from './number.js';

const INVOICE_COLUMNS = {
  id: invoices.id,
  number: sql`${invoices.sequenceNumber}`.mapWith(formatInvoiceNumber),
  status: invoices.status,
  ticketId: invoices.ticketId,
  ticketNumber: sql`${tickets.number}::text`,
  tankerPlate: tankers.plate,
  companyId: invoices.companyId,
  companyName: companies.name,
  plantId: invoices.plantId,
  tariffId: invoices.tariffId,
  tariffValidFrom: tariffs.validFrom,
  grade: tariffs.grade,
  volumeM3: invoices.volumeM3,
  rate: invoices.rate,
  amount: invoices.amount,
  currency: invoices.currency,
  issuedBy: invoices.issuedBy,
  issuedByName: users.name,
  issuedAt: invoices.issuedAt,
  voidReason: invoices.voidReason,
  voidedAt: invoices.voidedAt,
};

const INVOICE_FILTERS = {
  id: eq(invoices.id, sql.placeholder('id')),
  plantId: eq(invoices.plantId, sql.placeholder('plantId')),
  start: gte(invoices.issuedAt, sql.placeholder('start')),
  end: lt(invoices.issuedAt, sql.placeholder('end')),
  cursorId: isBeforeCursor(invoices.issuedAt, invoices.id),
};

function getInvoiceScope(user) {
  return {plantId: user.companyId};
}

const queryInvoices = defineFilteredQuery(
  'invoices',
  INVOICE_FILTERS,
  (db, condition) =>
    db
      .select(INVOICE_COLUMNS)
      .from(invoices)
      .innerJoin(tickets, eq(tickets.id, invoices.ticketId))
      .innerJoin(tankers, eq(tankers.id, tickets.tankerId))
      .innerJoin(companies, eq(companies.id, invoices.companyId))
      .innerJoin(tariffs, eq(tariffs.id, invoices.tariffId))
      .innerJoin(users, eq(users.id, invoices.issuedBy))
      .where(condition)
      .orderBy(desc(invoices.issuedAt), desc(invoices.id))
      .limit(sql.placeholder('limit')),
);

export function findInvoices(db, user, filters) {
  return queryInvoices(db, {...filters, ...getInvoiceScope(user)});
}

/** Applies no scope; the caller has established the user's access. */
export async function findInvoice(db, id) {
  const [invoice] = await queryInvoices(db, {id, limit: 1});
  return invoice;
}

const queryInvoiceTotals = defineFilteredQuery(
  'invoice_totals',
  INVOICE_FILTERS,
  (db, condition) =>
    db
      .select({
        currency: invoices.currency,
        amount: sum(invoices.amount),
        volumeM3: sum(invoices.volumeM3),
        invoiceCount: count(),
      })
      .from(invoices)
      .where(and(condition, eq(invoices.status, 'issued')))
      .groupBy(invoices.currency)
      .orderBy(invoices.currency),
);

export function sumIssuedInvoices(db, user, {start, end}) {
  return queryInvoiceTotals(db, {start, end, ...getInvoiceScope(user)});
}

const NEXT_SEQUENCE_NUMBER = sql`(
  select coalesce(max(${invoices.sequenceNumber}), 0) + 1
  from ${invoices} where ${INVOICE_FILTERS.plantId}
)`;

/** Gives the invoice its plant's next number. The caller holds the plant's row lock. */
export const insertInvoice = defineWriteQuery('insert_invoice', (db, columns) =>
  db
    .insert(invoices)
    .values({...columns, sequenceNumber: NEXT_SEQUENCE_NUMBER}),
);

/** Returns false when the invoice is already void. */
export async function markInvoiceVoid(tx, invoiceId, {voidReason, voidedAt}) {
  const {rowCount} = await tx
    .update(invoices)
    .set({status: 'void', voidReason, voidedAt})
    .where(and(eq(invoices.id, invoiceId), eq(invoices.status, 'issued')));
  return rowCount === 1;
}
