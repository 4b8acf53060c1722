import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { palettes } from '../../theme/tokens';
import { formatPlaybackTime } from '../../utils/files';
import { Text } from '../Text';
import { AttachmentImage } from './AttachmentImage';

/** Fills its parent with a preview of an image or video. A video has no picture until it is uploaded. */
export function MediaThumbnail({ attachment }) {
  const styles = useStyles();
  const isVideo = attachment.kind === 'video';
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {(!isVideo || Boolean(attachment.thumbnailUrl)) && (
        <AttachmentImage attachment={attachment} urlField={attachment.thumbnailUrl ? 'thumbnailUrl' : 'url'} />
      )}
      {isVideo && (
        <View style={styles.badge}>
          <Play size={16} color={palettes.dark.text} fill={palettes.dark.text} />
          {attachment.durationMs ? (
            <Text variant="caption" weight={600} color="onBrand">
              {formatPlaybackTime(attachment.durationMs)}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { alignItems: 'center', backgroundColor: colors.border, justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    backgroundColor: palettes.dark.backdrop,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 5,
    padding: 10,
  },
}));
