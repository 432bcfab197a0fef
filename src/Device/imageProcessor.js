import ImageResizer from '@bam.tech/react-native-image-resizer';

const NO_ROTATION = 0;
const CACHE_DIRECTORY = null;
const KEEPS_METADATA = false;

export const imageProcessor = {
  /**
   * Writes an upright JPEG without metadata to a temporary file. Rejects if uri is not a readable image.
   *
   * @param {{maxEdge: number, quality: number}} options Pixels, and a JPEG quality from 0 to 100.
   * @returns {Promise<{uri: string, byteCount: number}>}
   */
  encodeJpeg: async (uri, { maxEdge, quality }) => {
    const image = await ImageResizer.createResizedImage(
      uri,
      maxEdge,
      maxEdge,
      'JPEG',
      quality,
      NO_ROTATION,
      CACHE_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: image.uri, byteCount: image.size };
  },
};
