export interface PdfPrinter {
  /** Prints `html` on US Letter pages and returns the URI of a temporary PDF file. */
  printHtml(html: string): Promise<string>;
}
