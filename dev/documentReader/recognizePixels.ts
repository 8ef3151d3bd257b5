import type { Line, Worker as OcrWorker, PSM, Word } from 'tesseract.js';

import type { PageText, TextLine } from '@/shared/services/documentReader';

type Pixels = Pick<ImageData, 'data' | 'height' | 'width'>;

const AUTOMATIC_SEGMENTATION = '11' as PSM;
/** A gap between words wider than this many line heights separates two columns. */
const COLUMN_GAP_RATIO = 1.5;

/** Tesseract decodes PGM, which needs no compression step. */
function encodeGrayscalePgm({ data, width, height }: Pixels): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + width * height);
  bytes.set(header);
  for (let index = 0; index < width * height; index += 1) {
    bytes[header.length + index] =
      (data[4 * index]! * 77 + data[4 * index + 1]! * 150 + data[4 * index + 2]! * 29) >> 8;
  }
  return bytes;
}

function splitAtColumnGaps(line: Line): Word[][] {
  const maximumGap = COLUMN_GAP_RATIO * (line.bbox.y1 - line.bbox.y0);
  const groups: Word[][] = [];
  line.words.forEach((word, index) => {
    const previousWord = line.words[index - 1];
    if (!previousWord || word.bbox.x0 - previousWord.bbox.x1 > maximumGap) {
      groups.push([]);
    }
    groups.at(-1)?.push(word);
  });
  return groups;
}

function convertWords(words: Word[], { width, height }: Pixels): TextLine {
  const left = Math.min(...words.map((word) => word.bbox.x0));
  const top = Math.min(...words.map((word) => word.bbox.y0));
  const right = Math.max(...words.map((word) => word.bbox.x1));
  const bottom = Math.max(...words.map((word) => word.bbox.y1));
  return {
    text: words.map((word) => word.text).join(' '),
    confidence: words.reduce((sum, word) => sum + word.confidence, 0) / words.length / 100,
    box: {
      x: left / width,
      y: top / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    },
  };
}

export async function recognizePixels(worker: OcrWorker, pixels: Pixels): Promise<PageText> {
  await worker.setParameters({
    tessedit_pageseg_mode: AUTOMATIC_SEGMENTATION,
    debug_file: '/dev/null',
  });
  // tesseract.js accepts any Uint8Array, although its types name only Buffer.
  const image = encodeGrayscalePgm(pixels) as Buffer;
  const { data } = await worker.recognize(image, { rotateAuto: true }, { blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(splitAtColumnGaps)
    .map((words) => convertWords(words, pixels))
    .filter((line) => line.text.trim() !== '');
  return { width: pixels.width, height: pixels.height, lines };
}
