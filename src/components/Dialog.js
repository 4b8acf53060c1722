import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/** Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which resolves to a boolean. */
export function useConfirm() {
  return use(ConfirmContext);
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback((options) => {
    // While an input has focus, the dialog's ScrollView spends the first tap on dismissing the keyboard.
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function handleResult(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <Dialog {...request} onResult={handleResult} />}
    </ConfirmContext>
  );
}

function Dialog({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onResult }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onResult(false)}
    >
      <ScrollView bounces={false} style={styles.backdrop} contentContainerStyle={styles.centered}>
        <View role="alertdialog" aria-label={title} onAccessibilityEscape={() => onResult(false)} style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onResult(true)} />
          <Button label={cancelLabel} variant="secondary" onPress={() => onResult(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl, paddingVertical: 64 },
  dialog: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    gap: spacing.sm,
    padding: spacing.xl,
  },
  message: { marginBottom: spacing.md },
}));
