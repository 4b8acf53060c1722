import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your messages and drafts are safe. Reload to carry on."
        action={{ label: 'Reload', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

export function ErrorBoundary({ children }) {
  return (
    <ReactErrorBoundary FallbackComponent={CrashScreen} onError={() => hideAsync()}>
      {children}
    </ReactErrorBoundary>
  );
}
