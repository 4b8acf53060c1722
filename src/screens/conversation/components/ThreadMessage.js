import { use } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Bubble, BUBBLE_TEXT_COLORS, getBubbleTone } from '../../../components/chat/Bubble';
import { MessageBody } from '../../../components/chat/MessageBody';
import { hasLink } from '../../../components/chat/textSegments';
import { createStyles } from '../../../theme/ThemeProvider';
import { OptOutEvent } from '../../notices/OptOutEvent';
import { ThreadContext } from '../ThreadContext';
import { BookingEvent } from './BookingEvent';
import { InternalNote } from './InternalNote';
import { MessageReferences } from './MessageReferences';
import { MessageStatus } from './MessageStatus';
import { PlaceholderBubble } from './PlaceholderBubble';
import { SharedDetails } from './SharedDetails';

function ContentBubble({ message }) {
  const { showActions } = use(ThreadContext);
  const isOutbound = message.direction === 'out';
  const tone = getBubbleTone(message, isOutbound);
  const color = BUBBLE_TEXT_COLORS[tone];
  const handleLongPress = () => showActions(message);
  return (
    <Bubble
      tone={tone}
      isOutbound={isOutbound}
      hasControls={
        message.attachments.length > 0 || hasLink(message.body) || Boolean(message.details ?? message.replyTo)
      }
      onLongPress={handleLongPress}
    >
      <MessageReferences message={message} color={color} onLongPress={handleLongPress} />
      {message.details && <SharedDetails details={message.details} color={color} onLongPress={handleLongPress} />}
      <MessageBody message={message} tone={tone} onLongPress={handleLongPress} />
    </Bubble>
  );
}

function Reaction({ emoji, isOutbound }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Reacted ${emoji}`} style={[styles.reaction, isOutbound && styles.outboundReaction]}>
      <Text variant="footnote">{emoji}</Text>
    </View>
  );
}

function MessageBubble({ message }) {
  if (message.deletedAt || message.kind === 'unsupported') {
    return <PlaceholderBubble message={message} />;
  }
  return message.kind === 'internalNote' ? <InternalNote message={message} /> : <ContentBubble message={message} />;
}

/** One entry of a conversation: a server message, or an outbox entry in the same shape. */
export function ThreadMessage({ message, isGroupEnd }) {
  if (message.kind === 'bookingEvent') {
    return <BookingEvent message={message} />;
  }
  if (message.kind === 'optOutEvent') {
    return <OptOutEvent message={message} />;
  }
  return (
    <>
      <MessageBubble message={message} />
      {message.reaction ? <Reaction emoji={message.reaction} isOutbound={message.direction === 'out'} /> : null}
      <MessageStatus message={message} isGroupEnd={isGroupEnd} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  reaction: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    marginHorizontal: spacing.md,
    marginTop: -7,
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
  outboundReaction: { alignSelf: 'flex-end' },
}));
