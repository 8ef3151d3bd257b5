import type { PDFDocumentProxy } from 'pdfjs-dist';

import {
  type DocumentReader,
  DocumentReaderError,
  type RenderedImage,
} from '@/shared/services/documentReader';

import { recognizeLines } from './ocr/recognizeLines';
import { readPdfPageText } from './pdfPageText';
import type { ReaderHost } from './readerHost';

const PAGE_JPEG_QUALITY = 0.9;

function createReaderError(uri: string, cause: unknown): DocumentReaderError {
  return cause instanceof Error && cause.name === 'PasswordException'
    ? new DocumentReaderError('locked', `uri (${uri}) requires a password`, { cause })
    : new DocumentReaderError('damaged', `uri (${uri}) cannot be decoded`, { cause });
}

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`canvas (${canvas.width}x${canvas.height}) has no 2D context`);
  }
  return context;
}

/** The stand-in for the phone's reader, on pdf.js and Tesseract. */
export function createDocumentReader(host: ReaderHost): DocumentReader {
  async function readPdf<Result>(uri: string, read: (pdf: PDFDocumentProxy) => Promise<Result>) {
    const bytes = await host.readBytes(uri).catch((cause: unknown) => {
      throw createReaderError(uri, cause);
    });
    const { loadingTask } = await host.loadPdf(bytes);
    try {
      return await read(await loadingTask.promise);
    } catch (cause) {
      throw createReaderError(uri, cause);
    } finally {
      await loadingTask.destroy();
    }
  }

  async function drawImage(uri: string, longEdgePx: number) {
    const image = await host
      .readBytes(uri)
      .then(host.decodeImage)
      .catch((cause: unknown) => {
        throw createReaderError(uri, cause);
      });
    const scale = Math.min(1, longEdgePx / Math.max(image.width, image.height));
    const canvas = await createScaledCanvas(image, scale);
    const context = getContext(canvas);
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image.source, 0, 0, canvas.width, canvas.height);
    return canvas;
  }

  const createScaledCanvas = (size: { width: number; height: number }, scale: number) =>
    host.createCanvas(
      Math.max(1, Math.round(size.width * scale)),
      Math.max(1, Math.round(size.height * scale)),
    );

  const saveImage = async (canvas: HTMLCanvasElement, quality: number): Promise<RenderedImage> => ({
    uri: await host.saveJpeg(canvas, quality),
    width: canvas.width,
    height: canvas.height,
  });

  return {
    getPageCount: (pdfUri) => readPdf(pdfUri, async (pdf) => pdf.numPages),

    readPageLines: (pdfUri, pageIndex) =>
      readPdf(pdfUri, async (pdf) => readPdfPageText(await pdf.getPage(pageIndex + 1))),

    renderPage: (pdfUri, pageIndex, longEdgePx) =>
      readPdf(pdfUri, async (pdf) => {
        const page = await pdf.getPage(pageIndex + 1);
        const size = page.getViewport({ scale: 1 });
        const scale = longEdgePx / Math.max(size.width, size.height);
        const canvas = await createScaledCanvas(size, scale);
        // The print intent does not wait for animation frames, which a hidden tab suspends.
        await page.render({ canvas, viewport: page.getViewport({ scale }), intent: 'print' })
          .promise;
        return saveImage(canvas, PAGE_JPEG_QUALITY);
      }),

    renderPhoto: async (photoUri, longEdgePx, jpegQuality) =>
      saveImage(await drawImage(photoUri, longEdgePx), jpegQuality),

    async recognizeText(imageUri) {
      const canvas = await drawImage(imageUri, Infinity);
      const pixels = getContext(canvas).getImageData(0, 0, canvas.width, canvas.height);
      return recognizeLines(await host.getOcrWorker(), pixels);
    },
  };
}
