import {and, desc, eq, gt, gte, sql} from 'drizzle-orm';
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

/**
 * Returns the start time of the oldest open transaction, this statement's
 * included. A row's updatedAt is the start time of its transaction, so every
 * change that is not yet visible has an updatedAt at or after the result.
 */
export async function findOldestTransactionStart(db) {
  const {rows} = await db.execute(sql`
    select floor(extract(epoch from min(xact_start)) * 1000) as epoch_ms
    from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
  `);
  return new Date(Number(rows[0].epoch_ms));
}

function matchSync(table, {updatedSince, cursor}) {
  return and(
    updatedSince
      ? gte(table.updatedAt, new Date(updatedSince))
      : eq(table.active, true),
    cursor && gt(table.id, cursor),
  );
}

export function countSyncEntities(db, updatedSince) {
  return db.$count(entities, matchSync(entities, {updatedSince}));
}

export function findSyncEntities(db, {updatedSince, cursor, limit}) {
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
    .leftJoinLateral(latest, sql`true`)
    .where(matchSync(entities, {updatedSince, cursor}))
    .orderBy(entities.id)
    .limit(limit);
}

export function countSyncTraps(db, updatedSince) {
  return db.$count(traps, matchSync(traps, {updatedSince}));
}

export function findSyncTraps(db, {updatedSince, cursor, limit}) {
  return db
    .select(TRAP_COLUMNS)
    .from(traps)
    .where(matchSync(traps, {updatedSince, cursor}))
    .orderBy(traps.id)
    .limit(limit);
}

export function findEntityTraps(db, entityId) {
  return db
    .select({id: traps.id, label: traps.label})
    .from(traps)
    .where(eq(traps.entityId, entityId));
}

/** Puts an entity into the next incremental sync. Returns undefined if it is absent. */
export async function touchEntity(tx, entityId) {
  const [entity] = await tx
    .update(entities)
    .set({updatedAt: sql`now()`})
    .where(eq(entities.id, entityId))
    .returning({id: entities.id});
  return entity;
}

export async function advanceLastCleanedAt(tx, trapId, cleanedAt) {
  await tx
    .update(traps)
    .set({lastCleanedAt: sql`greatest(${traps.lastCleanedAt}, ${cleanedAt})`})
    .where(eq(traps.id, trapId));
}
