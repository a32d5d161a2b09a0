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

function recordSuccess(userId, entry, record) {
  return async (dispatch, getState, {persistence}) => {
    dispatch(ENTRY_TYPES[entry.type].cacheRecord(record));
    // Totals count a sent entry through the cache, so the cache is written first.
    // A full disk does not hold the entry back, because the server has it.
    await Promise.allSettled([persistence.flushKeys('cache')]);
    dispatch(
      updateEntry({
        userId,
        entryId: entry.id,
        changes: {status: 'sent', error: null},
      }),
    );
    await dispatch(removeEntryIfComplete(entry.id));
    return {isBlocking: false, isSent: true};
  };
}

function sendEntry(entry) {
  return (dispatch, getState, {client}) => {
    const userId = selectUserId(getState());
    dispatch(setSendingEntryId(entry.id));
    return ENTRY_TYPES[entry.type]
      .sendBody(client, entry.body)
      .then(
        record => dispatch(recordSuccess(userId, entry, record)),
        error => dispatch(recordFailure(userId, entry, serializeError(error))),
      )
      .finally(() => dispatch(setSendingEntryId(null)));
  };
}

/** Tries each of the user's waiting entries once, in order, until one blocks the rest. */
export function sendWaitingRecords() {
  return async (dispatch, getState, {sync}) => {
    const attemptedIds = new Set();
    const listWaitingEntries = () =>
      selectQueueEntries(getState()).filter(
        entry => entry.status === 'waiting',
      );

    let hasSentRecord = false;
    let entry = listWaitingEntries()[0];
    while (entry) {
      attemptedIds.add(entry.id);
      const {isBlocking, isSent} = await dispatch(sendEntry(entry));
      hasSentRecord ||= isSent;
      if (isBlocking) {
        break;
      }
      entry = listWaitingEntries().find(({id}) => !attemptedIds.has(id));
    }

    // One upload pass per record would use up a photo's retries with no backoff.
    if (hasSentRecord) {
      sync.uploadPhotos();
    }
    return {shouldRetry: listWaitingEntries().length > 0};
  };
}
