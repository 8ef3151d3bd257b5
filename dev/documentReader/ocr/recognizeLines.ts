// Vision and ML Kit detect lines of text and then recognize each one. Tesseract's own page layout
// analysis loses table cells, lone digits and pale or inverted text, so only its recognizer is used.
import type { Worker as OcrWorker, PSM, Word } from 'tesseract.js';

import { concatBytes } from '@/shared/lib/concatBytes';
import type { PageText, TextLine } from '@/shared/services/documentReader';

import { findGlyphs } from './findGlyphs';
import { findTextRegions, type TextRegion } from './findTextRegions';
import { convertToGrayscale, createPlane, getQuantile, type Plane, samplePlane } from './plane';

const SINGLE_LINE_SEGMENTATION = '7' as PSM;
const TEXT_HEIGHT_PX = 40;
/** The recognizer skips a decimal point that is narrower than one of its time steps. */
const STRETCH_X = 1.15;
const MARGIN_PX = 12;
/** Punctuation and accents reach past the glyphs by these multiples of the text height. */
const PADDING_X = 0.45;
const PADDING_Y = 0.18;
const MAX_SYMBOL_CONFIDENCE = 60;

/** Returns the region level, at a uniform size, and as black text on white. */
function cropRegion(gray: Plane, { left, right, top, bottom, slope }: TextRegion): Plane {
  const height = bottom - top;
  const step = Math.min(height / TEXT_HEIGHT_PX, 2);
  const crop = createPlane(
    Math.ceil(((right - left + 2 * PADDING_X * height) * STRETCH_X) / step),
    Math.ceil((height * (1 + 2 * PADDING_Y)) / step),
    (x, y) => {
      const offsetX = (x * step) / STRETCH_X - PADDING_X * height;
      const offsetY = y * step - PADDING_Y * height;
      return samplePlane(gray, left + offsetX - slope * offsetY, top + offsetY + slope * offsetX);
    },
  );
  const paper = getQuantile(crop, 0.5);
  const [darkest, lightest] = [getQuantile(crop, 0.02), getQuantile(crop, 0.98)];
  const ink = paper - darkest > lightest - paper ? darkest : lightest;
  return createPlane(crop.width + 2 * MARGIN_PX, crop.height + 2 * MARGIN_PX, (outerX, outerY) => {
    const [x, y] = [outerX - MARGIN_PX, outerY - MARGIN_PX];
    const isMargin = x < 0 || y < 0 || x >= crop.width || y >= crop.height;
    const level = isMargin ? 1 : (crop.values[y * crop.width + x]! - ink) / (paper - ink);
    return 255 * Math.min(Math.max(level, 0), 1);
  });
}

/** Tesseract decodes PGM, which needs no compression step. */
function encodePgm({ values, width, height }: Plane): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  return concatBytes([header, values]);
}

/** Tesseract reads a logo or a border at the end of a line as a short, uncertain word. */
function removeEdgeSymbols(words: Word[]): Word[] {
  const isText = ({ text, confidence }: Word) =>
    text.length > 2 || (confidence > MAX_SYMBOL_CONFIDENCE && /\w/.test(text));
  return words.slice(Math.max(0, words.findIndex(isText)), words.findLastIndex(isText) + 1);
}

async function recognizeRegion(worker: OcrWorker, gray: Plane, region: TextRegion) {
  // tesseract.js accepts any Uint8Array, although its types name only Buffer.
  const image = encodePgm(cropRegion(gray, region)) as Buffer;
  const { data } = await worker.recognize(image, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap(({ lines }) => lines);
  return removeEdgeSymbols(lines.flatMap((line) => line.words));
}

/** The box is where the line would be on a level page. */
function createLine(words: Word[], region: TextRegion, { width, height }: Plane): TextLine {
  const { left, right, top, bottom, slope } = region;
  return {
    text: words.map((word) => word.text).join(' '),
    confidence: words.reduce((sum, word) => sum + word.confidence, 0) / words.length / 100,
    box: {
      x: left / width,
      y: (top + slope * (width / 2 - left)) / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    },
  };
}

export async function recognizeLines(worker: OcrWorker, pixels: ImageData): Promise<PageText> {
  await worker.setParameters({
    tessedit_pageseg_mode: SINGLE_LINE_SEGMENTATION,
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  const gray = convertToGrayscale(pixels);
  const lines: TextLine[] = [];
  for (const region of findTextRegions(await findGlyphs(gray))) {
    const words = await recognizeRegion(worker, gray, region);
    if (words.length > 0) {
      lines.push(createLine(words, region, gray));
    }
  }
  return { width: gray.width, height: gray.height, lines };
}
