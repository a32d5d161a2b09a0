import {and, eq, sql} from 'drizzle-orm';
import {photos} from '../../db/schema/index.js';

/** Returns a column that holds `{id, kind, isReceived}` for each matching photo. */
export function aggregatePhotos(condition) {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', ${photos.id},
      'kind', ${photos.kind},
      'isReceived', ${photos.receivedAt} is not null
    ) order by ${photos.sortIndex}), '[]')
    from ${photos} where ${condition}
  )`;
}

/** Inserts the rows whose id is unused, and returns their count. */
export async function insertPhotos(tx, rows) {
  const {rowCount} = await tx.insert(photos).values(rows).onConflictDoNothing();
  return rowCount;
}

function selectAuthorPhoto(db, authorId, photoId) {
  return db
    .select({id: photos.id, kind: photos.kind, contentHash: photos.contentHash})
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.authorId, authorId)));
}

export async function findAuthorPhoto(db, authorId, photoId) {
  const [photo] = await selectAuthorPhoto(db, authorId, photoId);
  return photo;
}

export async function lockAuthorPhoto(tx, authorId, photoId) {
  const [photo] = await selectAuthorPhoto(tx, authorId, photoId).for('update');
  return photo;
}

export async function updatePhoto(tx, photoId, values) {
  await tx.update(photos).set(values).where(eq(photos.id, photoId));
}
