import {MS_PER_DAY} from '@trapline/domain';
import {and, eq, isNull, lte, sql} from 'drizzle-orm';
import {IS_UNDISCHARGED_JOB} from '../../db/conditions.js';
import {
  companies,
  entities,
  refusedTrapJobs,
  requests,
  tankers,
  tickets,
  trapJobs,
  traps,
  users,
} from '../../db/schema/index.js';

export const DEFAULT_UNDISCHARGED_DAYS = 2;

const SITE_COLUMNS = {
  externalReference: requests.externalReference,
  licenceNo: entities.licenceNo,
  entityName: entities.name,
  trapLabel: traps.label,
  companyCode: companies.code,
  performedBy: users.username,
  tankerPlate: tankers.plate,
};

export const jobExport = {
  description: 'cleaned and skipped traps, by cleanedAt',
  columns: {
    cleanedAt: trapJobs.cleanedAt,
    status: trapJobs.status,
    ...SITE_COLUMNS,
    volumeL: trapJobs.volumeL,
    ticketNumber: tickets.number,
    ticketStatus: tickets.status,
    condition: trapJobs.condition,
    ackName: trapJobs.ackName,
    notes: trapJobs.notes,
    skipReason: trapJobs.skipReason,
    originalVolumeL: trapJobs.originalVolumeL,
    correctionReason: trapJobs.correctionReason,
    selectionMethod: trapJobs.selectionMethod,
    distanceM: trapJobs.distanceM,
    receivedAt: trapJobs.receivedAt,
    id: trapJobs.id,
  },
  timeColumn: trapJobs.cleanedAt,
  orderBy: [trapJobs.cleanedAt, trapJobs.id],
  joinTables: selection =>
    selection
      .from(trapJobs)
      .innerJoin(requests, eq(requests.id, trapJobs.requestId))
      .innerJoin(entities, eq(entities.id, requests.entityId))
      .innerJoin(companies, eq(companies.id, requests.companyId))
      .innerJoin(traps, eq(traps.id, trapJobs.trapId))
      .innerJoin(users, eq(users.id, trapJobs.performedBy))
      .leftJoin(tankers, eq(tankers.id, trapJobs.tankerId))
      .leftJoin(tickets, eq(tickets.id, trapJobs.ticketId)),
  buildCondition: () => isNull(trapJobs.replacedAt),
};

export const undischargedWasteReport = {
  ...jobExport,
  description: 'jobs not discharged --days after cleaning, by cleanedAt',
  acceptsDays: true,
  buildCondition: ({days = DEFAULT_UNDISCHARGED_DAYS, now}) =>
    and(
      IS_UNDISCHARGED_JOB,
      lte(trapJobs.cleanedAt, new Date(now - days * MS_PER_DAY)),
    ),
};

function getBodyField(name) {
  return sql`(${refusedTrapJobs.body} ->> ${name})`;
}

export const refusedJobReport = {
  description: 'refused jobs that no retry has stored, by refusedAt',
  columns: {
    refusedAt: refusedTrapJobs.refusedAt,
    errorCode: refusedTrapJobs.errorCode,
    errorMessage: refusedTrapJobs.errorMessage,
    requestStatus: requests.status,
    ...SITE_COLUMNS,
    status: getBodyField('status'),
    volumeL: sql`${getBodyField('volumeL')}::numeric`,
    ackName: getBodyField('ackName'),
    notes: getBodyField('notes'),
    skipReason: getBodyField('skipReason'),
    phoneTime: getBodyField('cleanedAt'),
    id: refusedTrapJobs.jobId,
  },
  timeColumn: refusedTrapJobs.refusedAt,
  orderBy: [refusedTrapJobs.refusedAt, refusedTrapJobs.jobId],
  joinTables: selection =>
    selection
      .from(refusedTrapJobs)
      .innerJoin(users, eq(users.id, refusedTrapJobs.performedBy))
      .leftJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(requests, eq(requests.id, refusedTrapJobs.requestId))
      .leftJoin(traps, eq(traps.id, sql`${getBodyField('trapId')}::uuid`))
      .leftJoin(entities, eq(entities.id, traps.entityId))
      .leftJoin(
        tankers,
        eq(tankers.id, sql`${getBodyField('tankerId')}::uuid`),
      ),
  buildCondition: () => isNull(refusedTrapJobs.resolvedAt),
};
