import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useDeviceSelector } from '../redux/DeviceStoreProvider';
import { useServices } from '../services/ServicesContext';
import { themes } from './themes';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }) {
  const { applyColorScheme } = useServices();
  const preference = useDeviceSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    applyColorScheme(preference);
  }, [applyColorScheme, preference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Builds one StyleSheet per theme, and returns a hook that selects the current one. */
export function createStyles(buildStyles) {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
