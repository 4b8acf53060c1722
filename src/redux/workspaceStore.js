import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { catchFailure } from '../services/catchFailure';
import { baseApi } from './api/baseApi';
import { cachePersistConfig } from './api/cachePersistence';
import { createHttpClient } from './api/httpClient';
import './api/mutationTags';
import { createPersistedReducer, MIDDLEWARE_OPTIONS } from './persistence';
import { calendarViewSlice } from './slices/calendarView';
import { draftsSlice, selectDraftFiles } from './slices/drafts';
import { firstMessagesSlice } from './slices/firstMessages';
import { outboxSlice, selectOutboxEntries } from './slices/outbox';
import { staleQueriesMiddleware, staleQueriesPersistConfig, staleQueriesSlice } from './slices/staleQueries';
import { syncSlice } from './slices/sync';
import { createWorkspaceStorage } from './workspaceStorage';

/** Each is persisted under its own key, apart from the bounded API cache. */
const PERSISTED_SLICES = [calendarViewSlice, draftsSlice, firstMessagesSlice, outboxSlice, syncSlice];

/** Erases what the device stores for the workspace, and returns the number of unsent messages in it. */
function eraseWorkspaceData(_dispatch, getState, { services, storage }) {
  const entries = selectOutboxEntries(getState());
  const files = [...entries.flatMap((entry) => entry.files), ...selectDraftFiles(getState())];
  catchFailure(storage.eraseWorkspace)();
  files.forEach((file) => services.files.deleteFile(file.uri));
  services.files.clearCache();
  return entries.length;
}

/**
 * Creates the store for one user in one workspace; either id is null before it is known.
 * Switching creates a new store, so no cached data or pending request can cross workspaces.
 * Thunks receive `{ deviceStore, httpClient, services, storage }` as their extra argument.
 */
export function createWorkspaceStore({ deviceStore, services, userId, workspaceId }) {
  const storage = createWorkspaceStorage({ userId, workspaceId });
  const httpClient = createHttpClient({
    apiUrl: services.apiUrl,
    deviceStore,
    userId,
    workspaceId,
    onAccessLost: () => store.dispatch(eraseWorkspaceData),
  });
  const sliceReducers = PERSISTED_SLICES.map((slice) => [
    slice.name,
    createPersistedReducer(slice.reducer, { key: slice.name, storage }),
  ]);

  const store = configureStore({
    reducer: {
      [baseApi.reducerPath]: createPersistedReducer(baseApi.reducer, { ...cachePersistConfig, storage }),
      [staleQueriesSlice.name]: createPersistedReducer(staleQueriesSlice.reducer, {
        ...staleQueriesPersistConfig,
        storage,
      }),
      ...Object.fromEntries(sliceReducers),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        ...MIDDLEWARE_OPTIONS,
        thunk: { extraArgument: { deviceStore, httpClient, services, storage } },
      }).concat(staleQueriesMiddleware, baseApi.middleware),
  });
  const persistor = persistStore(store);

  /** Writes pending state, then releases the cache and its timers. */
  function closeStore() {
    persistor.flush();
    storage.stopWriting();
    store.dispatch(baseApi.util.resetApiState());
  }

  return { store, persistor, httpClient, storage, closeStore };
}
