import { useMemberTheme } from '../hooks/useMemberTheme';
import { useNotificationSync } from '../screens/notifications/hooks/useNotificationSync';
import { usePushNotifications } from '../screens/notifications/hooks/usePushNotifications';
import { useInboxSync } from './useInboxSync';
import { useResourceChanges } from './useResourceChanges';

/** Runs the hooks that must stay active on every screen of a workspace. */
export function BackgroundSync() {
  useResourceChanges();
  useInboxSync();
  useMemberTheme();
  useNotificationSync();
  usePushNotifications();
  return null;
}
