import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderInProviders, renderScreen } from '../testing/renderScreen';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

const PRESET_OS = Platform.OS;

afterEach(() => jest.replaceProperty(Platform, 'OS', PRESET_OS));

async function renderOpenSheet() {
  const onClose = jest.fn();
  const SheetScreen = () => <Sheet isVisible onClose={onClose} title="Filters" />;
  await renderScreen(SheetScreen);
  await screen.findByText('Filters');
  return { onClose, navigation: screen.UNSAFE_getByType(SheetScreen).props.navigation };
}

test('closes when another screen opens above its own', async () => {
  const { navigation, onClose } = await renderOpenSheet();

  await act(async () => navigation.push('Previous'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes on the escape gesture of VoiceOver', async () => {
  const { onClose } = await renderOpenSheet();

  fireEvent(screen.getByText('Filters'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderOpenSheet();

  const isHandled = addEventListener.mock.calls.toReversed().some(([, listener]) => listener());

  expect([isHandled, onClose.mock.calls.length]).toEqual([true, 1]);
});

test('hides the screen below it from screen readers', async () => {
  await renderInProviders(
    <SheetProvider>
      <Text>Screen content</Text>
      <Sheet isVisible onClose={jest.fn()} title="Filters" />
    </SheetProvider>,
  );

  await screen.findByText('Filters', { includeHiddenElements: true });

  expect(screen.queryByText('Screen content')).toBeNull();
});
