import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openAuthSession } from './browserAuthSession';
import { browserFiles, browserMediaPicker } from './browserFiles';
import { emulateFontScale } from './fontScale';

// A multiline input grows with its text on a phone, and a textarea does not.
document.head.append(Object.assign(document.createElement('style'), { textContent: 'textarea{field-sizing:content}' }));

// The large-text screenshots set the global.
if (globalThis.foyerFontScale) {
  emulateFontScale(globalThis.foyerFontScale);
}

function applyColorScheme(preference) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}

/** Stand-ins for src/services/deviceServices.js in the browser preview. */
export const browserServices = {
  applyColorScheme,
  DatePicker: BrowserDatePicker,
  files: browserFiles,
  mediaPicker: browserMediaPicker,
  openAuthSession,
  secureStorage: AsyncStorage,
  SheetTextInput: TextInput,
};
