import type { Box, PageText } from '@/shared/services/documentReader';

import { takeUntil } from '../vocabulary/terms';

/** What was read from one page. Either list of lines can be empty. */
export interface PageContent extends Pick<PageText, 'height' | 'width'> {
  layerLines: PageText['lines'];
  ocrLines: PageText['lines'];
}

/** A run of text on one baseline. Every length is a fraction of the page height. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  confidence: number;
  isOcr: boolean;
}

/** The fragments of one baseline between two column gaps. */
export interface Line extends Fragment, Span {
  /** The index in `Page.lines`. */
  index: number;
  isLabel: boolean;
}

/** Offsets into `Page.text`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A paragraph, or a heading with its wrapped lines. */
export interface Block extends Span {
  text: string;
  fontSize: number;
  lines: Line[];
  firstLine: Line;
  lastLine: Line;
}

export interface Page {
  pageIndex: number;
  aspectRatio: number;
  /** The blocks in reading order, one a line. */
  text: string;
  /** Top to bottom, then left to right. */
  lines: Line[];
  blocks: Block[];
  bodyFontSize: number;
  /** Whether OCR has read the page, so that `lines` includes the text of its pictures. */
  hasOcr: boolean;
}

export const getCenterY = (fragment: Fragment) => (fragment.top + fragment.bottom) / 2;

export function hasSameFontSize(first: Fragment, second: Fragment): boolean {
  const tolerance = first.isOcr || second.isOcr ? 1.3 : 1.06;
  const ratio = first.fontSize / second.fontSize;
  return ratio < tolerance && ratio > 1 / tolerance;
}

export const getSpanText = (page: Page, span: Span) => page.text.slice(span.start, span.end);

export const hasOverlap = (first: Span, second: Span) =>
  first.start < second.end && second.start < first.end;

export const getMatchSpan = (match: RegExpExecArray, offset = 0): Span => ({
  start: offset + match.index,
  end: offset + match.index + match[0].length,
});

/** Returns the last element of the sorted, non-empty `spans` that starts at or before `offset`. */
function findSpanAt<Element extends Span>(spans: Element[], offset: number): Element {
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (spans[middleIndex]!.start <= offset) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return spans[lowIndex]!;
}

export const getBlockAt = (page: Page, offset: number) => findSpanAt(page.blocks, offset);

export const getLineAt = (page: Page, offset: number) =>
  findSpanAt(getBlockAt(page, offset).lines, offset);

function getSpanLines(page: Page, span: Span): Line[] {
  const lines: Line[] = [];
  for (let offset = span.start; offset < span.end; offset = lines.at(-1)!.end + 1) {
    lines.push(getLineAt(page, offset));
  }
  return lines;
}

export const getSpanConfidence = (page: Page, span: Span) =>
  getSpanLines(page, span).reduce((lowest, line) => Math.min(lowest, line.confidence), 1);

/** Returns the box around the whole lines that `span` touches. */
export function getSpanBox(page: Page, span: Span): Box {
  const lines = getSpanLines(page, span);
  const left = Math.min(...lines.map((line) => line.left));
  const top = Math.min(...lines.map((line) => line.top));
  return {
    x: left / page.aspectRatio,
    y: top,
    width: (Math.max(...lines.map((line) => line.right)) - left) / page.aspectRatio,
    height: Math.max(...lines.map((line) => line.bottom)) - top,
  };
}

const CONTEXT_LENGTH = 120;
const SENTENCE_BOUNDARY =
  /(?<!\b(?:[A-Z]|Dr|St|Mt|Mr|Mrs|Ms|No|no|Inc|Co|vs|[Mm]ax|[Ee]xp))[.!?;] /;

/** Returns the text between the start of the sentence and `offset`, at most 120 characters. */
export function getTextBefore(page: Page, offset: number, text = page.text): string {
  const start = Math.max(getBlockAt(page, offset).start, offset - CONTEXT_LENGTH);
  return text.slice(start, offset).split(SENTENCE_BOUNDARY).at(-1) ?? '';
}

/** Returns the text between `offset` and the end of the sentence, at most 120 characters. */
export function getTextAfter(page: Page, offset: number, text = page.text): string {
  const end = Math.min(getBlockAt(page, offset).end, offset + CONTEXT_LENGTH);
  return takeUntil(text.slice(offset, end), SENTENCE_BOUNDARY);
}
