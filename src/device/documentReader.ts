import { type DocumentReader, DocumentReaderError } from '@/shared/services/documentReader';
import type { DocumentReaderModule } from '@modules/document-reader/types';

import { convertPdfPage, convertRecognizedImage } from './pageText';

const PAGE_JPEG_QUALITY = 0.9;

const REASONS_BY_CODE = new Map<unknown, DocumentReaderError['reason']>([
  ['ERR_DOCUMENT_DAMAGED', 'damaged'],
  ['ERR_DOCUMENT_LOCKED', 'locked'],
]);

/** Any other failure, such as a full disk, says nothing about the file and keeps its own type. */
function throwReaderError(error: Error & { code?: string }): never {
  const reason = REASONS_BY_CODE.get(error.code);
  throw reason ? new DocumentReaderError(reason, error.message, { cause: error }) : error;
}

export function createDeviceDocumentReader(reader: DocumentReaderModule): DocumentReader {
  return {
    getPageCount: (pdfUri) => reader.getPageCount(pdfUri).catch(throwReaderError),
    readPageLines: (pdfUri, pageIndex) =>
      reader.readPage(pdfUri, pageIndex).then(convertPdfPage, throwReaderError),
    renderPage: (pdfUri, pageIndex, longEdgePx) =>
      reader.renderPage(pdfUri, pageIndex, longEdgePx, PAGE_JPEG_QUALITY).catch(throwReaderError),
    renderPhoto: (photoUri, longEdgePx, jpegQuality) =>
      reader.renderPhoto(photoUri, longEdgePx, jpegQuality).catch(throwReaderError),
    recognizeText: (imageUri) =>
      reader.recognizeText(imageUri).then(convertRecognizedImage, throwReaderError),
  };
}
