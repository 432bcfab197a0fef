// An APP1 segment with Orientation 6 (rotate 90 degrees clockwise) and a GPS directory with GPSLatitudeRef N.
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000', // Marker, length, "Exif".
    '4d4d002a 00000008 0002', // Big-endian TIFF header; 2 entries.
    '0112 0003 00000001 00060000', // Orientation.
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory.
    '0001 0001 0002 00000002 4e000000 00000000', // The GPS directory.
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Returns an image whose left half is black and whose right half is white, encoded as mimeType. */
export const drawImage = async (page, { width, height, mimeType }) => {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: options.width, height: options.height });
      const context = canvas.getContext('2d');
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = 'white';
      context.fillRect(canvas.width / 2, 0, canvas.width, canvas.height);
      return canvas.toDataURL(options.mimeType);
    },
    { width, height, mimeType },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

export const addExifRotationAndGps = jpeg =>
  Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);

/** Returns the size of an image, and whether its top right corner is dark. */
export const inspectImage = (page, buffer) =>
  page.evaluate(async base64 => {
    const response = await fetch(`data:;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const [red] = context.getImageData(width - 1, 0, 1, 1).data;
    return { width, height, isTopRightDark: red < 128 };
  }, buffer.toString('base64'));
