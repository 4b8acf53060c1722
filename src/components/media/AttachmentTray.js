import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { formatFileSize } from '../../utils/files';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { MediaThumbnail } from './MediaThumbnail';
import { RemoveButton } from './RemoveButton';
import { StickerImage } from './StickerImage';

const PREVIEW_SIZE = 64;
const FILE_ICONS = { audio: Music, document: FileText };

function FilePreview({ file }) {
  const styles = useStyles();
  if (!FILE_ICONS[file.kind]) {
    return (
      <View style={styles.preview}>
        <MediaThumbnail attachment={file} />
      </View>
    );
  }
  return (
    <View style={[styles.preview, styles.document]}>
      <IconTile icon={FILE_ICONS[file.kind]} />
      <View style={styles.documentText}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {file.name}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
    </View>
  );
}

/** The local `files` and the sticker (`gifUrl`) of a draft. `onRemove` receives a file. */
export function AttachmentTray({ files, gifUrl, onRemove, onRemoveSticker }) {
  const styles = useStyles();
  if (files.length === 0 && !gifUrl) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.items}
    >
      {gifUrl ? (
        <View style={styles.item}>
          <StickerImage url={gifUrl} size={PREVIEW_SIZE} />
          <RemoveButton label="Remove sticker" onPress={onRemoveSticker} />
        </View>
      ) : null}
      {files.map((file) => (
        <View key={file.uri} style={styles.item}>
          <FilePreview file={file} />
          <RemoveButton label={`Remove ${file.name}`} onPress={() => onRemove(file)} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  tray: { flexGrow: 0 },
  items: { gap: 2, paddingHorizontal: spacing.lg },
  item: { paddingRight: spacing.sm, paddingTop: spacing.sm },
  preview: {
    borderColor: colors.border,
    borderRadius: 14,
    borderWidth: 1,
    height: PREVIEW_SIZE,
    minWidth: PREVIEW_SIZE,
    overflow: 'hidden',
  },
  document: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  documentText: { maxWidth: 120 },
}));
