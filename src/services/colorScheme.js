import { Appearance } from 'react-native';

/** Applies the theme preference ('light', 'dark' or 'system') to native views such as pickers and the keyboard. */
export function applyColorScheme(preference) {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
