import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner({ message = "You're offline. Showing what's saved on this phone.", style }) {
  return useIsOnline() ? null : <Banner isFullWidth tone="warning" icon={WifiOff} message={message} style={style} />;
}
