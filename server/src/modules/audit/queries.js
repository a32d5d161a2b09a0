import {sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQuery.js';
import {auditEvents} from '../../db/schema/index.js';

const executeInsert = definePreparedQuery('insert_audit_event', db =>
  db.insert(auditEvents).values({
    userId: sql.placeholder('userId'),
    apiKeyId: sql.placeholder('apiKeyId'),
    action: sql.placeholder('action'),
    recordId: sql.placeholder('recordId'),
    details: sql.placeholder('details'),
    createdAt: sql.placeholder('now'),
  }),
);

/**
 * Records a change in the audit log. `userId` and `apiKeyId` are both absent
 * for a change made on the command line.
 */
export async function insertAuditEvent(
  tx,
  {userId, apiKeyId, action, recordId, details, now},
) {
  await executeInsert(tx, {userId, apiKeyId, action, recordId, details, now});
}
