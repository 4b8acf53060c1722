import { Linking } from 'react-native';
import { useToast } from '../components/Toast';

/** Returns a function that opens a URL in the app that handles it, and reports a failure in a toast. */
export function useOpenUrl() {
  const showToast = useToast();
  return async function openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ tone: 'danger', message: "This phone can't open that link." });
    }
  };
}
