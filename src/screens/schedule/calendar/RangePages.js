import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { addDaysToDate } from '../../../utils/wallClock';
import { toDayNumber } from './dateRanges';
import { GUTTER_WIDTH } from './geometry';

function RangePage({ date, span, pageWidth, position, isCurrent, children }) {
  const dayNumber = toDayNumber(date);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((dayNumber - position.get()) / span) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

/** Renders `children(pageDate)` for the range at `startDate` and for both adjacent ranges, moved by `position`. */
export function RangePages({ startDate, children, ...pageProps }) {
  const { span, pageWidth } = pageProps;
  const pageDates = [-span, 0, span].map((dayCount) => addDaysToDate(startDate, dayCount));
  return (
    <View style={[styles.viewport, { width: pageWidth }]}>
      {pageDates.map((date) => (
        <RangePage key={date} date={date} isCurrent={date === startDate} {...pageProps}>
          {children(date)}
        </RangePage>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginLeft: GUTTER_WIDTH, overflow: 'hidden' },
  page: { flexDirection: 'row', height: '100%', position: 'absolute', width: '100%' },
});
