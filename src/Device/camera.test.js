import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { camera } from './camera';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('takes a photo without saving it to the library', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  expect(await camera.takePhoto()).toEqual(['file:///a.jpg']);
  expect(launchCamera.mock.lastCall[0].saveToPhotos).toBe(false);
});

test('resolves to no URIs when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await camera.takePhoto()).toEqual([]);
});

test.each([
  ['camera_unavailable', 'camera_unavailable'],
  ['permission', 'camera_denied'],
  ['others', 'camera_failed'],
])('maps the camera error %s to %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(camera.takePhoto()).rejects.toMatchObject({ code });
});

test('limits the library selection to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });
  await camera.pickPhotos(7);
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(7);
});

test('maps a library error to library_failed', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(camera.pickPhotos(1)).rejects.toMatchObject({
    code: 'library_failed',
  });
});
