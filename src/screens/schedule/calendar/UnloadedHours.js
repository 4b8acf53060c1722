import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { createStyles } from '../../../theme/ThemeProvider';
import { GUTTER_WIDTH, HOUR_HEIGHT } from './geometry';

/** Covers the hours of `span` days whose sessions are unknown, because an empty grid would read as free time. */
export function UnloadedHours({ span, error, onRetry }) {
  const styles = useStyles();
  if (error) {
    return (
      <ScrollView style={[StyleSheet.absoluteFill, styles.error]} contentContainerStyle={styles.errorContent}>
        <ErrorState error={error} onRetry={onRetry} subject="these days" />
      </ScrollView>
    );
  }
  return (
    <Skeleton style={[StyleSheet.absoluteFill, styles.skeleton]}>
      {Array.from({ length: span }, (_, index) => (
        <View key={index} style={[styles.column, { paddingTop: (index % 3) * HOUR_HEIGHT }]}>
          <SkeletonBlock height={HOUR_HEIGHT} />
          <SkeletonBlock height={HOUR_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  error: { backgroundColor: colors.background },
  errorContent: { flexGrow: 1 },
  skeleton: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingLeft: GUTTER_WIDTH,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
    pointerEvents: 'none',
  },
  column: { flex: 1, gap: 2 * HOUR_HEIGHT, paddingHorizontal: 2 },
}));
