import { createCanvas, loadImage } from '@napi-rs/canvas';
import { readFile } from 'node:fs/promises';

import type { DocumentReader, RenderedImage, TextLine } from '@/shared/services/documentReader';

const THUMBNAIL_EDGE_PX = 32;
const MAX_INK_LUMINANCE = 235;
/** A fraction of the page width, smaller than a space. */
const MAX_GLYPH_GAP = 0.002;

/** A glyph from a fallback font is a fragment of its own, in the middle of a word. */
function joinFragments(fragments: TextLine[]): string {
  const texts = fragments.map(({ box, text }, index) => {
    const previousBox = fragments[index - 1]?.box ?? box;
    const gap = Math.abs(box.x - previousBox.x - previousBox.width);
    return gap < MAX_GLYPH_GAP ? text : ` ${text}`;
  });
  return texts.join('').replace(/\s+/g, ' ').trim();
}

/** Returns the text of each page in content order, as one line. */
export async function readPageTexts(reader: DocumentReader, uri: string): Promise<string[]> {
  const pageTexts: string[] = [];
  const pageCount = await reader.getPageCount(uri);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { lines } = await reader.readPageLines(uri, pageIndex);
    pageTexts.push(joinFragments(lines));
  }
  return pageTexts;
}

/** Returns one value from 0 to 255 for each pixel, row by row. */
export async function readLuminances({ uri, width, height }: RenderedImage): Promise<number[]> {
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(await loadImage(await readFile(new URL(uri))), 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return Array.from({ length: width * height }, (_, index) => data[index * 4 + 1] ?? 0);
}

/** Averages the bounding box of the ink above `endY` into a square grid. */
export async function createThumbnail(image: RenderedImage, endY = image.height) {
  const { width } = image;
  const luminances = (await readLuminances(image)).slice(0, Math.floor(endY) * width);
  let [left, right, top, bottom] = [width, 0, image.height, 0];
  luminances.forEach((luminance, index) => {
    if (luminance <= MAX_INK_LUMINANCE) {
      const [x, y] = [index % width, Math.floor(index / width)];
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    }
  });
  const cells = Array.from({ length: THUMBNAIL_EDGE_PX ** 2 }, () => ({ sum: 0, count: 0 }));
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const column = Math.floor(((x - left) / (right - left)) * THUMBNAIL_EDGE_PX);
      const row = Math.floor(((y - top) / (bottom - top)) * THUMBNAIL_EDGE_PX);
      const cell = cells[row * THUMBNAIL_EDGE_PX + column] ?? { sum: 0, count: 0 };
      cell.sum += luminances[y * width + x] ?? 0;
      cell.count += 1;
    }
  }
  return cells.map(({ sum, count }) => sum / count);
}

/** Pearson's coefficient: near 1 for the same picture, NaN when either is blank. */
export function getCorrelation(first: number[], second: number[]): number {
  const centerValues = (values: number[]) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return values.map((value) => value - mean);
  };
  const [firstCentered, secondCentered] = [centerValues(first), centerValues(second)];
  const dotProduct = firstCentered.reduce(
    (sum, value, index) => sum + value * (secondCentered[index] ?? 0),
    0,
  );
  return dotProduct / Math.hypot(...firstCentered) / Math.hypot(...secondCentered);
}
