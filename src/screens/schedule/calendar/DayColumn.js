import { memo, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { toInstant } from '../../../utils/wallClock';
import { SessionBlock } from './SessionBlock';
import { getWallMinute, listDaySegments } from './daySegments';
import { getMaxLaneCount, HOUR_HEIGHT, listHours, MINUTES_PER_HOUR, toOffset } from './geometry';
import { layOutSegments } from './overlapLayout';

const DOT_SIZE = 8;

/** Solid behind the sessions and faint in front of them, so that it does not strike through a title. */
function CurrentTimeLine() {
  const styles = useStyles();
  const minute = getWallMinute(useCurrentTime(), useWorkspace().timeZone);
  const position = { top: toOffset(minute) - DOT_SIZE / 2 };
  return (
    <>
      <View testID="current-time" style={[styles.currentTime, position]}>
        <View style={styles.line} />
      </View>
      <View style={[styles.currentTime, styles.foreground, position]}>
        <View style={styles.dot} />
        <View style={[styles.line, styles.faint]} />
      </View>
    </>
  );
}

/** Screen readers skip the slots, and use the New session button. */
function EmptySlot({ date, hour, onCreateSession }) {
  const styles = useStyles();
  const { timeZone } = useWorkspace();
  return (
    <Pressable
      testID={`slot-${date}-${hour}`}
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPress={() => onCreateSession(toInstant(date, `${hour}:00`, timeZone))}
      style={({ pressed }) => [styles.slot, { top: hour * HOUR_HEIGHT }, pressed && styles.pressedSlot]}
    />
  );
}

/** One day. It mounts only the slots and sessions between `startHour` and `endHour`. */
export const DayColumn = memo(function DayColumn(props) {
  const { date, sessions, isToday, columnWidth, startHour, endHour, onOpenSessions, onCreateSession } = props;
  const styles = useStyles();
  const { timeZone } = useWorkspace();
  const blocks = useMemo(
    () => layOutSegments(listDaySegments(sessions, date, timeZone), getMaxLaneCount(columnWidth)),
    [columnWidth, date, sessions, timeZone],
  );
  const mountedBlocks = blocks.filter(
    (block) => block.startMinute < endHour * MINUTES_PER_HOUR && block.endMinute > startHour * MINUTES_PER_HOUR,
  );

  return (
    <View style={styles.column}>
      {listHours(startHour, endHour).map((hour) => (
        <EmptySlot key={hour} date={date} hour={hour} onCreateSession={onCreateSession} />
      ))}
      {isToday && <CurrentTimeLine />}
      {mountedBlocks.map((block) => (
        <SessionBlock
          key={block.sessions[0].id}
          block={block}
          date={date}
          columnWidth={columnWidth}
          onOpenSessions={onOpenSessions}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  column: { borderLeftColor: colors.border, borderLeftWidth: 1, flex: 1 },
  slot: { height: HOUR_HEIGHT, left: 0, position: 'absolute', right: 0 },
  pressedSlot: { backgroundColor: colors.accentSurface },
  currentTime: {
    alignItems: 'center',
    flexDirection: 'row',
    height: DOT_SIZE,
    left: -1,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  foreground: { zIndex: 1 },
  dot: { backgroundColor: colors.danger, borderRadius: radii.pill, height: DOT_SIZE, width: DOT_SIZE },
  line: { backgroundColor: colors.danger, flex: 1, height: 2 },
  faint: { opacity: 0.25 },
}));
