import {selectQueueEntry} from '../store/selectors/queue';
import {removeEntry} from '../store/slices/queue';
import {selectUserId} from '../store/slices/session';
import {deletePhotoFiles} from '../store/thunks/photoFiles';

/** Removes an entry once the server has its record and all of its photos. */
export function removeEntryIfComplete(entryId) {
  return async (dispatch, getState, {persistence}) => {
    const userId = selectUserId(getState());
    const entry = selectQueueEntry(getState(), entryId);
    if (
      !entry ||
      [entry, ...entry.photos].some(({status}) => status !== 'sent')
    ) {
      return;
    }
    // The record reaches the stored cache before it leaves the stored queue. A
    // full disk does not hold the entry back: the server has it, and deleting
    // its photos frees space.
    await Promise.allSettled([persistence.flushKeys('cache', 'drafts')]);
    dispatch(removeEntry({userId, entryId}));
    await dispatch(deletePhotoFiles(entry.photos));
  };
}
