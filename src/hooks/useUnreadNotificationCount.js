import { useCountUnreadNotificationsQuery } from '../redux/api/generated/endpoints';

/** Reads the count that useNotificationSync keeps current. */
export function useUnreadNotificationCount() {
  return useCountUnreadNotificationsQuery(undefined, { refetchOnMountOrArgChange: false }).data?.count ?? 0;
}
