import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Sticker from 'lucide-react-native/icons/sticker';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { queueDraft } from '../../outbox/outboxActions';
import { useDraft } from '../../outbox/useDraft';
import { countExcessFiles, isDraftSendable, selectDraftText } from '../../redux/slices/drafts';
import { createStyles } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { AttachSheet } from '../media/AttachSheet';
import { AttachmentTray } from '../media/AttachmentTray';
import { StickerSheet } from '../media/StickerSheet';
import { MentionSuggestions } from './MentionSuggestions';
import { completeMention, listMentionedMemberIds, listMentionSuggestions } from './mentions';

function describeExcess(draft, maxLength) {
  const excessLength = draft.text.trim().length - maxLength;
  if (excessLength > 0) {
    return `Too long to send. Remove ${formatCount(excessLength, 'character')}.`;
  }
  const excessFileCount = countExcessFiles(draft);
  return excessFileCount > 0 ? `Too many files to send. Remove ${formatCount(excessFileCount, 'file')}.` : null;
}

/**
 * Edits the draft of `threadId` and queues it for `destination` (see OutboxEntry).
 *
 * - `mentionableMembers` enables @mentions.
 * - `attachOptions` enables attachments: `{ platform?, extraActions? }` for AttachSheet.
 * - `inputProps` and `inputStyle` customize the text input; `children` appear above it.
 */
export function Composer({
  threadId,
  destination,
  maxLength,
  mentionableMembers = [],
  attachOptions,
  hasStickers = false,
  sendLabel = 'Send',
  inputProps,
  inputStyle,
  onType,
  onQueue,
  children,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const store = useStore();
  const { draft, changeDraft, addFiles, removeFile } = useDraft(threadId);
  const [openSheet, setOpenSheet] = useState(null);
  // Counted from the end, because typing and completing a mention leave the text after the cursor unchanged.
  const [trailingLength, setTrailingLength] = useState(0);
  const cursorIndex = Math.max(0, draft.text.length - trailingLength);
  const suggestions = listMentionSuggestions(draft.text, cursorIndex, mentionableMembers);
  const excessMessage = describeExcess(draft, maxLength);
  const closeSheet = () => setOpenSheet(null);

  function handleChangeText(text) {
    changeDraft({ text });
    onType?.();
  }

  function handleSelectionChange({ nativeEvent }) {
    // A keystroke's text and selection events can arrive before the next render, so `draft` may be stale.
    const text = selectDraftText(store.getState(), threadId);
    setTrailingLength(Math.max(0, text.length - nativeEvent.selection.end));
  }

  function handleSend() {
    dispatch(queueDraft({ threadId, destination, mentions: listMentionedMemberIds(draft.text, mentionableMembers) }));
    impactAsync(ImpactFeedbackStyle.Light);
    onQueue?.();
  }

  return (
    <View style={styles.composer}>
      {suggestions.length > 0 ? (
        <MentionSuggestions
          members={suggestions}
          onSelect={(member) => changeDraft({ text: completeMention(draft.text, cursorIndex, member) })}
        />
      ) : (
        children
      )}
      <AttachmentTray
        files={draft.files}
        gifUrl={draft.gifUrl}
        onRemove={removeFile}
        onRemoveSticker={() => changeDraft({ gifUrl: null })}
      />
      {excessMessage !== null && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {excessMessage}
        </Text>
      )}
      <View style={styles.row}>
        {attachOptions && (
          <IconButton icon={Plus} label="Add to message" variant="outlined" onPress={() => setOpenSheet('attach')} />
        )}
        <View style={[styles.field, inputStyle]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            value={draft.text}
            onChangeText={handleChangeText}
            onSelectionChange={handleSelectionChange}
            style={[styles.input, !hasStickers && styles.fullInput]}
            {...inputProps}
          />
          {hasStickers && (
            <IconButton
              icon={Sticker}
              label="Stickers"
              color="textSecondary"
              onPress={() => setOpenSheet('stickers')}
            />
          )}
        </View>
        <IconButton
          icon={ArrowUp}
          label={sendLabel}
          variant="filled"
          disabled={!isDraftSendable(draft, maxLength)}
          onPress={handleSend}
        />
      </View>
      {attachOptions && (
        <AttachSheet
          isVisible={openSheet === 'attach'}
          onClose={closeSheet}
          currentCount={draft.files.length}
          onPick={addFiles}
          {...attachOptions}
        />
      )}
      {hasStickers && (
        <StickerSheet
          isVisible={openSheet === 'stickers'}
          onClose={closeSheet}
          onSelect={(gifUrl) => changeDraft({ gifUrl })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  composer: { gap: 6, paddingBottom: spacing.sm, paddingTop: 6 },
  error: { paddingHorizontal: spacing.lg },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  field: {
    alignItems: 'flex-end',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 23,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
  },
  input: {
    flex: 1,
    fontSize: 15,
    maxHeight: 132,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingBottom: 12,
    paddingLeft: 15,
    paddingTop: 12,
  },
  fullInput: { paddingRight: 15 },
}));
