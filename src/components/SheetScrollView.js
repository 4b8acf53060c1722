import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { KEYBOARD_CLEARANCE } from '../theme/tokens';

/**
 * The scrolling body of a Sheet. The library shortens a sheet that does not fit above the keyboard, but does not scroll
 * to the focused input. KeyboardAwareScrollView cannot replace this, since it assumes that its viewport stays still.
 */
export function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput() {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    // The callback does not run for an input outside this sheet.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + KEYBOARD_CLEARANCE - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(offset, top)), animated: false });
    });
  }

  // The sheet's animation can end before or after the keyboard's.
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
