import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '../services/ServicesContext';
import { useDeviceSelector, useDeviceStore } from './DeviceStoreProvider';
import { createWorkspaceStore } from './workspaceStore';

const WorkspaceScopeContext = createContext(null);

/** Returns `{ httpClient, persistor, storage }` of the current workspace store. */
export function useWorkspaceScope() {
  return use(WorkspaceScopeContext);
}

/** Provides the default Redux store, and remounts its children when the user or workspace changes. */
export function WorkspaceStoreProvider({ children }) {
  const userId = useDeviceSelector((state) => state.auth.user?.id ?? null);
  const workspaceId = useDeviceSelector((state) => state.auth.workspaceId);
  return (
    <ScopedStoreProvider key={`${userId}.${workspaceId}`} userId={userId} workspaceId={workspaceId}>
      {children}
    </ScopedStoreProvider>
  );
}

function ScopedStoreProvider({ userId, workspaceId, children }) {
  const services = useServices();
  const deviceStore = useDeviceStore();
  const [scope] = useState(() => createWorkspaceStore({ deviceStore, services, userId, workspaceId }));

  useEffect(() => {
    // The system can end a backgrounded app before a throttled write.
    const subscription = AppState.addEventListener('change', () => scope.persistor.flush());
    return () => {
      subscription.remove();
      scope.closeStore();
    };
  }, [scope]);

  return (
    <WorkspaceScopeContext value={scope}>
      <Provider store={scope.store}>
        <PersistGate persistor={scope.persistor}>{children}</PersistGate>
      </Provider>
    </WorkspaceScopeContext>
  );
}
