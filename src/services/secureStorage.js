import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** A redux-persist storage engine on the Keychain and Keystore. */
export const secureStorage = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
