import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import { useUnreadNotificationCount } from '../hooks/useUnreadNotificationCount';
import { CountBadge } from './CountBadge';
import { IconButton } from './IconButton';

export function BellButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      variant="outlined"
      size={20}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: -5, top: -5 } });
