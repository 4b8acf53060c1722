import { useState } from 'react';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { addDaysToDate, toInstant } from '../../../utils/wallClock';

export const UPCOMING_DAY_COUNT = 14;

/** The days that a booking list covers: the upcoming ones, or the selected `date` alone. */
export function useDayRange() {
  const { timeZone } = useWorkspace();
  const today = useToday();
  const [date, selectDate] = useState(null);
  const startDate = date ?? today;
  const dayCount = date ? 1 : UPCOMING_DAY_COUNT;
  return {
    today,
    date,
    selectDate,
    dayCount,
    start: toInstant(startDate, '00:00', timeZone),
    end: toInstant(addDaysToDate(startDate, dayCount), '00:00', timeZone),
  };
}
