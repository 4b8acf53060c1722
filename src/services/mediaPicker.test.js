import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const pickPhotos = () => mediaPicker.pickFromLibrary({ mediaType: 'mixed', maxCount: 4 });

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('converts assets to local files', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 12 }],
  });

  const { files } = await pickPhotos();

  expect(files).toEqual([{ uri: 'file:///a.jpg', name: 'a.jpg', mime: 'image/jpg', sizeBytes: 12, kind: 'image' }]);
});

test('asks for compatible MP4 video and for no recompression', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickPhotos();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    assetRepresentationMode: 'compatible',
    formatAsMp4: true,
    includeExtra: Platform.OS === 'ios',
    mediaType: 'mixed',
    selectionLimit: 4,
  });
});

test.each([
  [{ didCancel: true }, undefined],
  [{ errorCode: 'permission' }, 'permission'],
  [{ assets: [{}] }, 'others'],
])('reports %j as no files and the error code %s', async (response, errorCode) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickPhotos()).toEqual({ files: [], errorCode });
});

test('does not open the Android camera without permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

  const result = await mediaPicker.captureWithCamera({ mediaType: 'photo' });

  expect(result.errorCode).toBe('permission');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('treats a cancelled iOS camera as a possible denial', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchCamera.mockResolvedValueOnce({ didCancel: true });

  const result = await mediaPicker.captureWithCamera({ mediaType: 'photo' });

  expect(result).toEqual({ files: [], isPossiblyDenied: true });
});
