import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const FAILURE_MESSAGE = "Couldn't open that file. Try again.";
const DENIAL_MESSAGES = {
  camera: "Foyer can't use your camera. Allow it in Settings.",
  library: "Foyer can't see your photos. Allow it in Settings.",
};

/**
 * Returns `pickFiles({ source, mediaType?, maxCount? })`, which resolves to the picked files, and the Banner props
 * of its last failure as `notice`. `source` is library, camera or documents.
 */
export function useFilePicker() {
  const { files, mediaPicker } = useServices();
  const [notice, setNotice] = useState(null);

  const launchers = {
    camera: mediaPicker.captureWithCamera,
    documents: async () => ({ files: await files.pickDocuments({ multiple: true }) }),
    library: mediaPicker.pickFromLibrary,
  };

  function buildNotice(errorCode, source) {
    if (errorCode === 'permission') {
      const action = { label: 'Open Settings', onPress: () => mediaPicker.openSettings() };
      return { tone: 'warning', message: DENIAL_MESSAGES[source], action };
    }
    return { message: errorCode === 'camera_unavailable' ? 'This device has no camera.' : FAILURE_MESSAGE };
  }

  async function pickFiles({ source, ...options }) {
    setNotice(null);
    const result = await launchers[source](options).catch(() => ({ files: [], errorCode: 'others' }));
    if (result.errorCode) {
      setNotice(buildNotice(result.errorCode, source));
    }
    return result.files;
  }

  return { pickFiles, notice, setNotice };
}
