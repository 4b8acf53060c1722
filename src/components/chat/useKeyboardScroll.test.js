import { renderHook } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useKeyboardScroll } from './useKeyboardScroll';

function emitKeyboardEvent(eventName) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(([name]) => name === eventName);
  listener();
}

/** Opens the keyboard, which hides the end of the list, and returns the number of scrolls to the end. */
function countScrolls({ isAtEnd }) {
  const scrollToEnd = jest.fn();
  const { rerender } = renderHook((value) => useKeyboardScroll(value, scrollToEnd), { initialProps: isAtEnd });
  emitKeyboardEvent('keyboardWillShow');
  rerender(false);
  emitKeyboardEvent('keyboardDidShow');
  return scrollToEnd.mock.calls.length;
}

test('keeps the newest message visible when the keyboard opens', () => {
  expect(countScrolls({ isAtEnd: true })).toBe(1);
});

test('keeps the position of a list that is scrolled to older messages', () => {
  expect(countScrolls({ isAtEnd: false })).toBe(0);
});
