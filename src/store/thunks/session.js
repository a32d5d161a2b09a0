import {createSession, revokeSession} from '../../api/auth';
import {onlineApi} from '../../api/onlineApi';
import {AppError} from '../../utils/errors';
import {endSession, startSession} from '../slices/session';
import {setLanguage} from '../slices/settings';

const SESSION_KEYS = ['session', 'cache', 'entities', 'traps'];

export function signIn(credentials) {
  return async (dispatch, getState, {client, persistence, services}) => {
    // After an interrupted sign-out these keys still hold the previous user,
    // whom the next launch would pair with the new token.
    await persistence.flushKeys(...SESSION_KEYS);

    const session = await createSession(client, credentials);
    try {
      await services.tokenStorage.setToken(session.token);
    } catch (cause) {
      throw new AppError('storage_write_failed', {
        message: `Cannot store the session token: ${cause.message}`,
        cause,
      });
    }
    dispatch(startSession(session));
    await Promise.allSettled([persistence.flushKeys('session')]);
  };
}

/** Clears the session and the cache. The queue, drafts and photos stay. */
export function clearSession({hasExpired}) {
  return async (dispatch, getState, {persistence, services}) => {
    dispatch(endSession({hasExpired}));
    // A launch needs both the token and the stored user, so either step suffices.
    await Promise.allSettled([
      services.tokenStorage.clearToken(),
      persistence.flushKeys(...SESSION_KEYS),
    ]);
    dispatch(onlineApi.util.resetApiState());
  };
}

export function signOut() {
  return (dispatch, getState, {client}) => {
    // Signing out works offline, so it does not depend on the revocation.
    revokeSession(client).catch(() => {});
    return dispatch(clearSession({hasExpired: false}));
  };
}

/** Flushes unsynced work too, because a change of layout direction needs a restart. */
export function saveLanguage(language) {
  return (dispatch, getState, {persistence}) => {
    dispatch(setLanguage(language));
    return persistence.flushKeys('settings', 'queue', 'drafts');
  };
}
