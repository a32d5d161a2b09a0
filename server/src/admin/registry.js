import {eq} from 'drizzle-orm';
import {entities, traps} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {CASELESS_CODE, isSameValue, LABEL} from './imports/columnTypes.js';
import {runBackOfficeTransaction} from './lock.js';

async function getEntity(tx, licenceNo) {
  const allEntities = await tx
    .select({
      id: entities.id,
      licenceNo: entities.licenceNo,
      active: entities.active,
    })
    .from(entities);
  const entity = allEntities.find(candidate =>
    isSameValue(CASELESS_CODE, candidate.licenceNo, licenceNo),
  );
  if (!entity) {
    throw new ApiError('not_found', `No entity has licenceNo "${licenceNo}"`);
  }
  return entity;
}

async function reactivateRecord(tx, table, record, auditEvent) {
  if (!record.active) {
    await tx.update(table).set({active: true}).where(eq(table.id, record.id));
    await insertAuditEvent(tx, {...auditEvent, recordId: record.id});
  }
}

export function reactivateEntity(db, {licenceNo, now}) {
  return runBackOfficeTransaction(db, async tx => {
    const entity = await getEntity(tx, licenceNo);
    await reactivateRecord(tx, entities, entity, {
      action: 'entity_reactivated',
      details: {licenceNo},
      now,
    });
  });
}

export function reactivateTrap(db, {licenceNo, label, now}) {
  return runBackOfficeTransaction(db, async tx => {
    const entity = await getEntity(tx, licenceNo);
    const entityTraps = await tx
      .select()
      .from(traps)
      .where(eq(traps.entityId, entity.id));
    const trap = entityTraps.find(candidate =>
      isSameValue(LABEL, candidate.label, label),
    );
    if (!trap) {
      throw new ApiError(
        'not_found',
        `Entity "${licenceNo}" has no trap with label "${label}"`,
      );
    }
    await reactivateRecord(tx, traps, trap, {
      action: 'trap_reactivated',
      details: {licenceNo, label},
      now,
    });
  });
}
