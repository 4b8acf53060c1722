import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '../../../components/Text';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';

const ACTION_WIDTH = 92;

/**
 * Calls `onPress` when its content is swiped left. The content must offer the same action without a gesture.
 * `children` is a function of whether the latest touch became a swipe, because a mouse drag also ends in a press.
 */
export function SwipeAction({ label, icon: Icon, onPress, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  const [hasSwiped, setHasSwiped] = useState(false);

  function handleTouchStart() {
    setHasSwiped(false);
    return false;
  }

  function handleSwipe() {
    impactAsync(ImpactFeedbackStyle.Light);
    // The list recycles this component for another row, which must not start open.
    swipeableRef.current.reset();
    onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => setHasSwiped(true)}
      onSwipeableOpen={handleSwipe}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon size={21} color={colors.onAccent} />
          <Text variant="caption" weight={700} color="onAccent" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      )}
    >
      <View onStartShouldSetResponderCapture={handleTouchStart}>{children(hasSwiped)}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  foreground: { backgroundColor: colors.background },
  action: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    gap: spacing.xs,
    justifyContent: 'center',
    width: ACTION_WIDTH,
  },
}));
