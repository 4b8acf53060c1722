import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

/** Stand-ins for src/services/deviceServices.js. */
export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    socketUrl: 'http://api.test',
    applyColorScheme: jest.fn(),
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
