import {auditEvents} from '../../db/schema/index.js';

/**
 * Records a change in the audit log. `userId` and `apiKeyId` are both absent
 * for a change made on the command line.
 */
export async function insertAuditEvent(
  tx,
  {userId, apiKeyId, action, recordId, details, now},
) {
  await tx
    .insert(auditEvents)
    .values({userId, apiKeyId, action, recordId, details, createdAt: now});
}
