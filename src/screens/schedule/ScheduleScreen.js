import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { BarTextScale } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatCount } from '../../utils/text';
import { addDaysToDate, formatWallDate, toInstant } from '../../utils/wallClock';
import { CalendarGrid } from './calendar/CalendarGrid';
import { CalendarToolbar } from './calendar/CalendarToolbar';
import { DaySheet } from './calendar/DaySheet';
import { SpanSelector } from './calendar/SpanSelector';
import { formatDateRange } from './calendar/dateRanges';
import { listDaySegments } from './calendar/daySegments';
import { useCalendarSessions } from './hooks/useCalendarSessions';
import { useCalendarView } from './hooks/useCalendarView';

/** "September" fits beside the header's controls from this width. */
const FULL_MONTH_WIDTH = 360;
const DEFAULT_START_TIME = '09:00';

function formatSubtitle({ startDate, span, today }, { sessions, isLoaded, error }, timeZone) {
  const endDate = addDaysToDate(startDate, span - 1);
  if (!isLoaded && !error) {
    return 'Loading sessions…';
  }
  if (!isLoaded || today < startDate || today > endDate) {
    return formatDateRange(startDate, endDate);
  }
  const sessionCount = listDaySegments(sessions, today, timeZone).length;
  return `Today · ${sessionCount > 0 ? formatCount(sessionCount, 'session') : 'no sessions'}`;
}

export function ScheduleScreen() {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const monthPattern = useWindowDimensions().width < FULL_MONTH_WIDTH ? 'MMM' : 'MMMM';
  const view = useCalendarView();
  const { startDate, span, today, staff } = view;
  const staffId = staff?.id;
  const calendar = useCalendarSessions({ startDate, span, staffId });
  const refreshControl = usePullToRefresh(calendar.refetch);
  const gridRef = useRef(null);
  const [daySheet, setDaySheet] = useState({ isVisible: false, date: today });

  const openEditor = useCallback(
    (start) => navigation.navigate('SessionEditor', { start, staffId }),
    [navigation, staffId],
  );
  const openDay = useCallback((date) => setDaySheet({ isVisible: true, date }), []);
  const openSessions = useCallback(
    (sessions, date) =>
      sessions.length > 1 ? openDay(date) : navigation.navigate('Session', { sessionId: sessions[0].id }),
    [navigation, openDay],
  );
  const openEditorOnDate = (date) =>
    openEditor(date === today ? undefined : toInstant(date, DEFAULT_START_TIME, timeZone));
  const showAdjacentRange = (direction) => view.selectStartDate(addDaysToDate(startDate, direction * span));

  function showToday() {
    view.selectStartDate(today);
    gridRef.current.scrollToNow();
  }

  return (
    <Screen>
      <TabHeader title={formatWallDate(startDate, monthPattern)} subtitle={formatSubtitle(view, calendar, timeZone)}>
        <SpanSelector span={span} onSelect={view.selectSpan} />
      </TabHeader>
      <BarTextScale>
        {calendar.isPartlyLoaded && calendar.error && (
          <Banner
            isFullWidth
            message="Couldn't load some of these days."
            action={{ label: 'Retry', onPress: calendar.refetch }}
          />
        )}
        <CalendarToolbar view={view} onPage={showAdjacentRange} onShowToday={showToday} />
      </BarTextScale>
      <CalendarGrid
        ref={gridRef}
        view={view}
        calendar={calendar}
        refreshControl={refreshControl}
        onPage={showAdjacentRange}
        onOpenDay={openDay}
        onOpenSessions={openSessions}
        onCreateSession={openEditor}
      />
      {(calendar.isLoaded || !calendar.error) && (
        <FloatingButton label="New session" onPress={() => openEditorOnDate(startDate)} />
      )}
      <DaySheet
        {...daySheet}
        staffId={staffId}
        onSelectDate={openDay}
        onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
        onOpenSession={(session) => openSessions([session])}
        onCreateSession={openEditorOnDate}
      />
    </Screen>
  );
}
