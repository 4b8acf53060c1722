import { memo } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { createStyles } from '../../theme/ThemeProvider';
import { formatCount } from '../../utils/text';
import { formatDayHeading } from '../../utils/time';
import { Text } from '../Text';

function DayDivider({ instant }) {
  const styles = useStyles();
  const heading = formatDayHeading(instant, useWorkspace().timeZone, useCurrentTime());
  return (
    <Text role="heading" variant="caption" weight={600} color="textSecondary" isCentered style={styles.day}>
      {heading}
    </Text>
  );
}

function UnreadDivider({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <Text variant="caption" weight={600} color="accentText">
        {formatCount(count, 'new message')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

/** One message of a MessageList, below its dividers. */
export const ThreadRow = memo(function ThreadRow({ MessageComponent, isDayStart, unreadCount, isHighlighted, ...row }) {
  const styles = useStyles();
  return (
    <View style={row.isGroupEnd && styles.groupEnd}>
      {isDayStart && <DayDivider instant={row.message.createdAt} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[styles.message, isHighlighted && styles.highlighted]}
      >
        <MessageComponent {...row} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  groupEnd: { paddingBottom: spacing.xs },
  message: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  highlighted: { backgroundColor: colors.accentSurface },
  day: { paddingBottom: 6, paddingTop: 10 },
  unread: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  line: { backgroundColor: colors.accentSurface, flex: 1, height: 1 },
}));
