import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useToast } from '../Toast';

/** Returns the ActionSheet entry that copies `text`, or null if there is no text. */
export function useCopyAction(text) {
  const showToast = useToast();

  async function copyText() {
    await setStringAsync(text);
    showToast({ message: 'Copied' });
  }

  return text ? { label: 'Copy text', icon: Copy, onPress: copyText } : null;
}
