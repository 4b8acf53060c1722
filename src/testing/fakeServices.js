import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { FakeDatePicker } from './fakeDatePicker';
import { createFakeFiles, createFakeMediaPicker } from './fakeFiles';

export function createFakePush({ isGranted = true } = {}) {
  return {
    register: async () => isGranted,
    isPermitted: async () => isGranted,
    getDeviceToken: async () => 'device-token',
    onReceive: () => () => {},
    onOpen: () => () => {},
    scheduleAlerts: jest.fn(),
  };
}

/** Stand-ins for src/services/deviceServices.js. */
export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    socketUrl: 'http://api.test',
    applyColorScheme: jest.fn(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    mediaPicker: createFakeMediaPicker(),
    push: createFakePush(),
    openAuthSession: jest.fn(),
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
