import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Text } from './Text';

/** A titled group. `action` is `{ label, onPress }` and other Button props. */
export function Section({ title, action, footer, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="caption" weight={700} color="accentText" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
      {footer ? (
        <Text variant="footnote" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1, letterSpacing: 0.8, textTransform: 'uppercase' },
  action: { justifyContent: 'flex-end', marginVertical: -spacing.md, paddingHorizontal: 0 },
}));
