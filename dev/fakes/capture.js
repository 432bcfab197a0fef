const PHOTO_BYTES_PER_QUALITY_POINT = 8000;

/** A camera, an encoder and a file system in memory. An image is a URI without pixels. */
export const createFakeCaptureServices = () => {
  const temporaryUris = new Set();
  const pagesByUserId = new Map();
  let imageCount = 0;

  const createImage = () => {
    imageCount += 1;
    const uri = `file:///temporary/${imageCount}.jpg`;
    temporaryUris.add(uri);
    return uri;
  };

  const getPages = userId => {
    if (!pagesByUserId.has(userId)) {
      pagesByUserId.set(userId, new Set());
    }
    return pagesByUserId.get(userId);
  };

  const getPageUri = async (userId, page) =>
    getPages(userId).has(page) ? `file:///pages/${userId}/${page}` : null;

  return {
    camera: {
      takePhoto: async () => [createImage()],
      pickPhotos: async () => [createImage()],
    },
    imageProcessor: {
      encodeJpeg: async (uri, { quality }) => ({
        uri: createImage(),
        byteCount: quality * PHOTO_BYTES_PER_QUALITY_POINT,
      }),
    },
    files: {
      savePage: async (userId, page, uri) => {
        temporaryUris.delete(uri);
        getPages(userId).add(page);
      },
      getPageUri,
      getPagePart: getPageUri,
      listPages: async userId => [...getPages(userId)],
      deletePage: async (userId, page) => getPages(userId).delete(page),
      deleteAccountFiles: async userId => pagesByUserId.delete(userId),
      deleteImage: async uri => temporaryUris.delete(uri),
      deleteOrphanedImages: async () => temporaryUris.clear(),
      /** For tests only. */
      countTemporaryImages: () => temporaryUris.size,
    },
  };
};
