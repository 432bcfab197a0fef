import { createFakeDevice, createMemoryStore } from '../../dev/fakes';
import { capturePages } from './pageCapture';

let store;
let device;
let pages;

const capture = options =>
  capturePages({
    device,
    userId: 'ana',
    source: 'camera',
    maxCount: 10,
    onPage: async page => pages.push(page),
    ...options,
  });

const stubEncodedSizes = byteCounts => {
  const encodeJpeg = jest.spyOn(device.imageProcessor, 'encodeJpeg');
  byteCounts.forEach(byteCount =>
    encodeJpeg.mockResolvedValueOnce({ uri: 'file:///out.jpg', byteCount }),
  );
  return encodeJpeg;
};

const stubLibrary = uris =>
  jest.spyOn(device.camera, 'pickPhotos').mockResolvedValue(uris);

beforeEach(() => {
  store = createMemoryStore();
  device = createFakeDevice(store);
  pages = [];
});

test.each([
  [[480_000], { maxEdge: 2000, quality: 70 }],
  [[700_000, 520_000], { maxEdge: 2000, quality: 50 }],
  [[3_000_000, 2_400_000, 1_900_000], { maxEdge: 1600, quality: 50 }],
])('with encoded sizes %j, keeps %j', async (byteCounts, expectedEncoding) => {
  const encodeJpeg = stubEncodedSizes(byteCounts);
  await capture();
  expect(encodeJpeg.mock.lastCall[1]).toEqual(expectedEncoding);
  expect(await device.files.listPages('ana')).toEqual([pages[0]]);
});

test('rejects an image that stays over 2 MB', async () => {
  stubEncodedSizes([4_000_000, 3_000_000, 2_100_000]);
  await expect(capture()).rejects.toMatchObject({ code: 'image_unreadable' });
});

test('deletes the original and every intermediate image', async () => {
  await capture();
  expect(device.files.countTemporaryImages()).toBe(0);
});

test('deletes a copy that the picker made and did not return', async () => {
  await device.camera.pickPhotos();
  stubLibrary(await device.camera.pickPhotos());
  await capture({ source: 'library' });
  expect(device.files.countTemporaryImages()).toBe(0);
});

test('does not open the camera for an 11th page', async () => {
  const takePhoto = jest.spyOn(device.camera, 'takePhoto');
  await expect(capture({ maxCount: 0 })).rejects.toMatchObject({
    code: 'page_limit',
  });
  expect(takePhoto).not.toHaveBeenCalled();
});

test('keeps the pages that fit when a picker ignores maxCount', async () => {
  stubLibrary(['a', 'b', 'c']);
  await expect(
    capture({ source: 'library', maxCount: 2 }),
  ).rejects.toMatchObject({ code: 'page_limit' });
  expect(pages).toHaveLength(2);
});

test('keeps the other pages when one image is unreadable', async () => {
  stubLibrary(['a', 'b', 'c']);
  jest
    .spyOn(device.imageProcessor, 'encodeJpeg')
    .mockRejectedValueOnce(new Error('decode failed'));
  await expect(capture({ source: 'library' })).rejects.toMatchObject({
    code: 'image_unreadable',
  });
  expect(pages).toHaveLength(2);
});

test('rejects when the camera permission is denied', async () => {
  store.setItem('fake.permission.camera', 'denied');
  await expect(capture()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('reports a page that cannot be stored', async () => {
  jest.spyOn(device.files, 'savePage').mockRejectedValue(new Error('ENOSPC'));
  await expect(capture()).rejects.toMatchObject({ code: 'storage_failed' });
});
