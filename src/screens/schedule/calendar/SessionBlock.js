import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatOccupancy, formatSeatsTaken, getSessionColor } from '../../../components/sessions/sessionText';
import { useTheme } from '../../../theme/ThemeProvider';
import { formatWallDate } from '../../../utils/wallClock';
import { MINUTES_PER_HOUR, toOffset } from './geometry';

const GAP = 2;
const LINE_HEIGHT = 15;
const WIDE_WIDTH = 72;
const MIN_WORD_WIDTH = 40;
const MIN_OCCUPANCY_WIDTH = 26;
const LETTER_WIDTH = 8.5;
const MAX_FONT_SCALE = 1.2;

function getFrame({ startMinute, endMinute, laneIndex, laneSpan, laneCount }, columnWidth) {
  const laneWidth = (columnWidth - GAP) / laneCount;
  return {
    top: toOffset(startMinute) + 1,
    height: toOffset(endMinute - startMinute) - GAP,
    left: laneIndex * laneWidth + 1,
    width: laneSpan * laneWidth - 1,
  };
}

function formatBlockStart(date, { startMinute }) {
  const minuteText = String(Math.floor(startMinute % MINUTES_PER_HOUR)).padStart(2, '0');
  return `${formatWallDate(date, 'EEE d MMM')} ${Math.floor(startMinute / MINUTES_PER_HOUR)}:${minuteText}`;
}

function BlockText({ isWide, style, ...props }) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[isWide ? styles.wideText : styles.narrowText, style]}
      {...props}
    />
  );
}

/** Returns the title, its first word or its first letters. An ellipsis would fill the narrowest blocks. */
function shortenTitle(title, width) {
  if (width >= WIDE_WIDTH) {
    return title;
  }
  const [word] = title.split(' ');
  return width >= MIN_WORD_WIDTH ? word : [...word].slice(0, Math.floor(width / LETTER_WIDTH)).join('');
}

function SessionLabel({ session, frame }) {
  const isWide = frame.width >= WIDE_WIDTH;
  const lineCount = Math.floor((frame.height - 4) / LINE_HEIGHT);
  return (
    <View style={isWide && styles.wideLabel}>
      <BlockText isWide={isWide} weight={600} numberOfLines={isWide ? Math.max(1, lineCount - 1) : 1}>
        {shortenTitle(session.title, frame.width)}
      </BlockText>
      {lineCount > 1 && frame.width >= MIN_OCCUPANCY_WIDTH && (
        <BlockText isWide={isWide} weight={400}>
          {formatOccupancy(session)}
        </BlockText>
      )}
    </View>
  );
}

/** One block of layOutSegments: a session, or the count of several that do not fit side by side. */
export const SessionBlock = memo(function SessionBlock({ block, date, columnWidth, onOpenSessions }) {
  const { colors, getTint } = useTheme();
  const { sessions } = block;
  const frame = getFrame(block, columnWidth);
  const startText = formatBlockStart(date, block);
  const handlePress = () => onOpenSessions(sessions, date);

  if (sessions.length > 1) {
    return (
      <Touchable
        aria-label={`${sessions.length} more sessions, ${startText}`}
        onPress={handlePress}
        style={[styles.block, styles.count, frame, { backgroundColor: colors.surfaceRaised }]}
      >
        <BlockText weight={600}>+{sessions.length}</BlockText>
      </Touchable>
    );
  }

  const [session] = sessions;
  const color = getSessionColor(session);
  return (
    <Touchable
      aria-label={`${session.title}, ${startText}, ${formatSeatsTaken(session)}`}
      onPress={handlePress}
      style={[styles.block, styles.session, frame, { backgroundColor: getTint(color).background, borderColor: color }]}
    >
      <SessionLabel session={session} frame={frame} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: { borderRadius: 7, overflow: 'hidden', paddingTop: 3, position: 'absolute' },
  session: { borderLeftWidth: 3, paddingLeft: 2 },
  count: { alignItems: 'center' },
  wideLabel: { paddingLeft: 4, paddingRight: 6 },
  wideText: { lineHeight: LINE_HEIGHT },
  narrowText: { fontSize: 10, letterSpacing: -0.2, lineHeight: LINE_HEIGHT },
});
