import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Text } from './Text';

/**
 * A notice in one of `theme.tones`, with an optional `{ label, onPress }` action. Renders nothing without `message`.
 * It is rounded for use in content, or with `isFullWidth` a strip under a header.
 */
export function Banner({ message, tone = 'danger', icon: Icon = CircleAlert, action, isFullWidth = false, style }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(tone === 'danger' && message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor: background }, style]}>
      <Icon size={17} color={foreground} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        variant="label"
        style={[styles.message, { color: foreground }]}
      >
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: { alignItems: 'center', flexDirection: 'row', gap: 10, paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.input },
  message: { flex: 1, paddingVertical: 11 },
}));
