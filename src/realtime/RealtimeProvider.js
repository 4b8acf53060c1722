import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useWorkspace } from '../hooks/useWorkspace';
import { useWorkspaceScope } from '../redux/WorkspaceStoreProvider';
import { useServices } from '../services/ServicesContext';
import { openConnection } from './connection';

const RESYNC_EVENT = Symbol('resync');

/** A Set of `(eventName, payload) => void` functions. */
const ListenersContext = createContext(null);

export function RealtimeProvider({ children }) {
  const { socketUrl } = useServices();
  const { httpClient } = useWorkspaceScope();
  const workspaceId = useWorkspace().id;
  const isOnline = useIsOnline();
  const [listeners] = useState(() => new Set());

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const notifyListeners = (eventName, payload) => listeners.forEach((listener) => listener(eventName, payload));
    const { socket, reconnect, close } = openConnection({ socketUrl, httpClient, workspaceId });
    socket.onAny(notifyListeners);
    socket.on('connect', () => notifyListeners(RESYNC_EVENT));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        reconnect();
        notifyListeners(RESYNC_EVENT);
      }
    });
    return () => {
      subscription.remove();
      close();
    };
  }, [httpClient, isOnline, listeners, socketUrl, workspaceId]);

  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** Calls `handler` with the payload of each `eventName` event while the component is mounted. */
export function useSocketEvent(eventName, handler) {
  const listeners = use(ListenersContext);
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (name, payload) => name === eventName && handleEvent(payload);
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, [eventName, listeners]);
}

/** Calls `handler` whenever events may have been missed: on each socket connection and on return to the foreground. */
export function useResync(handler) {
  useSocketEvent(RESYNC_EVENT, handler);
}
