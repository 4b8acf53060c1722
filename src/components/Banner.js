import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  // With large text, an action beside the message would leave it a word on each line.
  const isStacked = useIsLargeText() && !isFullWidth;
  useAnnouncement(tone === 'danger' && message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor: background }, style]}>
      <Icon size={17} color={foreground} />
      <View style={[styles.fill, isStacked ? styles.stacked : styles.inline]}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant="label"
          style={[styles.message, !isStacked && styles.fill, { color: foreground }]}
        >
          {message}
        </Text>
        {action && <Button variant="link" {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: { alignItems: 'center', flexDirection: 'row', gap: 10, paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.input },
  fill: { flex: 1 },
  inline: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  stacked: { alignItems: 'flex-start' },
  message: { paddingVertical: 11 },
}));
