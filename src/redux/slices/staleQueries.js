// Invalidation removes the cached queries that are not on screen. This slice keeps those of RETAINED_TAG_TYPES
// outside the API cache, so that useStaleFallback can show them offline and nothing else can.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { cachePersistConfig, selectPersistedQueries } from '../api/cachePersistence';
import { generatedApi } from '../api/generated/endpoints';

const RETAINED_TAG_TYPES = ['conversations', 'customers', 'sessions'];
const MAX_STALE_CHARACTER_COUNT = 200_000;

const { deleteCustomer, mergeCustomers } = generatedApi.endpoints;

/** `erasedAt` also excludes the queries that are removed later but were fetched before the deletion. */
const createErasedState = () => ({ entries: {}, erasedAt: Date.now() });

export const staleQueriesSlice = createSlice({
  name: 'staleQueries',
  initialState: { entries: {}, erasedAt: 0 },
  reducers: {
    queryRemoved(state, { payload: { queryCacheKey, entry } }) {
      if (entry.fulfilledTimeStamp > state.erasedAt) {
        state.entries[queryCacheKey] = entry;
      }
    },
    /** For a deleted customer, whom any entry can name. */
    staleQueriesErased: createErasedState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(deleteCustomer.matchFulfilled, mergeCustomers.matchFulfilled), createErasedState),
  selectors: { selectStaleData: (state, queryCacheKey) => state.entries[queryCacheKey]?.data },
});

export const { staleQueriesErased } = staleQueriesSlice.actions;
export const { selectStaleData } = staleQueriesSlice.selectors;

const limitEntries = (entries) => selectPersistedQueries(entries, { maxCharacterCount: MAX_STALE_CHARACTER_COUNT });

export const staleQueriesPersistConfig = {
  key: staleQueriesSlice.name,
  transforms: [createTransform(limitEntries, limitEntries, { whitelist: ['entries'] })],
  throttle: cachePersistConfig.throttle,
};

export const staleQueriesMiddleware = (store) => (next) => (action) => {
  if (baseApi.internalActions.removeQueryResult.match(action)) {
    const { queryCacheKey } = action.payload;
    const { queries, provided } = store.getState()[baseApi.reducerPath];
    if (queries[queryCacheKey] && provided.keys[queryCacheKey]?.some(({ type }) => RETAINED_TAG_TYPES.includes(type))) {
      store.dispatch(staleQueriesSlice.actions.queryRemoved({ queryCacheKey, entry: queries[queryCacheKey] }));
    }
  }
  return next(action);
};
