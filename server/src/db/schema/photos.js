import {PHOTO_KINDS} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';
import {trapJobs} from './collection.js';
import {defineTimestampColumn} from './columns.js';
import {inspections} from './inspections.js';

export const photoKind = pgEnum('photo_kind', PHOTO_KINDS);

// A row is inserted with its job or inspection. contentHash and receivedAt are
// null until the file is uploaded.
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    jobId: uuid().references(() => trapJobs.id),
    inspectionId: uuid().references(() => inspections.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: photoKind(),
    sortIndex: integer().notNull(),
    contentHash: text(),
    receivedAt: defineTimestampColumn(),
  },
  table => [
    index('photos_job_index').on(table.jobId),
    index('photos_inspection_index').on(table.inspectionId),
    check(
      'photos_one_parent',
      sql`num_nonnulls(${table.jobId}, ${table.inspectionId}) = 1`,
    ),
  ],
);
