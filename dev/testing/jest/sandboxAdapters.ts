import { DocumentReaderError } from '@/shared/services/documentReader';
import type { NodeDocumentReader } from '@dev/documentReader/nodeDocumentReader';

// Jest replaces `require('node:module')`, but not `process.getBuiltinModule`.
const hostModules: typeof import('./hostModules') = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)(process.env.JEST_HOST_BUNDLE_PATH ?? '');

/** The host has its own copy of the error class, for which `instanceof` fails in the sandbox. */
function rethrowInSandbox(error: unknown): never {
  throw error instanceof hostModules.DocumentReaderError
    ? new DocumentReaderError(error.reason, error.message, { cause: error })
    : error;
}

export function createNodeDocumentReader(outputDirectory?: string): NodeDocumentReader {
  const reader = hostModules.createNodeDocumentReader(outputDirectory);

  return {
    close: reader.close,
    getPageCount: (...parameters) => reader.getPageCount(...parameters).catch(rethrowInSandbox),
    readPageLines: (...parameters) => reader.readPageLines(...parameters).catch(rethrowInSandbox),
    renderPage: (...parameters) => reader.renderPage(...parameters).catch(rethrowInSandbox),
    renderPhoto: (...parameters) => reader.renderPhoto(...parameters).catch(rethrowInSandbox),
    recognizeText: (...parameters) => reader.recognizeText(...parameters).catch(rethrowInSandbox),
  };
}

export const { printHtmlToPdf } = hostModules;
