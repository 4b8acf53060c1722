import { StyleSheet, View } from 'react-native';
import { AttachmentList } from '../media/AttachmentList';
import { StickerImage } from '../media/StickerImage';
import { BUBBLE_TEXT_COLORS } from './Bubble';
import { MessageText } from './MessageText';

/** The attachments, sticker and text of a message inside a Bubble of `tone`. Mentions of `members` are bold. */
export function MessageBody({ message: { attachments, gifUrl, body }, tone, members, onLongPress }) {
  return (
    <>
      {attachments.length > 0 && (
        <AttachmentList attachments={attachments} isOutbound={tone === 'outbound'} onLongPress={onLongPress} />
      )}
      {gifUrl ? (
        <View style={styles.sticker}>
          <StickerImage url={gifUrl} />
        </View>
      ) : null}
      {body ? (
        <MessageText
          text={body}
          members={members}
          onLongPress={onLongPress}
          color={BUBBLE_TEXT_COLORS[tone]}
          style={styles.text}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  sticker: { alignItems: 'center', padding: 4 },
  text: { paddingHorizontal: 11, paddingVertical: 7 },
});
