import {COMPANY_TYPES, USER_ROLES} from '@trapline/domain';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {defineIdColumn, defineTimestampColumn} from './columns.js';

export const companyType = pgEnum('company_type', COMPANY_TYPES);
export const userRole = pgEnum('user_role', USER_ROLES);

export const companies = pgTable('companies', {
  id: defineIdColumn(),
  code: text().notNull().unique(),
  name: text().notNull(),
  type: companyType().notNull(),
  address: text(),
  phone: text(),
  permitNo: text(),
});

// A column named *Key holds normalizeIdentifier() of the column before it.
export const tankers = pgTable(
  'tankers',
  {
    id: defineIdColumn(),
    plate: text().notNull(),
    plateKey: text().notNull().unique('tankers_plate_key_unique'),
    nfcTagId: text(),
    nfcTagKey: text().unique('tankers_nfc_tag_key_unique'),
    capacityL: integer().notNull(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
  },
  table => [check('tankers_capacity_positive', sql`${table.capacityL} > 0`)],
);

export const users = pgTable('users', {
  id: defineIdColumn(),
  username: text().notNull().unique(),
  passwordHash: text(),
  name: text().notNull(),
  role: userRole(),
  companyId: uuid().references(() => companies.id),
  linkedDriverId: uuid().references(() => users.id),
  tankerId: uuid().references(() => tankers.id),
  active: boolean().notNull().default(true),
  createdAt: defineTimestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: defineIdColumn(),
    name: text().notNull(),
    keyHash: text().notNull().unique('api_keys_key_hash_unique'),
    createdAt: defineTimestampColumn().notNull(),
    revokedAt: defineTimestampColumn(),
  },
  table => [
    uniqueIndex('api_keys_active_name_unique')
      .on(table.name)
      .where(sql`${table.revokedAt} is null`),
  ],
);

// rate-limiter-flexible defines these columns and their order.
export const loginFailures = pgTable('login_failures', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
