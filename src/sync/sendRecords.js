import {sendRequestStart, sendTrapJob} from '../api/collection';
import {sendInspection} from '../api/inspection';
import {
  MAX_BLOCKING_SERVER_ERROR_COUNT,
  selectQueueEntries,
} from '../store/selectors/queue';
import {cacheInspection, cacheJob, cacheRequest} from '../store/slices/cache';
import {setSendingEntryId} from '../store/slices/connection';
import {refuseEntry, updateEntry} from '../store/slices/queue';
import {selectUserId} from '../store/slices/session';
import {isRefusal, serializeError} from '../utils/errors';
import {removeEntryIfComplete} from './removeEntry';

const ENTRY_TYPES = {
  requestStart: {sendBody: sendRequestStart, cacheRecord: cacheRequest},
  trapJob: {sendBody: sendTrapJob, cacheRecord: cacheJob},
  inspection: {sendBody: sendInspection, cacheRecord: cacheInspection},
};

function recordFailure(userId, entry, error) {
  return (dispatch, getState, {sync}) => {
    if (isRefusal(error)) {
      dispatch(refuseEntry({userId, entry, error}));
      sync.refreshData();
      return {isBlocking: false};
    }
    if (error.status !== 500) {
      return {isBlocking: true};
    }
    const serverErrorCount = entry.serverErrorCount + 1;
    dispatch(
      updateEntry({
        userId,
        entryId: entry.id,
        changes: {error, serverErrorCount},
      }),
    );
    return {isBlocking: serverErrorCount < MAX_BLOCKING_SERVER_ERROR_COUNT};
  };
}

function sendEntry(entry) {
  return async (dispatch, getState, {client, sync}) => {
    const userId = selectUserId(getState());
    const {sendBody, cacheRecord} = ENTRY_TYPES[entry.type];
    dispatch(setSendingEntryId(entry.id));
    try {
      dispatch(cacheRecord(await sendBody(client, entry.body)));
    } catch (error) {
      return dispatch(recordFailure(userId, entry, serializeError(error)));
    } finally {
      dispatch(setSendingEntryId(null));
    }

    dispatch(
      updateEntry({
        userId,
        entryId: entry.id,
        changes: {status: 'sent', error: null},
      }),
    );
    await dispatch(removeEntryIfComplete(entry.id));
    sync.uploadPhotos();
    return {isBlocking: false};
  };
}

/** Tries each of the user's waiting entries once, in order, until one blocks the rest. */
export function sendWaitingRecords() {
  return async (dispatch, getState) => {
    const attemptedIds = new Set();
    const listWaitingEntries = () =>
      selectQueueEntries(getState()).filter(
        entry => entry.status === 'waiting',
      );

    let entry = listWaitingEntries()[0];
    while (entry) {
      attemptedIds.add(entry.id);
      const {isBlocking} = await dispatch(sendEntry(entry));
      if (isBlocking) {
        break;
      }
      entry = listWaitingEntries().find(({id}) => !attemptedIds.has(id));
    }
    return {shouldRetry: listWaitingEntries().length > 0};
  };
}
