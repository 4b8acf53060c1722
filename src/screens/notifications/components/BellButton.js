import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../../components/IconButton';

export function BellButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      variant="outlined"
      size={20}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
