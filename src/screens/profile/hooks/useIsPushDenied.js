import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';

/** Checks again when the user returns from the system settings. */
export function useIsPushDenied() {
  const { push } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    const checkPermission = async () => setIsDenied(!(await push.isPermitted()));
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [push]);
  return isDenied;
}
