import type { Worker as OcrWorker } from 'tesseract.js';

import type { DocumentReader } from '@/shared/services/documentReader';

import { createDocumentReader } from './createDocumentReader';

const VENDOR_PATH = '/vendor';

async function loadPdfLibrary() {
  const moduleUrl = `${VENDOR_PATH}/pdf.min.mjs`;
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = `${VENDOR_PATH}/pdf.worker.min.mjs`;
  return { pdfjs, worker: new pdfjs.PDFWorker() };
}

async function createOcrWorker(): Promise<OcrWorker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${VENDOR_PATH}/worker.min.js`,
    corePath: `${VENDOR_PATH}/tesseract-core-simd-lstm.wasm.js`,
    langPath: VENDOR_PATH,
    cacheMethod: 'none',
  });
}

function encodeJpeg(canvas: HTMLCanvasElement, jpegQuality: number): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const error = new Error(`canvas (${canvas.width}x${canvas.height}) cannot be encoded`);
    canvas.toBlob((blob) => (blob ? resolve(blob) : reject(error)), 'image/jpeg', jpegQuality);
  });
}

/** URIs are `blob:` or `http:` URLs. Rendered images are `blob:` URLs. */
export function createBrowserDocumentReader(): DocumentReader {
  let pdfLibrary: ReturnType<typeof loadPdfLibrary> | undefined;
  let ocrWorker: Promise<OcrWorker> | undefined;

  return createDocumentReader({
    getOcrWorker: () => (ocrWorker ??= createOcrWorker()),
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    saveJpeg: async (canvas, quality) => URL.createObjectURL(await encodeJpeg(canvas, quality)),
    createCanvas: async (width, height) =>
      Object.assign(document.createElement('canvas'), { width, height }),
    async decodeImage(bytes) {
      const source = await createImageBitmap(new Blob([bytes as BlobPart]));
      return { source, width: source.width, height: source.height };
    },
    async loadPdf(data) {
      const { pdfjs, worker } = await (pdfLibrary ??= loadPdfLibrary());
      const loadingTask = pdfjs.getDocument({
        data,
        worker,
        standardFontDataUrl: `${VENDOR_PATH}/standard_fonts/`,
        wasmUrl: `${VENDOR_PATH}/wasm/`,
        useSystemFonts: false,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      });
      return { loadingTask };
    },
  });
}
