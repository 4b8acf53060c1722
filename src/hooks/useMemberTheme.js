import { useEffect } from 'react';
import { useDeviceDispatch } from '../redux/DeviceStoreProvider';
import { themeSelected } from '../redux/slices/preferences';
import { useCurrentMember } from './useWorkspace';

/** Copies the member's theme to the device, which applies it at the next start before any request. */
export function useMemberTheme() {
  const dispatch = useDeviceDispatch();
  const { theme } = useCurrentMember();
  useEffect(() => {
    dispatch(themeSelected(theme));
  }, [dispatch, theme]);
}
