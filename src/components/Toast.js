import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
/** For a success without an action, which would otherwise cover the next screen. */
const CONFIRMATION_DURATION_MS = 2500;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 124;

const ToastContext = createContext(null);

/** Returns `showToast({ message, tone?, action? })`. `tone` is success or danger; `action` is `{ label, onPress }`. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = !toast.action && toast.tone !== 'danger';
    const timer = setTimeout(() => setToast(null), isConfirmation ? CONFIRMATION_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, tone = 'success', action, onDismiss }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const Icon = tone === 'danger' ? CircleAlert : CircleCheck;
  return (
    <KeyboardStickyView style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.toast, !action && styles.transparentToTouches]}>
        <Icon size={19} color={tones[tone].foreground} />
        <Text weight={500} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  position: { left: spacing.lg, pointerEvents: 'box-none', position: 'absolute', right: spacing.lg },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.tabBar,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  transparentToTouches: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
}));
