import { View } from 'react-native';
// On Android, a sheet's drag gesture cancels the scrolling of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { BarTextScale, Text } from './Text';
import { Touchable } from './Touchable';

/** A pill for a filter, choice or shortcut. `isSelected` fills it; `isHighlighted` tints it. */
export function Chip({ label, icon: Icon, leading, trailing, isSelected, isHighlighted, onPress, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = (isSelected && 'onAccent') || (isHighlighted && 'accentText') || 'textSecondary';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isHighlighted && styles.highlighted, isSelected && styles.selected]}>
        {Icon ? <Icon size={16} color={colors[color]} /> : leading}
        {label ? (
          <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Container>
  );
}

/** A horizontally scrolling row of chips, as wide as the screen. */
export function ChipRow({ style, children }) {
  const styles = useStyles();
  return (
    <View style={style}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        <BarTextScale>{children}</BarTextScale>
      </ScrollView>
    </View>
  );
}

/** Chips or tags that wrap onto further lines. */
export function ChipGroup({ style, children }) {
  return <View style={[useStyles().group, style]}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: 35,
    paddingHorizontal: 13,
  },
  highlighted: { backgroundColor: colors.accentSurface, borderColor: colors.accentSurface },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
}));
