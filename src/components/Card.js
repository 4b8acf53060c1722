import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';

/** A rounded surface. It divides its children into rows, or with `isPadded` spaces them as content. */
export function Card({ isPadded = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && !isPadded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Separates the rows of a list that spans the screen or a sheet. */
export function InsetDivider() {
  const styles = useStyles();
  return <View style={[styles.divider, styles.inset]} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { backgroundColor: colors.border, height: 1 },
  inset: { marginHorizontal: spacing.lg },
}));
