import {selectUserId} from '../slices/session';
import {createSelector} from './createSelector';

/** After this many 500 responses, an entry no longer blocks later ones. */
export const MAX_BLOCKING_SERVER_ERROR_COUNT = 5;

function isRecordEntry(entry) {
  return entry.type !== 'requestStart';
}

/** Returns a queue entry in the shape of a server record. */
export function toLocalRecord(entry) {
  return {
    ...entry.body,
    ...entry.context,
    photos: entry.photos,
    isUnsynced: true,
  };
}

/** Returns the error that the user must see for an entry, or null. */
export function getEntryError(entry) {
  const hasReachedErrorLimit =
    entry.status === 'waiting' &&
    entry.serverErrorCount >= MAX_BLOCKING_SERVER_ERROR_COUNT;
  if (entry.status === 'failed' || hasReachedErrorLimit) {
    return entry.error;
  }
  return entry.photos.find(photo => photo.status === 'failed')?.error ?? null;
}

/** @type {(state: object) => import('../slices/queue').QueueEntry[]} The signed-in user's entries that are on disk. */
export const selectQueueEntries = createSelector(
  [
    state => state.queue.entriesByUserId[selectUserId(state)],
    state => state.queue.unconfirmedIds,
  ],
  (entries = [], unconfirmedIds) =>
    entries.filter(entry => !unconfirmedIds.includes(entry.id)),
);

/** The trap jobs and inspections that are not wholly on the server. */
export const selectUnsyncedEntries = createSelector(
  [selectQueueEntries],
  entries => entries.filter(isRecordEntry),
);

export function selectQueueEntry(state, entryId) {
  return selectQueueEntries(state).find(entry => entry.id === entryId);
}

export function selectUnsyncedCount(state) {
  return selectUnsyncedEntries(state).length;
}

export function selectNeedsAttention(state) {
  return selectUnsyncedEntries(state).some(getEntryError);
}

/** The unsynced count of all users of this phone. */
export function selectDeviceUnsyncedCount(state) {
  return Object.values(state.queue.entriesByUserId).flat().filter(isRecordEntry)
    .length;
}
