import { useDispatch } from 'react-redux';
import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { useCountUnreadNotificationsQuery } from '../../../redux/api/generated/endpoints';
import { applyNotification } from '../../../redux/api/notificationsApi';

/** Covers an event that was lost while the socket stayed connected. */
const COUNT_POLLING_INTERVAL_MS = 120_000;

export function useNotificationSync() {
  const dispatch = useDispatch();
  useCountUnreadNotificationsQuery(undefined, {
    pollingInterval: COUNT_POLLING_INTERVAL_MS,
    selectFromResult: () => ({}),
  });
  useSocketEvent('notification:new', ({ notification }) => dispatch(applyNotification(notification)));
}
