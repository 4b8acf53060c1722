import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchLocalCopy } from '../../redux/api/attachmentsApi';
import { getErrorMessage } from '../../utils/errorMessages';
import { useToast } from '../Toast';
import { AudioControls } from './AudioControls';

const STATUS_INTERVAL_MS = 200;

/** Unloads the recording that was started last, so that only one plays. */
let stopActiveRecording = null;

function LoadedRecording({ uri, durationMs, onEnd, ...props }) {
  const showToast = useToast();
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);
  const knownDurationMs = durationMs ?? duration * 1000;
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    stopActiveRecording?.();
    const stopRecording = () => handleEnd();
    stopActiveRecording = stopRecording;
    player.play();
    return () => {
      if (stopActiveRecording === stopRecording) {
        stopActiveRecording = null;
      }
    };
  }, [player]);

  useEffect(() => {
    if (error) {
      showToast({ tone: 'danger', message: "This recording can't be played on this phone." });
    }
    if (error || didJustFinish) {
      handleEnd();
    }
  }, [didJustFinish, error, showToast]);

  return (
    <AudioControls
      {...props}
      isPlaying={playing}
      positionMs={currentTime * 1000}
      durationMs={knownDurationMs}
      onToggle={() => (playing ? player.pause() : player.play())}
      onSeek={(positionMs) => player.seekTo(Math.min(Math.max(positionMs, 0), knownDurationMs) / 1000)}
    />
  );
}

/** A voice note or other recording. It downloads the file and creates a native player only when it is played. */
export function AudioPlayer({ attachment, ...props }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [uri, setUri] = useState(null);
  const [isLoading, setIsLoading] = useState(false);

  async function loadRecording() {
    setIsLoading(true);
    try {
      await setAudioModeAsync({ playsInSilentMode: true });
      setUri(await dispatch(fetchLocalCopy(attachment, attachment.playbackUrl ? 'playbackUrl' : 'url')));
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
    setIsLoading(false);
  }

  return uri ? (
    <LoadedRecording {...props} uri={uri} durationMs={attachment.durationMs} onEnd={() => setUri(null)} />
  ) : (
    <AudioControls {...props} isLoading={isLoading} durationMs={attachment.durationMs} onToggle={loadRecording} />
  );
}
