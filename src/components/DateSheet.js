import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Calendar } from 'react-native-calendars';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { fontFamilies } from '../theme/fonts';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { formatWallDate } from '../utils/wallClock';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONDAY = 1;

/** Replaces the library's day, which is 32 points high and takes today from the device's zone. */
function CalendarDay({ date, marking = {}, state, onPress }) {
  const styles = useStyles();
  const { selected: isSelected, today: isToday } = marking;
  const color = (isSelected && 'onAccent') || (isToday && 'accentText') || (state === 'disabled' && 'textSecondary');
  return (
    <Touchable
      aria-label={formatWallDate(date.dateString, 'EEEE d MMMM yyyy')}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text weight={isSelected || isToday ? 700 : 400} color={color || 'text'} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
    </Touchable>
  );
}

function getCalendarTheme(colors) {
  return {
    calendarBackground: colors.background,
    monthTextColor: colors.text,
    textMonthFontFamily: fontFamilies[600],
    textMonthFontWeight: 'normal',
    textDayHeaderFontFamily: fontFamilies[500],
    textSectionTitleColor: colors.textSecondary,
    weekVerticalMargin: 0,
  };
}

/** Chooses a wall-clock date from a month grid. */
export function DateSheet({ isVisible, onClose, selectedDate, today, onSelect }) {
  const { colors, scheme } = useTheme();
  const markedDates = { [today]: { today: true }, [selectedDate]: { selected: true } };

  function renderArrow(direction) {
    const Icon = direction === 'left' ? ChevronLeft : ChevronRight;
    return <Icon size={22} color={colors.accentText} />;
  }

  function handleDayPress({ dateString }) {
    onClose();
    onSelect(dateString);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Go to date">
      <Calendar
        // Calendar keeps the theme of its first render.
        key={scheme}
        current={selectedDate}
        firstDay={MONDAY}
        dayComponent={CalendarDay}
        markedDates={markedDates}
        renderArrow={renderArrow}
        onDayPress={handleDayPress}
        theme={getCalendarTheme(colors)}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  day: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accent },
}));
