import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from './src/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { fontAssets } from './src/theme/fonts';

// RootNavigator hides the splash screen once the stored theme and sign-in have loaded.
preventAutoHideAsync();

/** `services` holds the server addresses and the device adapters; see src/services/deviceServices.js. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
