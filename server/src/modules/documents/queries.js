import {and, eq, inArray} from 'drizzle-orm';
import {
  companies,
  entities,
  requests,
  tankers,
  tickets,
  trapJobs,
} from '../../db/schema/index.js';

// These queries apply no scope. Their ids come from a record that is in the caller's scope.

export async function findCompany(db, companyId) {
  const [company] = await db
    .select()
    .from(companies)
    .where(eq(companies.id, companyId));
  return company;
}

export async function findEntity(db, entityId) {
  const [entity] = await db
    .select()
    .from(entities)
    .where(eq(entities.id, entityId));
  return entity;
}

/** Returns a Map from job id to the entity where the job was done. */
export async function findJobEntities(db, jobIds) {
  const rows = await db
    .select({jobId: trapJobs.id, entity: entities})
    .from(trapJobs)
    .innerJoin(requests, eq(requests.id, trapJobs.requestId))
    .innerJoin(entities, eq(entities.id, requests.entityId))
    .where(inArray(trapJobs.id, jobIds));
  return new Map(rows.map(({jobId, entity}) => [jobId, entity]));
}

/**
 * Returns a Map from the id of each cleaned job of a request to its disposal.
 * `ticket` and `plant` are null until the job is discharged. The ticket's
 * volumes and notes are not selected, because they describe other entities too.
 */
export async function findJobDisposals(db, requestId) {
  const rows = await db
    .select({
      jobId: trapJobs.id,
      tankerPlate: tankers.plate,
      ticket: {number: tickets.number, dischargedAt: tickets.dischargedAt},
      plant: companies,
    })
    .from(trapJobs)
    .innerJoin(tankers, eq(tankers.id, trapJobs.tankerId))
    .leftJoin(
      tickets,
      and(eq(tickets.id, trapJobs.ticketId), eq(tickets.status, 'discharged')),
    )
    .leftJoin(companies, eq(companies.id, tickets.plantId))
    .where(eq(trapJobs.requestId, requestId));
  return new Map(rows.map(({jobId, ...disposal}) => [jobId, disposal]));
}
