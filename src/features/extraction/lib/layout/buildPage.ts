import { getLabelPrefixLength } from '../vocabulary/labels';
import { GENERIC_ORGANIZATION_WORDS, ORGANIZATION_WORD } from '../vocabulary/organizations';
import { hasOnlyWords, isCapitalized, MINOR_WORDS } from '../vocabulary/terms';
import { collectFragments } from './fragments';
import { buildLines, getQuantile } from './lines';
import { findLineAbove, findLineLeft, findRowLines } from './neighbors';
import {
  type Block,
  getCenterY,
  hasSameFontSize,
  type Line,
  type Page,
  type PageContent,
} from './page';
import { removePromotions } from './promotions';

/** The largest distance between the baselines of one paragraph, as a multiple of the font size. */
const MAX_LINE_PITCH = 1.75;
const MAX_PROSE_LINE_PITCH = 2.3;
const DISPLAY_FONT_RATIO = 1.2;
/** Below the median, because half the lines of a sparse certificate are headings. */
const BODY_FONT_QUANTILE = 0.4;
const MIN_PROSE_LENGTH = 55;
const MIN_WRAPPED_LENGTH = 35;
const LETTERHEAD_BOTTOM = 0.18;
/** Two lowercase words in a row, which a title rarely has. */
const LOWERCASE_WORDS = / [a-z]{4,} [a-z]{2,} /;
const SHORT_LABEL_PREFIX = /^[^:]{1,25}: /;
const THREE_WORD_START = /^[A-Z\d]\S* \S+ \S/;

const getWidth = (line: Line) => line.right - line.left;

function isAligned(first: Line, second: Line): boolean {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  const offsets = [leftOffset, rightOffset, (leftOffset + rightOffset) / 2];
  return offsets.some((offset) => Math.abs(offset) < 1.5 * first.fontSize);
}

/** Whether the wording of `previous` cannot end where the line does. */
function isUnfinished(previous: Line): boolean {
  const lastWord = previous.text.slice(previous.text.lastIndexOf(' ') + 1);
  return MINOR_WORDS.has(lastWord) || /[,&:–—-]$/.test(lastWord);
}

/** Whether the first word of `line` would not have fitted on `previous`. */
function isFull(previous: Line, line: Line): boolean {
  const firstWordRatio = (line.text.indexOf(' ') + 1 || line.text.length) / line.text.length;
  return getWidth(previous) + firstWordRatio * getWidth(line) > 0.85 * getWidth(line);
}

function isTableRow(lines: Line[], previous: Line, line: Line): boolean {
  const rowStart = findLineLeft({ lines }, line);
  return (
    rowStart !== undefined &&
    rowStart.text.length < 40 &&
    hasSameFontSize(rowStart, line) &&
    findLineLeft({ lines }, previous) !== undefined &&
    (rowStart.isLabel || isCapitalized(rowStart.text) || /^\d/.test(rowStart.text))
  );
}

/** A short line wraps only inside a table cell; elsewhere the next line is a new item. */
function isCellOrLongLine(lines: Line[], previous: Line, line: Line): boolean {
  if (getLabelPrefixLength(previous.text) > 0) {
    return previous.text.length > MIN_PROSE_LENGTH && !SHORT_LABEL_PREFIX.test(line.text);
  }
  return previous.text.length > MIN_WRAPPED_LENGTH || findRowLines({ lines }, previous).length > 0;
}

/** Whether `previous` is an organization's whole name and `line` names something else. */
const isLetterhead = (previous: Line, line: Line) =>
  previous.top < LETTERHEAD_BOTTOM &&
  ORGANIZATION_WORD.test(previous.text) &&
  !isUnfinished(previous) &&
  THREE_WORD_START.test(line.text) &&
  !hasOnlyWords(line.text, GENERIC_ORGANIZATION_WORDS);

function isWrappedLine(lines: Line[], previous: Line, line: Line, bodyFontSize: number): boolean {
  const isProse = previous.text.length > MIN_PROSE_LENGTH && LOWERCASE_WORDS.test(previous.text);
  const pitch = (getCenterY(line) - getCenterY(previous)) / previous.fontSize;
  const startsValue = getLabelPrefixLength(line.text) > 0 || (line.isLabel && !isProse);
  const isDisplayText = line.fontSize > DISPLAY_FONT_RATIO * bodyFontSize;
  if (
    pitch > (isProse ? MAX_PROSE_LINE_PITCH : MAX_LINE_PITCH) ||
    !hasSameFontSize(previous, line) ||
    !(isAligned(previous, line) || getLabelPrefixLength(previous.text) > 0)
  ) {
    return false;
  }
  if (!isProse && isLetterhead(previous, line)) {
    return false;
  }
  if (isDisplayText && getLabelPrefixLength(line.text) === 0 && !/^[\d.]+$/.test(previous.text)) {
    return !isTableRow(lines, previous, line);
  }
  if (previous.isLabel || (startsValue && !/^[a-z]/.test(line.text))) {
    return false;
  }
  const mayWrap = isProse || /^[a-z]/.test(line.text) || isCellOrLongLine(lines, previous, line);
  return (
    /[A-Za-z]{3}/.test(previous.text) &&
    (isUnfinished(previous) || (mayWrap && isFull(previous, line))) &&
    (isProse || !isTableRow(lines, previous, line))
  );
}

function groupParagraphs(lines: Line[], bodyFontSize: number): Line[][] {
  const paragraphs: Line[][] = [];
  const paragraphsByLastLine = new Map<Line, Line[]>();
  for (const line of lines) {
    const previous = findLineAbove({ lines }, line);
    let paragraph = previous && paragraphsByLastLine.get(previous);
    if (previous && paragraph && isWrappedLine(lines, previous, line, bodyFontSize)) {
      paragraphsByLastLine.delete(previous);
    } else {
      paragraph = [];
      paragraphs.push(paragraph);
    }
    paragraph.push(line);
    paragraphsByLastLine.set(line, paragraph);
  }
  return paragraphs;
}

/** Assigns each line its offsets in the page text, beginning at `start`. */
function createBlock(lines: Line[], start: number): Block {
  let offset = start;
  for (const line of lines) {
    line.start = offset;
    line.end = offset + line.text.length;
    offset = line.end + 1;
  }
  const firstLine = lines[0]!;
  const text = lines.map((line) => line.text).join(' ');
  const { fontSize } = firstLine;
  return { text, start, end: offset - 1, fontSize, lines, firstLine, lastLine: lines.at(-1)! };
}

/** Derives lines, paragraphs and the reading order from geometry alone. */
export function buildPage(content: PageContent, pageIndex: number): Page {
  const lines = buildLines(removePromotions(collectFragments(content)));
  const bodyFontSize = getQuantile(
    lines.map((line) => line.fontSize),
    BODY_FONT_QUANTILE,
  );
  const blocks: Block[] = [];
  for (const paragraph of groupParagraphs(lines, bodyFontSize)) {
    blocks.push(createBlock(paragraph, (blocks.at(-1)?.end ?? -1) + 1));
  }
  const text = blocks.map((block) => block.text).join('\n');
  const aspectRatio = content.width / content.height;
  const hasOcr = content.ocrLines.length > 0;
  return { pageIndex, aspectRatio, text, lines, blocks, bodyFontSize, hasOcr };
}
