import { Pressable } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';

const OPTIONS_ACTION = [{ name: 'longpress', label: 'Message options' }];

/** The text color on each tone of Bubble. */
export const BUBBLE_TEXT_COLORS = {
  inbound: 'text',
  outbound: 'onAccent',
  queued: 'text',
  failed: 'text',
  sticker: 'text',
  placeholder: 'textSecondary',
  note: 'warning',
};

/** A message that is only a sticker needs no surface. */
function isStickerOnly({ body, attachments, gifUrl, replyTo }) {
  const hasSticker = Boolean(gifUrl) || attachments.length > 0;
  return hasSticker && !body && !replyTo && attachments.every(({ kind }) => kind === 'sticker');
}

/** Returns the tone for a message with content. Its `status` is optional. */
export function getBubbleTone(message, isOutbound) {
  if (message.status === 'failed' || message.outboxEntry?.error) {
    return 'failed';
  }
  if (isStickerOnly(message)) {
    return 'sticker';
  }
  if (message.status === 'queued' || message.outboxEntry) {
    return 'queued';
  }
  return isOutbound ? 'outbound' : 'inbound';
}

/**
 * The surface of a message. `tone` is a key of BUBBLE_TEXT_COLORS.
 * A screen reader treats it as one element unless it `hasControls`, which would then be unreachable.
 */
export function Bubble({ tone, isOutbound, hasControls = false, onLongPress, children }) {
  const styles = useStyles();
  return (
    <Pressable
      accessible={!hasControls}
      accessibilityActions={onLongPress && OPTIONS_ACTION}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[styles.bubble, isOutbound ? styles.end : styles.start, styles[tone]]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bubble: { borderColor: 'transparent', borderRadius: radii.bubble, borderWidth: 1, maxWidth: '84%', padding: 2 },
  start: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  end: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  inbound: { backgroundColor: colors.surfaceRaised },
  outbound: { backgroundColor: colors.accent },
  queued: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  failed: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  placeholder: { borderColor: colors.border },
  note: {
    alignSelf: 'stretch',
    backgroundColor: colors.warningSurface,
    borderBottomRightRadius: radii.input,
    borderRadius: radii.input,
    maxWidth: '100%',
  },
}));
