import {selectQueueEntry} from '../store/selectors/queue';
import {discardEntry} from '../store/thunks/queue';

/** Returns true when the server has the entry's record and all of its photos. */
export function isEntryComplete(entry) {
  return [entry, ...entry.photos].every(({status}) => status === 'sent');
}

export function removeEntryIfComplete(entryId) {
  return async (dispatch, getState, {persistence}) => {
    const entry = selectQueueEntry(getState(), entryId);
    if (!entry || !isEntryComplete(entry)) {
      return;
    }
    // While its draft is still on disk, only the entry tells the next launch
    // that the draft was saved.
    const [flush] = await Promise.allSettled([persistence.flushKeys('drafts')]);
    if (flush.status === 'fulfilled') {
      await dispatch(discardEntry(entry));
    }
  };
}
