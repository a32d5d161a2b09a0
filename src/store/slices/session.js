import {createSlice} from '@reduxjs/toolkit';
import {AppError} from '../../utils/errors';

const initialState = {user: null, token: null, hasExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession(state, {payload: {user, token}}) {
      return {user, token, hasExpired: false};
    },
    setUser(state, {payload: user}) {
      state.user = user;
    },
    endSession(state, {payload: {hasExpired}}) {
      return {...initialState, hasExpired};
    },
  },
  selectors: {
    /** @returns {import('../../api/types').User | null} */
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectToken: state => state.token,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const {startSession, setUser, endSession} = sessionSlice.actions;
export const {selectUser, selectUserId, selectToken, selectHasSessionExpired} =
  sessionSlice.selectors;

/** Returns the owner of new work. A 401 can end the session while a form or picker is open. */
export function requireUser(state) {
  const user = selectUser(state);
  if (!user) {
    throw new AppError('unauthenticated', {message: 'No user is signed in'});
  }
  return user;
}
