import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { formatPlaybackTime } from '../../utils/files';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SEEK_STEP_MS = 5000;

/** The play button, progress track and time of a recording. `onSeek` receives a position in milliseconds. */
export function AudioControls({
  isOnAccent,
  isPlaying,
  isLoading,
  positionMs = 0,
  durationMs,
  onToggle,
  onSeek,
  onLongPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const [fillColor, iconColor] = isOnAccent ? [colors.onAccent, colors.accent] : [colors.accent, colors.onAccent];
  const Icon = isPlaying ? Pause : Play;
  const percent = durationMs ? Math.min(100, Math.round((positionMs / durationMs) * 100)) : 0;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isPlaying ? 'Pause voice message' : 'Play voice message'}
        aria-busy={isLoading}
        onPress={isLoading ? undefined : onToggle}
        onLongPress={onLongPress}
        style={styles.button}
      >
        <View style={[styles.circle, { backgroundColor: fillColor }]}>
          {isLoading ? (
            <ActivityIndicator size="small" color={iconColor} />
          ) : (
            <Icon size={16} color={iconColor} fill={iconColor} />
          )}
        </View>
      </Touchable>
      <Pressable
        // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek?.(positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => onSeek?.((nativeEvent.locationX / trackWidth) * durationMs)}
        onLongPress={onLongPress}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: isOnAccent ? colors.onAccent : colors.textSecondary }]} />
        <View style={[styles.progress, { backgroundColor: fillColor, width: `${percent}%` }]} />
      </Pressable>
      {durationMs ? (
        <Text variant="footnote" color={isOnAccent ? 'onAccent' : 'textSecondary'} style={styles.time}>
          {formatPlaybackTime(positionMs || durationMs)}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: 204,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  button: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
  circle: { alignItems: 'center', borderRadius: radii.pill, height: 36, justifyContent: 'center', width: 36 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { borderRadius: 2, height: 4, opacity: 0.4, pointerEvents: 'none' },
  progress: { borderRadius: 2, height: 4, pointerEvents: 'none', position: 'absolute' },
  time: { fontVariant: ['tabular-nums'] },
}));
