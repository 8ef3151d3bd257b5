import type { PdfPrinter } from '@/shared/services/pdfPrinter';
import { type TemporaryFileServices, writeTemporaryFile } from '@dev/lib/writeTemporaryFile';

import { printHtmlToPdf } from './chromium';

export function createNodePdfPrinter(services: TemporaryFileServices): PdfPrinter {
  return {
    printHtml: async (html) =>
      writeTemporaryFile(services, 'print.pdf', await printHtmlToPdf(html)),
  };
}
