import { createContext, use, useEffect, useState } from 'react';

const TABS_STATE = { routes: [{ name: 'Tabs' }] };

/** Holds the `useState` pair of whether a workspace has opened the URL that launched the app. */
const InitialUrlContext = createContext(null);

/**
 * Returns the `initialState` of a NavigationContainer: undefined for the first workspace, which opens the launch URL,
 * and the tabs for a later mount, which follows a workspace switch or a crash.
 */
export function useInitialNavigationState(isInWorkspace) {
  const [isUrlOpened, setIsUrlOpened] = use(InitialUrlContext);
  const [initialState] = useState(isInWorkspace && isUrlOpened ? TABS_STATE : undefined);

  useEffect(() => {
    if (isInWorkspace) {
      setIsUrlOpened(true);
    }
  }, [isInWorkspace, setIsUrlOpened]);

  return initialState;
}

/** The flag is not a module variable, because Android can launch the app again in the same JavaScript runtime. */
export function InitialUrlProvider({ children }) {
  return <InitialUrlContext value={useState(false)}>{children}</InitialUrlContext>;
}
