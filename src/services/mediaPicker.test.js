import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { CAMERA: 'android.permission.CAMERA' }, IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));

const pickPhotos = () => mediaPicker.pickFromLibrary({ mediaType: 'mixed', maxCount: 4 });

afterEach(() => jest.clearAllMocks());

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

test("opens the camera once the platform's permission is granted", async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });

  await mediaPicker.captureWithCamera({ mediaType: 'photo' });

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(launchCamera).toHaveBeenCalledTimes(1);
});

test.each([
  ['denied', 'permission'],
  ['blocked', 'permission'],
  ['unavailable', 'camera_unavailable'],
])('reports a camera that is %s as the error code %s, without opening it', async (status, errorCode) => {
  request.mockResolvedValue(status);

  const result = await mediaPicker.captureWithCamera({ mediaType: 'photo' });

  expect(result).toEqual({ files: [], errorCode });
  expect(launchCamera).not.toHaveBeenCalled();
});
