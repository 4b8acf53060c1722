import { createApi } from '@reduxjs/toolkit/query/react';
import { extractPersistedCache } from './cachePersistence';

const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;
/** RTK Query copies a new subscription into the state after a 500 ms timer. */
const SUBSCRIPTION_DELAY_MS = 1000;

/** An endpoint's `extraOptions` are axios options, such as `timeout`. */
function sendAxiosQuery({ body, ...config }, { extra, signal }, extraOptions) {
  return extra.httpClient.sendRequest({ ...config, ...extraOptions, data: body, signal });
}

export const baseApi = createApi({
  baseQuery: sendAxiosQuery,
  endpoints: () => ({}),
  extractRehydrationInfo: extractPersistedCache,
  // Cached data shows at once and stays available offline; mounting a screen refreshes it.
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
});

/**
 * Refetches the queries on screen that provide one of `tags`.
 * Unlike invalidateTags, it keeps the cached data of other screens for offline use.
 */
export const refetchSubscribedQueries = (tags) => (dispatch, getState) => {
  const { queries, subscriptions } = getState()[baseApi.reducerPath];
  for (const { endpointName, originalArgs, queryCacheKey } of baseApi.util.selectInvalidatedBy(getState(), tags)) {
    const isJustMounted = Date.now() - queries[queryCacheKey].startedTimeStamp < SUBSCRIPTION_DELAY_MS;
    if (isJustMounted || Object.keys(subscriptions[queryCacheKey] ?? {}).length > 0) {
      dispatch(baseApi.endpoints[endpointName].initiate(originalArgs, { subscribe: false, forceRefetch: true }));
    }
  }
};
