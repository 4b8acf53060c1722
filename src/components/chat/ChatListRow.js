import { View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { CountBadge } from '../CountBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A conversation or channel in a list. `children` start its second line; other props go to the Touchable. */
export function ChatListRow({ leading, title, titleIcon, time, unreadCount, children, ...props }) {
  const styles = useStyles();
  const isUnread = unreadCount > 0;
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="headline" weight={isUnread ? 700 : 600} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {titleIcon}
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.4}
            weight={isUnread ? 600 : 500}
            color={isUnread ? 'accentText' : 'textSecondary'}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {children}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 76,
    paddingVertical: spacing.md,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 22 },
  title: { flex: 1, textAlign: 'left' },
}));
