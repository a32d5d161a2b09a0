import {refreshUserData} from './refreshData';
import {createRetryingTask} from './retryingTask';
import {sendWaitingRecords} from './sendRecords';
import {uploadWaitingPhotos} from './uploadPhotos';

/**
 * Runs three independent tasks, so that a slow photo delays neither a record
 * nor a refresh. No returned promise rejects; failures are kept in the store.
 */
export function createSyncEngine({dispatch, signal}) {
  const recordTask = createRetryingTask(
    () => dispatch(sendWaitingRecords()),
    signal,
  );
  const photoTask = createRetryingTask(
    () => dispatch(uploadWaitingPhotos()),
    signal,
  );
  const refreshTask = createRetryingTask(
    () => dispatch(refreshUserData()),
    signal,
  );

  /** Resolves after one pass of the records and the refresh. Photos continue in the background. */
  async function syncAll() {
    photoTask.runNow();
    await Promise.all([recordTask.runNow(), refreshTask.runNow()]);
  }

  return {
    sendRecords: recordTask.runNow,
    uploadPhotos: photoTask.runNow,
    refreshData: refreshTask.runNow,
    scheduleRefresh: refreshTask.scheduleRetry,
    syncAll,
  };
}
