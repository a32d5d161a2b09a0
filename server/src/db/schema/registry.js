import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {defineIdColumn, defineTimestampColumn} from './columns.js';

// Incremental sync compares updatedAt with transaction start times, so the
// value comes from the database clock and never from a service's `now`.
function defineUpdatedAtColumn() {
  return defineTimestampColumn()
    .notNull()
    .defaultNow()
    .$onUpdate(() => sql`now()`);
}

export const entities = pgTable(
  'entities',
  {
    id: defineIdColumn(),
    licenceNo: text().notNull().unique('entities_licence_no_unique'),
    name: text().notNull(),
    area: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    contactRole: text(),
    phone: text(),
    active: boolean().notNull().default(true),
    updatedAt: defineUpdatedAtColumn(),
  },
  table => [
    index('entities_updated_at_index').on(table.updatedAt),
    check(
      'entities_coordinates_paired',
      sql`(${table.lat} is null) = (${table.lng} is null)`,
    ),
  ],
);

export const traps = pgTable(
  'traps',
  {
    id: defineIdColumn(),
    entityId: uuid()
      .notNull()
      .references(() => entities.id),
    label: text().notNull(),
    capacityL: integer().notNull(),
    nfcTagId: text(),
    nfcTagKey: text().unique('traps_nfc_tag_key_unique'),
    cleaningIntervalDays: integer().notNull(),
    lastCleanedAt: defineTimestampColumn(),
    active: boolean().notNull().default(true),
    updatedAt: defineUpdatedAtColumn(),
  },
  table => [
    unique('traps_entity_label_unique').on(table.entityId, table.label),
    index('traps_updated_at_index').on(table.updatedAt),
    check('traps_capacity_positive', sql`${table.capacityL} > 0`),
    check('traps_interval_positive', sql`${table.cleaningIntervalDays} > 0`),
  ],
);
