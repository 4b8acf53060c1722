import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { KEYBOARD_CLEARANCE } from '../theme/tokens';

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ contentStyle, ...props }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xxl }, contentStyle]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
