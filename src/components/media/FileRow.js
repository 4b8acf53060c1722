import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { hues } from '../../theme/tokens';
import { formatFileSize, formatFileType } from '../../utils/files';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { useToast } from '../Toast';
import { Touchable } from '../Touchable';
import { useShareAttachment } from './useShareAttachment';

const KIND_NAMES = { audio: 'Voice message', image: 'Photo', sticker: 'Sticker', video: 'Video' };
const STATUS_DESCRIPTIONS = { failed: "Couldn't be downloaded", pending: 'Downloading…' };
const TILE_SIZE = 40;

function FileSummary({ icon, hue, title, description, isBusy, isOnAccent }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {isBusy ? (
        <ActivityIndicator color={isOnAccent ? colors.onAccent : colors.accentText} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} hue={hue} size={TILE_SIZE} />
      )}
      <View style={styles.text}>
        <Text weight={600} color={isOnAccent ? 'onAccent' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color={isOnAccent ? 'onAccent' : 'textSecondary'}>
          {description}
        </Text>
      </View>
    </View>
  );
}

/** A document, which opens in the system's share sheet. */
export function DocumentRow({ attachment, isOnAccent, onLongPress }) {
  const showToast = useToast();
  const { shareAttachment, isSharing } = useShareAttachment((message) => showToast({ tone: 'danger', message }));
  return (
    <Touchable
      aria-label={`Open ${attachment.name}`}
      aria-busy={isSharing}
      onPress={isSharing ? undefined : () => shareAttachment(attachment)}
      onLongPress={onLongPress}
    >
      <FileSummary
        icon={FileText}
        title={attachment.name}
        description={`${formatFileType(attachment.name)} · ${formatFileSize(attachment.sizeBytes)}`}
        isBusy={isSharing}
        isOnAccent={isOnAccent}
      />
    </Touchable>
  );
}

/** An inbound file that the server has not, or not yet, downloaded from its platform. */
export function UnavailableFileRow({ attachment, isOnAccent }) {
  return (
    <FileSummary
      icon={FileX}
      hue={hues.coral}
      title={KIND_NAMES[attachment.kind] ?? attachment.name}
      description={STATUS_DESCRIPTIONS[attachment.status]}
      isBusy={attachment.status === 'pending'}
      isOnAccent={isOnAccent}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: 10, padding: spacing.sm, paddingRight: spacing.md },
  spinner: { height: TILE_SIZE, width: TILE_SIZE },
  text: { flexShrink: 1 },
}));
