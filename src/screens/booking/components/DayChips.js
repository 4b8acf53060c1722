import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateSheet } from '../../../components/DateSheet';
import { formatWallDate, listDates } from '../../../utils/wallClock';
import { UPCOMING_DAY_COUNT } from '../hooks/useDayRange';

const SHORTCUT_DAY_COUNT = 7;

/** Selects the days of `range`, a useDayRange result. */
export function DayChips({ range: { today, date, selectDate } }) {
  const [isPickingDate, setIsPickingDate] = useState(false);
  const shortcutDates = listDates(today, SHORTCUT_DAY_COUNT);
  const isOtherDate = date !== null && !shortcutDates.includes(date);
  return (
    <>
      <ChipRow>
        <Chip
          icon={CalendarSearch}
          label={isOtherDate ? formatWallDate(date, 'EEE d MMM') : undefined}
          aria-label="Choose a date"
          isSelected={isOtherDate}
          onPress={() => setIsPickingDate(true)}
        />
        <Chip label={`Next ${UPCOMING_DAY_COUNT} days`} isSelected={date === null} onPress={() => selectDate(null)} />
        {shortcutDates.map((shortcutDate) => (
          <Chip
            key={shortcutDate}
            label={shortcutDate === today ? 'Today' : formatWallDate(shortcutDate, 'EEE d')}
            isSelected={shortcutDate === date}
            onPress={() => selectDate(shortcutDate)}
          />
        ))}
      </ChipRow>

      <DateSheet
        isVisible={isPickingDate}
        onClose={() => setIsPickingDate(false)}
        selectedDate={date ?? today}
        today={today}
        onSelect={selectDate}
      />
    </>
  );
}
