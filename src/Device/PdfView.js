export const PdfView = null;
