import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { SeatTag } from '../../../components/sessions/SeatTag';
import { formatSeatsTaken } from '../../../components/sessions/sessionText';
import { createStyles } from '../../../theme/ThemeProvider';

const MAX_SEGMENT_COUNT = 20;

/** One segment a seat, or a continuous bar above MAX_SEGMENT_COUNT seats. */
export function SeatMeter({ usedSeatCount, capacity }) {
  const styles = useStyles();
  const segmentFills =
    capacity > MAX_SEGMENT_COUNT
      ? [Math.min(1, usedSeatCount / capacity)]
      : Array.from({ length: capacity }, (_, index) => Number(index < usedSeatCount));
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <Text weight={600} style={styles.label}>
          {formatSeatsTaken({ usedSeatCount, capacity })}
        </Text>
        <SeatTag availableSeatCount={capacity - usedSeatCount} />
      </View>
      <View style={styles.row}>
        {segmentFills.map((fill, index) => (
          <View key={index} style={styles.segment}>
            <View style={[styles.fill, { width: `${fill * 100}%` }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  meter: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
  segment: { backgroundColor: colors.border, borderRadius: radii.pill, flex: 1, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: 6 },
}));
