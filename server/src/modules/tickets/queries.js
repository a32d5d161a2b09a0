import {and, eq, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {inPlaceholderArray, isActiveSince} from '../../db/conditions.js';
import {
  defineFilteredQuery,
  definePreparedQuery,
  defineWriteQuery,
} from '../../db/preparedQuery.js';
import {
  companies,
  invoices,
  tankers,
  ticketJobs,
  tickets,
  trapJobs,
  users,
} from '../../db/schema/index.js';
import {isAfterCursor} from '../../pagination.js';
import {getCrewDriverId} from '../auth/crew.js';

const plants = alias(companies, 'plants');

const TICKET_COLUMNS = {
  id: tickets.id,
  number: sql`${tickets.number}::text`,
  status: tickets.status,
  tankerId: tickets.tankerId,
  driverId: tickets.driverId,
  companyId: tickets.companyId,
  plantId: tickets.plantId,
  jobIds: sql`to_json(array(
    select ${ticketJobs.jobId} from ${ticketJobs}
    where ${ticketJobs.ticketId} = ${tickets.id} order by ${ticketJobs.jobId}
  ))`,
  declaredL: tickets.declaredL,
  measuredL: tickets.measuredL,
  grade: tickets.grade,
  isFlagged: tickets.isFlagged,
  approvalNote: tickets.approvalNote,
  rejectReason: tickets.rejectReason,
  operatorId: tickets.operatorId,
  invoiceId: sql`(
    select ${invoices.id} from ${invoices}
    where ${invoices.ticketId} = ${tickets.id} and ${invoices.status} = 'issued'
  )`,
  performedBy: tickets.performedBy,
  createdAt: tickets.createdAt,
  reviewedAt: tickets.reviewedAt,
  dischargedAt: tickets.dischargedAt,
  tanker: {id: tankers.id, plate: tankers.plate, capacityL: tankers.capacityL},
  driver: {id: users.id, name: users.name},
  company: {id: companies.id, name: companies.name},
  plant: {id: plants.id, name: plants.name},
};

const TICKET_FILTERS = {
  id: eq(tickets.id, sql.placeholder('id')),
  plantId: eq(tickets.plantId, sql.placeholder('plantId')),
  crewCompanyId: and(
    eq(tickets.companyId, sql.placeholder('crewCompanyId')),
    or(
      eq(tickets.driverId, sql.placeholder('crewDriverId')),
      eq(tickets.tankerId, sql.placeholder('crewTankerId')),
    ),
  ),
  number: eq(tickets.number, sql.placeholder('number')),
  tankerId: eq(tickets.tankerId, sql.placeholder('tankerId')),
  plateKey: eq(tankers.plateKey, sql.placeholder('plateKey')),
  nfcTagKey: eq(tankers.nfcTagKey, sql.placeholder('nfcTagKey')),
  statuses: inPlaceholderArray(tickets.status, 'statuses'),
  isBilled: eq(tickets.isBilled, sql.placeholder('isBilled')),
  activeSince: isActiveSince(tickets.closedAt),
  cursorId: isAfterCursor(tickets.createdAt, tickets.id),
};

function getTicketScope(user) {
  if (user.role === 'operator') {
    return {plantId: user.companyId};
  }
  return {
    crewCompanyId: user.companyId,
    crewDriverId: getCrewDriverId(user),
    crewTankerId: user.tankerId,
  };
}

const queryTickets = defineFilteredQuery(
  'tickets',
  TICKET_FILTERS,
  (db, condition) =>
    db
      .select(TICKET_COLUMNS)
      .from(tickets)
      .innerJoin(tankers, eq(tankers.id, tickets.tankerId))
      .innerJoin(users, eq(users.id, tickets.driverId))
      .innerJoin(companies, eq(companies.id, tickets.companyId))
      .innerJoin(plants, eq(plants.id, tickets.plantId))
      .where(condition)
      .orderBy(tickets.createdAt, tickets.id)
      .limit(sql.placeholder('limit')),
);

export function findTickets(db, user, filters) {
  return queryTickets(db, {...filters, ...getTicketScope(user)});
}

/** Applies no scope; the caller has established the user's access. */
export async function findTicket(db, id) {
  const [ticket] = await queryTickets(db, {id, limit: 1});
  return ticket;
}

const queryTicketForUpdate = defineFilteredQuery(
  'ticket_for_update',
  TICKET_FILTERS,
  (db, condition) =>
    db.select().from(tickets).where(condition).for('no key update'),
);

export async function lockTicket(tx, user, id) {
  const [ticket] = await queryTicketForUpdate(tx, {
    id,
    ...getTicketScope(user),
  });
  return ticket;
}

const executeTicketInsert = defineWriteQuery('insert_ticket', (db, columns) =>
  db.insert(tickets).values(columns).returning(),
);

export async function insertTicket(tx, values) {
  const [ticket] = await executeTicketInsert(tx, values);
  return ticket;
}

const executeTicketUpdate = defineWriteQuery('update_ticket', (db, columns) =>
  db.update(tickets).set(columns).where(TICKET_FILTERS.id),
);

export async function updateTicket(tx, id, values) {
  await executeTicketUpdate(tx, values, {id});
}

/** Takes `{ticketId}`, and records the current volume of each job on that ticket. */
export const declareTicketJobs = definePreparedQuery(
  'declare_ticket_jobs',
  db =>
    db.insert(ticketJobs).select(
      db
        .select({
          ticketId: trapJobs.ticketId,
          jobId: trapJobs.id,
          volumeL: trapJobs.volumeL,
          releasedAt: sql`null`.as('released_at'),
        })
        .from(trapJobs)
        .where(eq(trapJobs.ticketId, sql.placeholder('ticketId'))),
    ),
);

/** Takes `{ticketId, now}`. */
export const releaseTicketJobs = definePreparedQuery(
  'release_ticket_jobs',
  db =>
    db
      .update(ticketJobs)
      .set({releasedAt: sql.placeholder('now')})
      .where(eq(ticketJobs.ticketId, sql.placeholder('ticketId'))),
);
