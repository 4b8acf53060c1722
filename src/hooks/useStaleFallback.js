import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectStaleData } from '../redux/slices/staleQueries';
import { useIsOnline } from './useIsOnline';

/** Returns the RTK Query result `query`, with the data that it had before an invalidation if it has none offline. */
export function useStaleFallback(query) {
  const { currentData, endpointName, error, isFetching, originalArgs } = query;
  // An offline error outlasts the reconnection until the socket connects and the query is fetched again.
  const isOffline = !useIsOnline() || (error?.code === 'offline' && !isFetching);
  const staleData = useSelector((state) =>
    isOffline && currentData === undefined
      ? selectStaleData(state, defaultSerializeQueryArgs({ endpointName, queryArgs: originalArgs }))
      : undefined,
  );
  return staleData === undefined ? query : { ...query, currentData: staleData };
}
