import {desc, eq, sql} from 'drizzle-orm';
import {defineFilteredQuery, defineWriteQuery} from '../../db/preparedQuery.js';
import {entities, inspections, photos, users} from '../../db/schema/index.js';
import {isBeforeCursor} from '../../pagination.js';
import {aggregatePhotos} from '../photos/queries.js';

const INSPECTION_FILTERS = {
  id: eq(inspections.id, sql.placeholder('id')),
  entityId: eq(inspections.entityId, sql.placeholder('entityId')),
  inspectorId: eq(inspections.inspectorId, sql.placeholder('inspectorId')),
  cursorId: isBeforeCursor(inspections.inspectedAt, inspections.id),
};

/** Every inspector reads every inspection, so the query has no scope. */
export const findInspections = defineFilteredQuery(
  'inspections',
  INSPECTION_FILTERS,
  (db, condition) =>
    db
      .select({
        id: inspections.id,
        entityId: inspections.entityId,
        entityName: entities.name,
        inspectorId: inspections.inspectorId,
        inspectorName: users.name,
        checklist: inspections.checklist,
        result: inspections.result,
        remarks: inspections.remarks,
        followUpDate: inspections.followUpDate,
        photos: aggregatePhotos(eq(photos.inspectionId, inspections.id)),
        status: sql`'submitted'`,
        inspectedAt: inspections.inspectedAt,
        submittedAt: inspections.receivedAt,
      })
      .from(inspections)
      .innerJoin(entities, eq(entities.id, inspections.entityId))
      .innerJoin(users, eq(users.id, inspections.inspectorId))
      .where(condition)
      .orderBy(desc(inspections.inspectedAt), desc(inspections.id))
      .limit(sql.placeholder('limit')),
);

export async function findInspection(db, id) {
  const [inspection] = await findInspections(db, {id, limit: 1});
  return inspection;
}

export const insertInspection = defineWriteQuery(
  'insert_inspection',
  (db, columns) => db.insert(inspections).values(columns),
);
