import {deriveRequestStatus} from '@trapline/domain';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {buildPage, decodeCursor, encodeCursor} from '../../pagination.js';
import {resolvePhoneTime} from '../../time.js';
import {requireRecord} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {addTrapStatus} from '../registry/service.js';
import {
  findRequests,
  lockRequest,
  lockTicketRequests,
  markRequestsDischarged,
  updateRequest,
} from './queries.js';

function addDerivedFields(request, now) {
  return {
    ...request,
    trapIds: request.traps.map(trap => trap.id),
    traps: request.traps.map(trap => addTrapStatus(trap, now)),
  };
}

export async function listRequests(db, {user, query, now}) {
  const rows = await findRequests(db, user, {
    statuses: query.status,
    activeSince: query.activeSince && new Date(query.activeSince),
    entityId: query.entityId,
    ...decodeCursor(query.cursor),
    limit: query.limit + 1,
  });
  const {items, nextCursor} = buildPage(rows, query.limit, request =>
    encodeCursor(request.scheduledAt, request.id),
  );
  return {items: items.map(item => addDerivedFields(item, now)), nextCursor};
}

export async function getRequest(db, {user, requestId, now}) {
  const [request] = await findRequests(db, user, {id: requestId, limit: 1});
  return addDerivedFields(requireRecord(request, 'Request', requestId), now);
}

/** Locks a request of the user's crew. Throws if it is absent or cancelled. */
export async function lockUncancelledRequest(tx, user, requestId) {
  const request = await lockRequest(tx, user, requestId);
  requireRecord(request, 'Request', requestId);
  if (request.status === 'cancelled') {
    throw new ApiError(
      'request_cancelled',
      `Request ${request.externalReference} is cancelled`,
    );
  }
  return request;
}

const AUDIT_ACTION_BY_STATUS = {
  in_progress: 'request_started',
  collected: 'request_collected',
  discharged: 'request_discharged',
};

function auditStatusChange(tx, {user, requestId, status, now}) {
  return insertAuditEvent(tx, {
    userId: user.id,
    action: AUDIT_ACTION_BY_STATUS[status],
    recordId: requestId,
    now,
  });
}

export async function startRequest(db, {user, requestId, startedAt, now}) {
  await runTransaction(db, async tx => {
    const request = await lockUncancelledRequest(tx, user, requestId);
    if (request.status !== 'assigned') {
      return;
    }
    await updateRequest(tx, requestId, {
      status: 'in_progress',
      startedAt: resolvePhoneTime(startedAt, {
        notBefore: [request.createdAt, user.createdAt],
        now,
      }),
    });
    await auditStatusChange(tx, {user, requestId, status: 'in_progress', now});
  });
  return getRequest(db, {user, requestId, now});
}

async function dischargeCompletedRequests(tx, {user, requestIds, now}) {
  for (const requestId of await markRequestsDischarged(tx, requestIds)) {
    await auditStatusChange(tx, {user, requestId, status: 'discharged', now});
  }
}

/**
 * Updates a locked request after `job` is added to its `otherJobs`. A discharged
 * request returns to collected when a cleaning replaces one of its skips.
 */
export async function updateRequestProgress(
  tx,
  {user, request, trapCount, job, otherJobs, now},
) {
  const jobTimes = [job, ...otherJobs].map(({cleanedAt}) => cleanedAt);
  const status = deriveRequestStatus({
    status: 'in_progress',
    trapCount,
    jobCount: jobTimes.length,
  });
  const collectedAt =
    status === 'collected' ? new Date(Math.max(...jobTimes)) : null;
  await updateRequest(tx, request.id, {
    status,
    startedAt: new Date(Math.min(request.startedAt ?? now, ...jobTimes)),
    collectedAt,
    closedAt: collectedAt,
  });
  if (status !== request.status) {
    await auditStatusChange(tx, {user, requestId: request.id, status, now});
  }
  // The last trap can be skipped after all the cleaned jobs were discharged.
  if (status === 'collected' && job.status === 'skipped') {
    await dischargeCompletedRequests(tx, {user, requestIds: [request.id], now});
  }
}

/** Discharges each collected request whose last undischarged jobs were on the ticket. */
export async function dischargeTicketRequests(tx, {user, ticketId, now}) {
  // The locks let the second of two concurrent discharges see the first.
  const requestIds = await lockTicketRequests(tx, ticketId);
  await dischargeCompletedRequests(tx, {user, requestIds, now});
}
