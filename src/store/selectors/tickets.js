import {OPEN_TICKET_STATUSES, sumLitres} from '@trapline/domain';
import {sortByLatest} from '../../utils/collections';
import {selectTickets} from '../slices/cache';
import {createSelector} from './createSelector';
import {selectLoadJobs, selectTanker, sumJobLitres} from './jobs';

export function selectTicket(state, ticketId) {
  return selectTickets(state).find(ticket => ticket.id === ticketId);
}

export const selectLatestTickets = createSelector([selectTickets], tickets =>
  sortByLatest(tickets, ticket => ticket.createdAt),
);

export const selectOpenTickets = createSelector(
  [selectLatestTickets],
  tickets =>
    tickets.filter(ticket => OPEN_TICKET_STATUSES.includes(ticket.status)),
);

/** For each job that is back in the load, the rejected ticket that last held it. */
export const selectUnresolvedRejections = createSelector(
  [selectLatestTickets, selectLoadJobs],
  (tickets, loadJobs) => {
    const lastTickets = loadJobs.map(job =>
      tickets.find(ticket => ticket.jobIds.includes(job.id)),
    );
    return [...new Set(lastTickets)].filter(
      ticket => ticket?.status === 'rejected',
    );
  },
);

/** The litres in the tank: the load, and the open tickets that are not unloaded yet. */
export const selectTankVolume = createSelector(
  [selectLoadJobs, selectOpenTickets, selectTanker],
  (loadJobs, openTickets, tanker) => {
    const declaredVolumes = openTickets
      .filter(ticket => ticket.tankerId === tanker?.id)
      .map(ticket => ticket.declaredL);
    return sumLitres([sumJobLitres(loadJobs), ...declaredVolumes]);
  },
);
