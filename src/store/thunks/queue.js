import {selectQueueEntry} from '../selectors/queue';
import {removeDraft} from '../slices/drafts';
import {
  addEntry,
  confirmEntry,
  removeEntry,
  resetEntryFailures,
} from '../slices/queue';
import {selectUserId} from '../slices/session';
import {deletePhotoFiles} from './photoFiles';

/**
 * Queues an entry and resolves when it is on disk. After a failed write the
 * entry is gone, was never sent, and `draft` is unchanged.
 *
 * @param {Pick<import('../slices/queue').QueueEntry, 'id' | 'type' | 'body' | 'context' | 'photos'>} entry
 * @param {import('../slices/drafts').Draft} [draft] The draft that the entry replaces.
 */
export function enqueueEntry(entry, draft) {
  return async (dispatch, getState, {persistence, sync}) => {
    const userId = selectUserId(getState());
    if (selectQueueEntry(getState(), entry.id)) {
      return;
    }

    dispatch(addEntry({userId, entry}));
    try {
      await persistence.flushKeys('queue');
    } catch (error) {
      dispatch(removeEntry({userId, entryId: entry.id}));
      throw error;
    }
    dispatch(confirmEntry({entryId: entry.id}));
    sync.sendRecords();

    if (draft) {
      dispatch(removeDraft({userId, draftKey: draft.key}));
      await dispatch(
        deletePhotoFiles(
          draft.photos.filter(photo => !entry.photos.includes(photo)),
        ),
      );
    }
  };
}

export function retryEntry(entryId) {
  return (dispatch, getState, {sync}) => {
    dispatch(resetEntryFailures({userId: selectUserId(getState()), entryId}));
    return sync.syncAll();
  };
}

export function discardEntry(entry) {
  return (dispatch, getState) => {
    dispatch(
      removeEntry({userId: selectUserId(getState()), entryId: entry.id}),
    );
    return dispatch(deletePhotoFiles(entry.photos));
  };
}
