import {TICKET_STATUSES, WASTE_GRADES} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {companies, tankers, users} from './accounts.js';
import {defineLitresColumn, defineTimestampColumn} from './columns.js';

export const ticketStatus = pgEnum('ticket_status', TICKET_STATUSES);
export const wasteGrade = pgEnum('waste_grade', WASTE_GRADES);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    number: integer().generatedAlwaysAsIdentity({startWith: 100001}).unique(),
    tankerId: uuid()
      .notNull()
      .references(() => tankers.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    plantId: uuid()
      .notNull()
      .references(() => companies.id),
    performedBy: uuid()
      .notNull()
      .references(() => users.id),
    status: ticketStatus().notNull().default('pending'),
    declaredL: defineLitresColumn().notNull(),
    measuredL: defineLitresColumn(),
    grade: wasteGrade(),
    isFlagged: boolean().notNull().default(false),
    // True while the ticket has an issued invoice. The column lets a partial
    // index serve the list of unbilled tickets.
    isBilled: boolean().notNull().default(false),
    approvalNote: text(),
    rejectReason: text(),
    operatorId: uuid().references(() => users.id),
    createdAt: defineTimestampColumn().notNull(),
    reviewedAt: defineTimestampColumn(),
    dischargedAt: defineTimestampColumn(),
    // The time of rejection or discharge; null while the ticket is open.
    closedAt: defineTimestampColumn(),
  },
  table => [
    index('tickets_driver_index').on(table.driverId, table.closedAt),
    index('tickets_tanker_index').on(table.tankerId, table.closedAt),
    index('tickets_plant_index').on(
      table.plantId,
      table.status,
      table.createdAt,
    ),
    index('tickets_plant_closed_at_index').on(table.plantId, table.closedAt),
    index('tickets_plant_created_at_index').on(table.plantId, table.createdAt),
    index('tickets_unbilled_index')
      .on(table.plantId, table.status)
      .where(sql`not ${table.isBilled}`),
    check(
      'tickets_measured_when_approved',
      sql`${table.status} in ('pending', 'rejected') or (coalesce(${table.measuredL}, 0) > 0 and ${table.grade} is not null)`,
    ),
    check(
      'tickets_closed_at_matches_status',
      sql`(${table.closedAt} is null) = (${table.status} in ('pending', 'approved'))`,
    ),
  ],
);
