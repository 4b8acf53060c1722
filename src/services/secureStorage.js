import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// With the default, a read fails while an iPhone is locked, and redux-persist treats a failed read as empty storage.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A redux-persist storage engine on the Keychain and Keystore. */
export const secureStorage = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: deleteItemAsync,
};
