import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { getHourRange, listDayBlocks } from '../blocks';
import { GridBlock, HOUR_HEIGHT } from './GridBlock';

const GUTTER_WIDTH = 40;
const LINE_INTERVAL_HOURS = 2;
const LINE_ROW_HEIGHT = 20;

/** Names the columns of a WeekGrid. It belongs above the ScrollContent that holds the grid, so that it stays in view. */
export function WeekdayHeadings({ onSelectDay }) {
  const styles = useStyles();
  return (
    <View style={styles.headings}>
      {WEEKDAY_NAMES.map((name, weekday) => (
        <Touchable key={name} aria-label={`${name} hours`} onPress={() => onSelectDay(weekday)} style={styles.heading}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {name.slice(0, 3)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Without `onAddBlock(weekday)`, the empty part of a day is not pressable. */
export function WeekGrid({ blocks, onSelectBlock, onAddBlock }) {
  const styles = useStyles();
  const { startHour, endHour } = getHourRange(blocks);
  const lineCount = Math.floor((endHour - startHour) / LINE_INTERVAL_HOURS) + 1;
  const lineHours = Array.from({ length: lineCount }, (_, index) => startHour + index * LINE_INTERVAL_HOURS);

  return (
    <View style={styles.grid}>
      {lineHours.map((hour) => (
        <View key={hour} aria-hidden style={[styles.lineRow, { top: (hour - startHour) * HOUR_HEIGHT }]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.hour}>
            {hour}:00
          </Text>
          <View style={styles.line} />
        </View>
      ))}
      {WEEKDAY_NAMES.map((name, weekday) => (
        <View key={name} style={[styles.column, { height: (endHour - startHour) * HOUR_HEIGHT }]}>
          {onAddBlock && (
            <Touchable
              aria-label={`Add hours on ${name}`}
              onPress={() => onAddBlock(weekday)}
              style={StyleSheet.absoluteFill}
            />
          )}
          {listDayBlocks(blocks, weekday).map((block) => (
            <GridBlock key={block.id} block={block} startHour={startHour} onPress={() => onSelectBlock(block)} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function WeekGridSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {WEEKDAY_NAMES.map((name, weekday) => (
        <View key={name} style={styles.column}>
          <SkeletonBlock height={(8 - (weekday % 3) * 2) * HOUR_HEIGHT} radius={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  grid: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingLeft: GUTTER_WIDTH },
  column: { flex: 1 },
  headings: { flexDirection: 'row', marginHorizontal: spacing.sm, paddingLeft: GUTTER_WIDTH },
  heading: { alignItems: 'center', flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  lineRow: {
    alignItems: 'center',
    flexDirection: 'row',
    height: LINE_ROW_HEIGHT,
    left: 0,
    marginTop: -LINE_ROW_HEIGHT / 2,
    position: 'absolute',
    right: 0,
  },
  hour: { fontSize: 11, paddingRight: spacing.xs, textAlign: 'right', width: GUTTER_WIDTH },
  line: { backgroundColor: colors.border, flex: 1, height: 1 },
  skeleton: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: GUTTER_WIDTH + spacing.sm,
    paddingRight: spacing.sm,
    paddingTop: MIN_TOUCH_SIZE + HOUR_HEIGHT,
  },
}));
