import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { Composer } from '../../../components/chat/Composer';
import { queueDraft } from '../../../outbox/outboxActions';
import { limits } from '../../../redux/api/generated/limits';
import { draftChanged, isDraftSendable, selectDraft } from '../../../redux/slices/drafts';
import { hues, spacing } from '../../../theme/tokens';
import { useReportTyping } from '../hooks/useTyping';
import { getReplyDeadline } from '../replyWindow';
import { QuotedMessage } from './QuotedMessage';
import { ReplyShortcuts } from './ReplyShortcuts';
import { SavedReplySheet } from './SavedReplySheet';
import { SendLaterSheet } from './SendLaterSheet';

const MAX_BODY_LENGTH = limits.MessageCreate.body.maxLength;

/** Returns a ref for the input, which is focused when a quote is chosen but not when a saved draft has one. */
function useFocusOnQuote(replyTo) {
  const inputRef = useRef(null);
  const [savedReplyTo] = useState(replyTo);
  useEffect(() => {
    if (replyTo && replyTo !== savedReplyTo) {
      inputRef.current.focus();
    }
  }, [replyTo, savedReplyTo]);
  return inputRef;
}

export function ReplyComposer({ conversation, onQueue, onAddNote, onChooseTemplate }) {
  const dispatch = useDispatch();
  const { id: threadId, platform, customerName } = conversation;
  const destination = { type: 'reply', id: conversation.id };
  const replyTo = useSelector((state) => selectDraft(state, threadId).replyTo);
  const isSendable = useSelector((state) => isDraftSendable(selectDraft(state, threadId), MAX_BODY_LENGTH));
  const inputRef = useFocusOnQuote(replyTo);
  const reportTyping = useReportTyping(conversation.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const extraActions = [
    { label: 'Saved reply', icon: MessageSquareText, hue: hues.teal, onPress: () => setOpenSheet('savedReply') },
    platform === 'whatsapp' && { label: 'Template', icon: FileText, hue: hues.green, onPress: onChooseTemplate },
    { label: 'Team note', icon: NotebookPen, hue: hues.amber, onPress: onAddNote },
    isSendable && {
      label: 'Send later',
      icon: CalendarClock,
      hue: hues.pink,
      onPress: () => setOpenSheet('sendLater'),
    },
  ];

  function scheduleDraft(scheduledAt) {
    closeSheet();
    dispatch(queueDraft({ threadId, destination, scheduledAt }));
    onQueue();
  }

  return (
    <>
      <Composer
        threadId={threadId}
        destination={destination}
        maxLength={MAX_BODY_LENGTH}
        attachOptions={{ platform, extraActions }}
        hasStickers
        inputProps={{ ref: inputRef }}
        onType={reportTyping}
        onQueue={onQueue}
      >
        <ReplyShortcuts conversation={conversation} />
        {replyTo && (
          <View style={styles.quoteRow}>
            <QuotedMessage preview={replyTo} customerName={customerName} color="accentText" style={styles.quote} />
            <IconButton
              icon={X}
              label="Remove quote"
              color="textSecondary"
              size={20}
              onPress={() => dispatch(draftChanged({ threadId, replyTo: null }))}
            />
          </View>
        )}
      </Composer>
      <SavedReplySheet isVisible={openSheet === 'savedReply'} onClose={closeSheet} conversation={conversation} />
      <SendLaterSheet
        isVisible={openSheet === 'sendLater'}
        onClose={closeSheet}
        deadline={getReplyDeadline(conversation)}
        onSchedule={scheduleDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quoteRow: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  quote: { flex: 1 },
});
