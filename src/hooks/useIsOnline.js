import { useDeviceSelector } from '../redux/DeviceStoreProvider';

export function useIsOnline() {
  return useDeviceSelector((state) => state.network.isOnline);
}
