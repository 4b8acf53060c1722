import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { GUTTER_WIDTH, HOUR_HEIGHT, HOURS_PER_DAY, listHours } from './geometry';

const ROW_HEIGHT = 20;

export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  return listHours(0, HOURS_PER_DAY + 1).map((hour) => (
    <View key={hour} aria-hidden style={[styles.row, { top: hour * HOUR_HEIGHT - ROW_HEIGHT / 2 }]}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15} style={styles.label}>
        {hour % HOURS_PER_DAY}:00
      </Text>
      <View style={styles.line} />
    </View>
  ));
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    height: ROW_HEIGHT,
    left: 0,
    position: 'absolute',
    right: spacing.sm,
  },
  label: { fontSize: 11, paddingRight: 6, textAlign: 'right', width: GUTTER_WIDTH },
  line: { backgroundColor: colors.border, flex: 1, height: 1 },
}));
