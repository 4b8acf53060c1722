import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlock children. Reanimated skips the animation when reduced motion is on. */
export function Skeleton({ style, children }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 12, radius = 6, style }) {
  return <View style={[useStyles().block, { borderRadius: radius, height, width }, style]} />;
}

export function ListSkeleton({ rowCount = 7 }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={48} height={48} radius={24} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '40%' : '55%'} height={14} />
            <SkeletonBlock width={index % 3 ? '85%' : '70%'} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** In the shape of a Card of ListRows. */
export function CardSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.card}>
      {['45%', '60%', '35%'].map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={10} />
          <SkeletonBlock width={width} height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

/** In the shape of labelled text fields. */
export function FormSkeleton({ fieldCount = 4 }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.form}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={index % 2 ? '35%' : '25%'} height={14} />
          <SkeletonBlock height={52} radius={radii.input} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.border },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    margin: spacing.lg,
  },
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  field: { gap: 10 },
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 10 },
}));
