import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { ChatListRow } from '../../../components/chat/ChatListRow';
import { Snippet } from '../../../components/chat/Snippet';
import { buildSnippet } from '../../../components/chat/snippets';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCurrentMember, useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { selectDraftText } from '../../../redux/slices/drafts';
import { selectPreviewEntry } from '../../../redux/slices/outbox';
import { describePreview } from '../../../utils/messagePreviews';
import { getFirstName } from '../../../utils/text';
import { formatListTime } from '../../../utils/time';
import { ChannelIcon } from './ChannelIcon';

function useSnippet({ id, lastMessage, unreadCount }) {
  const currentMember = useCurrentMember();
  const author = useMember(lastMessage?.memberId);
  const draftText = useSelector((state) => selectDraftText(state, id));
  const outboxEntry = useSelector((state) => selectPreviewEntry(state, id));
  const authorName = author?.id === currentMember.id ? 'You' : getFirstName(author?.name ?? 'Colleague');
  const preview = lastMessage && { body: `${authorName}: ${describePreview(lastMessage).text}` };
  return buildSnippet({ lastMessage: preview, unreadCount }, { draftText, outboxEntry });
}

export const ChannelRow = memo(function ChannelRow({ channel }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const currentTime = useCurrentTime();
  const snippet = useSnippet(channel);
  const { id: channelId, name, lastMessage, archived } = channel;
  const unreadCount = archived ? 0 : channel.unreadCount;
  const isUnread = unreadCount > 0;
  const time = lastMessage ? formatListTime(lastMessage.createdAt, timeZone, currentTime) : '';
  const labelParts = [
    name,
    isUnread && `${unreadCount} unread`,
    snippet.isDraft ? 'Draft' : snippet.statusMark?.label,
    snippet.text,
    time,
  ];

  return (
    <ChatListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<ChannelIcon channel={channel} size={52} />}
      title={name}
      time={time}
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('TeamChannel', { channelId })}
    >
      <Snippet {...snippet} isUnread={isUnread} />
    </ChatListRow>
  );
});
