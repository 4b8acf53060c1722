import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { FakeDatePicker } from './fakeDatePicker';
import { createFakeFiles, createFakeMediaPicker } from './fakeFiles';

/** Stand-ins for src/services/deviceServices.js. */
export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    socketUrl: 'http://api.test',
    applyColorScheme: jest.fn(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    mediaPicker: createFakeMediaPicker(),
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
