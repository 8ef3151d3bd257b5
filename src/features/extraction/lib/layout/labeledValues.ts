import { getLabelPrefixLength, isLabel, trimLabel } from '../vocabulary/labels';
import {
  chooseNearerLine,
  findLineAbove,
  findLineBelow,
  findLineRight,
  findRowLines,
  isWithinGap,
} from './neighbors';
import { getBlockAt, hasSameFontSize, type Line, type Page, type Span } from './page';

export interface LabeledValue extends Span {
  /** The label without its colon. */
  label: string;
  labelLine: Line;
  position: 'above' | 'below' | 'inline' | 'right';
}

const MAX_LABEL_WORD_COUNT = 4;
/** A fraction of the page width. */
const MAX_VALUE_DISTANCE = 0.3;
/** A multiple of the font size. Another header of the row can wrap to two lines. */
const MAX_HEADER_GAP = 4;
/** Above much smaller text, a word such as "Course" is a heading. */
const MIN_VALUE_FONT_RATIO = 0.65;

/** Returns the length of the start of `text` that precedes a second "Label:" on the same line. */
function getValueLength(text: string): number {
  const words = text.slice(0, Math.max(0, text.indexOf(':'))).split(' ');
  for (
    let index = Math.max(1, words.length - MAX_LABEL_WORD_COUNT);
    index < words.length;
    index++
  ) {
    const label = words.slice(index).join(' ');
    if (/^[A-Z]/.test(label) && isLabel(label) && /^.{0,3}\d/.test(text.split(':')[1] ?? '')) {
      return words.slice(0, index).join(' ').length;
    }
  }
  return text.length;
}

function findInlineValue(page: Page, labelLine: Line): LabeledValue | undefined {
  const prefixLength = getLabelPrefixLength(labelLine.text);
  if (prefixLength === 0 || prefixLength === labelLine.text.length) {
    return undefined;
  }
  const start = labelLine.start + prefixLength;
  const end = start + getValueLength(page.text.slice(start, getBlockAt(page, start).end));
  const label = trimLabel(labelLine.text.slice(0, prefixLength).trim());
  return { start, end, label, labelLine, position: 'inline' };
}

const keepValueLine = (line?: Line) =>
  line && !line.isLabel && !line.text.endsWith(':') && getLabelPrefixLength(line.text) === 0
    ? line
    : undefined;

/** Whether `stacked` is the label's value, and not the label of the next table row. */
function isStackedValue(page: Page, labelLine: Line, stacked: Line, right: Line): boolean {
  const isLarger = (line: Line) =>
    line.fontSize > labelLine.fontSize && !hasSameFontSize(line, labelLine);
  const rowLines = findRowLines(page, labelLine);
  const isHeaderRow = rowLines.filter((line) => line.isLabel).length >= rowLines.length / 2;
  if (isHeaderRow && !labelLine.text.endsWith(':') && stacked.top > labelLine.top) {
    return true;
  }
  const stackedRight = findLineRight(page, stacked);
  if (stacked.top < labelLine.top) {
    return isLarger(stacked) && !isLarger(right) && stackedRight !== undefined;
  }
  const isRightFar = right.left - labelLine.right > MAX_VALUE_DISTANCE * page.aspectRatio;
  const isTableRow = stackedRight !== undefined && hasSameFontSize(stackedRight, right);
  return isRightFar
    ? isLarger(stacked) || !isTableRow
    : isLarger(stacked) && !labelLine.text.endsWith(':');
}

function findAdjacentValue(page: Page, labelLine: Line): LabeledValue | undefined {
  const right = keepValueLine(findLineRight(page, labelLine));
  const below = keepValueLine(findLineBelow(page, labelLine));
  const above = labelLine.text.endsWith(':') ? undefined : findLineAbove(page, labelLine);
  const isColumnHeader =
    right === undefined &&
    below !== undefined &&
    findRowLines(page, below).length > 1 &&
    isWithinGap(labelLine, below, MAX_HEADER_GAP);
  const stacked =
    chooseNearerLine(labelLine, below, keepValueLine(above)) ??
    (isColumnHeader ? below : undefined);
  const line =
    right && stacked && isStackedValue(page, labelLine, stacked, right)
      ? stacked
      : (right ?? stacked);
  if (!line || line.fontSize < MIN_VALUE_FONT_RATIO * labelLine.fontSize) {
    return undefined;
  }
  const block = getBlockAt(page, line.start);
  const position = line === right ? 'right' : line === below ? 'below' : 'above';
  const start = position === 'below' ? line.start : block.start;
  return { start, end: block.end, label: trimLabel(labelLine.text), labelLine, position };
}

/** Pairs each label on the page with the text beside, below or above it. */
export function findLabeledValues(page: Page): LabeledValue[] {
  return page.lines.flatMap(
    (line) =>
      findInlineValue(page, line) ?? ((line.isLabel && findAdjacentValue(page, line)) || []),
  );
}
