import {and, eq, isNull} from 'drizzle-orm';
import {runTransaction} from '../db/client.js';
import {
  refusedTrapJobs,
  requests,
  requestTraps,
  trapJobs,
  traps,
  users,
} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {getCrewDriverId} from '../modules/auth/crew.js';
import {findUser} from '../modules/auth/queries.js';
import {createRecordOnce} from '../modules/idempotency/service.js';
import {recordJob} from '../modules/trapJobs/service.js';
import {resolvePhoneTime} from '../time.js';
import {requireRecord, requireText} from '../validation.js';

const REFERENCE_SUFFIX_LENGTH = 8;

async function findRow(db, table, id) {
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row;
}

async function getRefusedJob(db, jobId) {
  const [refusedJob] = await db
    .select()
    .from(refusedTrapJobs)
    .where(eq(refusedTrapJobs.jobId, jobId))
    .orderBy(refusedTrapJobs.refusedAt);
  return requireRecord(refusedJob, 'Refused job', jobId);
}

async function findJobAssignment(db, jobId) {
  const {id, externalReference, status} = requests;
  const [assignment] = await db
    .select({id, externalReference, status, driverUsername: users.username})
    .from(trapJobs)
    .innerJoin(requests, eq(requests.id, trapJobs.requestId))
    .innerJoin(users, eq(users.id, requests.driverId))
    .where(eq(trapJobs.id, jobId));
  return assignment;
}

async function assertUnrecordedWaste(tx, body) {
  if (body.status !== 'cleaned') {
    throw new ApiError(
      'job_not_cleaned',
      `Job ${body.id} has status "${body.status}" and no waste; dismiss it`,
    );
  }
  const storedJobs = await tx
    .select({id: trapJobs.id, tankerId: trapJobs.tankerId})
    .from(trapJobs)
    .where(
      and(
        eq(trapJobs.requestId, body.requestId),
        eq(trapJobs.trapId, body.trapId),
        isNull(trapJobs.replacedAt),
      ),
    );
  const duplicate = storedJobs.find(job => job.tankerId === body.tankerId);
  if (duplicate) {
    throw new ApiError(
      'trap_already_recorded',
      `Job ${body.id} has the same request, trap and tanker as stored job ${duplicate.id}; dismiss it`,
    );
  }
}

/** Inserts a request for the refused job's trap, assigned to the crew of `user`. */
async function insertCrewRequest(tx, user, {body, refusedAt}) {
  const driverId = getCrewDriverId(user);
  if (!driverId) {
    throw new ApiError(
      'invalid_driver',
      `User "${user.username}" recorded the job, and is neither a driver nor linked to one`,
    );
  }
  const trap = await findRow(tx, traps, body.trapId);
  requireRecord(trap, 'Trap', body.trapId);
  const originalRequest = await findRow(tx, requests, body.requestId);
  const referencePrefix = originalRequest?.externalReference ?? 'JOB';
  const cleanedAt = resolvePhoneTime(body.cleanedAt, {
    notBefore: [user.createdAt],
    now: refusedAt,
  });

  const [request] = await tx
    .insert(requests)
    .values({
      externalReference: `${referencePrefix}-${body.id.slice(0, REFERENCE_SUFFIX_LENGTH)}`,
      entityId: trap.entityId,
      driverId,
      companyId: user.companyId,
      scheduledAt: cleanedAt,
      // recordJob replaces a cleanedAt that precedes the request's createdAt.
      createdAt: originalRequest?.createdAt ?? cleanedAt,
    })
    .returning();
  await tx
    .insert(requestTraps)
    .values({requestId: request.id, trapId: trap.id});
  return request;
}

/**
 * Stores a refused cleaning on a new request of its crew, and returns that
 * request. The idempotency key is that of the body as the phone sent it, so the
 * phone's Retry is a replay and goes on to upload the photos.
 */
export async function acceptRefusedJob(db, {id, apiKeyId, now}) {
  const refusedJob = await getRefusedJob(db, id);
  const {body, errorCode, performedBy} = refusedJob;
  const user = await findUser(db, performedBy);

  async function insertRecord(tx) {
    await assertUnrecordedWaste(tx, body);
    const request = await insertCrewRequest(tx, user, refusedJob);
    await recordJob(tx, {user, body: {...body, requestId: request.id}, now});
    await insertAuditEvent(tx, {
      apiKeyId,
      action: 'refused_job_accepted',
      recordId: id,
      details: {
        errorCode,
        previousRequestId: body.requestId,
        externalReference: request.externalReference,
      },
      now,
    });
  }

  const {record} = await createRecordOnce(db, {
    user,
    body,
    insertRecord,
    findRecord: findJobAssignment,
  });
  return record;
}

/** Removes a job from the refused-jobs report. Its copy can still be accepted. */
export function dismissRefusedJob(db, {id, reason, apiKeyId, now}) {
  return runTransaction(db, async tx => {
    const dismissalReason = requireText(reason, 'reason', 'reason_required');
    const {errorCode} = await getRefusedJob(tx, id);
    const {rowCount} = await tx
      .update(refusedTrapJobs)
      .set({resolvedAt: now})
      .where(
        and(eq(refusedTrapJobs.jobId, id), isNull(refusedTrapJobs.resolvedAt)),
      );
    if (rowCount > 0) {
      await insertAuditEvent(tx, {
        apiKeyId,
        action: 'refused_job_dismissed',
        recordId: id,
        details: {errorCode, reason: dismissalReason},
        now,
      });
    } else if (await findRow(tx, trapJobs, id)) {
      throw new ApiError(
        'trap_already_recorded',
        `Job ${id} is stored and cannot be dismissed`,
      );
    }
  });
}
