import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createLocalFile } from '../utils/files';

// The quality and size options stay unset, because with them Android turns a GIF into a still JPEG.
// 'compatible' makes iOS export H.264 instead of HEVC.
const EXPORT_OPTIONS = { assetRepresentationMode: 'compatible', formatAsMp4: true };

/**
 * @typedef {object} PickResult
 * @property {import('../utils/files').LocalFile[]} files
 * @property {'permission' | 'camera_unavailable' | 'others'} [errorCode]
 * @property {boolean} [isPossiblyDenied]
 */

/** @returns {PickResult} */
function convertResponse({ assets = [], errorCode }) {
  const files = assets
    .filter(({ uri }) => uri)
    .map(({ uri, fileName, type, fileSize }) =>
      createLocalFile({ uri, name: fileName, mime: type, sizeBytes: fileSize }),
    );
  // iOS reports a failed export as an asset without a URI.
  return { files, errorCode: files.length < assets.length ? 'others' : errorCode };
}

/** `mediaType` is photo or mixed. */
async function pickFromLibrary({ mediaType, maxCount }) {
  // includeExtra is the option with which the library asks for photo access. Android's photo picker needs none.
  const includeExtra = Platform.OS === 'ios';
  return convertResponse(
    await launchImageLibrary({ ...EXPORT_OPTIONS, mediaType, selectionLimit: maxCount, includeExtra }),
  );
}

/** `mediaType` is photo or video. iOS asks for camera access itself. */
async function captureWithCamera({ mediaType }) {
  if (Platform.OS === 'android') {
    const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
    if (status !== PermissionsAndroid.RESULTS.GRANTED) {
      return { files: [], errorCode: 'permission' };
    }
  }
  // At high quality, a few seconds of video exceed the size limit.
  const videoQuality = Platform.OS === 'ios' ? 'medium' : 'low';
  const response = await launchCamera({ ...EXPORT_OPTIONS, mediaType, videoQuality });
  // On iOS a denied camera shows a dark viewfinder, and the library reports only that the user left it.
  return { ...convertResponse(response), isPossiblyDenied: Platform.OS === 'ios' && Boolean(response.didCancel) };
}

export const mediaPicker = { captureWithCamera, openSettings: () => Linking.openSettings(), pickFromLibrary };
