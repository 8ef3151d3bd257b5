import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/shared/services/pdfPrinter';

const US_LETTER_POINTS = { width: 612, height: 792 };

// Android takes its margins from the document's `@page` rule, which iOS does not support.
const IOS_MARGIN_POINTS = { top: 54, right: 54, bottom: 54, left: 54 };

export const devicePdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const { uri } = await printToFileAsync({
      html,
      ...US_LETTER_POINTS,
      margins: IOS_MARGIN_POINTS,
    });
    return uri;
  },
};
