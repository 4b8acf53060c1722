import { Linking } from 'react-native';
import { useToast } from '../../../components/Toast';

/** Returns `openUrl(url)`, which hands a link to another app, and says so if the device has none for it. */
export function useOpenUrl() {
  const showToast = useToast();
  return (url) =>
    Linking.openURL(url).catch(() => showToast({ message: 'No app on this device can open that.', tone: 'danger' }));
}
