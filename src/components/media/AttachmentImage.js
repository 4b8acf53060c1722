import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { fetchFileUrl } from '../../redux/api/attachmentsApi';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';

/** Fills its parent with the image of a local file, or with `urlField` of an attachment. Key it by the file. */
export function AttachmentImage({ attachment, urlField = 'url', contentFit = 'cover' }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  // The first URL stays in use when the prop is signed again, so the image does not reload.
  const [uri, setUri] = useState(attachment[urlField]);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (attachment.uri) {
      files.resolveUri(attachment.uri).then(setUri);
    }
  }, [attachment.uri, files]);

  async function refreshUrl() {
    const freshUri = attachment.uri ? uri : await dispatch(fetchFileUrl(attachment, urlField)).catch(() => uri);
    setUri(freshUri);
    setFailure(freshUri === uri ? { isOnline } : null);
  }

  // A change of connectivity retries the image.
  if (failure?.isOnline === isOnline) {
    return (
      <View accessible role="img" aria-label="Image unavailable" style={[StyleSheet.absoluteFill, styles.centered]}>
        <ImageOff size={22} color={colors.textSecondary} />
      </View>
    );
  }
  return uri ? (
    <Image
      testID="attachment-image"
      source={{ uri, cacheKey: attachment.uri ? undefined : `${attachment.id}.${urlField}` }}
      alt=""
      autoplay={!isMotionReduced}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      onError={refreshUrl}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
