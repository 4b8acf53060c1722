import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** Renders `children(data)` for an RTK Query result. Cached data survives a failed refresh, unless it was deleted. */
export function QueryContent({ query, subject, skeleton = <ListSkeleton />, children }) {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && error?.code !== 'not_found') {
    return children(currentData);
  }
  return error && !isFetching ? <ErrorState error={error} onRetry={refetch} subject={subject} /> : skeleton;
}
