import NetInfo from '@react-native-community/netinfo';
import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createDispatchHook, createSelectorHook, createStoreHook, Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '../services/ServicesContext';
import { createDeviceStore } from './deviceStore';
import { connectivityChanged } from './slices/network';

// The default reachability check polls a third-party host, and only isConnected is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

const DeviceStoreContext = createContext(null);

export const useDeviceStore = createStoreHook(DeviceStoreContext);
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext);

export function DeviceStoreProvider({ children }) {
  const services = useServices();
  const [{ store, persistor }] = useState(() => createDeviceStore(services));

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => store.dispatch(connectivityChanged(isConnected !== false))),
    [store],
  );

  useEffect(() => {
    // iOS reports no connectivity change that happens in the background.
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && NetInfo.refresh());
    return () => subscription.remove();
  }, []);

  return (
    <Provider context={DeviceStoreContext} store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
