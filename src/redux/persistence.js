import { persistReducer } from 'redux-persist';

/** Checks that walk the whole API cache on every action make development builds unusably slow. */
export const MIDDLEWARE_OPTIONS = { serializableCheck: false, immutableCheck: false };

/** Persists `reducer` under its own storage key. */
export function createPersistedReducer(reducer, config) {
  // With a timeout, a slow read counts as empty storage, and the next write replaces the stored state.
  return persistReducer({ version: 1, timeout: 0, ...config }, reducer);
}
