export const browserCaptureServices = { files: {} };
