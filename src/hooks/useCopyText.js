import { setStringAsync } from 'expo-clipboard';
import { useToast } from '../components/Toast';

/** Returns `copyText(text, successMessage)`, which writes to the clipboard and shows the outcome in a toast. */
export function useCopyText() {
  const showToast = useToast();
  return async function copyText(text, successMessage) {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? { message: successMessage } : { message: "Couldn't copy. Try again.", tone: 'danger' });
  };
}
