import {and, eq} from 'drizzle-orm';
import {entities, traps} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {runBackOfficeTransaction} from './lock.js';

async function getEntity(tx, licenceNo) {
  const [entity] = await tx
    .select()
    .from(entities)
    .where(eq(entities.licenceNo, licenceNo));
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
    const [trap] = await tx
      .select()
      .from(traps)
      .where(and(eq(traps.entityId, entity.id), eq(traps.label, label)));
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
