import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/shared/services/pdfPrinter';

const US_LETTER_POINTS = { width: 612, height: 792 };

/** Adds no margins. iOS does not support `@page` margins, so a document must lay out its own. */
export const devicePdfPrinter: PdfPrinter = {
  printHtml: async (html) => (await printToFileAsync({ html, ...US_LETTER_POINTS })).uri,
};
