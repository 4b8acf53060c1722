import { useMemberTheme } from '../hooks/useMemberTheme';
import { useOutboxSender } from '../outbox/useOutboxSender';
import { useNotificationSync } from '../screens/notifications/hooks/useNotificationSync';
import { usePushNotifications } from '../screens/notifications/hooks/usePushNotifications';
import { useInboxSync } from './useInboxSync';
import { useResourceChanges } from './useResourceChanges';

/** Runs the hooks that must stay active on every screen of a workspace. */
export function BackgroundSync() {
  useResourceChanges();
  useInboxSync();
  useOutboxSender();
  useMemberTheme();
  useNotificationSync();
  usePushNotifications();
  return null;
}
