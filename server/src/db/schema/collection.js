import {
  JOB_STATUSES,
  REQUEST_STATUSES,
  SELECTION_METHODS,
  TRAP_CONDITIONS,
} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {companies, tankers, users} from './accounts.js';
import {
  defineIdColumn,
  defineLitresColumn,
  defineTimestampColumn,
} from './columns.js';
import {entities, traps} from './registry.js';
import {tickets} from './tickets.js';

export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);
export const jobStatus = pgEnum('job_status', JOB_STATUSES);
export const trapCondition = pgEnum('trap_condition', TRAP_CONDITIONS);
export const selectionMethod = pgEnum('selection_method', SELECTION_METHODS);

export const requests = pgTable(
  'requests',
  {
    id: defineIdColumn(),
    externalReference: text()
      .notNull()
      .unique('requests_external_reference_unique'),
    entityId: uuid()
      .notNull()
      .references(() => entities.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    status: requestStatus().notNull().default('assigned'),
    scheduledAt: defineTimestampColumn().notNull(),
    createdAt: defineTimestampColumn().notNull().defaultNow(),
    startedAt: defineTimestampColumn(),
    collectedAt: defineTimestampColumn(),
    reassignedAt: defineTimestampColumn(),
    // The time of the last job or of cancellation; null while the request is open.
    closedAt: defineTimestampColumn(),
  },
  table => [
    index('requests_driver_index').on(table.driverId, table.closedAt),
    index('requests_driver_status_index').on(table.driverId, table.status),
    index('requests_scheduled_at_index').on(table.scheduledAt, table.id),
    // Imports match references with or without leading zeros.
    index('requests_unpadded_reference_index').on(
      sql`ltrim(${table.externalReference}, '0')`,
    ),
    index('requests_entity_index').on(table.entityId, table.scheduledAt),
    check(
      'requests_closed_at_matches_status',
      sql`(${table.closedAt} is null) = (${table.status} in ('assigned', 'in_progress'))`,
    ),
  ],
);

export const requestTraps = pgTable(
  'request_traps',
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    trapId: uuid()
      .notNull()
      .references(() => traps.id),
  },
  table => [
    primaryKey({columns: [table.requestId, table.trapId]}),
    index('request_traps_trap_index').on(table.trapId),
  ],
);

export const trapJobs = pgTable(
  'trap_jobs',
  {
    id: uuid().primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    trapId: uuid()
      .notNull()
      .references(() => traps.id),
    // The capacity when the job was received; a later import does not change it.
    trapCapacityL: integer().notNull(),
    status: jobStatus().notNull(),
    tankerId: uuid().references(() => tankers.id),
    ticketId: uuid().references(() => tickets.id),
    volumeL: defineLitresColumn(),
    // The volume before the first correction; null for an uncorrected job.
    originalVolumeL: defineLitresColumn(),
    correctionReason: text(),
    condition: trapCondition(),
    ackName: text(),
    notes: text(),
    skipReason: text(),
    selectionMethod: selectionMethod(),
    gpsPosition: jsonb(),
    // Metres from gpsPosition to the entity when the job was received.
    distanceM: integer(),
    performedBy: uuid()
      .notNull()
      .references(() => users.id),
    cleanedAt: defineTimestampColumn().notNull(),
    receivedAt: defineTimestampColumn().notNull(),
    // Set on a skip when a cleaning of the same trap replaces it.
    replacedAt: defineTimestampColumn(),
  },
  table => [
    uniqueIndex('trap_jobs_request_trap_unique')
      .on(table.requestId, table.trapId)
      .where(sql`${table.replacedAt} is null`),
    index('trap_jobs_ticket_index').on(table.ticketId),
    index('trap_jobs_tanker_load_index')
      .on(table.tankerId)
      .where(sql`${table.status} = 'cleaned' and ${table.ticketId} is null`),
    check(
      'trap_jobs_cleaning_complete',
      sql`${table.status} = 'skipped' or (coalesce(${table.volumeL}, 0) > 0 and num_nulls(${table.tankerId}, ${table.condition}, ${table.ackName}) = 0)`,
    ),
    check(
      'trap_jobs_skip_has_reason',
      sql`${table.status} = 'cleaned' or (${table.skipReason} is not null and ${table.ticketId} is null)`,
    ),
  ],
);

// The volumes that a ticket declared. Rows outlive a rejection, which sets releasedAt.
export const ticketJobs = pgTable(
  'ticket_jobs',
  {
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    jobId: uuid()
      .notNull()
      .references(() => trapJobs.id),
    volumeL: defineLitresColumn().notNull(),
    releasedAt: defineTimestampColumn(),
  },
  table => [
    primaryKey({columns: [table.ticketId, table.jobId]}),
    index('ticket_jobs_job_index').on(table.jobId),
    uniqueIndex('ticket_jobs_active_job_unique')
      .on(table.jobId)
      .where(sql`${table.releasedAt} is null`),
  ],
);

// Jobs that the server refused. Their waste is in a tanker, so the back office
// needs the submitted body. requestId has no foreign key because it may be unknown.
export const refusedTrapJobs = pgTable(
  'refused_trap_jobs',
  {
    jobId: uuid().notNull(),
    performedBy: uuid()
      .notNull()
      .references(() => users.id),
    requestId: uuid().notNull(),
    body: jsonb().notNull(),
    errorCode: text().notNull(),
    errorMessage: text().notNull(),
    refusedAt: defineTimestampColumn().notNull(),
    // Set when a retry of the job succeeds.
    resolvedAt: defineTimestampColumn(),
  },
  table => [primaryKey({columns: [table.jobId, table.performedBy]})],
);
