import {isRequestOpen, normalizeIdentifier} from '@trapline/domain';
import {uniqueById} from '../../utils/collections';

/** @typedef {import('../../store/selectors/requests').CrewRequest} CrewRequest */

export function findTrapJob(request, trapId) {
  return request.jobs.find(job => job.trapId === trapId);
}

/** Returns the request's traps, and each trap that the office removed from it while it has a draft. */
export function listSelectableTraps(request, draftContexts) {
  const draftTraps = draftContexts
    .filter(context => context.request.id === request.id)
    .map(context =>
      context.request.traps.find(({id}) => id === context.trapId),
    );
  return uniqueById([...request.traps, ...draftTraps]);
}

/** A trap's form opens for a draft, for a pending trap, and for a skipped one, since a cleaning replaces a skip. */
export function canRecordTrap(request, trapId) {
  if (request.draftTrapIds.includes(trapId)) {
    return true;
  }
  const job = findTrapJob(request, trapId);
  return job
    ? job.status === 'skipped' && request.status !== 'cancelled'
    : isRequestOpen(request);
}

/**
 * Finds the trap with `tagId`. When several requests hold it, one in progress
 * comes first, then the earliest open one.
 *
 * @param {CrewRequest[]} requests By scheduled time.
 * @returns {{request: CrewRequest, trapId: string} | {refusal: 'otherTrap' | 'alreadyCleaned'}}
 */
export function matchTrapTag(requests, tagId) {
  const tagKey = normalizeIdentifier(tagId);
  const matches = requests
    .filter(request => request.status !== 'cancelled')
    .flatMap(request =>
      request.traps
        .filter(
          trap =>
            trap.nfcTagId && normalizeIdentifier(trap.nfcTagId) === tagKey,
        )
        .map(trap => ({request, trapId: trap.id})),
    );

  const match =
    matches.find(({request}) => request.status === 'in_progress') ??
    matches.find(({request}) => isRequestOpen(request)) ??
    matches.at(-1);
  if (!match) {
    return {refusal: 'otherTrap'};
  }
  return canRecordTrap(match.request, match.trapId)
    ? match
    : {refusal: 'alreadyCleaned'};
}
