import {validateInspection} from '@trapline/domain';
import {ApiError} from '../../errors.js';
import {buildPage, decodeCursor, encodeCursor} from '../../pagination.js';
import {getLocalDate, resolvePhoneTime} from '../../time.js';
import {requireRecord, trimToNull} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {createRecordOnce} from '../idempotency/service.js';
import {declarePhotos} from '../photos/service.js';
import {findEntityTraps, touchEntity} from '../registry/queries.js';
import {findInspection, findInspections, insertInspection} from './queries.js';

function assertValidInspection(body, inspectedAt, timeZone) {
  // Around midnight, the phone's date and the date in timeZone can differ.
  const phoneDate = body.inspectedAt.slice(0, 'YYYY-MM-DD'.length);
  const serverDate = getLocalDate(inspectedAt, timeZone);
  const date = phoneDate < serverDate ? phoneDate : serverDate;

  const [error] = Object.entries(validateInspection(body, date));
  if (error) {
    const [field, code] = error;
    throw new ApiError(
      code,
      `${field} is not valid for an inspection on ${date} with result "${body.result}": ${code}`,
    );
  }
}

// The phone's cache can be days old, so a row may name a trap that has since
// been deactivated, or no trap for an entity that has since got one.
function assertChecklistTraps(checklist, traps) {
  if (checklist.length === 1 && checklist[0].trapId === null) {
    return;
  }
  const remainingTrapIds = new Set(traps.map(trap => trap.id));
  for (const {trapId} of checklist) {
    if (!remainingTrapIds.has(trapId)) {
      throw new ApiError(
        'invalid_trap',
        `checklist has trapId ${trapId}, which is repeated or is not a trap of the entity`,
      );
    }
    remainingTrapIds.delete(trapId);
  }
}

function buildChecklistRow(row, traps) {
  const {trapId, accessible, lidOk, fillPct, odour, recordsKept} = row;
  const trapLabel = traps.find(trap => trap.id === trapId)?.label ?? null;
  return {trapId, trapLabel, accessible, lidOk, fillPct, odour, recordsKept};
}

async function recordInspection(tx, {user, body, timeZone, now}) {
  const {id, entityId, result} = body;
  requireRecord(await touchEntity(tx, entityId), 'Entity', entityId);
  const inspectedAt = resolvePhoneTime(body.inspectedAt, {
    notBefore: [user.createdAt],
    now,
  });
  assertValidInspection(body, inspectedAt, timeZone);
  const traps = await findEntityTraps(tx, entityId);
  assertChecklistTraps(body.checklist, traps);

  await insertInspection(tx, {
    id,
    entityId,
    inspectorId: user.id,
    checklist: body.checklist.map(row => buildChecklistRow(row, traps)),
    result,
    remarks: trimToNull(body.remarks),
    followUpDate: body.followUpDate,
    inspectedAt,
    receivedAt: now,
  });
  await declarePhotos(tx, {user, inspectionId: id, photos: body.photos});
  await insertAuditEvent(tx, {
    userId: user.id,
    action: 'inspection_submitted',
    recordId: id,
    details: {entityId, result},
    now,
  });
}

export function createInspection(db, {user, body, timeZone, now}) {
  return createRecordOnce(db, {
    user,
    body,
    insertRecord: tx => recordInspection(tx, {user, body, timeZone, now}),
    findRecord: findInspection,
  });
}

export async function getInspection(db, {inspectionId}) {
  const inspection = await findInspection(db, inspectionId);
  return requireRecord(inspection, 'Inspection', inspectionId);
}

export async function listInspections(db, {query}) {
  const rows = await findInspections(db, {
    entityId: query.entityId,
    inspectorId: query.inspectorId,
    ...decodeCursor(query.cursor),
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, inspection =>
    encodeCursor(inspection.inspectedAt, inspection.id),
  );
}
