import { useMemberTheme } from '../hooks/useMemberTheme';
import { useOutboxSender } from '../outbox/useOutboxSender';
import { useTeamChannelSync } from '../screens/channels/hooks/useTeamChannelSync';
import { useNotificationSync } from '../screens/notifications/hooks/useNotificationSync';
import { usePushNotifications } from '../screens/notifications/hooks/usePushNotifications';
import { useCalendarViewSync } from '../screens/schedule/hooks/useCalendarViewSync';
import { useSessionUpdates } from '../screens/schedule/hooks/useSessionUpdates';
import { useInboxSync } from './useInboxSync';
import { useResourceChanges } from './useResourceChanges';

/** Runs the hooks that must stay active on every screen of a workspace. */
export function BackgroundSync() {
  useResourceChanges();
  useInboxSync();
  useTeamChannelSync();
  useOutboxSender();
  useSessionUpdates();
  useCalendarViewSync();
  useMemberTheme();
  useNotificationSync();
  usePushNotifications();
  return null;
}
