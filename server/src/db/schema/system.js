import {bigint, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {apiKeys, users} from './accounts.js';
import {defineTimestampColumn} from './columns.js';

// The author and body hash of the call that created each client-identified record.
export const idempotencyKeys = pgTable('idempotency_keys', {
  recordId: uuid().primaryKey(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  bodyHash: text().notNull(),
});

// userId and apiKeyId are both null for an action from the command line.
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid().references(() => users.id),
    apiKeyId: uuid().references(() => apiKeys.id),
    action: text().notNull(),
    recordId: uuid().notNull(),
    details: jsonb(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('audit_events_created_at_index').on(table.createdAt)],
);

export const pushMessages = pgTable(
  'push_messages',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    payload: jsonb().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('push_messages_driver_index').on(table.driverId, table.id)],
);
