import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

function applyColorScheme(preference) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}

/** Stand-ins for src/services/deviceServices.js in the browser preview. */
export const browserServices = {
  applyColorScheme,
  secureStorage: AsyncStorage,
  SheetTextInput: TextInput,
};
