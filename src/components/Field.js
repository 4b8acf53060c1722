import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';

/** Lays out a label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({ field: { gap: 6 } }));

/** The outline that text and select fields share. */
export const useFieldBoxStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
