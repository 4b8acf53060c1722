import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is a switch as a whole, so the entire row is the touch target. */
export function SwitchRow({ value, onValueChange, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { backgroundColor: colors.surfaceRaised, borderRadius: radii.pill, padding: 4, width: 50 },
  trackOn: { backgroundColor: colors.accent },
  thumb: { backgroundColor: colors.textSecondary, borderRadius: radii.pill, height: 22, width: 22 },
  thumbOn: { backgroundColor: colors.onBrand },
}));
