export const createFakeCaptureServices = () => ({
  camera: {},
  imageProcessor: {},
  files: {},
});
