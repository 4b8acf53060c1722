import { createContext, use, useCallback, useRef } from 'react';
import { Linking } from 'react-native';

const InitialUrlContext = createContext(null);

/** Returns a function that resolves to the URL that launched the app on its first call, and to null afterwards. */
export function useInitialUrlReader() {
  return use(InitialUrlContext);
}

/**
 * The navigator remounts on a workspace switch and after a crash, and must not open the launch URL again.
 * The flag is not a module variable, because Android can launch the app again in the same JavaScript runtime.
 */
export function InitialUrlProvider({ children }) {
  const isReadRef = useRef(false);
  const readInitialUrl = useCallback(async () => {
    if (isReadRef.current) {
      return null;
    }
    isReadRef.current = true;
    return Linking.getInitialURL();
  }, []);
  return <InitialUrlContext value={readInitialUrl}>{children}</InitialUrlContext>;
}
