import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createApiClient} from '../api/client';
import {onlineApi} from '../api/onlineApi';
import {createSyncEngine} from '../sync/createSyncEngine';
import {createPersistence} from './persistence/createPersistence';
import {cacheSlice} from './slices/cache';
import {
  connectionSlice,
  markServerReachable,
  markServerUnreachable,
} from './slices/connection';
import {draftsSlice} from './slices/drafts';
import {entityFiltersSlice} from './slices/entityFilters';
import {queueSlice} from './slices/queue';
import {entitiesSlice, trapsSlice} from './slices/registry';
import {selectToken, sessionSlice} from './slices/session';
import {settingsSlice} from './slices/settings';
import {clearSession} from './thunks/session';

function createReducers({persistSlice}) {
  return {
    session: persistSlice(sessionSlice, {blacklist: ['token', 'hasExpired']}),
    settings: persistSlice(settingsSlice),
    queue: persistSlice(queueSlice, {blacklist: ['unconfirmedIds']}),
    drafts: persistSlice(draftsSlice, {blacklist: ['removedIds']}),
    cache: persistSlice(cacheSlice, {blacklist: ['writtenIds']}),
    entities: persistSlice(entitiesSlice),
    traps: persistSlice(trapsSlice),
    connection: connectionSlice.reducer,
    entityFilters: entityFiltersSlice.reducer,
    onlineApi: onlineApi.reducer,
  };
}

/**
 * Creates the store. Thunks receive `{services, client, persistence, sync, abortController}`.
 * Dispatch `launchApp(store)` before any other action.
 *
 * @param {import('../services/types').Services} services
 */
export function createStore(services) {
  const abortController = new AbortController();
  const {signal} = abortController;
  const dispatch = action => store.dispatch(action);

  const persistence = createPersistence(services.storage);
  const sync = createSyncEngine({dispatch, signal});
  const client = createApiClient({
    baseURL: services.config.apiUrl,
    adapter: services.httpAdapter,
    signal,
    getToken: () => selectToken(store.getState()),
    onReachable: timing => dispatch(markServerReachable(timing)),
    onUnreachable: () => {
      dispatch(markServerUnreachable());
      sync.scheduleRefresh();
    },
    onUnauthenticated: () => dispatch(clearSession({hasExpired: true})),
  });

  const store = configureStore({
    reducer: createReducers(persistence),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {services, client, persistence, sync, abortController},
        },
        // Both development checks walk the whole entity cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(onlineApi.middleware),
  });
  return store;
}
