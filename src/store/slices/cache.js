import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {endSession} from './session';

// Jobs are stored once, in `jobs`, and not inside their request or ticket.
const initialState = {
  requests: [],
  jobs: [],
  tickets: [],
  plants: [],
  inspections: [],
  refreshedAt: null,
  writeCount: 0,
};

function upsertRecord(records, record) {
  return [...records.filter(({id}) => id !== record.id), record];
}

/** The signed-in user's server records that must be available offline. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    replaceCache(state, {payload: snapshot}) {
      Object.assign(state, snapshot);
    },
    cacheRequest(state, {payload: {jobs, ...request}}) {
      state.requests = upsertRecord(state.requests, request);
      state.jobs = jobs.reduce(upsertRecord, state.jobs);
    },
    cacheJob(state, {payload: job}) {
      state.jobs = upsertRecord(state.jobs, job);
    },
    cacheTicket(state, {payload: {jobs, ...ticket}}) {
      state.tickets = upsertRecord(state.tickets, ticket);
      state.jobs = jobs.reduce(upsertRecord, state.jobs);
    },
    cacheInspection(state, {payload: inspection}) {
      state.inspections = upsertRecord(state.inspections, inspection);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(endSession, state => ({
        ...initialState,
        writeCount: state.writeCount,
      }))
      // A refresh compares writeCount before and after its reads to detect that they are stale.
      .addMatcher(
        isAnyOf(
          cacheRequest,
          cacheJob,
          cacheTicket,
          cacheInspection,
          endSession,
        ),
        state => {
          state.writeCount += 1;
        },
      ),
  selectors: {
    /** @returns {import('../../api/types').Ticket[]} */
    selectTickets: state => state.tickets,
    selectPlants: state => state.plants,
    selectRefreshedAt: state => state.refreshedAt,
    selectIsCacheLoaded: state => state.refreshedAt !== null,
    selectCacheWriteCount: state => state.writeCount,
  },
});

export const {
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
  selectCacheWriteCount,
} = cacheSlice.selectors;
