import {onlineApi} from '../../api/onlineApi';
import {AppError} from '../../utils/errors';
import {selectIsConnected, setConnected} from '../slices/connection';
import {removeDraft} from '../slices/drafts';
import {selectUser, startSession} from '../slices/session';
import {deleteUnreferencedPhotoFiles} from './photoFiles';
import {clearSession} from './session';

// The app can be killed after a record is queued and before its draft is removed.
function removeQueuedDrafts() {
  return (dispatch, getState) => {
    const {drafts, queue} = getState();
    for (const [userId, draftsByKey] of Object.entries(drafts.draftsByUserId)) {
      const queuedIds = new Set(
        queue.entriesByUserId[userId]?.map(entry => entry.id),
      );
      for (const draft of Object.values(draftsByKey).filter(({id}) =>
        queuedIds.has(id),
      )) {
        dispatch(removeDraft({userId, draftKey: draft.key}));
      }
    }
  };
}

async function readToken(tokenStorage) {
  try {
    return await tokenStorage.getToken();
  } catch (cause) {
    throw new AppError('storage_read_failed', {
      message: `Cannot read the session token: ${cause.message}`,
      cause,
    });
  }
}

/** Restores the stored state. After a rejection nothing has been written, and the call can be repeated. */
export function launchApp(store) {
  return async (dispatch, getState, {persistence, services}) => {
    const token = await readToken(services.tokenStorage);
    await persistence.restoreState(store);

    const user = selectUser(getState());
    if (user && token) {
      dispatch(startSession({user, token}));
    } else {
      // The iOS keychain keeps the token of an uninstalled app.
      await dispatch(clearSession({hasExpired: false}));
    }
    dispatch(removeQueuedDrafts());
    await dispatch(deleteUnreferencedPhotoFiles());
  };
}

/** Aborts all calls and timers and stops persisting. */
export function shutDownApp() {
  return (dispatch, getState, {abortController, persistence}) => {
    abortController.abort();
    persistence.stopPersisting();
    dispatch(onlineApi.util.resetApiState());
  };
}

export function syncNow() {
  return (dispatch, getState, {sync}) => sync.syncAll();
}

export function handleConnectionChange(isConnected) {
  return (dispatch, getState) => {
    const hasReconnected = isConnected && !selectIsConnected(getState());
    dispatch(setConnected(isConnected));
    if (hasReconnected) {
      dispatch(syncNow());
    }
  };
}

export function handleForeground() {
  return (dispatch, getState, {services}) =>
    Promise.allSettled([
      services.network.refreshConnection(),
      dispatch(syncNow()),
    ]);
}

/** Writes without waiting for redux-persist's timer, which does not fire while the app is suspended. */
export function handleBackground() {
  return (dispatch, getState, {persistence}) =>
    Promise.allSettled([persistence.flushAllKeys()]);
}
