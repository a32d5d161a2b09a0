import {createSlice} from '@reduxjs/toolkit';
import {endSession} from './session';

// The Date header has a resolution of one second and arrives late on a slow
// link, so a smaller difference does not show that the phone's clock is wrong.
const CLOCK_TOLERANCE_MS = 60000;
// A response that waited while the app was suspended has an outdated Date header.
const MAX_CLOCK_ROUND_TRIP_MS = CLOCK_TOLERANCE_MS / 2;

/** The state of the link to the server. It is never persisted. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isConnected: true,
    isServerReachable: true,
    clockOffsetMs: 0,
    sendingEntryId: null,
    interruptedPhotoId: null,
    refreshError: null,
  },
  reducers: {
    setConnected(state, {payload: isConnected}) {
      state.isConnected = isConnected;
    },
    markServerReachable(state, {payload: {clockOffsetMs, roundTripMs}}) {
      state.isServerReachable = true;
      if (
        roundTripMs <= MAX_CLOCK_ROUND_TRIP_MS &&
        Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS
      ) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
    markServerUnreachable(state) {
      state.isServerReachable = false;
    },
    setSendingEntryId(state, {payload: entryId}) {
      state.sendingEntryId = entryId;
    },
    setInterruptedPhotoId(state, {payload: photoId}) {
      state.interruptedPhotoId = photoId;
    },
    setRefreshError(state, {payload: error}) {
      state.refreshError = error;
    },
  },
  extraReducers: builder =>
    builder.addCase(endSession, state => {
      state.refreshError = null;
    }),
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsOnline: state => state.isConnected && state.isServerReachable,
    selectClockOffset: state => state.clockOffsetMs,
    selectSendingEntryId: state => state.sendingEntryId,
    selectInterruptedPhotoId: state => state.interruptedPhotoId,
    selectRefreshError: state => state.refreshError,
  },
});

export const {
  setConnected,
  markServerReachable,
  markServerUnreachable,
  setSendingEntryId,
  setInterruptedPhotoId,
  setRefreshError,
} = connectionSlice.actions;
export const {
  selectIsConnected,
  selectIsOnline,
  selectClockOffset,
  selectSendingEntryId,
  selectInterruptedPhotoId,
  selectRefreshError,
} = connectionSlice.selectors;

/** Returns the time in epoch milliseconds, corrected for a wrong phone clock. */
export function getCurrentTime(state) {
  return Date.now() + selectClockOffset(state);
}
