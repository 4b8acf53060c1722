import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useIsOnline } from '../hooks/useIsOnline';
import { sendEntry } from './sendEntry';
import { startSender } from './sender';

/** Sends the outbox whenever the device is online. */
export function useOutboxSender() {
  const store = useStore();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    return startSender({ store, sendEntry: (entry, signal) => store.dispatch(sendEntry(entry, signal)) });
  }, [isOnline, store]);
}
