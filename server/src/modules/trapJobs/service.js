import {calculateDistance} from '@trapline/domain';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {buildPage, decodeCursor, encodeCursor} from '../../pagination.js';
import {resolvePhoneTime} from '../../time.js';
import {requireRecord, requireText, trimToNull} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {createRecordOnce} from '../idempotency/service.js';
import {declarePhotos} from '../photos/service.js';
import {advanceLastCleanedAt} from '../registry/queries.js';
import {
  getRequest,
  lockUncancelledRequest,
  updateRequestProgress,
} from '../requests/service.js';
import {
  findJob,
  findTankerLoad,
  insertJob,
  lockCrewJobs,
  resolveRefusedJob,
  updateJobs,
  upsertRefusedJob,
} from './queries.js';
import {
  assertReplaceable,
  assertTrapVolume,
  parseCleaning,
  parseSkip,
  requireRequestTrap,
} from './validation.js';

function measureDistance(gpsPosition, entity) {
  return gpsPosition && entity.lat !== null
    ? Math.round(calculateDistance(gpsPosition, entity))
    : null;
}

/** Validates and stores a job. Call it inside `createRecordOnce`. */
export async function recordJob(tx, {user, body, now}) {
  const {requestId} = body;
  const request = await lockUncancelledRequest(tx, user, requestId);
  // A separate statement sees the jobs that committed while the lock was awaited.
  const {entity, traps, jobs} = await getRequest(tx, {user, requestId, now});
  const trap = requireRequestTrap(traps, body);
  const isCleaning = body.status === 'cleaned';
  const outcome = isCleaning
    ? await parseCleaning(tx, {body, request, trap})
    : parseSkip(body);

  const previousJob = jobs.find(job => job.trapId === trap.id);
  if (previousJob) {
    assertReplaceable(previousJob, body.status);
    await updateJobs(tx, [previousJob.id], {replacedAt: now});
  }

  const cleanedAt = resolvePhoneTime(body.cleanedAt, {
    notBefore: [request.createdAt, user.createdAt],
    now,
  });
  await insertJob(tx, {
    ...outcome,
    id: body.id,
    requestId,
    trapId: trap.id,
    trapCapacityL: trap.capacityL,
    status: body.status,
    notes: trimToNull(body.notes),
    selectionMethod: body.selectionMethod,
    gpsPosition: body.gpsPosition,
    distanceM: measureDistance(body.gpsPosition, entity),
    performedBy: user.id,
    cleanedAt,
    receivedAt: now,
  });
  await declarePhotos(tx, {user, jobId: body.id, photos: body.photos});
  await resolveRefusedJob(tx, {jobId: body.id, performedBy: user.id, now});
  await insertAuditEvent(tx, {
    userId: user.id,
    action: isCleaning ? 'trap_cleaned' : 'trap_skipped',
    recordId: body.id,
    details: {...outcome, replacedJobId: previousJob?.id},
    now,
  });

  if (isCleaning) {
    await advanceLastCleanedAt(tx, trap.id, cleanedAt);
  }
  await updateRequestProgress(tx, {
    user,
    request,
    trapCount: traps.length,
    job: {status: body.status, cleanedAt},
    otherJobs: jobs.filter(job => job !== previousJob),
    now,
  });
}

/** Records a cleaning or skip. Keeps a copy of a refused one for the back office. */
export async function createTrapJob(db, {user, body, now}) {
  try {
    return await createRecordOnce(db, {
      user,
      body,
      insertRecord: tx => recordJob(tx, {user, body, now}),
      findRecord: findJob,
    });
  } catch (error) {
    if (error instanceof ApiError) {
      await upsertRefusedJob(db, {
        jobId: body.id,
        performedBy: user.id,
        requestId: body.requestId,
        body,
        errorCode: error.code,
        errorMessage: error.message,
        refusedAt: now,
      });
    }
    throw error;
  }
}

export async function listTankerLoad(db, {user, query}) {
  const rows = await findTankerLoad(db, user, {
    ...decodeCursor(query.cursor),
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, job =>
    encodeCursor(job.cleanedAt, job.id),
  );
}

/** Locks jobs of the user's crew. Throws if one is absent, skipped or on a ticket. */
export async function lockUnticketedJobs(tx, user, jobIds) {
  const jobs = await lockCrewJobs(tx, user, jobIds);
  const jobById = new Map(jobs.map(job => [job.id, job]));
  for (const jobId of jobIds) {
    const job = requireRecord(jobById.get(jobId), 'Job', jobId);
    if (job.status !== 'cleaned') {
      throw new ApiError(
        'job_not_cleaned',
        `Job ${jobId} has status "${job.status}"; expected "cleaned"`,
      );
    }
    if (job.ticketId) {
      throw new ApiError(
        'job_already_on_ticket',
        `Job ${jobId} is on ticket ${job.ticketId}`,
      );
    }
  }
  return jobs;
}

export function correctTrapJob(db, {user, jobId, volumeL, reason, now}) {
  return runTransaction(db, async tx => {
    const [job] = await lockUnticketedJobs(tx, user, [jobId]);
    assertTrapVolume(volumeL, job.trapCapacityL);
    const correctionReason = requireText(reason, 'reason', 'reason_required');

    await updateJobs(tx, [jobId], {
      volumeL,
      originalVolumeL: job.originalVolumeL ?? job.volumeL,
      correctionReason,
    });
    await insertAuditEvent(tx, {
      userId: user.id,
      action: 'job_corrected',
      recordId: jobId,
      details: {
        previous: {volumeL: job.volumeL},
        volumeL,
        reason: correctionReason,
      },
      now,
    });
    return findJob(tx, jobId);
  });
}
