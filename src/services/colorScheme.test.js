import { Appearance } from 'react-native';
import { applyColorScheme } from './colorScheme';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference "%s" sets the native color scheme "%s"', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  applyColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
