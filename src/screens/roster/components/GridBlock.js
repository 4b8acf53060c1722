import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { formatWallTime } from '../../../utils/wallClock';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { describeBlockUse, formatBlockTimes, getBlockUse, toHours } from '../blocks';
import { BLOCK_APPEARANCES, useBlockFillStyles } from './BlockSwatch';

export const HOUR_HEIGHT = 34;
const BLOCK_GAP = 2;
const MIN_BLOCK_HEIGHT = 10;
const MIN_HEIGHTS = { icons: 24, stackedIcons: 48, times: 84 };

/** A block in a day column whose top is `startHour`. */
export function GridBlock({ block, startHour, onPress }) {
  const styles = useStyles();
  const fillStyles = useBlockFillStyles();
  const { colors } = useTheme();
  const use = getBlockUse(block);
  const { color, icons } = BLOCK_APPEARANCES[use];
  const top = (toHours(block.startTime) - startHour) * HOUR_HEIGHT;
  const bottom = (toHours(block.endTime) - startHour) * HOUR_HEIGHT;
  const height = Math.max(bottom - top - BLOCK_GAP, MIN_BLOCK_HEIGHT);

  return (
    <Touchable
      aria-label={`${WEEKDAY_NAMES[block.weekday]}, ${formatBlockTimes(block)}, ${describeBlockUse(block)}`}
      onPress={onPress}
      style={[styles.block, fillStyles[use], { height, top }]}
    >
      {height >= MIN_HEIGHTS.icons && (
        <View style={[styles.icons, height < MIN_HEIGHTS.stackedIcons && styles.iconRow]}>
          {icons.map((Icon, index) => (
            <Icon key={index} size={14} color={colors[color]} />
          ))}
        </View>
      )}
      {height >= MIN_HEIGHTS.times && (
        <Text variant="caption" weight={600} color={color} isCentered allowFontScaling={false} style={styles.times}>
          {`${formatWallTime(block.startTime)}\n${formatWallTime(block.endTime)}`}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  block: {
    alignItems: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    justifyContent: 'space-between',
    left: BLOCK_GAP,
    overflow: 'hidden',
    position: 'absolute',
    right: BLOCK_GAP,
  },
  icons: { gap: spacing.xs, paddingTop: 7 },
  iconRow: { flexDirection: 'row', gap: 1 },
  times: { fontSize: 10, lineHeight: 13, paddingBottom: spacing.xs },
}));
