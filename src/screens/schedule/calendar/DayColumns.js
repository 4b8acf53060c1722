import { listDates } from '../../../utils/wallClock';
import { useCalendarSessions } from '../hooks/useCalendarSessions';
import { DayColumn } from './DayColumn';

/** The columns of one range. Off screen they are empty, while their sessions load for the next swipe. */
export function DayColumns({ startDate, span, today, staffId, isOnScreen, startHour, endHour, ...columnProps }) {
  const { sessions } = useCalendarSessions({ startDate, span, staffId });
  return listDates(startDate, span).map((date) => (
    <DayColumn
      key={date}
      date={date}
      sessions={sessions}
      isToday={date === today}
      startHour={isOnScreen ? startHour : 0}
      endHour={isOnScreen ? endHour : 0}
      {...columnProps}
    />
  ));
}
