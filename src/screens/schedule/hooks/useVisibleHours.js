import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { HOUR_HEIGHT, HOURS_PER_DAY } from '../calendar/geometry';

const OVERSCAN_HOUR_COUNT = 2;

/** Tracks the hours in and near a ScrollView's viewport. It renders again only when the top hour changes. */
export function useVisibleHours(initialHour) {
  const [topHour, setTopHour] = useState(initialHour);
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const visibleHourCount = Math.ceil(viewportHeight / HOUR_HEIGHT);
  const firstHour = Math.min(topHour, HOURS_PER_DAY - visibleHourCount);
  return {
    startHour: Math.max(0, firstHour - OVERSCAN_HOUR_COUNT),
    endHour: Math.min(HOURS_PER_DAY, topHour + visibleHourCount + OVERSCAN_HOUR_COUNT),
    scrollViewProps: {
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent }) => setTopHour(Math.max(0, Math.floor(nativeEvent.contentOffset.y / HOUR_HEIGHT))),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    },
  };
}
