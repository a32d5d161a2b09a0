import {count, desc, eq, getTableName, gt, gte, sql} from 'drizzle-orm';
import {
  defineFilteredQuery,
  definePreparedQuery,
} from '../../db/preparedQuery.js';
import {entities, inspections, traps} from '../../db/schema/index.js';

export const ENTITY_SUMMARY_COLUMNS = {
  id: entities.id,
  name: entities.name,
  licenceNo: entities.licenceNo,
  area: entities.area,
  address: entities.address,
  lat: entities.lat,
  lng: entities.lng,
  contactRole: entities.contactRole,
  phone: entities.phone,
};

export const TRAP_COLUMNS = {
  id: traps.id,
  entityId: traps.entityId,
  label: traps.label,
  capacityL: traps.capacityL,
  nfcTagId: traps.nfcTagId,
  cleaningIntervalDays: traps.cleaningIntervalDays,
  lastCleanedAt: traps.lastCleanedAt,
  active: traps.active,
};

const queryOldestTransactionStart = definePreparedQuery(
  'oldest_transaction_start',
  db =>
    db
      .select({epochMs: sql`floor(extract(epoch from min(xact_start)) * 1000)`})
      .from(sql`pg_stat_activity`)
      .where(
        sql`datname = current_database() and backend_type = 'client backend'`,
      ),
);

/**
 * Returns the start time of the oldest open transaction, this statement's
 * included. A row's updatedAt is the start time of its transaction, so every
 * change that is not yet visible has an updatedAt at or after the result.
 */
export async function findOldestTransactionStart(db) {
  const [{epochMs}] = await queryOldestTransactionStart(db);
  return new Date(Number(epochMs));
}

/** Both queries take `{isActive, updatedSince}`; `findRows` also takes `{cursor, limit}`. */
function defineSyncQueries(table, selectRows) {
  const name = getTableName(table);
  const filters = {
    isActive: eq(table.active, sql.placeholder('isActive')),
    updatedSince: gte(table.updatedAt, sql.placeholder('updatedSince')),
    cursor: gt(table.id, sql.placeholder('cursor')),
  };
  return {
    findRows: defineFilteredQuery(`sync_${name}`, filters, (db, condition) =>
      selectRows(db)
        .where(condition)
        .orderBy(table.id)
        .limit(sql.placeholder('limit')),
    ),
    countRows: defineFilteredQuery(`count_${name}`, filters, (db, condition) =>
      db.select({totalCount: count()}).from(table).where(condition),
    ),
  };
}

function selectSyncEntities(db) {
  const latest = db
    .select({
      id: inspections.id,
      inspectedAt: inspections.inspectedAt,
      result: inspections.result,
      followUpDate: inspections.followUpDate,
    })
    .from(inspections)
    .where(eq(inspections.entityId, entities.id))
    .orderBy(desc(inspections.inspectedAt), desc(inspections.id))
    .limit(1)
    .as('latest_inspection');

  return db
    .select({
      ...ENTITY_SUMMARY_COLUMNS,
      active: entities.active,
      latestInspection: {
        id: latest.id,
        inspectedAt: latest.inspectedAt,
        result: latest.result,
        followUpDate: latest.followUpDate,
      },
    })
    .from(entities)
    .leftJoinLateral(latest, sql`true`);
}

export const ENTITY_SYNC_QUERIES = defineSyncQueries(
  entities,
  selectSyncEntities,
);

export const TRAP_SYNC_QUERIES = defineSyncQueries(traps, db =>
  db.select(TRAP_COLUMNS).from(traps),
);

const queryEntityTraps = definePreparedQuery('entity_traps', db =>
  db
    .select({id: traps.id, label: traps.label})
    .from(traps)
    .where(eq(traps.entityId, sql.placeholder('entityId'))),
);

export function findEntityTraps(db, entityId) {
  return queryEntityTraps(db, {entityId});
}

const executeEntityTouch = definePreparedQuery('touch_entity', db =>
  db
    .update(entities)
    .set({updatedAt: sql`now()`})
    .where(eq(entities.id, sql.placeholder('entityId')))
    .returning({id: entities.id}),
);

/** Puts an entity into the next incremental sync. Returns undefined if it is absent. */
export async function touchEntity(tx, entityId) {
  const [entity] = await executeEntityTouch(tx, {entityId});
  return entity;
}

const executeCleaningUpdate = definePreparedQuery(
  'advance_last_cleaned_at',
  db =>
    db
      .update(traps)
      .set({
        lastCleanedAt: sql`greatest(${traps.lastCleanedAt}, ${sql.placeholder('cleanedAt')})`,
      })
      .where(eq(traps.id, sql.placeholder('trapId'))),
);

export async function advanceLastCleanedAt(tx, trapId, cleanedAt) {
  await executeCleaningUpdate(tx, {trapId, cleanedAt});
}
