import {OPEN_TICKET_STATUSES, sumLitres} from '@trapline/domain';
import {isOnDate} from '../../utils/dates';
import {selectUser} from '../slices/session';
import {createSelector} from './createSelector';
import {sumJobLitres} from './jobs';
import {selectRequests} from './requests';
import {selectLatestTickets} from './tickets';

function selectDriverId(state) {
  const user = selectUser(state);
  return user?.role === 'assistant' ? user.linkedDriverId : user?.id;
}

function hasEventOnDate(ticket, date) {
  return [ticket.createdAt, ticket.reviewedAt, ticket.dischargedAt].some(time =>
    isOnDate(time, date),
  );
}

/** The crew's totals for one local day, unsynced work included. Today also lists older open tickets. */
export const selectDaySummary = createSelector(
  [
    selectRequests,
    selectLatestTickets,
    selectDriverId,
    (state, date) => date,
    (state, date, today) => date === today,
  ],
  (requests, allTickets, driverId, date, isToday) => {
    const cleanedJobs = requests
      .flatMap(request => request.jobs)
      .filter(job => job.status === 'cleaned' && isOnDate(job.cleanedAt, date));
    const tickets = allTickets.filter(ticket => ticket.driverId === driverId);
    const dischargedTickets = tickets.filter(ticket =>
      isOnDate(ticket.dischargedAt, date),
    );
    return {
      doneRequestCount: requests.filter(
        request =>
          request.status !== 'cancelled' && isOnDate(request.collectedAt, date),
      ).length,
      cleanedTrapCount: cleanedJobs.length,
      collectedL: sumJobLitres(cleanedJobs),
      dischargedL: sumLitres(dischargedTickets.map(ticket => ticket.measuredL)),
      tickets: tickets.filter(
        ticket =>
          hasEventOnDate(ticket, date) ||
          (isToday && OPEN_TICKET_STATUSES.includes(ticket.status)),
      ),
    };
  },
);
