import { NativeModules } from 'react-native';

// The library's JavaScript runs unmocked, so these are the arguments that its native module receives.
const createResizedImage = jest.fn();
NativeModules.ImageResizer = { createResizedImage };
const { imageProcessor } = require('./imageProcessor');

const encodePhoto = () =>
  imageProcessor.encodeJpeg('file:///heic.jpg', { maxEdge: 2000, quality: 70 });

test('asks for a JPEG that is only scaled down and has no metadata', async () => {
  createResizedImage.mockResolvedValue({});
  await encodePhoto();
  const [, width, height, format, , , onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.lastCall;
  expect({ width, height, format, onlyScaleDown, keepMeta }).toEqual({
    width: 2000,
    height: 2000,
    format: 'JPEG',
    onlyScaleDown: true,
    keepMeta: false,
  });
});

test('resolves to the URI and the size of the output', async () => {
  createResizedImage.mockResolvedValue({ uri: 'file:///a.jpg', size: 480_000 });
  expect(await encodePhoto()).toEqual({
    uri: 'file:///a.jpg',
    byteCount: 480_000,
  });
});

test('rejects an unreadable image', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source'));
  await expect(encodePhoto()).rejects.toThrow('Unable to load source');
});
