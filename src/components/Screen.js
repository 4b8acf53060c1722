import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/ThemeProvider';

/** The background of a screen, below the status bar. The bottom inset is left to its content. */
export function Screen({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({ screen: { backgroundColor: colors.background, flex: 1 } }));
