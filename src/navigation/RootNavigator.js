import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { BackgroundSync } from '../realtime/BackgroundSync';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { useDeviceSelector } from '../redux/DeviceStoreProvider';
import { signInScreens, workspaceSetupScreens } from '../screens/auth/screens';
import { useTheme } from '../theme/ThemeProvider';
import { ScreenStack } from './ScreenStack';
import { WorkspaceGate } from './WorkspaceGate';
import { linking, workspaceScreens } from './workspaceScreens';

function getNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const theme = useTheme();
  const { user, workspaceId } = useDeviceSelector((state) => state.auth);

  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <NavigationContainer theme={getNavigationTheme(theme)} linking={workspaceId ? linking : undefined}>
      {workspaceId ? (
        <WorkspaceGate>
          <RealtimeProvider>
            <BackgroundSync />
            <BottomSheetModalProvider>
              <ScreenStack screens={workspaceScreens} />
            </BottomSheetModalProvider>
          </RealtimeProvider>
        </WorkspaceGate>
      ) : (
        <BottomSheetModalProvider>
          <ScreenStack screens={user ? workspaceSetupScreens : signInScreens} />
        </BottomSheetModalProvider>
      )}
    </NavigationContainer>
  );
}
