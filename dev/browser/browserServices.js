import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserMediaPicker } from './browserFiles';
import { openAuthSession } from './browserAuthSession';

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
