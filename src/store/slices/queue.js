import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} QueueEntry
 * @property {string} id The record's id.
 * @property {'requestStart' | 'trapJob' | 'inspection'} type
 * @property {object} body The request body. It never changes.
 * @property {object} context Names and labels for display without the cache.
 * @property {'waiting' | 'failed' | 'sent'} status A sent entry stays until its photos are uploaded.
 * @property {import('../../utils/errors').SerializedError | null} error
 * @property {number} serverErrorCount The number of 500 responses.
 * @property {QueuedPhoto[]} photos
 *
 * @typedef {Pick<QueueEntry, 'id' | 'status' | 'error' | 'serverErrorCount'> & {kind?: string, fileName: string}} QueuedPhoto
 */

const UNSENT = {status: 'waiting', error: null, serverErrorCount: 0};

function findEntry(state, {userId, entryId}) {
  return state.entriesByUserId[userId]?.find(entry => entry.id === entryId);
}

// The user can discard an entry while its call is in flight.
function assignToEntry(state, {userId, entryId, changes}) {
  const entry = findEntry(state, {userId, entryId});
  if (entry) {
    Object.assign(entry, changes);
  }
}

function deleteEntry(state, {userId, entryId}) {
  if (!findEntry(state, {userId, entryId})) {
    return;
  }
  state.entriesByUserId[userId] = state.entriesByUserId[userId].filter(
    entry => entry.id !== entryId,
  );
  state.unconfirmedIds = state.unconfirmedIds.filter(id => id !== entryId);
}

export const queueSlice = createSlice({
  name: 'queue',
  // unconfirmedIds lists the entries whose first write to disk is in progress.
  initialState: {entriesByUserId: {}, unconfirmedIds: []},
  reducers: {
    addEntry(state, {payload: {userId, entry}}) {
      if (findEntry(state, {userId, entryId: entry.id})) {
        return;
      }
      state.entriesByUserId[userId] ??= [];
      state.entriesByUserId[userId].push({
        ...entry,
        ...UNSENT,
        photos: entry.photos.map(photo => ({...photo, ...UNSENT})),
      });
      state.unconfirmedIds.push(entry.id);
    },
    confirmEntry(state, {payload: {entryId}}) {
      state.unconfirmedIds = state.unconfirmedIds.filter(id => id !== entryId);
    },
    // A concurrent save of the same entry may have confirmed it.
    rollBackEntry(state, {payload}) {
      if (state.unconfirmedIds.includes(payload.entryId)) {
        deleteEntry(state, payload);
      }
    },
    updateEntry(state, {payload}) {
      assignToEntry(state, payload);
    },
    refuseEntry(state, {payload: {userId, entry, error}}) {
      const reference = {userId, entryId: entry.id};
      if (entry.type === 'requestStart') {
        deleteEntry(state, reference);
      } else {
        assignToEntry(state, {
          ...reference,
          changes: {status: 'failed', error},
        });
      }
    },
    updateEntryPhoto(state, {payload}) {
      const photo = findEntry(state, payload)?.photos.find(
        ({id}) => id === payload.photoId,
      );
      if (photo) {
        Object.assign(photo, payload.changes);
      }
    },
    resetEntryFailures(state, {payload}) {
      const entry = findEntry(state, payload);
      const parts = entry ? [entry, ...entry.photos] : [];
      for (const part of parts.filter(({status}) => status === 'failed')) {
        Object.assign(part, UNSENT);
      }
    },
    removeEntry(state, {payload}) {
      deleteEntry(state, payload);
    },
  },
  selectors: {
    selectHasEntry: (state, reference) => Boolean(findEntry(state, reference)),
  },
});

export const {
  addEntry,
  confirmEntry,
  rollBackEntry,
  updateEntry,
  refuseEntry,
  updateEntryPhoto,
  resetEntryFailures,
  removeEntry,
} = queueSlice.actions;
export const {selectHasEntry} = queueSlice.selectors;
