import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    deleteItemAsync: async (key) => values.delete(key),
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
  };
});

test('reads a stored value', async () => {
  await secureStorage.setItem('device.tokens', 'value');

  expect(await secureStorage.getItem('device.tokens')).toBe('value');
});

test('reads null for a removed value', async () => {
  await secureStorage.setItem('device.tokens', 'value');

  await secureStorage.removeItem('device.tokens');

  expect(await secureStorage.getItem('device.tokens')).toBeNull();
});

test('stores a value that stays readable while the device is locked', async () => {
  await secureStorage.setItem('device.tokens', 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith('device.tokens', 'value', { keychainAccessible: 'afterFirstUnlock' });
});
