import { createDeviceError } from '../Utils/deviceErrors';
import { createId } from '../Utils/ids';

export const MAX_PAGE_COUNT = 10;

const TARGET_PAGE_BYTES = 550_000;
const MAX_PAGE_BYTES = 2_000_000;
// Tried in order. Below the last, small print would be hard to read.
const ENCODINGS = [
  { maxEdge: 2000, quality: 70 },
  { maxEdge: 2000, quality: 50 },
  { maxEdge: 1600, quality: 50 },
];

const compressImage = async ({ imageProcessor, files }, sourceUri) => {
  for (const encoding of ENCODINGS) {
    const image = await imageProcessor.encodeJpeg(sourceUri, encoding);
    const maxBytes =
      encoding === ENCODINGS.at(-1) ? MAX_PAGE_BYTES : TARGET_PAGE_BYTES;
    if (image.byteCount <= maxBytes) {
      return image.uri;
    }
    await files.deleteImage(image.uri);
  }
  throw new Error(`compress image: size exceeds ${MAX_PAGE_BYTES} bytes`);
};

const createPage = async (device, userId, sourceUri) => {
  const uri = await compressImage(device, sourceUri).catch(error => {
    throw createDeviceError('image_unreadable', error);
  });
  const page = `${createId()}.jpg`;
  await device.files.savePage(userId, page, uri).catch(error => {
    throw createDeviceError('storage_failed', error);
  });
  return page;
};

const acquireImages = async ({ camera, permissions }, source, maxCount) => {
  if (source === 'library') {
    return camera.pickPhotos(maxCount);
  }
  // On iOS the picker never checks the permission, and shows a black screen without it.
  if (!(await permissions.request('camera'))) {
    throw createDeviceError('camera_denied');
  }
  return camera.takePhoto();
};

/**
 * Takes or picks up to maxCount photos, and awaits onPage for each as it becomes a stored page.
 * It keeps every usable photo before it rejects with `image_unreadable`, `storage_failed` or `page_limit`.
 *
 * @param {object} options
 * @param {'camera' | 'library'} options.source
 * @param {(page: string) => Promise<void>} options.onPage
 */
export const capturePages = async ({
  device,
  userId,
  source,
  maxCount,
  onPage,
}) => {
  if (maxCount < 1) {
    throw createDeviceError('page_limit');
  }
  const uris = await acquireImages(device, source, maxCount);
  const errors = [];
  let pageCount = 0;
  for (const uri of uris) {
    try {
      if (pageCount === maxCount) {
        throw createDeviceError('page_limit');
      }
      await onPage(await createPage(device, userId, uri));
      pageCount += 1;
    } catch (error) {
      errors.push(error);
    }
  }
  // The originals hold GPS tags. The next launch repeats a failed deletion.
  await Promise.allSettled(uris.map(device.files.deleteImage));
  await Promise.allSettled([device.files.deleteOrphanedImages()]);
  if (errors.length > 0) {
    throw errors[0];
  }
};
