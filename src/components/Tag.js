import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

/** A small status pill. `tone` is a key of `theme.tones`. */
export function Tag({ label, tone = 'accent', style }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      <Text variant="caption" weight={600} numberOfLines={1} style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: { borderRadius: radii.pill, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs },
}));
