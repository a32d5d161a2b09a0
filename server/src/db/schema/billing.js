import {INVOICE_STATUSES} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {companies, users} from './accounts.js';
import {defineIdColumn, defineTimestampColumn} from './columns.js';
import {tickets, wasteGrade} from './tickets.js';

export const invoiceStatus = pgEnum('invoice_status', INVOICE_STATUSES);

export const tariffs = pgTable(
  'tariffs',
  {
    id: defineIdColumn(),
    grade: wasteGrade().notNull(),
    validFrom: date().notNull(),
    ratePerM3: numeric('rate_per_m3', {precision: 12, scale: 2}).notNull(),
    currency: text().notNull(),
  },
  table => [
    unique('tariffs_grade_valid_from_unique').on(table.grade, table.validFrom),
    check('tariffs_rate_not_negative', sql`${table.ratePerM3} >= 0`),
  ],
);

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey(),
    // Each plant numbers its own invoices from 1, without gaps.
    sequenceNumber: integer().notNull(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    plantId: uuid()
      .notNull()
      .references(() => companies.id),
    tariffId: uuid()
      .notNull()
      .references(() => tariffs.id),
    volumeM3: numeric('volume_m3', {precision: 12, scale: 4}).notNull(),
    rate: numeric({precision: 12, scale: 2}).notNull(),
    amount: numeric({precision: 18, scale: 2}).notNull(),
    currency: text().notNull(),
    status: invoiceStatus().notNull().default('issued'),
    issuedBy: uuid()
      .notNull()
      .references(() => users.id),
    issuedAt: defineTimestampColumn().notNull(),
    voidReason: text(),
    voidedAt: defineTimestampColumn(),
  },
  table => [
    unique('invoices_plant_sequence_unique').on(
      table.plantId,
      table.sequenceNumber,
    ),
    uniqueIndex('invoices_issued_ticket_unique')
      .on(table.ticketId)
      .where(sql`${table.status} = 'issued'`),
    index('invoices_plant_issued_at_index').on(table.plantId, table.issuedAt),
    index('invoices_tariff_index').on(table.tariffId),
    check(
      'invoices_amount_exact',
      sql`${table.amount} = round(${table.volumeM3} * ${table.rate}, 2)`,
    ),
    check(
      'invoices_void_has_reason',
      sql`${table.status} = 'issued' or ${table.voidReason} is not null`,
    ),
  ],
);
