import {CREW_ROLES} from '@trapline/domain';
import {fetchCurrentUser} from '../api/auth';
import {
  fetchPlants,
  fetchRequests,
  fetchTankerLoad,
  fetchTickets,
} from '../api/collection';
import {fetchLatestInspections, REPORT_PAGE_SIZE} from '../api/inspection';
import {ONLINE_DATA_TAGS, onlineApi} from '../api/onlineApi';
import {beginRefresh, replaceCache} from '../store/slices/cache';
import {getCurrentTime, setRefreshError} from '../store/slices/connection';
import {selectToken, setUser} from '../store/slices/session';
import {uniqueById} from '../utils/collections';
import {addDays, toApiTimestamp, toCalendarDate} from '../utils/dates';
import {isRefusal, serializeError} from '../utils/errors';
import {announceCachedRejections} from './rejections';
import {syncRegistry} from './syncRegistry';

// Summary reaches back to yesterday. Tickets reach further, so that a crew
// returning from leave still learns why its load was rejected.
const REQUEST_HISTORY_DAYS = 1;
const TICKET_HISTORY_DAYS = 14;

async function fetchCrewSnapshot(client, now) {
  const getStartOfDay = daysAgo =>
    toApiTimestamp(addDays(toCalendarDate(now), -daysAgo));
  const [requests, loadJobs, tickets, plants] = await Promise.all([
    fetchRequests(client, {activeSince: getStartOfDay(REQUEST_HISTORY_DAYS)}),
    fetchTankerLoad(client),
    fetchTickets(client, {activeSince: getStartOfDay(TICKET_HISTORY_DAYS)}),
    fetchPlants(client),
  ]);
  return {
    requests: requests.map(request => ({...request, jobs: undefined})),
    jobs: uniqueById([
      ...loadJobs,
      ...requests.flatMap(request => request.jobs),
    ]),
    tickets,
    plants,
  };
}

async function fetchSnapshot(client, user, now) {
  if (CREW_ROLES.includes(user.role)) {
    return fetchCrewSnapshot(client, now);
  }
  if (user.role === 'inspector') {
    return {
      inspections: await fetchLatestInspections(client, {
        inspectorId: user.id,
        limit: REPORT_PAGE_SIZE,
      }),
    };
  }
  return {};
}

function refreshCache(user) {
  return async (dispatch, getState, {client}) => {
    const now = getCurrentTime(getState());
    dispatch(beginRefresh());
    const snapshot = await fetchSnapshot(client, user, now);
    dispatch(replaceCache({snapshot, refreshedAt: now}));
    dispatch(announceCachedRejections());
  };
}

/** Reloads the user's record and everything that their role reads from the server. */
export function refreshUserData() {
  return async (dispatch, getState, {client}) => {
    const token = selectToken(getState());
    if (!token) {
      return {shouldRetry: false};
    }
    try {
      const user = await fetchCurrentUser(client);
      dispatch(setUser(user));
      dispatch(setRefreshError(null));
      dispatch(onlineApi.util.invalidateTags(ONLINE_DATA_TAGS));
      if (user.role === 'inspector') {
        await dispatch(syncRegistry());
      }
      await dispatch(refreshCache(user));
      return {shouldRetry: false};
    } catch (error) {
      if (token !== selectToken(getState())) {
        return {shouldRetry: false};
      }
      dispatch(setRefreshError(serializeError(error)));
      return {shouldRetry: !isRefusal(error)};
    }
  };
}
