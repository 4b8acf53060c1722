import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { BackgroundSync } from '../realtime/BackgroundSync';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { useDeviceSelector } from '../redux/DeviceStoreProvider';
import { passwordResetScreens, signInScreens, workspaceSetupScreens } from '../screens/auth/screens';
import { useTheme } from '../theme/ThemeProvider';
import { useInitialNavigationState } from './InitialUrlProvider';
import { ScreenStack } from './ScreenStack';
import { WorkspaceGate } from './WorkspaceGate';
import { linking, workspaceScreens } from './workspaceScreens';

function getNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function selectEntryScreens({ user, isPasswordReset }) {
  if (!user) {
    return signInScreens;
  }
  return isPasswordReset ? passwordResetScreens : workspaceSetupScreens;
}

export function RootNavigator() {
  const theme = useTheme();
  const auth = useDeviceSelector((state) => state.auth);
  const isInWorkspace = auth.workspaceId !== null && !auth.isPasswordReset;
  const initialState = useInitialNavigationState(isInWorkspace);

  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <NavigationContainer
      initialState={initialState}
      theme={getNavigationTheme(theme)}
      linking={isInWorkspace ? linking : undefined}
    >
      {isInWorkspace ? (
        <WorkspaceGate>
          <RealtimeProvider>
            <SheetProvider>
              <ScreenStack screens={workspaceScreens} />
            </SheetProvider>
            {/* After the stack, so that its effects can navigate. */}
            <BackgroundSync />
          </RealtimeProvider>
        </WorkspaceGate>
      ) : (
        <SheetProvider>
          <ScreenStack screens={selectEntryScreens(auth)} />
        </SheetProvider>
      )}
    </NavigationContainer>
  );
}
