import { drawSamplePage } from './samplePage';

const pageUris = new Map();
let photoCount = 0;

const readBlob = async uri => (await fetch(uri)).blob();

// Cache Storage stands in for the phone's disk, because it holds Blobs across a reload.
const getCacheName = userId => `pages.${userId}`;
const openPages = userId => caches.open(getCacheName(userId));

const readPage = async (userId, page) =>
  (await (await openPages(userId)).match(`/${page}`))?.blob() ?? null;

const pickPhotos = maxCount =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
      onchange: () => resolve([...input.files].map(URL.createObjectURL)),
      oncancel: () => resolve([]),
    });
    input.click();
  });

const encodeJpeg = async (uri, { maxEdge, quality }) => {
  const image = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return { uri: URL.createObjectURL(blob), byteCount: blob.size };
};

export const browserCaptureServices = {
  camera: {
    takePhoto: async () => {
      photoCount += 1;
      return [URL.createObjectURL(await drawSamplePage(photoCount))];
    },
    pickPhotos,
  },
  imageProcessor: { encodeJpeg },
  files: {
    savePage: async (userId, page, uri) => {
      const pages = await openPages(userId);
      await pages.put(`/${page}`, new Response(await readBlob(uri)));
      pageUris.set(page, uri);
    },
    getPageUri: async (userId, page) => {
      const blob = await readPage(userId, page);
      if (blob && !pageUris.has(page)) {
        pageUris.set(page, URL.createObjectURL(blob));
      }
      return blob && pageUris.get(page);
    },
    getPagePart: async (userId, page) => {
      const blob = await readPage(userId, page);
      return blob && new File([await blob.arrayBuffer()], page, blob);
    },
    listPages: async userId =>
      (await (await openPages(userId)).keys()).map(request =>
        new URL(request.url).pathname.slice(1),
      ),
    deletePage: async (userId, page) =>
      (await openPages(userId)).delete(`/${page}`),
    deleteAccountFiles: userId => caches.delete(getCacheName(userId)),
    deleteImage: async uri => URL.revokeObjectURL(uri),
    // An object URL ends with its document, so none is orphaned.
    deleteOrphanedImages: async () => {},
  },
};
