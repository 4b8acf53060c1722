import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toZonedDate } from '../../../utils/time';
import { listDates } from '../../../utils/wallClock';
import { listDaySegments } from '../calendar/daySegments';
import { HOUR_HEIGHT, MINUTES_PER_HOUR } from '../calendar/geometry';

const LEADING_HOUR_COUNT = 2;
const MORNING_HOUR = 7;

/** Returns an hour shortly before the current time, but skips the night up to MORNING_HOUR or an earlier session. */
function getOpeningHour(sessions, { startDate, span }, timeZone) {
  const startHours = listDates(startDate, span)
    .flatMap((date) => listDaySegments(sessions, date, timeZone))
    .map((segment) => Math.floor(segment.startMinute / MINUTES_PER_HOUR));
  const currentHour = toZonedDate(Date.now(), timeZone).getHours();
  return Math.max(currentHour - LEADING_HOUR_COUNT, Math.min(MORNING_HOUR, ...startHours));
}

/**
 * Scrolls the grid of `view` to its opening hour when it is first laid out. `calendar` is a useCalendarSessions result.
 * If the sessions load later and one is earlier than that hour, it scrolls once more.
 */
export function useOpeningScroll(view, { sessions, isLoaded }) {
  const { timeZone } = useWorkspace();
  const scrollViewRef = useRef(null);
  const [initialHour] = useState(() => getOpeningHour(sessions, view, timeZone));
  const [isLaidOut, setIsLaidOut] = useState(false);
  const isSettledRef = useRef(isLoaded);
  const scrollToHour = (hour, animated) => scrollViewRef.current.scrollTo({ y: hour * HOUR_HEIGHT, animated });

  const handleFirstLoad = useEffectEvent(() => {
    const hour = getOpeningHour(sessions, view, timeZone);
    if (hour < initialHour) {
      scrollToHour(hour, true);
    }
  });
  useEffect(() => {
    if (isLaidOut && isLoaded && !isSettledRef.current) {
      isSettledRef.current = true;
      handleFirstLoad();
    }
  }, [isLaidOut, isLoaded]);

  function handleContentSizeChange() {
    if (!isLaidOut) {
      setIsLaidOut(true);
      scrollToHour(initialHour, false);
    }
  }

  return {
    initialHour,
    scrollToNow: () => scrollToHour(getOpeningHour(sessions, view, timeZone), true),
    scrollViewProps: { ref: scrollViewRef, onContentSizeChange: handleContentSizeChange },
  };
}
