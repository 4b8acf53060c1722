import { createStyles, useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Touchable } from './Touchable';

/** `variant` is plain, outlined or filled. `label` is read by screen readers. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  color = 'text',
  size = 22,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon size={size} color={colors[variant === 'filled' ? 'onAccent' : color]} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  filled: { backgroundColor: colors.accent },
}));
