import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { FakeDatePicker } from './fakeDatePicker';

/** Stand-ins for src/services/deviceServices.js. */
export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    socketUrl: 'http://api.test',
    applyColorScheme: jest.fn(),
    DatePicker: FakeDatePicker,
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
