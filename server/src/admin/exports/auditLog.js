import {eq} from 'drizzle-orm';
import {apiKeys, auditEvents, users} from '../../db/schema/index.js';

export const auditLogExport = {
  description: 'every change and who made it, by createdAt',
  columns: {
    createdAt: auditEvents.createdAt,
    action: auditEvents.action,
    username: users.username,
    apiKeyName: apiKeys.name,
    recordId: auditEvents.recordId,
    details: auditEvents.details,
  },
  timeColumn: auditEvents.createdAt,
  orderBy: [auditEvents.createdAt, auditEvents.id],
  joinTables: selection =>
    selection
      .from(auditEvents)
      .leftJoin(users, eq(users.id, auditEvents.userId))
      .leftJoin(apiKeys, eq(apiKeys.id, auditEvents.apiKeyId)),
};
