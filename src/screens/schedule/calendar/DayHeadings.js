import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatWallDate, listDates } from '../../../utils/wallClock';

export function DayHeadings({ startDate, span, today, onOpenDay }) {
  const styles = useStyles();
  return listDates(startDate, span).map((date) => {
    const isToday = date === today;
    return (
      <Touchable
        key={date}
        aria-label={`${isToday ? 'Today, ' : ''}${formatWallDate(date, 'EEEE d MMMM')}`}
        accessibilityHint="Lists the day's sessions"
        onPress={() => onOpenDay(date)}
        style={styles.heading}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false}>
          {formatWallDate(date, 'EEE')}
        </Text>
        <View style={[styles.circle, isToday && styles.today]}>
          <Text weight={700} color={isToday ? 'onAccent' : 'text'} allowFontScaling={false}>
            {formatWallDate(date, 'd')}
          </Text>
        </View>
      </Touchable>
    );
  });
}

const useStyles = createStyles(({ colors, radii }) => ({
  heading: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'center' },
  circle: { alignItems: 'center', borderRadius: radii.pill, height: 30, justifyContent: 'center', width: 30 },
  today: { backgroundColor: colors.accent },
}));
