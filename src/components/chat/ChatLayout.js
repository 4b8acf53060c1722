import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/ThemeProvider';
import { BarTextScale } from '../Text';

/** Fills a Screen below its header with the thread (`children`), and keeps `footer` above the keyboard. */
export function ChatLayout({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset removes the footer's padding for it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <BarTextScale>{footer}</BarTextScale>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  footer: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
