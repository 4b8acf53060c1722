import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { toZonedDate } from '../../../utils/time';
import { useRangeSwipe } from '../hooks/useRangeSwipe';
import { useVisibleHours } from '../hooks/useVisibleHours';
import { DayColumns } from './DayColumns';
import { DayHeadings } from './DayHeadings';
import { HourLines } from './HourLines';
import { RangePages } from './RangePages';
import { toDayNumber } from './dateRanges';
import { GRID_HEIGHT, GUTTER_WIDTH, HOUR_HEIGHT } from './geometry';

const LEADING_HOUR_COUNT = 2;
const IGNORED_PRESSES = { onOpenDay() {}, onOpenSessions() {}, onCreateSession() {} };

function getOpeningHour(timeZone) {
  return Math.max(0, toZonedDate(Date.now(), timeZone).getHours() - LEADING_HOUR_COUNT);
}

/** The day columns of `view`, which scroll through the hours and swipe between ranges. `ref` has `scrollToNow()`. */
export function CalendarGrid({ ref, view, refreshControl, onPage, ...pressHandlers }) {
  const styles = useStyles();
  const { timeZone } = useWorkspace();
  const { startDate, span, today, staff } = view;
  const pageWidth = useWindowDimensions().width - GUTTER_WIDTH - spacing.sm;
  const scrollViewRef = useRef(null);
  const [openingHour] = useState(() => getOpeningHour(timeZone));
  const { startHour, endHour, scrollViewProps } = useVisibleHours(openingHour);
  const { gesture, position, isSwiping } = useRangeSwipe({
    dayNumber: toDayNumber(startDate),
    span,
    pageWidth,
    onPage,
  });
  const pageProps = { startDate, span, pageWidth, position };
  // The release that ends a swipe is not a press.
  const { onOpenDay, onOpenSessions, onCreateSession } = isSwiping ? IGNORED_PRESSES : pressHandlers;
  const hasOpenedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    scrollToNow: () => scrollViewRef.current.scrollTo({ y: getOpeningHour(timeZone) * HOUR_HEIGHT }),
  }));

  function handleContentSizeChange() {
    if (!hasOpenedRef.current) {
      hasOpenedRef.current = true;
      scrollViewRef.current.scrollTo({ y: openingHour * HOUR_HEIGHT, animated: false });
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.calendar}>
        <View style={styles.headings}>
          <RangePages {...pageProps}>
            {(pageDate) => <DayHeadings startDate={pageDate} span={span} today={today} onOpenDay={onOpenDay} />}
          </RangePages>
        </View>
        <ScrollView
          ref={scrollViewRef}
          testID="calendar-hours"
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          onContentSizeChange={handleContentSizeChange}
          contentContainerStyle={styles.content}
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
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  calendar: { flex: 1 },
  headings: { borderBottomColor: colors.border, borderBottomWidth: 1, height: 60 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingTop: spacing.lg },
  grid: { height: GRID_HEIGHT },
}));
