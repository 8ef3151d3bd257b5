import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
import type { Worker as OcrWorker } from 'tesseract.js';

export interface DecodedImage {
  source: CanvasImageSource;
  width: number;
  height: number;
}

/** The platform calls that differ between Node and a browser. */
export interface ReaderHost {
  readBytes(uri: string): Promise<Uint8Array>;
  loadPdf(bytes: Uint8Array): Promise<{ loadingTask: PDFDocumentLoadingTask }>;
  /** Applies the EXIF orientation. */
  decodeImage(bytes: Uint8Array): Promise<DecodedImage>;
  createCanvas(width: number, height: number): Promise<HTMLCanvasElement>;
  /** Returns the URI of the new file. `jpegQuality` is from 0 to 1. */
  saveJpeg(canvas: HTMLCanvasElement, jpegQuality: number): Promise<string>;
  getOcrWorker(): Promise<OcrWorker>;
}
