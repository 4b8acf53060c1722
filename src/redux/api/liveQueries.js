// A live query is updated by socket events and GET /sync, instead of being refetched when something changes.
import { baseApi, refetchSubscribedQueries } from './baseApi';

const LIVE_TAG = 'live';
const FAILED_TAG = { type: LIVE_TAG, id: 'failed' };

baseApi.enhanceEndpoints({ addTagTypes: [LIVE_TAG] });

/** Returns a function from a store's thunk `extra` argument to that store's own `createState()` result. */
export function createStoreLocal(createState) {
  const statesByStore = new WeakMap();
  return (extra) => {
    if (!statesByStore.has(extra)) {
      statesByStore.set(extra, createState());
    }
    return statesByStore.get(extra);
  };
}

/** One array per request in flight, holding the changes applied since it started. */
const getChangeLogs = createStoreLocal(() => new Set());

/** Dispatches the idempotent thunk `change`, and again after each response in flight, which may predate it. */
export const applyLiveChange = (change) => (dispatch, getState, extra) => {
  getChangeLogs(extra).forEach((changeLog) => changeLog.push(change));
  dispatch(change);
};

/** The endpoint options of a live query. */
export const liveQueryOptions = {
  providesTags: (result, error) => [error ? FAILED_TAG : LIVE_TAG],
  async onQueryStarted(args, { dispatch, extra, queryFulfilled }) {
    const changeLog = [];
    getChangeLogs(extra).add(changeLog);
    await Promise.allSettled([queryFulfilled]);
    getChangeLogs(extra).delete(changeLog);
    changeLog.forEach((change) => dispatch(change));
  },
};

/** The endpoint options of a mutation whose response `applyResult(data, args)` writes to the cache. */
export function createLiveMutationOptions(applyResult) {
  return {
    invalidatesTags: [],
    async onQueryStarted(args, { dispatch, queryFulfilled }) {
      const [{ value }] = await Promise.allSettled([queryFulfilled]);
      if (value) {
        dispatch(applyResult(value.data, args));
      }
    },
  };
}

/** Replaces the data of each cached query of `endpointName` with `update(data, args)`. */
export const updateCachedQueries = (endpointName, update) => (dispatch, getState) => {
  for (const entry of Object.values(getState()[baseApi.reducerPath].queries)) {
    if (entry.endpointName === endpointName && entry.data) {
      const data = update(entry.data, entry.originalArgs);
      if (data !== entry.data) {
        // Editing the draft instead would produce patches that clone, and so render again, every shifted row.
        dispatch(baseApi.util.updateQueryData(endpointName, entry.originalArgs, () => data));
      }
    }
  }
};

export const refetchLiveQueries = () => refetchSubscribedQueries([LIVE_TAG]);
export const refetchFailedLiveQueries = () => refetchSubscribedQueries([FAILED_TAG]);
export const invalidateLiveQueries = () => baseApi.util.invalidateTags([LIVE_TAG]);
