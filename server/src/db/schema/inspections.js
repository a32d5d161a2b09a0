import {INSPECTION_RESULTS} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from './accounts.js';
import {defineTimestampColumn} from './columns.js';
import {entities} from './registry.js';

export const inspectionResult = pgEnum('inspection_result', INSPECTION_RESULTS);

// Drafts stay on the phone, so every stored inspection is submitted.
export const inspections = pgTable(
  'inspections',
  {
    id: uuid().primaryKey(),
    entityId: uuid()
      .notNull()
      .references(() => entities.id),
    inspectorId: uuid()
      .notNull()
      .references(() => users.id),
    // The ChecklistRow objects of openapi.yaml, with trap labels as of receivedAt.
    checklist: jsonb().notNull(),
    result: inspectionResult().notNull(),
    remarks: text(),
    followUpDate: date(),
    inspectedAt: defineTimestampColumn().notNull(),
    receivedAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('inspections_inspected_at_index').on(table.inspectedAt),
    index('inspections_entity_index').on(table.entityId, table.inspectedAt),
    index('inspections_inspector_index').on(
      table.inspectorId,
      table.inspectedAt,
    ),
    check(
      'inspections_fail_has_details',
      sql`${table.result} <> 'fail' or num_nulls(${table.remarks}, ${table.followUpDate}) = 0`,
    ),
  ],
);
