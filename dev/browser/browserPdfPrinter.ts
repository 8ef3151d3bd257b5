import type { PdfPrinter } from '@/shared/services/pdfPrinter';

import { createBlobUri } from './blobDirectory';

/** Prints through the endpoint in dev/node/printEndpoint.js. */
export const browserPdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const response = await fetch('/print', { method: 'POST', body: html });
    if (!response.ok) {
      throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
    }
    return createBlobUri(await response.blob(), 'print.pdf');
  },
};
