import { useEffect, useEffectEvent } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Calls `scrollToEnd` once the keyboard has opened, if the list `isAtEnd` when it starts to open.
 * The keyboard shortens the list from below, and FlashList follows only while it stays near the end.
 */
export function useKeyboardScroll(isAtEnd, scrollToEnd) {
  const getIsAtEnd = useEffectEvent(() => isAtEnd);
  const handleScroll = useEffectEvent(scrollToEnd);

  useEffect(() => {
    let wasAtEnd = false;
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => {
        wasAtEnd = getIsAtEnd();
      }),
      KeyboardEvents.addListener('keyboardDidShow', () => wasAtEnd && handleScroll()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
