import {AppError} from '../../utils/errors';
import {selectQueueEntry} from '../selectors/queue';
import {removeDraft} from '../slices/drafts';
import {
  addEntry,
  confirmEntry,
  removeEntry,
  resetEntryFailures,
  rollBackEntry,
  selectHasEntry,
} from '../slices/queue';
import {requireUser, selectUserId} from '../slices/session';
import {releasePhotoFiles} from './photoFiles';

/**
 * Queues an entry and resolves when it is on disk. After a failed write the
 * entry is gone, was never sent, and `draft` is unchanged.
 *
 * @param {Pick<import('../slices/queue').QueueEntry, 'id' | 'type' | 'body' | 'context' | 'photos'>} entry
 * @param {import('../slices/drafts').Draft} [draft] The draft that the entry replaces.
 */
export function enqueueEntry(entry, draft) {
  return async (dispatch, getState, {persistence, sync}) => {
    const userId = requireUser(getState()).id;
    const reference = {userId, entryId: entry.id};
    if (selectQueueEntry(getState(), entry.id)) {
      return;
    }

    dispatch(addEntry({userId, entry}));
    try {
      await persistence.flushKeys('queue');
    } catch (error) {
      dispatch(rollBackEntry(reference));
      throw error;
    }
    if (!selectHasEntry(getState(), reference)) {
      throw new AppError('storage_write_failed', {
        message: `A concurrent save of entry ${entry.id} failed`,
      });
    }
    dispatch(confirmEntry(reference));
    sync.sendRecords();

    if (draft) {
      dispatch(removeDraft({userId, draftKey: draft.key}));
      await dispatch(releasePhotoFiles(draft.photos));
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
    return dispatch(releasePhotoFiles(entry.photos));
  };
}
