import Plus from 'lucide-react-native/icons/plus';
import { createStyles } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton({ label, onPress }) {
  const styles = useStyles();
  return <IconButton icon={Plus} label={label} variant="filled" size={26} onPress={onPress} style={styles.button} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  button: {
    bottom: spacing.lg,
    boxShadow: `0 6px 18px ${colors.accentGlow}`,
    height: 56,
    position: 'absolute',
    right: spacing.xl,
    width: 56,
  },
}));
