import Bell from 'lucide-react-native/icons/bell';
import { useCallback, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResultToast } from '../../hooks/useResultToast';
import { useUnreadNotificationCount } from '../../hooks/useUnreadNotificationCount';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../redux/api/generated/endpoints';
import { useListNotificationPagesInfiniteQuery } from '../../redux/api/notificationsApi';
import { flattenPages } from '../../redux/api/pagedQuery';
import { spacing } from '../../theme/tokens';
import { formatDayHeading, formatListTime, formatTime } from '../../utils/time';
import { NotificationRow } from './components/NotificationRow';
import { openTarget } from './targets';

export function NotificationsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { timeZone } = useWorkspace();
  const currentTime = useCurrentTime();
  const showResult = useResultToast();
  const unreadCount = useUnreadNotificationCount();
  const query = useListNotificationPagesInfiniteQuery();
  const [markAllRead, { isLoading: isMarkingAll }] = useMarkAllNotificationsReadMutation();
  const [markRead] = useMarkNotificationReadMutation();

  const days = useMemo(
    () => flattenPages(query.currentData)?.map(({ createdAt }) => formatDayHeading(createdAt, timeZone, currentTime)),
    [currentTime, query.currentData, timeZone],
  );

  const openNotification = useCallback(
    (notification) => {
      if (!notification.read) {
        markRead({ notificationId: notification.id });
      }
      openTarget(navigation, notification);
    },
    [markRead, navigation],
  );

  const renderNotification = ({ item, index }) => (
    <NotificationRow
      notification={item}
      heading={days[index] === days[index - 1] ? null : days[index]}
      isLastOfDay={days[index] !== days[index + 1]}
      timeText={
        days[index] === 'Today'
          ? formatListTime(item.createdAt, timeZone, currentTime)
          : formatTime(item.createdAt, timeZone)
      }
      onPress={openNotification}
    />
  );

  const markAllAction = { label: 'Mark all read', isBusy: isMarkingAll, onPress: () => showResult(markAllRead()) };

  return (
    <Screen>
      <ScreenHeader title="Notifications" action={unreadCount > 0 ? markAllAction : undefined} />
      <PagedList
        query={query}
        subject="your notifications"
        skeleton={<CardSkeleton />}
        renderItem={renderNotification}
        extraData={days}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        emptyState={
          <EmptyState
            icon={Bell}
            title="You're all caught up"
            message="New messages, mentions, bookings and session alerts show up here."
          />
        }
      />
    </Screen>
  );
}
