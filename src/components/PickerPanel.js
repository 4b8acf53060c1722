import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { BarTextScale, Text } from './Text';

/** A panel with Cancel and Done around a picker. It is a Modal, because a Sheet would take the wheels' drag gesture. */
export function PickerPanel({ title, onCancel, onDone, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View onAccessibilityEscape={onCancel} style={styles.backdrop}>
        <Pressable aria-hidden onPress={onCancel} style={styles.dismissArea} />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <BarTextScale>
            <View style={styles.header}>
              <Button variant="link" label="Cancel" onPress={onCancel} />
              <Text role="heading" variant="headline" isCentered numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <Button variant="link" label="Done" onPress={onDone} />
            </View>
          </BarTextScale>
          <View style={styles.content}>{children}</View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  dismissArea: { flex: 1 },
  panel: { backgroundColor: colors.surface, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1 },
  content: { alignItems: 'center', paddingBottom: spacing.lg },
}));
