import { View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { BackButton } from '../ScreenHeader';
import { BarTextScale, Text } from '../Text';

/** The bar above a thread: the back button, then `children`. */
export function ChatHeader({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <BackButton />
      <BarTextScale>{children}</BarTextScale>
    </View>
  );
}

export function ChatTitle({ title, subtitle, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.title, style]}>
      <Text role="heading" variant="headline" weight={700} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: 60,
  },
  title: { flex: 1 },
}));
