import { createMemoryDocumentServices } from '../fakes/documents';
import { BrowserPdfView } from './BrowserPdfView';

export const browserDocumentServices = {
  ...createMemoryDocumentServices(URL),
  PdfView: BrowserPdfView,
};
