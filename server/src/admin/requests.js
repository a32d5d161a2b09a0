import {deriveRequestStatus, isRequestOpen} from '@trapline/domain';
import {and, eq, getTableColumns, isNull} from 'drizzle-orm';
import {
  refusedTrapJobs,
  requests,
  requestTraps,
  trapJobs,
  users,
} from '../db/schema/index.js';
import {ApiError} from '../errors.js';
import {insertAuditEvent} from '../modules/audit/queries.js';
import {updateRequest} from '../modules/requests/queries.js';
import {runBackOfficeTransaction} from './lock.js';
import {findUserByUsername} from './users.js';

// A new job locks the same row, so the request's jobs cannot change after this.
async function lockRequest(tx, externalReference) {
  const [request] = await tx
    .select({...getTableColumns(requests), driverUsername: users.username})
    .from(requests)
    .innerJoin(users, eq(users.id, requests.driverId))
    .where(eq(requests.externalReference, externalReference))
    .for('no key update', {of: requests});
  if (!request) {
    throw new ApiError(
      'not_found',
      `No request has externalReference "${externalReference}"`,
    );
  }
  return request;
}

function countJobs(tx, requestId, condition) {
  return tx.$count(
    trapJobs,
    and(
      eq(trapJobs.requestId, requestId),
      isNull(trapJobs.replacedAt),
      condition,
    ),
  );
}

async function assertNoCleanedJob(tx, request, refusedAction) {
  if ((await countJobs(tx, request.id, eq(trapJobs.status, 'cleaned'))) > 0) {
    throw new ApiError(
      'request_has_cleaned_job',
      `Request "${request.externalReference}" has a cleaned job and cannot be ${refusedAction}`,
    );
  }
}

async function hasRefusedJob(tx, requestId) {
  const refusedJobCount = await tx.$count(
    refusedTrapJobs,
    and(
      eq(refusedTrapJobs.requestId, requestId),
      isNull(refusedTrapJobs.resolvedAt),
    ),
  );
  return refusedJobCount > 0;
}

function createStatusConflict({externalReference, status}, expectedStatuses) {
  return new ApiError(
    'request_status_conflict',
    `Request "${externalReference}" has status "${status}"; expected ${expectedStatuses}`,
    {status},
  );
}

function formatAssignment({id, externalReference, status, driverUsername}) {
  return {id, externalReference, status, driverUsername};
}

export function isAssignableDriver(user) {
  return user?.role === 'driver' && user.active && user.companyId !== null;
}

export function cancelRequest(db, {externalReference, apiKeyId, now}) {
  return runBackOfficeTransaction(db, async tx => {
    const request = await lockRequest(tx, externalReference);
    if (request.status === 'cancelled') {
      return formatAssignment(request);
    }
    await assertNoCleanedJob(tx, request, 'cancelled');

    await updateRequest(tx, request.id, {status: 'cancelled', closedAt: now});
    await insertAuditEvent(tx, {
      apiKeyId,
      action: 'request_cancelled',
      recordId: request.id,
      details: {externalReference, previousStatus: request.status},
      now,
    });
    return formatAssignment({...request, status: 'cancelled'});
  });
}

/** Returns a cancelled request to the status that its recorded work implies. */
export function reopenRequest(db, {externalReference, apiKeyId, now}) {
  return runBackOfficeTransaction(db, async tx => {
    const request = await lockRequest(tx, externalReference);
    if (isRequestOpen(request)) {
      return formatAssignment(request);
    }
    if (request.status !== 'cancelled') {
      throw createStatusConflict(request, '"cancelled"');
    }

    const status = deriveRequestStatus({
      status: request.startedAt ? 'in_progress' : 'assigned',
      trapCount: await tx.$count(
        requestTraps,
        eq(requestTraps.requestId, request.id),
      ),
      jobCount: await countJobs(tx, request.id),
    });
    await updateRequest(tx, request.id, {
      status,
      closedAt: status === 'collected' ? request.collectedAt : null,
    });
    await insertAuditEvent(tx, {
      apiKeyId,
      action: 'request_reopened',
      recordId: request.id,
      details: {externalReference, status},
      now,
    });
    return formatAssignment({...request, status});
  });
}

export function reassignRequest(
  db,
  {externalReference, driverUsername, apiKeyId, now},
) {
  return runBackOfficeTransaction(db, async tx => {
    const request = await lockRequest(tx, externalReference);
    // A closed request can go back to the crew whose job was refused, because
    // their Retry succeeds only on a request of their own.
    if (!isRequestOpen(request) && !(await hasRefusedJob(tx, request.id))) {
      throw createStatusConflict(request, '"assigned" or "in_progress"');
    }
    const driver = await findUserByUsername(tx, driverUsername);
    if (!isAssignableDriver(driver)) {
      throw new ApiError(
        'invalid_driver',
        `No active driver has username "${driverUsername}"`,
      );
    }
    if (driver.companyId !== request.companyId) {
      await assertNoCleanedJob(tx, request, 'reassigned to another company');
    } else if (driver.id === request.driverId) {
      return formatAssignment(request);
    }

    await updateRequest(tx, request.id, {
      driverId: driver.id,
      companyId: driver.companyId,
      reassignedAt: now,
    });
    await insertAuditEvent(tx, {
      apiKeyId,
      action: 'request_reassigned',
      recordId: request.id,
      details: {
        externalReference,
        previousDriverUsername: request.driverUsername,
        driverUsername: driver.username,
      },
      now,
    });
    return formatAssignment({...request, driverUsername: driver.username});
  });
}
