import {sumLitres} from '@trapline/domain';
import {sortByLatest} from '../../utils/collections';
import {selectUser} from '../slices/session';
import {createSelector} from './createSelector';
import {selectQueueEntries, toLocalRecord} from './queue';

export function sumJobLitres(jobs) {
  return sumLitres(jobs.map(job => job.volumeL ?? 0));
}

// A job that the back office accepted is in the cache, under another request,
// while its entry is still queued.
function listQueuedJobs(entries, cachedJobs, status) {
  const cachedIds = new Set(cachedJobs.map(job => job.id));
  return entries
    .filter(entry => !cachedIds.has(entry.id))
    .filter(entry => entry.type === 'trapJob' && entry.status === status)
    .map(toLocalRecord);
}

/**
 * The cached jobs with the queue laid over them. As on the server, the first
 * job of a trap stands, except that a cleaning replaces a skip.
 *
 * @type {(state: object) => import('../../api/types').TrapJob[]}
 */
export const selectJobs = createSelector(
  [state => state.cache.jobs, selectQueueEntries],
  (cachedJobs, entries) => {
    const jobsByTrap = new Map();
    for (const job of [
      ...cachedJobs,
      ...listQueuedJobs(entries, cachedJobs, 'waiting'),
    ]) {
      const key = `${job.requestId}:${job.trapId}`;
      const earlierJob = jobsByTrap.get(key);
      if (
        !earlierJob ||
        (earlierJob.status === 'skipped' && job.status === 'cleaned')
      ) {
        jobsByTrap.set(key, job);
      }
    }
    return sortByLatest([...jobsByTrap.values()], job => job.cleanedAt);
  },
);

/** The queued jobs that the server refused. They count in no total. */
export const selectRefusedJobs = createSelector(
  [state => state.cache.jobs, selectQueueEntries],
  (cachedJobs, entries) => listQueuedJobs(entries, cachedJobs, 'failed'),
);

export function selectTanker(state) {
  return selectUser(state)?.tanker ?? null;
}

/** The cleaned jobs on the crew's tanker that are on no ticket. */
export const selectLoadJobs = createSelector(
  [selectJobs, state => selectTanker(state)?.id],
  (jobs, tankerId) =>
    jobs.filter(
      job =>
        job.status === 'cleaned' && job.tankerId === tankerId && !job.ticketId,
    ),
);

/** The refused jobs whose waste may be in the tanker. */
export const selectRefusedCleanings = createSelector(
  [selectRefusedJobs],
  jobs => jobs.filter(job => job.status === 'cleaned'),
);
