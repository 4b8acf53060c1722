import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { KEYBOARD_CLEARANCE } from '../theme/tokens';
import { SheetScrollView } from './SheetScrollView';

const INPUT_HEIGHT = 50;
const VIEWPORT_HEIGHT = 300;

function renderWithFocusedInput(inputTop) {
  const measureLayout = (_container, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  render(<SheetScrollView />);
}

const emitKeyboardEvent = (name) => act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 260 } }));
const showKeyboard = () => emitKeyboardEvent('keyboardDidShow');
const shortenSheet = () =>
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
const getScrollOffset = () => ScrollView.prototype.scrollTo.mock.lastCall?.[0].y;

beforeEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  ScrollView.prototype.scrollTo.mockClear();
});

test.each([
  ['before', [shortenSheet, showKeyboard]],
  ['after', [showKeyboard, shortenSheet]],
])('scrolls the last input above the keyboard when the sheet shortens %s the keyboard shows', (_order, steps) => {
  renderWithFocusedInput(500);

  steps.forEach((runStep) => runStep());

  expect(getScrollOffset()).toBe(500 + INPUT_HEIGHT + KEYBOARD_CLEARANCE - VIEWPORT_HEIGHT);
});

test('stays at the top for an input that fits above the keyboard', () => {
  renderWithFocusedInput(60);
  shortenSheet();

  showKeyboard();

  expect(getScrollOffset()).toBe(0);
});

test('does not scroll while the keyboard is hidden', () => {
  renderWithFocusedInput(500);

  shortenSheet();

  expect(getScrollOffset()).toBeUndefined();
});
