import {DUE_WINDOW_MS, getTrapStatus} from '@trapline/domain';
import {and, eq, isNull, notExists, sql} from 'drizzle-orm';
import {QueryBuilder} from 'drizzle-orm/pg-core';
import {
  entities,
  requests,
  requestTraps,
  traps,
} from '../../db/schema/index.js';
import {LABEL_SEPARATOR} from '../imports/cells/text.js';

// The SQL form of getTrapDueTime. An interval in hours ignores daylight saving.
const dueAt = sql`coalesce(${traps.lastCleanedAt} + ${traps.cleaningIntervalDays} * interval '24 hours', '-infinity')`;

const openRequests = new QueryBuilder({casing: 'snake_case'})
  .select({id: requests.id})
  .from(requestTraps)
  .innerJoin(requests, eq(requests.id, requestTraps.requestId))
  .where(and(eq(requestTraps.trapId, traps.id), isNull(requests.closedAt)));

/** One row per entity. The first five columns are those of the request import. */
export const dueTrapReport = {
  description: 'due and overdue traps with no open request',
  columns: {
    externalReference: sql`null`,
    licenceNo: entities.licenceNo,
    driverUsername: sql`null`,
    scheduledAt: sql`null`,
    trapLabels: sql`string_agg(${traps.label}, ${LABEL_SEPARATOR} order by ${traps.label})`,
    entityName: entities.name,
    area: entities.area,
    address: entities.address,
    // Epoch milliseconds, which formatRow converts to the status.
    status: sql`date_part('epoch', min(${dueAt})) * 1000`,
    dueAt: sql`nullif(min(${dueAt}), '-infinity')`,
    totalCapacityL: sql`sum(${traps.capacityL})`,
  },
  orderBy: [sql`min(${dueAt})`, entities.licenceNo],
  joinTables: selection =>
    selection
      .from(traps)
      .innerJoin(entities, eq(entities.id, traps.entityId))
      .groupBy(entities.id),
  buildCondition: ({now}) =>
    and(
      traps.active,
      entities.active,
      sql`${dueAt} < ${new Date(now.getTime() + DUE_WINDOW_MS)}`,
      notExists(openRequests),
    ),
  formatRow: (row, {now}) => ({
    ...row,
    status: getTrapStatus(Math.round(row.status), now.getTime()),
  }),
};
