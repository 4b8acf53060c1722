import { useImperativeHandle } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { createStyles } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { useOpeningScroll } from '../hooks/useOpeningScroll';
import { useRangeSwipe } from '../hooks/useRangeSwipe';
import { useVisibleHours } from '../hooks/useVisibleHours';
import { DayColumns } from './DayColumns';
import { DayHeadings } from './DayHeadings';
import { HourLines } from './HourLines';
import { RangePages } from './RangePages';
import { UnloadedHours } from './UnloadedHours';
import { toDayNumber } from './dateRanges';
import { GRID_HEIGHT, GUTTER_WIDTH } from './geometry';

const IGNORED_PRESSES = { onOpenDay() {}, onOpenSessions() {}, onCreateSession() {} };

/** The day columns of `view`, which scroll through the hours and swipe between ranges. `ref` has `scrollToNow()`. */
export function CalendarGrid({ ref, view, calendar, refreshControl, onPage, ...pressHandlers }) {
  const styles = useStyles();
  const { startDate, span, today, staff } = view;
  const pageWidth = useWindowDimensions().width - GUTTER_WIDTH - spacing.sm;
  const openingScroll = useOpeningScroll(view, calendar);
  const { startHour, endHour, scrollViewProps } = useVisibleHours(openingScroll.initialHour);
  const { gesture, position, isSwiping } = useRangeSwipe({
    dayNumber: toDayNumber(startDate),
    span,
    pageWidth,
    onPage,
  });
  const pageProps = { startDate, span, pageWidth, position };
  // The release that ends a swipe is not a press.
  const { onOpenDay, onOpenSessions, onCreateSession } = isSwiping ? IGNORED_PRESSES : pressHandlers;

  useImperativeHandle(ref, () => ({ scrollToNow: openingScroll.scrollToNow }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.calendar}>
        <View style={styles.headings}>
          <RangePages {...pageProps}>
            {(pageDate) => <DayHeadings startDate={pageDate} span={span} today={today} onOpenDay={onOpenDay} />}
          </RangePages>
        </View>
        <View style={styles.hours}>
          <ScrollView
            testID="calendar-hours"
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
            {...openingScroll.scrollViewProps}
            {...scrollViewProps}
          >
            <View style={styles.grid}>
              <HourLines />
              <RangePages {...pageProps}>
                {(pageDate) => (
                  <DayColumns
                    startDate={pageDate}
                    span={span}
                    today={today}
                    staffId={staff?.id}
                    columnWidth={pageWidth / span}
                    startHour={startHour}
                    endHour={endHour}
                    isOnScreen={pageDate === startDate || isSwiping}
                    onOpenSessions={onOpenSessions}
                    onCreateSession={onCreateSession}
                  />
                )}
              </RangePages>
            </View>
          </ScrollView>
          {!calendar.isLoaded && !calendar.isPartlyLoaded && (
            <UnloadedHours span={span} error={calendar.error} onRetry={calendar.refetch} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  calendar: { flex: 1 },
  headings: { borderBottomColor: colors.border, borderBottomWidth: 1, height: 60 },
  hours: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingTop: spacing.lg },
  grid: { height: GRID_HEIGHT },
}));
