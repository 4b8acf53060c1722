import { memo } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { NOTIFICATION_KINDS } from '../kinds';

/** A title that starts with a Hebrew or Arabic name is still an English sentence, such as "<name> booked". */
function forceLeftToRight(title) {
  return /^[\u0590-\u08ff]/.test(title) ? `\u200e${title}` : title;
}

/** One row of a day's card. The first row of a day has its `heading`, and the last closes the card. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  timeText,
  heading,
  isLastOfDay,
  onPress,
}) {
  const styles = useStyles();
  const { icon, hue } = NOTIFICATION_KINDS[notification.kind];
  const { title, text, read } = notification;
  return (
    <View style={styles.container}>
      {heading ? <Section title={heading} style={styles.heading} /> : null}
      <View style={[styles.card, heading && styles.first, isLastOfDay && styles.last]}>
        <ListRow
          aria-label={[!read && 'Unread', title, text, timeText].filter(Boolean).join(', ')}
          icon={icon}
          hue={hue}
          title={forceLeftToRight(title)}
          subtitle={text}
          hasChevron={false}
          onPress={() => onPress(notification)}
          trailing={
            <View style={styles.meta}>
              <Text variant="caption" color="textSecondary">
                {timeText}
              </Text>
              <View style={[styles.dot, !read && styles.unread]} />
            </View>
          }
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { paddingHorizontal: spacing.lg },
  heading: { paddingBottom: spacing.sm, paddingTop: spacing.xl },
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: 0, borderWidth: 1 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, borderTopWidth: 1 },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  meta: { alignItems: 'flex-end', gap: 6 },
  dot: { borderRadius: radii.pill, height: 9, width: 9 },
  unread: { backgroundColor: colors.accent },
}));
