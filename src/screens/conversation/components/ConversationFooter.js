import { useState } from 'react';
import { TemplateSheet } from '../../templates/TemplateSheet';
import { BlockedReplyNotice } from './BlockedReplyNotice';
import { NoteComposer } from './NoteComposer';
import { ReplyComposer } from './ReplyComposer';
import { TypingNotice } from './TypingNotice';

/** Shows the note composer, the reply composer, or why no reply can be sent. */
export function ConversationFooter({ conversation, block, isWritingNote, onWritingNoteChange, onQueue }) {
  const [isTemplateSheetVisible, setIsTemplateSheetVisible] = useState(false);
  const closeNote = () => onWritingNoteChange(false);
  const replyProps = {
    conversation,
    onAddNote: () => onWritingNoteChange(true),
    onChooseTemplate: () => setIsTemplateSheetVisible(true),
  };

  function handleNoteQueue() {
    closeNote();
    onQueue();
  }

  return (
    <>
      <TypingNotice conversationId={conversation.id} />
      {isWritingNote && <NoteComposer conversationId={conversation.id} onQueue={handleNoteQueue} onClose={closeNote} />}
      {!isWritingNote &&
        (block ? (
          <BlockedReplyNotice block={block} {...replyProps} />
        ) : (
          <ReplyComposer onQueue={onQueue} {...replyProps} />
        ))}
      <TemplateSheet
        isVisible={isTemplateSheetVisible}
        onClose={() => setIsTemplateSheetVisible(false)}
        conversation={conversation}
        onQueue={onQueue}
      />
    </>
  );
}
