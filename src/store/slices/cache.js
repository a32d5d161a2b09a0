import {createSlice} from '@reduxjs/toolkit';
import {uniqueById} from '../../utils/collections';
import {endSession} from './session';

// Jobs are stored once, in `jobs`, and not inside their request or ticket.
// writtenIds lists the records written since the latest refresh began.
const initialState = {
  requests: [],
  jobs: [],
  tickets: [],
  plants: [],
  inspections: [],
  refreshedAt: null,
  writtenIds: [],
};

function upsertRecords(state, listName, records) {
  state[listName] = uniqueById([...records, ...state[listName]]);
  state.writtenIds.push(...records.map(record => record.id));
}

/** The signed-in user's server records that must be available offline. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    beginRefresh(state) {
      state.writtenIds = [];
    },
    // The snapshot may predate a record that was written while it was read.
    replaceCache(state, {payload: {snapshot, refreshedAt}}) {
      for (const [listName, records] of Object.entries(snapshot)) {
        const writtenRecords = state[listName].filter(({id}) =>
          state.writtenIds.includes(id),
        );
        state[listName] = uniqueById([...writtenRecords, ...records]);
      }
      state.refreshedAt = refreshedAt;
    },
    cacheRequest(state, {payload: {jobs, ...request}}) {
      upsertRecords(state, 'requests', [request]);
      upsertRecords(state, 'jobs', jobs);
    },
    cacheJob(state, {payload: job}) {
      upsertRecords(state, 'jobs', [job]);
    },
    cacheTicket(state, {payload: {jobs, ...ticket}}) {
      upsertRecords(state, 'tickets', [ticket]);
      upsertRecords(state, 'jobs', jobs);
    },
    cacheInspection(state, {payload: inspection}) {
      upsertRecords(state, 'inspections', [inspection]);
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    /** @returns {import('../../api/types').Ticket[]} */
    selectTickets: state => state.tickets,
    selectPlants: state => state.plants,
    selectRefreshedAt: state => state.refreshedAt,
    selectIsCacheLoaded: state => state.refreshedAt !== null,
  },
});

export const {
  beginRefresh,
  replaceCache,
  cacheRequest,
  cacheJob,
  cacheTicket,
  cacheInspection,
} = cacheSlice.actions;
export const {
  selectTickets,
  selectPlants,
  selectRefreshedAt,
  selectIsCacheLoaded,
} = cacheSlice.selectors;
