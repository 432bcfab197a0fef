export const createFakeDocumentServices = () => ({
  files: {},
  share: {},
  PdfView: null,
});
