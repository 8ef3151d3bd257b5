import type { Canvas } from '@napi-rs/canvas';
import { filetypeextension } from 'magic-bytes.js';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Worker as OcrWorker } from 'tesseract.js';

import type { DocumentReader } from '@/shared/services/documentReader';

import { createDocumentReader } from './createDocumentReader';
import type { DecodedImage } from './readerHost';

export interface NodeDocumentReader extends DocumentReader {
  /** Terminates the OCR worker and deletes `outputDirectory`. */
  close(): Promise<void>;
}

function resolvePackageDirectory(packageName: string, directoryName: string): string {
  const { resolve } = createRequire(path.join(process.cwd(), 'package.json'));
  return `${path.dirname(resolve(`${packageName}/package.json`))}/${directoryName}/`;
}

async function loadPdf(data: Uint8Array) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data,
    standardFontDataUrl: resolvePackageDirectory('pdfjs-dist', 'standard_fonts'),
    wasmUrl: resolvePackageDirectory('pdfjs-dist', 'wasm'),
    verbosity: VerbosityLevel.ERRORS,
  });
  return { loadingTask };
}

async function decodeHeic(bytes: Uint8Array): Promise<Canvas> {
  const { createCanvas, ImageData } = await import('@napi-rs/canvas');
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
  return canvas;
}

async function decodeImage(bytes: Uint8Array): Promise<DecodedImage> {
  const { loadImage } = await import('@napi-rs/canvas');
  const isJpegOrPng = filetypeextension(bytes).some((name) => name === 'jpeg' || name === 'png');
  const image = await (isJpegOrPng ? loadImage(bytes) : decodeHeic(bytes));
  return { source: image as unknown as ImageBitmap, width: image.width, height: image.height };
}

async function createOcrWorker(): Promise<OcrWorker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: resolvePackageDirectory('@tesseract.js-data/eng', '4.0.0_best_int'),
    cacheMethod: 'none',
  });
}

/** URIs are `file://` URLs. Rendered images are written to `outputDirectory`. */
export function createNodeDocumentReader(
  outputDirectory = path.join(tmpdir(), `perennial-reader-${randomUUID()}`),
): NodeDocumentReader {
  let ocrWorker: Promise<OcrWorker> | undefined;

  const reader = createDocumentReader({
    loadPdf,
    decodeImage,
    getOcrWorker: () => (ocrWorker ??= createOcrWorker()),
    readBytes: async (uri) => new Uint8Array(await readFile(new URL(uri))),
    async createCanvas(width, height) {
      const { createCanvas } = await import('@napi-rs/canvas');
      return createCanvas(width, height) as unknown as HTMLCanvasElement;
    },
    async saveJpeg(canvas, jpegQuality) {
      const bytes = await (canvas as unknown as Canvas).encode('jpeg', jpegQuality * 100);
      const imagePath = path.join(outputDirectory, `${randomUUID()}.jpg`);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(imagePath, bytes);
      return pathToFileURL(imagePath).href;
    },
  });

  return {
    ...reader,
    async close() {
      await (await ocrWorker)?.terminate();
      ocrWorker = undefined;
      await rm(outputDirectory, { recursive: true, force: true });
    },
  };
}
