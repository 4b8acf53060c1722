import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useGetInboxSummaryQuery } from '../redux/api/conversationsApi';
import { ChannelsScreen } from '../screens/channels/ChannelsScreen';
import { useUnreadChannelCount } from '../screens/channels/hooks/useUnreadChannelCount';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export const tabs = {
  Inbox: { component: InboxScreen, icon: MessageSquareMore, path: 'inbox' },
  Schedule: { component: ScheduleScreen, icon: CalendarDays, path: 'schedule' },
  Customers: { component: CustomersScreen, icon: UsersRound, path: 'customers' },
  Channels: { component: ChannelsScreen, icon: Hash, path: 'channels' },
  Profile: { component: ProfileScreen, icon: CircleUserRound, path: 'profile' },
};

export function TabNavigator() {
  const unreadCounts = { Inbox: useGetInboxSummaryQuery().data?.unreadCount, Channels: useUnreadChannelCount() };
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(tabs).map(([name, { component, icon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: icon, tabBarBadge: unreadCounts[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
