// These modules need ES module imports, worker threads and Node's own globals, which the React
// Native environment of Jest lacks.
export { createNodeDocumentReader } from '@dev/documentReader/nodeDocumentReader';
export { printHtmlToPdf } from '@dev/node/chromium';
export { DocumentReaderError } from '@/shared/services/documentReader';
