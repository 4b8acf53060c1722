import { useDispatch } from 'react-redux';
import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { refetchSubscribedQueries } from '../../../redux/api/baseApi';

/** Keeps the sessions, bookings and open slots on screen up to date. */
export function useSessionUpdates() {
  const dispatch = useDispatch();
  useSocketEvent('session:update', () => dispatch(refetchSubscribedQueries(['sessions'])));
}
