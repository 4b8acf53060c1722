import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
/** The share of the page width that a swipe must cover, including its momentum. */
const PAGING_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;
const TIMING = { duration: 220 };

/**
 * Drives horizontal paging. `position` is the day number at the left edge, as a shared value that follows the finger.
 * `onPage` receives 1 for the next range and -1 for the previous one. `isSwiping` lasts until the pages stop.
 */
export function useRangeSwipe({ dayNumber, span, pageWidth, onPage }) {
  const position = useSharedValue(dayNumber);
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => {
    if (!isSwiping) {
      const isAdjacent = Math.abs(dayNumber - position.get()) <= span;
      position.set(isAdjacent ? withTiming(dayNumber, TIMING) : dayNumber);
    }
  }, [dayNumber, isSwiping, position, span]);

  function turnPage(direction) {
    selectionAsync();
    onPage(direction);
  }

  const gesture = Gesture.Pan()
    .withTestId('range-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => position.set(dayNumber - (translationX / pageWidth) * span))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * MOMENTUM_SECONDS : 0;
      const direction = Math.abs(distance) > pageWidth * PAGING_THRESHOLD ? -Math.sign(distance) : 0;
      if (direction !== 0) {
        scheduleOnRN(turnPage, direction);
      }
      position.set(
        withTiming(dayNumber + direction * span, TIMING, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setIsSwiping, false);
          }
        }),
      );
    });

  return { gesture, position, isSwiping };
}
