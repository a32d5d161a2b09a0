import {deriveRequestStatus, isRequestOpen} from '@trapline/domain';
import {
  groupBy,
  sortByEarliest,
  sortByLatest,
  uniqueById,
} from '../../utils/collections';
import {isOnDate} from '../../utils/dates';
import {selectIsCacheLoaded} from '../slices/cache';
import {createSelector} from './createSelector';
import {selectCleaningDraftContexts} from './drafts';
import {selectJobs} from './jobs';
import {selectQueueEntries} from './queue';

/** @typedef {import('../../api/types').ServiceRequest & {draftTrapIds: string[]}} CrewRequest */

// A draft's request stays listed after the server stops returning it.
const selectKnownRequests = createSelector(
  [
    state => state.cache.requests,
    selectCleaningDraftContexts,
    selectIsCacheLoaded,
  ],
  (cachedRequests, draftContexts, isCacheLoaded) => {
    const draftRequests = draftContexts.map(({request}) =>
      isCacheLoaded ? {...request, status: 'unassigned'} : request,
    );
    return uniqueById([...cachedRequests, ...draftRequests]);
  },
);

function applyLocalWork(request, {jobs, isStartQueued, draftTrapIds}) {
  const status = deriveRequestStatus({
    status:
      isStartQueued && request.status === 'assigned'
        ? 'in_progress'
        : request.status,
    trapCount: request.traps.length,
    jobCount: jobs.length,
  });
  const collectedAt =
    request.collectedAt ?? (status === 'collected' ? jobs[0].cleanedAt : null);
  return {...request, status, collectedAt, jobs, draftTrapIds};
}

/** @type {(state: object) => CrewRequest[]} The cached requests with the queue and drafts laid over them. */
export const selectRequests = createSelector(
  [
    selectKnownRequests,
    selectJobs,
    selectQueueEntries,
    selectCleaningDraftContexts,
  ],
  (requests, jobs, entries, draftContexts) => {
    const jobsByRequestId = groupBy(jobs, job => job.requestId);
    const startedIds = new Set(
      entries
        .filter(entry => entry.type === 'requestStart')
        .map(entry => entry.body.requestId),
    );
    return sortByEarliest(requests, request => request.scheduledAt).map(
      request =>
        applyLocalWork(request, {
          jobs: jobsByRequestId.get(request.id) ?? [],
          isStartQueued: startedIds.has(request.id),
          draftTrapIds: draftContexts
            .filter(context => context.request.id === request.id)
            .map(context => context.trapId),
        }),
    );
  },
);

export function selectRequest(state, requestId) {
  return selectRequests(state).find(request => request.id === requestId);
}

function getTabName(request, today) {
  if (request.draftTrapIds.length > 0) {
    return 'inProgress';
  }
  if (isRequestOpen(request)) {
    return request.status === 'assigned' ? 'assigned' : 'inProgress';
  }
  return request.status !== 'cancelled' && isOnDate(request.collectedAt, today)
    ? 'doneToday'
    : null;
}

/** @type {(state: object, today: string) => Record<'assigned' | 'inProgress' | 'doneToday', CrewRequest[]>} */
export const selectRequestsByTab = createSelector(
  [selectRequests, (state, today) => today],
  (requests, today) => {
    const requestsByTab = groupBy(requests, request =>
      getTabName(request, today),
    );
    return {
      assigned: requestsByTab.get('assigned') ?? [],
      inProgress: requestsByTab.get('inProgress') ?? [],
      doneToday: sortByLatest(
        requestsByTab.get('doneToday') ?? [],
        request => request.collectedAt,
      ),
    };
  },
);
