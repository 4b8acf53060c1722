import { ActivityIndicator } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger', link: 'accentText' };

/** `variant` is primary, secondary, danger or link. While `isBusy` it shows progress and ignores presses. */
export function Button({ label, onPress, variant = 'primary', icon: Icon, isBusy = false, style, ...props }) {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  // A label that wraps would push the icon to the button's edge.
  const hasIcon = !useIsLargeText() && Boolean(Icon);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator size="small" color={color} /> : hasIcon && <Icon size={18} color={color} />}
      <Text
        variant={variant === 'link' ? 'body' : 'headline'}
        weight={variant === 'primary' ? 700 : 600}
        color={LABEL_COLORS[variant]}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.accent, boxShadow: `0 6px 18px ${colors.accentGlow}` },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  danger: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
