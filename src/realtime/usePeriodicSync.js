import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { MINUTE_MS } from '../utils/time';

export const SYNC_INTERVAL_MS = MINUTE_MS;

/**
 * Calls `handler` every SYNC_INTERVAL_MS while the app is online and in the foreground. The socket can be
 * unreachable, and an event can be lost while it stays connected, for example during a Redis outage.
 */
export function usePeriodicSync(handler) {
  const isOnline = useIsOnline();
  const handleInterval = useEffectEvent(handler);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const timer = setInterval(() => AppState.currentState !== 'background' && handleInterval(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
