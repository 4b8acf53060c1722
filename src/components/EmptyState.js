import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { HeroIcon } from './HeroIcon';
import { Text } from './Text';

/** `action` holds Button props. `children` appear between the icon and the title. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  const styles = useStyles();
  // With large text, the icon and the padding would push the action off a small screen.
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      {!isLargeText && <HeroIcon icon={icon} tone={tone} />}
      {children}
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', flexGrow: 1, gap: spacing.xl, justifyContent: 'center', padding: spacing.xxxl },
  compact: { padding: spacing.lg },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  action: { alignSelf: 'stretch' },
}));
