import { StyleSheet, View } from 'react-native';
import { AttachmentImage } from './AttachmentImage';
import { AudioPlayer } from './AudioPlayer';
import { DocumentRow, UnavailableFileRow } from './FileRow';
import { MediaGrid } from './MediaGrid';
import { STICKER_SIZE } from './StickerImage';
import { getFileKey } from './gridLayout';

const GRID_KINDS = ['image', 'video'];

function ReceivedSticker({ attachment }) {
  return (
    <View accessible role="img" aria-label="Sticker" style={styles.sticker}>
      <AttachmentImage attachment={attachment} contentFit="contain" />
    </View>
  );
}

const ROW_COMPONENTS = { audio: AudioPlayer, document: DocumentRow, sticker: ReceivedSticker };

const isAvailable = (attachment) => Boolean(attachment.uri ?? attachment.url);

/** The files of a message: attachments, or local files that wait for upload. `isOutbound` means an accent background. */
export function AttachmentList({ attachments, isOutbound = false, onLongPress }) {
  const gridItems = attachments.filter((attachment) => isAvailable(attachment) && GRID_KINDS.includes(attachment.kind));
  const rowItems = attachments.filter((attachment) => !gridItems.includes(attachment));
  return (
    <>
      {gridItems.length > 0 && <MediaGrid key={getFileKey(gridItems[0])} items={gridItems} onLongPress={onLongPress} />}
      {rowItems.map((attachment) => {
        const Row = isAvailable(attachment) ? ROW_COMPONENTS[attachment.kind] : UnavailableFileRow;
        return (
          <Row key={getFileKey(attachment)} attachment={attachment} isOnAccent={isOutbound} onLongPress={onLongPress} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ sticker: { height: STICKER_SIZE, width: STICKER_SIZE } });
