import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createPersistedReducer, MIDDLEWARE_OPTIONS } from './persistence';
import { authSlice } from './slices/auth';
import { networkSlice } from './slices/network';
import { preferencesSlice } from './slices/preferences';
import { tokensSlice } from './slices/tokens';

/** Creates the store for state that outlives a workspace: the sign-in, the theme and connectivity. */
export function createDeviceStore({ secureStorage }) {
  const persistSlice = (slice, storage) =>
    createPersistedReducer(slice.reducer, { keyPrefix: 'device.', key: slice.name, storage });

  const store = configureStore({
    reducer: {
      auth: persistSlice(authSlice, AsyncStorage),
      network: networkSlice.reducer,
      preferences: persistSlice(preferencesSlice, AsyncStorage),
      tokens: persistSlice(tokensSlice, secureStorage),
    },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
  return { store, persistor: persistStore(store) };
}
