import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for zero. The parent's accessibility label must include the count. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight={700} color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    height: 20,
    justifyContent: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
  },
}));
