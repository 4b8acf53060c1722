import { createApi } from '@reduxjs/toolkit/query/react';
import { CACHE_LIFETIME_MS, extractPersistedCache } from './cachePersistence';

/** An endpoint's `extraOptions` are axios options, such as `timeout`. */
function sendAxiosQuery({ body, ...config }, { extra, signal }, extraOptions) {
  return extra.httpClient.sendRequest({ ...config, ...extraOptions, data: body, signal });
}

export const baseApi = createApi({
  baseQuery: sendAxiosQuery,
  endpoints: () => ({}),
  extractRehydrationInfo: extractPersistedCache,
  // Cached data shows at once and stays available offline; mounting a screen refreshes it.
  keepUnusedDataFor: CACHE_LIFETIME_MS / 1000,
  refetchOnMountOrArgChange: true,
});

/**
 * Refetches the queries on screen that provide one of `tags`.
 * Unlike invalidateTags, it keeps the cached data of other screens for offline use.
 */
export const refetchSubscribedQueries = (tags) => async (dispatch, getState) => {
  // A running query is not restarted, has no tags before its first response, and may predate the change.
  await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  const { getSubscriptionCount } = dispatch(baseApi.util.getMiddlewareState());
  for (const { endpointName, originalArgs, queryCacheKey } of baseApi.util.selectInvalidatedBy(getState(), tags)) {
    if (getSubscriptionCount(queryCacheKey) > 0) {
      dispatch(baseApi.endpoints[endpointName].initiate(originalArgs, { subscribe: false, forceRefetch: true }));
    }
  }
};
