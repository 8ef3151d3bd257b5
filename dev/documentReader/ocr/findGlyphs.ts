import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';

import { createLocalLevel, createPlane, type Plane } from './plane';

/** The bounding box of a connected mark, in pixels. */
export interface Glyph {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const BACKGROUND_RADIUS_CELLS = 3;
const CONTRAST_RADIUS_CELLS = 2;
/** Weaker marks are paper texture or a background pattern. */
const MIN_INK_LEVEL = 45;
const MIN_PAPER_LEVEL = 110;

const MIN_GLYPH_HEIGHT_PX = 6;
const MAX_GLYPH_HEIGHT_RATIO = 0.1;
/** A frame, a grid or a slanted rule fills less of its bounding box than a letter does. */
const MIN_FILL_RATIO = 0.13;

/** Returns 1 for each pixel that differs from its background, under a shadow or on a dark banner too. */
async function findInk(gray: Plane): Promise<Plane> {
  const { width, height } = gray;
  const getBackground = createLocalLevel(gray, 0.5, BACKGROUND_RADIUS_CELLS);
  await yieldToEventLoop();
  const contrast = createPlane(width, height, (x, y) => {
    const background = getBackground(x, y);
    const darkness = background - gray.values[y * width + x]!;
    return darkness > 0 ? (255 * darkness) / Math.max(background, MIN_PAPER_LEVEL) : -darkness;
  });
  await yieldToEventLoop();
  const getPeak = createLocalLevel(contrast, 1, CONTRAST_RADIUS_CELLS);
  await yieldToEventLoop();
  return createPlane(width, height, (x, y) => {
    const level = contrast.values[y * width + x]!;
    return level > MIN_INK_LEVEL && level > 0.35 * getPeak(x, y) ? 1 : 0;
  });
}

/** Clears the connected mark at `startOffset` from `ink`, and returns its box and pixel count. */
function eraseMark({ values, width }: Plane, startOffset: number) {
  const mark = { left: Infinity, right: 0, top: Infinity, bottom: 0, pixelCount: 0 };
  const neighborSteps = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const pendingOffsets = [startOffset];
  values[startOffset] = 0;
  for (let offset = pendingOffsets.pop(); offset !== undefined; offset = pendingOffsets.pop()) {
    const x = offset % width;
    const y = (offset - x) / width;
    mark.left = Math.min(mark.left, x);
    mark.right = Math.max(mark.right, x + 1);
    mark.top = Math.min(mark.top, y);
    mark.bottom = Math.max(mark.bottom, y + 1);
    mark.pixelCount += 1;
    for (const step of neighborSteps) {
      if (values[offset + step] === 1) {
        values[offset + step] = 0;
        pendingOffsets.push(offset + step);
      }
    }
  }
  return mark;
}

/** Returns the marks that have the size and density of a letter or a joined word. */
export async function findGlyphs(gray: Plane): Promise<Glyph[]> {
  const ink = await findInk(gray);
  const maximumHeight = MAX_GLYPH_HEIGHT_RATIO * Math.max(gray.width, gray.height);
  const glyphs: Glyph[] = [];
  for (let offset = ink.values.indexOf(1); offset >= 0; offset = ink.values.indexOf(1, offset)) {
    const mark = eraseMark(ink, offset);
    const [width, height] = [mark.right - mark.left, mark.bottom - mark.top];
    const isRule = width > 8 * height && mark.pixelCount / width < MIN_GLYPH_HEIGHT_PX;
    const isDense = mark.pixelCount > MIN_FILL_RATIO * width * height;
    if (height >= MIN_GLYPH_HEIGHT_PX && height <= maximumHeight && isDense && !isRule) {
      glyphs.push(mark);
    }
  }
  return glyphs;
}
