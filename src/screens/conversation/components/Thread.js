import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { MessageActionsSheet } from '../../../components/chat/MessageActionsSheet';
import { MessageList } from '../../../components/chat/MessageList';
import { ThreadSkeleton } from '../../../components/chat/ThreadSkeleton';
import { useMessagesWithOutbox } from '../../../outbox/useMessagesWithOutbox';
import { ThreadContext } from '../ThreadContext';
import { useMessageDeletion } from '../hooks/useMessageDeletion';
import { useReadPosition } from '../hooks/useReadPosition';
import { useThread } from '../hooks/useThread';
import { ThreadMessage } from './ThreadMessage';

function getOutboxFields({ destination }) {
  const isNote = destination.type === 'note';
  return { direction: isNote ? 'internal' : 'out', kind: isNote ? 'internalNote' : 'standard', status: 'queued' };
}

/** A group shares one caption, so its messages must agree on everything that the caption says. */
function getGroupKey({ direction, senderMemberId, status, kind }) {
  return direction === 'in' ? direction : `${kind} ${senderMemberId} ${status}`;
}

function getPageLoaders({ query, isPositionFinal }) {
  // A further page would move an opening position that is not final.
  const isLoading = query.isFetching || !isPositionFinal;
  const createLoader = (load) => ({ load: () => load(), isLoading, isError: query.isError });
  return {
    olderPage: query.hasNextPage ? createLoader(query.fetchNextPage) : undefined,
    newerPage: query.hasPreviousPage ? createLoader(query.fetchPreviousPage) : undefined,
  };
}

/** The messages of a conversation. `ref` has `jumpToLatest()`. `onQuote` is absent while no reply can be sent. */
export function Thread({ ref, conversation, targetMessageId, onQuote }) {
  const { id: conversationId, platform, customerName } = conversation;
  const listRef = useRef(null);
  const thread = useThread(conversation, targetMessageId);
  const { olderPage, newerPage } = getPageLoaders(thread);
  const messagesWithOutbox = useMessagesWithOutbox(thread.messages, conversationId, getOutboxFields);
  const messages = newerPage ? thread.messages : messagesWithOutbox;
  const [highlightedMessageId, setHighlightedMessageId] = useState(targetMessageId);
  // The message stays selected while its sheet slides away.
  const [selection, setSelection] = useState(null);
  const { canDelete, deleteMessage } = useMessageDeletion();
  const listKey = `${thread.anchorMessageId} ${thread.isAround}`;
  const handleViewChange = useReadPosition({
    conversationId,
    listKey,
    newestMessageId: thread.messages.at(-1)?.id,
    isEnabled: thread.isPositionFinal,
    // Looking at a search match must not become the position at which the thread next opens.
    savesCursor: !targetMessageId,
  });

  function jumpToLatest() {
    if (thread.isAround || !thread.isPositionFinal) {
      thread.openAt(undefined);
    } else {
      listRef.current?.scrollToEnd();
    }
  }
  useImperativeHandle(ref, () => ({ jumpToLatest }));

  function showMessage(messageId) {
    setHighlightedMessageId(messageId);
    if (messages.some(({ id }) => id === messageId)) {
      listRef.current.scrollToMessage(messageId);
    } else {
      thread.openAt(messageId);
    }
  }
  // Rows read the context, so its value must not change with the messages.
  const showMessageRef = useRef(showMessage);
  useEffect(() => {
    showMessageRef.current = showMessage;
  });
  const context = useMemo(
    () => ({
      platform,
      customerName,
      showActions: (message) => setSelection({ message, isVisible: true }),
      showMessage: (id) => showMessageRef.current(id),
    }),
    [customerName, platform],
  );

  const { currentData, error, isFetching, refetch } = thread.query;
  if (!currentData && (!error || isFetching)) {
    return <ThreadSkeleton />;
  }
  return (
    <ThreadContext value={context}>
      <MessageList
        key={listKey}
        ref={listRef}
        messages={messages}
        MessageComponent={ThreadMessage}
        getGroupKey={getGroupKey}
        olderPage={olderPage}
        newerPage={newerPage}
        initialMessageId={thread.anchorMessageId}
        highlightedMessageId={highlightedMessageId}
        unread={thread.unread}
        onViewChange={handleViewChange}
        onJumpToLatest={jumpToLatest}
        emptyState={
          currentData ? (
            <EmptyState icon={MessageCircle} title="No messages yet" message="Start the conversation below." />
          ) : (
            <ErrorState error={error} onRetry={refetch} subject="the messages" />
          )
        }
      />
      {selection && (
        <MessageActionsSheet
          {...selection}
          onClose={() => setSelection({ ...selection, isVisible: false })}
          onQuote={onQuote}
          onDelete={canDelete(selection.message) ? deleteMessage : undefined}
        />
      )}
    </ThreadContext>
  );
}
