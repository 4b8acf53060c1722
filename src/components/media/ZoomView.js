import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;

/** Pinch or double-tap zooms `children`. Unzoomed, a side swipe calls `onSwipe(1 | -1)` and a vertical one `onDismiss`. */
export function ZoomView({ onSwipe, onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale) {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -overflow * width, overflow * width)));
    offsetY.set(withTiming(clamp(offsetY.get(), -overflow * height, overflow * height)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.hypot(translationX, translationY) > SWIPE_DISTANCE;
      if (isSwipe && Math.abs(translationX) > Math.abs(translationY)) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      } else if (isSwipe) {
        scheduleOnRN(onDismiss);
      }
      animateToScale(scale.get());
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
