import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { fetchFileUrl } from '../../redux/api/attachmentsApi';
import { palettes } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

function StreamingVideo({ uri, onError }) {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError("This video can't be played here. Share it to open it in another app.");
    }
  });
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

/** Plays a video with the system's controls. `onError` receives a message. */
export function VideoPlayer({ attachment, onError }) {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);

  const loadSource = useEffectEvent(() =>
    dispatch(fetchFileUrl(attachment)).then(
      (uri) => setSource({ uri }),
      (error) => {
        setSource({ uri: null });
        onError(getErrorMessage(error));
      },
    ),
  );
  useEffect(() => {
    loadSource();
  }, []);

  if (!source) {
    return <ActivityIndicator aria-label="Loading video" color={palettes.dark.text} />;
  }
  return source.uri ? <StreamingVideo uri={source.uri} onError={onError} /> : null;
}

const styles = StyleSheet.create({ video: { height: '100%', width: '100%' } });
