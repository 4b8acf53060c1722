import Hash from 'lucide-react-native/icons/hash';
import { useCallback, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { MessageActionsSheet } from '../../../components/chat/MessageActionsSheet';
import { MessageList } from '../../../components/chat/MessageList';
import { ThreadSkeleton } from '../../../components/chat/ThreadSkeleton';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { useMessagesWithOutbox } from '../../../outbox/useMessagesWithOutbox';
import { useChannelReadPosition } from '../hooks/useChannelReadPosition';
import { useTeamThread } from '../hooks/useTeamThread';
import { ShowActionsContext, TeamMessage } from './TeamMessage';

const getGroupKey = (message) => message.memberId;

/** The messages of a channel, opened at the first unread one. `ref` is that of the MessageList. */
export function ChannelThread({ ref, channel }) {
  const memberId = useCurrentMember().id;
  const { query, messages: storedMessages, unread, isOpening } = useTeamThread(channel);
  const { currentData, error, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const getOutboxFields = useCallback(() => ({ memberId }), [memberId]);
  const messages = useMessagesWithOutbox(storedMessages, channel.id, getOutboxFields);
  const handleViewChange = useChannelReadPosition(channel, storedMessages);
  // The message stays selected while its sheet slides away.
  const [selection, setSelection] = useState(null);
  const showActions = useCallback((message) => setSelection({ message, isVisible: true }), []);

  if (isOpening || (!currentData && isFetching)) {
    return <ThreadSkeleton />;
  }
  return (
    <ShowActionsContext value={showActions}>
      <MessageList
        ref={ref}
        messages={messages}
        MessageComponent={TeamMessage}
        getGroupKey={getGroupKey}
        olderPage={hasNextPage ? { load: () => fetchNextPage(), isLoading: isFetching, isError } : undefined}
        initialMessageId={unread?.firstMessageId}
        unread={unread}
        onViewChange={handleViewChange}
        emptyState={
          currentData ? (
            <EmptyState
              icon={Hash}
              title="No messages yet"
              message="Only your team sees what's posted here. Type @ to get someone's attention."
            />
          ) : (
            <ErrorState error={error} onRetry={refetch} subject="the messages" />
          )
        }
      />
      {selection && (
        <MessageActionsSheet {...selection} onClose={() => setSelection({ ...selection, isVisible: false })} />
      )}
    </ShowActionsContext>
  );
}
