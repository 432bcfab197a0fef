export const browserDocumentServices = { files: {} };
