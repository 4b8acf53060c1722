import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './components/Dialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { InitialUrlProvider } from './navigation/InitialUrlProvider';
import { DeviceStoreProvider } from './redux/DeviceStoreProvider';
import { WorkspaceStoreProvider } from './redux/WorkspaceStoreProvider';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DeviceStoreProvider>
              <ThemeProvider>
                <InitialUrlProvider>
                  <ErrorBoundary>
                    <ToastProvider>
                      <DialogProvider>
                        <WorkspaceStoreProvider>{children}</WorkspaceStoreProvider>
                      </DialogProvider>
                    </ToastProvider>
                  </ErrorBoundary>
                </InitialUrlProvider>
              </ThemeProvider>
            </DeviceStoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
