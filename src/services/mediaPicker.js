import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { createLocalFile } from '../utils/files';

// The quality and size options stay unset, because with them Android turns a GIF into a still JPEG.
// 'compatible' makes iOS export H.264 instead of HEVC.
const EXPORT_OPTIONS = { assetRepresentationMode: 'compatible', formatAsMp4: true };

/**
 * @typedef {object} PickResult
 * @property {import('../utils/files').LocalFile[]} files
 * @property {'permission' | 'camera_unavailable' | 'others'} [errorCode]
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

/** `mediaType` is photo or video. */
async function captureWithCamera({ mediaType }) {
  // The picker does not check this permission: on iOS it opens a dark viewfinder when access is denied.
  const status = await request(Platform.select({ android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA }));
  if (status !== RESULTS.GRANTED) {
    return { files: [], errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission' };
  }
  // At high quality, a few seconds of video exceed the size limit.
  const videoQuality = Platform.OS === 'ios' ? 'medium' : 'low';
  return convertResponse(await launchCamera({ ...EXPORT_OPTIONS, mediaType, videoQuality }));
}

export const mediaPicker = { captureWithCamera, openSettings: () => Linking.openSettings(), pickFromLibrary };
