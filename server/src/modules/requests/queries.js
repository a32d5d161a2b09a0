import {
  and,
  desc,
  eq,
  exists,
  inArray,
  isNull,
  notExists,
  sql,
} from 'drizzle-orm';
import {
  inPlaceholderArray,
  inPlaceholderIds,
  IS_UNDISCHARGED_JOB,
  isActiveSince,
} from '../../db/conditions.js';
import {aggregateJsonRows, createJsonRowsDecoder} from '../../db/jsonRows.js';
import {
  defineFilteredQuery,
  definePreparedQuery,
  defineWriteQuery,
} from '../../db/preparedQuery.js';
import {
  entities,
  requests,
  requestTraps,
  tickets,
  trapJobs,
  traps,
} from '../../db/schema/index.js';
import {isBeforeCursor} from '../../pagination.js';
import {getCrewDriverId} from '../auth/crew.js';
import {ENTITY_SUMMARY_COLUMNS, TRAP_COLUMNS} from '../registry/queries.js';
import {REQUEST_JOBS} from '../trapJobs/queries.js';

const REQUEST_TRAPS = sql`(
  select ${aggregateJsonRows(TRAP_COLUMNS, traps.label)}
  from ${requestTraps} join ${traps} on ${traps.id} = ${requestTraps.trapId}
  where ${requestTraps.requestId} = ${requests.id}
)`.mapWith(createJsonRowsDecoder(TRAP_COLUMNS));

const REQUEST_FILTERS = {
  id: eq(requests.id, sql.placeholder('id')),
  driverId: eq(requests.driverId, sql.placeholder('driverId')),
  companyId: eq(requests.companyId, sql.placeholder('companyId')),
  entityId: eq(requests.entityId, sql.placeholder('entityId')),
  statuses: inPlaceholderArray(requests.status, 'statuses'),
  activeSince: isActiveSince(requests.closedAt),
  cursorId: isBeforeCursor(requests.scheduledAt, requests.id),
};

function getRequestScope(user) {
  return user.role === 'inspector'
    ? {}
    : {driverId: getCrewDriverId(user), companyId: user.companyId};
}

const queryRequests = defineFilteredQuery(
  'requests',
  REQUEST_FILTERS,
  (db, condition) =>
    db
      .select({
        id: requests.id,
        externalReference: requests.externalReference,
        entityId: requests.entityId,
        driverId: requests.driverId,
        companyId: requests.companyId,
        status: requests.status,
        scheduledAt: requests.scheduledAt,
        startedAt: requests.startedAt,
        collectedAt: requests.collectedAt,
        entity: ENTITY_SUMMARY_COLUMNS,
        traps: REQUEST_TRAPS,
        jobs: REQUEST_JOBS,
      })
      .from(requests)
      .innerJoin(entities, eq(entities.id, requests.entityId))
      .where(condition)
      .orderBy(desc(requests.scheduledAt), desc(requests.id))
      .limit(sql.placeholder('limit')),
);

export function findRequests(db, user, filters) {
  return queryRequests(db, {...filters, ...getRequestScope(user)});
}

const queryRequestForUpdate = defineFilteredQuery(
  'request_for_update',
  REQUEST_FILTERS,
  (db, condition) =>
    db.select().from(requests).where(condition).for('no key update'),
);

export async function lockRequest(tx, user, id) {
  const [request] = await queryRequestForUpdate(tx, {
    id,
    ...getRequestScope(user),
  });
  return request;
}

const executeRequestUpdate = defineWriteQuery('update_request', (db, columns) =>
  db.update(requests).set(columns).where(REQUEST_FILTERS.id),
);

export async function updateRequest(tx, id, values) {
  await executeRequestUpdate(tx, values, {id});
}

const queryTicketRequestsForUpdate = definePreparedQuery(
  'ticket_requests_for_update',
  db => {
    const requestIds = db
      .select({id: trapJobs.requestId})
      .from(trapJobs)
      .where(eq(trapJobs.ticketId, sql.placeholder('ticketId')));
    return db
      .select({id: requests.id})
      .from(requests)
      .where(inArray(requests.id, requestIds))
      .orderBy(requests.id)
      .for('no key update');
  },
);

/** Locks the requests of a ticket's jobs in id order, and returns their ids. */
export async function lockTicketRequests(tx, ticketId) {
  const rows = await queryTicketRequestsForUpdate(tx, {ticketId});
  return rows.map(row => row.id);
}

function selectCleanedJobs(db, condition) {
  return db
    .select({id: trapJobs.id})
    .from(trapJobs)
    .leftJoin(tickets, eq(tickets.id, trapJobs.ticketId))
    .where(
      and(
        eq(trapJobs.requestId, requests.id),
        isNull(trapJobs.replacedAt),
        eq(trapJobs.status, 'cleaned'),
        condition,
      ),
    );
}

const executeDischarge = definePreparedQuery('discharge_requests', db =>
  db
    .update(requests)
    .set({status: 'discharged'})
    .where(
      and(
        inPlaceholderIds(requests.id, 'requestIds'),
        eq(requests.status, 'collected'),
        exists(selectCleanedJobs(db)),
        notExists(selectCleanedJobs(db, IS_UNDISCHARGED_JOB)),
      ),
    )
    .returning({id: requests.id}),
);

/**
 * Updates those of `requestIds` that are collected and have cleaned jobs, all of
 * them discharged. Returns their ids.
 */
export async function markRequestsDischarged(tx, requestIds) {
  const rows = await executeDischarge(tx, {requestIds});
  return rows.map(row => row.id);
}
