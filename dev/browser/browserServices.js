import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';

function applyColorScheme(preference) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}

/** Stand-ins for src/services/deviceServices.js in the browser preview. */
export const browserServices = {
  applyColorScheme,
  DatePicker: BrowserDatePicker,
  secureStorage: AsyncStorage,
  SheetTextInput: TextInput,
};
