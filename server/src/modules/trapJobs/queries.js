import {and, desc, eq, isNull, or, sql} from 'drizzle-orm';
import {inPlaceholderIds} from '../../db/conditions.js';
import {aggregateJsonRows, createJsonRowsDecoder} from '../../db/jsonRows.js';
import {
  defineFilteredQuery,
  definePreparedQuery,
  defineWriteQuery,
} from '../../db/preparedQuery.js';
import {
  entities,
  photos,
  refusedTrapJobs,
  requests,
  tankers,
  ticketJobs,
  tickets,
  trapJobs,
  traps,
  users,
} from '../../db/schema/index.js';
import {isBeforeCursor} from '../../pagination.js';
import {getCrewDriverId} from '../auth/crew.js';
import {aggregatePhotos} from '../photos/queries.js';

const JOB_COLUMNS = {
  id: trapJobs.id,
  requestId: trapJobs.requestId,
  trapId: trapJobs.trapId,
  entityName: entities.name,
  trapLabel: traps.label,
  trapCapacityL: trapJobs.trapCapacityL,
  status: trapJobs.status,
  tankerId: trapJobs.tankerId,
  ticketId: trapJobs.ticketId,
  volumeL: trapJobs.volumeL,
  originalVolumeL: trapJobs.originalVolumeL,
  correctionReason: trapJobs.correctionReason,
  condition: trapJobs.condition,
  ackName: trapJobs.ackName,
  notes: trapJobs.notes,
  skipReason: trapJobs.skipReason,
  selectionMethod: trapJobs.selectionMethod,
  gpsPosition: trapJobs.gpsPosition,
  distanceM: trapJobs.distanceM,
  rejectedTicketNumbers: sql`array(
    select ${tickets.number}::text
    from ${ticketJobs} join ${tickets} on ${tickets.id} = ${ticketJobs.ticketId}
    where ${ticketJobs.jobId} = ${trapJobs.id} and ${ticketJobs.releasedAt} is not null
    order by ${tickets.number}
  )`,
  photos: aggregatePhotos(eq(photos.jobId, trapJobs.id)),
  performedBy: trapJobs.performedBy,
  performedByName: users.name,
  cleanedAt: trapJobs.cleanedAt,
  receivedAt: trapJobs.receivedAt,
};

/**
 * A column for a query that joins requests and entities. It leaves out each
 * skip that a cleaning has replaced.
 */
export const REQUEST_JOBS = sql`(
  select ${aggregateJsonRows(JOB_COLUMNS, desc(trapJobs.cleanedAt))}
  from ${trapJobs}
  join ${traps} on ${traps.id} = ${trapJobs.trapId}
  join ${users} on ${users.id} = ${trapJobs.performedBy}
  where ${trapJobs.requestId} = ${requests.id} and ${trapJobs.replacedAt} is null
)`.mapWith(createJsonRowsDecoder(JOB_COLUMNS));

const IS_ON_CREW_TANKER = eq(trapJobs.tankerId, sql.placeholder('tankerId'));

// A tanker that moves to another company takes no job along.
function hasCompanyRequest(condition) {
  return sql`exists (select from ${requests} where ${and(
    eq(requests.id, trapJobs.requestId),
    eq(requests.companyId, sql.placeholder('companyId')),
    condition,
  )})`;
}

const JOB_FILTERS = {
  id: eq(trapJobs.id, sql.placeholder('id')),
  ticketId: eq(trapJobs.ticketId, sql.placeholder('ticketId')),
  ids: inPlaceholderIds(trapJobs.id, 'ids'),
  isCrewJob: hasCompanyRequest(
    or(IS_ON_CREW_TANKER, eq(requests.driverId, sql.placeholder('driverId'))),
  ),
  isTankerLoad: and(
    IS_ON_CREW_TANKER,
    hasCompanyRequest(),
    // The status is a literal, so that a cached plan can use the partial index.
    sql`${trapJobs.status} = 'cleaned'`,
    isNull(trapJobs.ticketId),
  ),
  cursorId: isBeforeCursor(trapJobs.cleanedAt, trapJobs.id),
};

function getCrewScope(user) {
  const {tankerId, companyId} = user;
  return {driverId: getCrewDriverId(user), tankerId, companyId};
}

function selectJobs(db, extraColumns) {
  return db
    .select({...JOB_COLUMNS, ...extraColumns})
    .from(trapJobs)
    .innerJoin(traps, eq(traps.id, trapJobs.trapId))
    .innerJoin(entities, eq(entities.id, traps.entityId))
    .innerJoin(users, eq(users.id, trapJobs.performedBy))
    .orderBy(desc(trapJobs.cleanedAt), desc(trapJobs.id));
}

const queryJobs = defineFilteredQuery('jobs', JOB_FILTERS, (db, condition) =>
  selectJobs(db).where(condition).limit(sql.placeholder('limit')),
);

export async function findJob(db, id) {
  const [job] = await queryJobs(db, {id, limit: 1});
  return job;
}

const queryDeclaredJobs = definePreparedQuery('declared_jobs', db =>
  selectJobs(db, {declaredL: ticketJobs.volumeL})
    .innerJoin(ticketJobs, eq(ticketJobs.jobId, trapJobs.id))
    .where(eq(ticketJobs.ticketId, sql.placeholder('ticketId'))),
);

/** Returns the jobs that a ticket declared, each with its volume on it as `declaredL`. */
export function findDeclaredJobs(db, ticketId) {
  return queryDeclaredJobs(db, {ticketId});
}

export function findTankerLoad(db, user, page) {
  return queryJobs(db, {...page, isTankerLoad: true, ...getCrewScope(user)});
}

// Every transaction locks jobs in id order, which prevents deadlocks.
const queryJobsForUpdate = defineFilteredQuery(
  'jobs_for_update',
  JOB_FILTERS,
  (db, condition) =>
    db
      .select({
        id: trapJobs.id,
        status: trapJobs.status,
        trapCapacityL: trapJobs.trapCapacityL,
        tankerId: trapJobs.tankerId,
        ticketId: trapJobs.ticketId,
        volumeL: trapJobs.volumeL,
        originalVolumeL: trapJobs.originalVolumeL,
      })
      .from(trapJobs)
      .where(condition)
      .orderBy(trapJobs.id)
      .for('no key update'),
);

export function lockTicketJobs(tx, ticketId) {
  return queryJobsForUpdate(tx, {ticketId});
}

/** Locks those of `ids` that are on the crew's tanker or belong to its requests. */
export function lockCrewJobs(tx, user, ids) {
  return queryJobsForUpdate(tx, {ids, isCrewJob: true, ...getCrewScope(user)});
}

export const insertJob = defineWriteQuery('insert_job', (db, columns) =>
  db.insert(trapJobs).values(columns),
);

const executeJobsUpdate = defineWriteQuery('update_jobs', (db, columns) =>
  db.update(trapJobs).set(columns).where(JOB_FILTERS.ids),
);

export async function updateJobs(tx, ids, values) {
  await executeJobsUpdate(tx, values, {ids});
}

const queryTankerCompany = definePreparedQuery('tanker_company', db =>
  db
    .select({companyId: tankers.companyId})
    .from(tankers)
    .where(eq(tankers.id, sql.placeholder('tankerId'))),
);

export async function isCompanyTanker(db, companyId, tankerId) {
  const [tanker] = await queryTankerCompany(db, {tankerId});
  return tanker?.companyId === companyId;
}

export async function upsertRefusedJob(db, refusedJob) {
  await db
    .insert(refusedTrapJobs)
    .values(refusedJob)
    .onConflictDoUpdate({
      target: [refusedTrapJobs.jobId, refusedTrapJobs.performedBy],
      set: {...refusedJob, resolvedAt: null},
    });
}

/** Takes `{jobId, performedBy, now}`. */
export const resolveRefusedJob = definePreparedQuery(
  'resolve_refused_job',
  db =>
    db
      .update(refusedTrapJobs)
      .set({resolvedAt: sql.placeholder('now')})
      .where(
        and(
          eq(refusedTrapJobs.jobId, sql.placeholder('jobId')),
          eq(refusedTrapJobs.performedBy, sql.placeholder('performedBy')),
        ),
      ),
);
