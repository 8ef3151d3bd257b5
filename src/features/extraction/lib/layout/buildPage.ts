import { getLabelPrefixLength } from '../vocabulary/labels';
import { isCapitalized, MINOR_WORDS } from '../vocabulary/terms';
import { collectFragments } from './fragments';
import { buildLines, getMedian } from './lines';
import { findLineAbove, findLineLeft } from './neighbors';
import {
  type Block,
  getCenterY,
  hasSameFontSize,
  type Line,
  type Page,
  type PageContent,
} from './page';

/** The largest distance between the baselines of one paragraph, as a multiple of the font size. */
const MAX_LINE_PITCH = 1.75;
const MAX_PROSE_LINE_PITCH = 2.3;
const DISPLAY_FONT_RATIO = 1.2;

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

function isWrappedLine(lines: Line[], previous: Line, line: Line, bodyFontSize: number): boolean {
  const isProse = previous.text.length > 55 && / [a-z]{4,} [a-z]{2,} /.test(previous.text);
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
  if (isDisplayText && getLabelPrefixLength(line.text) === 0 && !/^[\d.]+$/.test(previous.text)) {
    return !isTableRow(lines, previous, line);
  }
  if (previous.isLabel || (startsValue && !/^[a-z]/.test(line.text))) {
    return false;
  }
  return (
    /[A-Za-z]{3}/.test(previous.text) &&
    (isUnfinished(previous) || isFull(previous, line)) &&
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
  const lines = buildLines(collectFragments(content));
  const bodyFontSize = getMedian(lines.map((line) => line.fontSize));
  const blocks: Block[] = [];
  for (const paragraph of groupParagraphs(lines, bodyFontSize)) {
    blocks.push(createBlock(paragraph, (blocks.at(-1)?.end ?? -1) + 1));
  }
  const text = blocks.map((block) => block.text).join('\n');
  const aspectRatio = content.width / content.height;
  return { pageIndex, aspectRatio, text, lines, blocks, bodyFontSize };
}
