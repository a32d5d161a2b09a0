import {OPEN_REQUEST_STATUSES} from './enums.js';

export function isRequestOpen(request) {
  return OPEN_REQUEST_STATUSES.includes(request.status);
}

/**
 * Returns the status of a request after `jobCount` of its `trapCount` traps
 * have been cleaned or skipped. A closed request keeps its status.
 */
export function deriveRequestStatus({status, trapCount, jobCount}) {
  if (!isRequestOpen({status}) || jobCount === 0) {
    return status;
  }
  return jobCount >= trapCount ? 'collected' : 'in_progress';
}
