import type { Glyph } from './findGlyphs';

/** One line of text. `top` and `bottom` are measured at `left`, and fall by `slope` a pixel. */
export interface TextRegion extends Glyph {
  slope: number;
}

const MAX_HEIGHT_RATIO = 2.2;
const MAX_FIRST_HEIGHT_RATIO = 1.5;
/** A wider gap, as a multiple of the glyph height, separates two columns. */
const MAX_GAP_RATIO = 1.8;
const RECENT_GLYPH_COUNT = 4;
const MIN_SLOPE_GLYPH_COUNT = 12;
const MIN_REGION_HEIGHT_PX = 9;
/** Noise yields thousands of marks, and each region costs one OCR call. */
const MAX_REGION_COUNT = 250;

const getHeight = (glyph: Glyph) => glyph.bottom - glyph.top;
const getCenterX = (glyph: Glyph) => (glyph.left + glyph.right) / 2;
const getMedian = (values: number[]) =>
  values.sort((first, second) => first - second)[values.length >> 1] ?? 0;

function getBounds(glyphs: Glyph[]): Glyph {
  return {
    left: Math.min(...glyphs.map((glyph) => glyph.left)),
    right: Math.max(...glyphs.map((glyph) => glyph.right)),
    top: Math.min(...glyphs.map((glyph) => glyph.top)),
    bottom: Math.max(...glyphs.map((glyph) => glyph.bottom)),
  };
}

interface Row {
  glyphs: Glyph[];
  /** The bounds of the last few glyphs, which follow a slanted line. */
  end: Glyph;
}

function continuesRow({ glyphs, end }: Row, glyph: Glyph): boolean {
  const [height, endHeight] = [getHeight(glyph), getHeight(end)];
  const overlap = Math.min(end.bottom, glyph.bottom) - Math.max(end.top, glyph.top);
  const gap = glyph.left - end.right;
  const isText = glyphs.length > 2;
  const textHeight = isText ? endHeight : Math.min(endHeight, height);
  if (overlap < 0.5 * Math.min(height, endHeight) || gap > MAX_GAP_RATIO * textHeight) {
    return false;
  }
  const isPunctuation = isText && height < endHeight && gap < endHeight;
  // A logo beside two lines of text would otherwise join them.
  const isAdjacent = gap < 0.5 * Math.min(height, endHeight);
  const heightRatio = Math.max(height / endHeight, endHeight / height);
  return (
    isPunctuation ||
    heightRatio < (isAdjacent || isText ? MAX_HEIGHT_RATIO : MAX_FIRST_HEIGHT_RATIO)
  );
}

function groupGlyphs(glyphs: Glyph[]): Glyph[][] {
  const rows: Row[] = [];
  for (const glyph of [...glyphs].sort((first, second) => first.left - second.left)) {
    const row = rows.find((candidate) => continuesRow(candidate, glyph));
    if (row) {
      row.glyphs.push(glyph);
      row.end = getBounds(row.glyphs.slice(-RECENT_GLYPH_COUNT));
    } else {
      rows.push({ glyphs: [glyph], end: glyph });
    }
  }
  return rows.map((row) => row.glyphs);
}

/** Removes a logo or a piece of a border that stands apart at either end and is taller than the text. */
function trimRow(glyphs: Glyph[]): Glyph[] {
  if (glyphs.length < 5) {
    return glyphs;
  }
  const textHeight = Math.max(...glyphs.slice(1, -1).map(getHeight));
  const isSymbol = (glyph: Glyph, gap: number) =>
    getHeight(glyph) > 1.2 * textHeight && gap > 0.35 * textHeight;
  const hasLeadingSymbol = isSymbol(glyphs[0]!, glyphs[1]!.left - glyphs[0]!.right);
  const hasTrailingSymbol = isSymbol(glyphs.at(-1)!, glyphs.at(-1)!.left - glyphs.at(-2)!.right);
  return glyphs.slice(hasLeadingSymbol ? 1 : 0, hasTrailingSymbol ? -1 : undefined);
}

/** The edge of a sheet breaks into tall, narrow marks. */
const isEdge = (glyphs: Glyph[]) =>
  glyphs.every((glyph) => getHeight(glyph) > 3.6 * (glyph.right - glyph.left));

/** Takes the median over pairs of distant glyphs, which ignores descenders. */
function measureSlope(glyphs: Glyph[]): number {
  const halfCount = glyphs.length >> 1;
  const slopes = glyphs.slice(0, halfCount).map((first, index) => {
    const second = glyphs[index + halfCount]!;
    return (second.bottom - first.bottom) / Math.max(1, getCenterX(second) - getCenterX(first));
  });
  return getMedian(slopes);
}

function createRegion(glyphs: Glyph[], slope: number): TextRegion {
  const { left } = getBounds(glyphs);
  const levelGlyphs = glyphs.map((glyph) => {
    const drop = slope * (getCenterX(glyph) - left);
    return { ...glyph, top: glyph.top - drop, bottom: glyph.bottom - drop };
  });
  return { ...getBounds(levelGlyphs), slope };
}

/** Whether `inner` is an accent, a dot or a part of a letter of `outer`. */
function isInside(inner: TextRegion, outer: TextRegion): boolean {
  const y = (inner.top + inner.bottom) / 2 - outer.slope * (inner.left - outer.left);
  const margin = 0.2 * getHeight(outer);
  return (
    inner.right - inner.left < outer.right - outer.left &&
    inner.left > outer.left - 2 * margin &&
    inner.right < outer.right + 2 * margin &&
    y > outer.top - margin &&
    y < outer.bottom + margin
  );
}

/** Groups glyphs into lines. A short line takes the slope of the nearest long one. */
export function findTextRegions(glyphs: Glyph[]): TextRegion[] {
  const rows = groupGlyphs(glyphs)
    .filter((row) => !isEdge(row))
    .map(trimRow)
    .sort((first, second) => second.length - first.length);
  const longRows = rows.filter((row) => row.length >= MIN_SLOPE_GLYPH_COUNT);
  const regions = rows.slice(0, MAX_REGION_COUNT).map((row) => {
    const getDistance = (other: Glyph[]) => Math.abs(other[0]!.top - row[0]!.top);
    const [nearestRow = []] = [...longRows].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    return createRegion(row, measureSlope(longRows.includes(row) ? row : nearestRow));
  });
  return regions.filter(
    (region) =>
      getHeight(region) >= MIN_REGION_HEIGHT_PX &&
      !regions.some((other) => isInside(region, other)),
  );
}
