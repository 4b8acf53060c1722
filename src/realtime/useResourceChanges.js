import { useDispatch } from 'react-redux';
import { baseApi, refetchSubscribedQueries } from '../redux/api/baseApi';
import { addTagTypes } from '../redux/api/generated/endpoints';
import { useResync, useSocketEvent } from './RealtimeProvider';

/** Keeps every query that provides a tag up to date. */
export function useResourceChanges() {
  const dispatch = useDispatch();
  useSocketEvent('resource:change', ({ tags }) => dispatch(baseApi.util.invalidateTags(tags)));
  useResync(() => dispatch(refetchSubscribedQueries(addTagTypes)));
}
