import {and, eq, gte, isNull, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {
  defineFilteredQuery,
  definePreparedQuery,
  inPlaceholderArray,
} from '../../db/preparedQuery.js';
import {
  companies,
  invoices,
  tankers,
  ticketJobs,
  tickets,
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
  activeSince: or(
    isNull(tickets.closedAt),
    gte(tickets.closedAt, sql.placeholder('activeSince')),
  ),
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

const queryDeclaredVolumes = definePreparedQuery('declared_volumes', db =>
  db
    .select({jobId: ticketJobs.jobId, volumeL: ticketJobs.volumeL})
    .from(ticketJobs)
    .where(eq(ticketJobs.ticketId, sql.placeholder('ticketId'))),
);

/** Returns a Map from job id to the volume that the ticket declared for it. */
export async function findDeclaredVolumes(db, ticketId) {
  const rows = await queryDeclaredVolumes(db, {ticketId});
  return new Map(rows.map(row => [row.jobId, row.volumeL]));
}

export async function insertTicket(tx, values, jobs) {
  const [ticket] = await tx.insert(tickets).values(values).returning();
  await tx.insert(ticketJobs).values(
    jobs.map(job => ({
      ticketId: ticket.id,
      jobId: job.id,
      volumeL: job.volumeL,
    })),
  );
  return ticket;
}

export async function updateTicket(tx, ticketId, values) {
  await tx.update(tickets).set(values).where(eq(tickets.id, ticketId));
}

export async function releaseTicketJobs(tx, ticketId, now) {
  await tx
    .update(ticketJobs)
    .set({releasedAt: now})
    .where(eq(ticketJobs.ticketId, ticketId));
}
