import type { TextLine } from '@/shared/services/documentReader';

import { hasHorizontalOverlap, SEARCH_LINE_COUNT } from './neighbors';
import { type Fragment, getCenterY, type PageContent } from './page';

const AVERAGE_GLYPH_WIDTH = 0.5;
const AVERAGE_CAPITAL_WIDTH = 0.66;
const CAPITAL_HEIGHT = 0.75;
const MIN_SHORT_TEXT_CONFIDENCE = 0.5;
/** A blank to fill in, a dotted leader or a run of spaces between columns. */
const BLANK = /_{2,}|\.{4,}|(?:\. ){4,}|\s{4,}|\t/g;

/** An OCR box follows the ink, so its height depends on descenders and on the skew of a photo. */
function estimateOcrFontSize(text: string, width: number, height: number): number {
  const glyphWidth = /[a-z]/.test(text) ? AVERAGE_GLYPH_WIDTH : AVERAGE_CAPITAL_WIDTH;
  const sizeFromHeight = /[gjpqy(),]/.test(text) ? height : height / CAPITAL_HEIGHT;
  const sizeFromWidth = width / text.length / glyphWidth;
  return text.length < 4 ? sizeFromHeight : Math.min(sizeFromHeight, 1.15 * sizeFromWidth);
}

function createFragment(line: TextLine, aspectRatio: number, isOcr: boolean): Fragment {
  const { x, y, width, height } = line.box;
  return {
    text: line.text,
    left: x * aspectRatio,
    right: (x + width) * aspectRatio,
    top: y,
    bottom: y + height,
    fontSize: isOcr ? estimateOcrFontSize(line.text, width * aspectRatio, height) : height,
    confidence: line.confidence,
    isOcr,
  };
}

/** Splits at each match of the global `separator`, and divides the width by character count. */
export function splitFragment(fragment: Fragment, separator: RegExp): Fragment[] {
  const { text, left, right } = fragment;
  const getX = (offset: number) => left + ((right - left) * offset) / text.length;
  const parts: Fragment[] = [];
  let start = 0;
  const addPart = (end: number) =>
    parts.push({ ...fragment, text: text.slice(start, end), left: getX(start), right: getX(end) });
  for (const match of text.matchAll(separator)) {
    addPart(match.index);
    start = match.index + match[0].length;
  }
  addPart(text.length);
  return parts.filter((part) => part.text.trim() !== '');
}

/** Borders, seals and paper texture are recognized as a few uncertain characters. */
function isOcrNoise({ text, confidence }: TextLine): boolean {
  const characterCount = text.match(/[A-Za-z0-9]/g)?.length ?? 0;
  const isLoneLetter = characterCount === 1 && !/\d/.test(text);
  const isShort = characterCount < 4 && !/\d\.\d/.test(text);
  return isLoneLetter || (isShort && confidence < MIN_SHORT_TEXT_CONFIDENCE);
}

/** A watermark or margin note that runs up or across the page. */
const isRotated = ({ text, left, right, top, bottom }: Fragment) =>
  text.length > 4 && bottom - top > 0.6 * (right - left);

/** OCR repeats the text layer, and a shadow or simulated bold repeats a run of the layer. */
function isDuplicate(fragment: Fragment, other: Fragment): boolean {
  const centerY = getCenterY(other);
  if (centerY < fragment.top || centerY > fragment.bottom || other.isOcr) {
    return false;
  }
  return fragment.isOcr
    ? hasHorizontalOverlap(fragment, other) && other.text.length > 0.6 * fragment.text.length
    : fragment.text === other.text && Math.abs(fragment.left - other.left) < 0.15 * other.fontSize;
}

/** An OCR line that holds a value of the text layer together with the wording around it. */
function isPartOfOcrLine(fragment: Fragment, other: Fragment): boolean {
  const centerY = getCenterY(fragment);
  return (
    !fragment.isOcr &&
    other.isOcr &&
    centerY > other.top &&
    centerY < other.bottom &&
    hasHorizontalOverlap(fragment, other)
  );
}

const getNearbyFragments = (fragments: Fragment[], index: number, followingCount: number) =>
  fragments.slice(Math.max(0, index - SEARCH_LINE_COUNT), index + followingCount);

/** Merges the text layer with the OCR result by position, top to bottom. */
export function collectFragments(content: PageContent): Fragment[] {
  const aspectRatio = content.width / content.height;
  const fragments = [
    ...content.layerLines.map((line) => createFragment(line, aspectRatio, false)),
    ...content.ocrLines
      .filter((line) => !isOcrNoise(line))
      .map((line) => createFragment(line, aspectRatio, true)),
  ]
    .filter((fragment) => !isRotated(fragment))
    .flatMap((fragment) => splitFragment(fragment, BLANK))
    .sort((first, second) => getCenterY(first) - getCenterY(second));

  const uniqueFragments = fragments.filter(
    (fragment, index) =>
      !getNearbyFragments(fragments, index, fragment.isOcr ? SEARCH_LINE_COUNT : 0).some((other) =>
        isDuplicate(fragment, other),
      ),
  );
  return uniqueFragments.filter(
    (fragment, index) =>
      !getNearbyFragments(uniqueFragments, index, SEARCH_LINE_COUNT).some((other) =>
        isPartOfOcrLine(fragment, other),
      ),
  );
}
