import Copy from 'lucide-react-native/icons/copy';
import { useCopyText } from '../../hooks/useCopyText';

/** Returns the ActionSheet entry that copies `text`, or null if there is no text. */
export function useCopyAction(text) {
  const copyText = useCopyText();
  return text ? { label: 'Copy text', icon: Copy, onPress: () => copyText(text, 'Copied') } : null;
}
