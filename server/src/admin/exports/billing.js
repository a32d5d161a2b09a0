import {and, eq, not} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {
  companies,
  invoices,
  tankers,
  tariffs,
  tickets,
  users,
} from '../../db/schema/index.js';
import {formatInvoiceNumber} from '../../modules/invoices/number.js';

const plants = alias(companies, 'plants');
const operators = alias(users, 'operators');

const PARTY_COLUMNS = {
  companyCode: companies.code,
  companyName: companies.name,
  plantCode: plants.code,
  plantName: plants.name,
};

function formatRow(row) {
  const {invoiceNumber} = row;
  return {
    ...row,
    invoiceNumber: invoiceNumber && formatInvoiceNumber(invoiceNumber),
  };
}

export const invoiceExport = {
  description: 'issued and void invoices, by issuedAt',
  columns: {
    invoiceNumber: invoices.sequenceNumber,
    status: invoices.status,
    issuedAt: invoices.issuedAt,
    ...PARTY_COLUMNS,
    ticketNumber: tickets.number,
    tankerPlate: tankers.plate,
    grade: tariffs.grade,
    volumeM3: invoices.volumeM3,
    rate: invoices.rate,
    amount: invoices.amount,
    currency: invoices.currency,
    issuedBy: operators.username,
    voidedAt: invoices.voidedAt,
    voidReason: invoices.voidReason,
    id: invoices.id,
  },
  timeColumn: invoices.issuedAt,
  orderBy: [invoices.issuedAt, invoices.sequenceNumber, invoices.id],
  joinTables: selection =>
    selection
      .from(invoices)
      .innerJoin(companies, eq(companies.id, invoices.companyId))
      .innerJoin(plants, eq(plants.id, invoices.plantId))
      .innerJoin(tickets, eq(tickets.id, invoices.ticketId))
      .innerJoin(tankers, eq(tankers.id, tickets.tankerId))
      .innerJoin(tariffs, eq(tariffs.id, invoices.tariffId))
      .innerJoin(operators, eq(operators.id, invoices.issuedBy)),
  formatRow,
};

export const ticketExport = {
  description: 'discharge tickets, by createdAt',
  columns: {
    ticketNumber: tickets.number,
    status: tickets.status,
    createdAt: tickets.createdAt,
    ...PARTY_COLUMNS,
    tankerPlate: tankers.plate,
    driverUsername: users.username,
    declaredL: tickets.declaredL,
    measuredL: tickets.measuredL,
    grade: tickets.grade,
    isFlagged: tickets.isFlagged,
    approvalNote: tickets.approvalNote,
    rejectReason: tickets.rejectReason,
    operatorUsername: operators.username,
    reviewedAt: tickets.reviewedAt,
    dischargedAt: tickets.dischargedAt,
    invoiceNumber: invoices.sequenceNumber,
    id: tickets.id,
  },
  timeColumn: tickets.createdAt,
  orderBy: [tickets.createdAt, tickets.number],
  joinTables: selection =>
    selection
      .from(tickets)
      .innerJoin(companies, eq(companies.id, tickets.companyId))
      .innerJoin(plants, eq(plants.id, tickets.plantId))
      .innerJoin(tankers, eq(tankers.id, tickets.tankerId))
      .innerJoin(users, eq(users.id, tickets.driverId))
      .leftJoin(operators, eq(operators.id, tickets.operatorId))
      .leftJoin(
        invoices,
        and(eq(invoices.ticketId, tickets.id), eq(invoices.status, 'issued')),
      ),
  formatRow,
};

export const unbilledTicketReport = {
  ...ticketExport,
  description: 'discharged tickets with no issued invoice, by dischargedAt',
  timeColumn: tickets.dischargedAt,
  buildCondition: () =>
    and(eq(tickets.status, 'discharged'), not(tickets.isBilled)),
};
