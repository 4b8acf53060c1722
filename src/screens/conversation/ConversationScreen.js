import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BarTextScale } from '../../components/Text';
import { ChatLayout } from '../../components/chat/ChatLayout';
import { ThreadSkeleton } from '../../components/chat/ThreadSkeleton';
import { useGetConversationQuery } from '../../redux/api/conversationsApi';
import { draftChanged } from '../../redux/slices/drafts';
import { NextBookingBanner } from '../booking/NextBookingBanner';
import { ConversationFooter } from './components/ConversationFooter';
import { ConversationHeader } from './components/ConversationHeader';
import { Thread } from './components/Thread';
import { useReplyBlock } from './hooks/useReplyBlock';

function createPreview({ id, direction, kind, body, attachments: [attachment], gifUrl }) {
  const attachmentKind = attachment?.kind ?? (gifUrl && 'sticker');
  return { id, direction, kind, body, attachmentKind, attachmentName: attachment?.name, isDeleted: false };
}

function Conversation({ conversation, targetMessageId }) {
  const dispatch = useDispatch();
  const threadRef = useRef(null);
  const block = useReplyBlock(conversation);
  const [isWritingNote, setIsWritingNote] = useState(false);

  function quoteMessage(message) {
    setIsWritingNote(false);
    dispatch(draftChanged({ threadId: conversation.id, replyTo: createPreview(message) }));
  }

  return (
    <>
      <BarTextScale>
        <ConversationHeader conversation={conversation} isDisconnected={block === 'connection'} />
        <OfflineBanner message="You're offline. Showing saved messages." />
      </BarTextScale>
      <NextBookingBanner customerId={conversation.customerId} />
      <ChatLayout
        footer={
          <ConversationFooter
            conversation={conversation}
            block={block}
            isWritingNote={isWritingNote}
            onWritingNoteChange={setIsWritingNote}
            onQueue={() => threadRef.current.jumpToLatest()}
          />
        }
      >
        <Thread
          key={targetMessageId}
          ref={threadRef}
          conversation={conversation}
          targetMessageId={targetMessageId}
          onQuote={block ? undefined : quoteMessage}
        />
      </ChatLayout>
    </>
  );
}

export function ConversationScreen({ route }) {
  const { conversationId, messageId } = route.params;
  const query = useGetConversationQuery({ conversationId });
  const isLoaded = query.currentData !== undefined && query.error?.code !== 'not_found';
  return (
    <Screen>
      {!isLoaded && <ScreenHeader />}
      <QueryContent query={query} subject="this conversation" skeleton={<ThreadSkeleton />}>
        {(conversation) => <Conversation conversation={conversation} targetMessageId={messageId} />}
      </QueryContent>
    </Screen>
  );
}
