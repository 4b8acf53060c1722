import AtSign from 'lucide-react-native/icons/at-sign';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { Bubble, getBubbleTone } from '../../../components/chat/Bubble';
import { MessageBody } from '../../../components/chat/MessageBody';
import { MessageCaption } from '../../../components/chat/MessageCaption';
import { OutboxCaption } from '../../../components/chat/OutboxCaption';
import { hasLink } from '../../../components/chat/textSegments';
import { useCurrentMember, useMember, useMembers, useWorkspace } from '../../../hooks/useWorkspace';
import { formatTime } from '../../../utils/time';

const AVATAR_SIZE = 28;
const FAILURE_REASONS = { channel_archived: 'This channel is archived' };
const MENTION_STATUS = { icon: AtSign, color: 'accentText' };

/** Provides `showActions(message)`. */
export const ShowActionsContext = createContext(null);

function TeamMessageCaption({ message, isOwn, isGroupEnd }) {
  const { timeZone } = useWorkspace();
  const currentMember = useCurrentMember();
  if (message.outboxEntry) {
    return <OutboxCaption entry={message.outboxEntry} reasonsByCode={FAILURE_REASONS} />;
  }
  const time = formatTime(message.createdAt, timeZone);
  if (!isOwn && message.mentions.includes(currentMember.id)) {
    return <MessageCaption parts={[time, 'Mentioned you']} color="accentText" status={MENTION_STATUS} />;
  }
  return isGroupEnd ? <MessageCaption parts={[time]} isOutbound={isOwn} /> : null;
}

/** A server message, or an outbox entry in the same shape. A colleague's group starts with a name and an avatar. */
export function TeamMessage({ message, isGroupStart, isGroupEnd }) {
  const showActions = use(ShowActionsContext);
  const members = useMembers();
  const isOwn = message.memberId === useCurrentMember().id;
  const authorName = useMember(message.memberId)?.name ?? 'Colleague';
  const tone = getBubbleTone(message, isOwn);
  const hasAuthor = !isOwn && isGroupStart;
  const handleLongPress = () => showActions(message);

  return (
    <>
      {hasAuthor && (
        <Text variant="caption" weight={600} color="textSecondary" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
      )}
      <View style={styles.row}>
        {!isOwn && <View style={styles.avatar}>{hasAuthor && <Avatar name={authorName} size={AVATAR_SIZE} />}</View>}
        <View style={styles.content}>
          <Bubble
            tone={tone}
            isOutbound={isOwn}
            hasControls={message.attachments.length > 0 || hasLink(message.body)}
            onLongPress={handleLongPress}
          >
            <MessageBody message={message} tone={tone} members={members} onLongPress={handleLongPress} />
          </Bubble>
          <TeamMessageCaption message={message} isOwn={isOwn} isGroupEnd={isGroupEnd} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  author: { marginBottom: 3, marginLeft: AVATAR_SIZE + 12, textAlign: 'left' },
  row: { flexDirection: 'row', gap: 6 },
  avatar: { paddingTop: 2, width: AVATAR_SIZE },
  content: { flex: 1 },
});
