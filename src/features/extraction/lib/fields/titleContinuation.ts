import { findLineRight, isWithinGap } from '../layout/neighbors';
import { type Block, getBlockAt, getSpanText, type Span } from '../layout/page';
import type { Candidate, Evidence } from '../scoring';
import { COURSE_IDENTIFIER, getLabelPrefixLength } from '../vocabulary/labels';
import type { AnalyzedPage } from './analyzePage';
import {
  createTitleCandidate,
  DISPLAY_FONT_RATIO,
  findBlockBelow,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { isTitleCase, trimTitle } from './titleText';

const POSSIBLE_SUBTITLE: Evidence = {
  score: 0.75,
  reason: 'The title may continue on the next line',
};

const SUBTITLE_FONT_RATIO = 0.8;
/** Gaps, as multiples of the font size. */
const MAX_WRAP_GAP = 1.2;
const MAX_HEADING_GAP = 3;
const UNFINISHED_END = /(?:[:&–—-]| (?:and|for|in|of|the|to|with))$/;
const LABEL_OR_NUMBER = /[:\d]/;
const CONJUNCTION = /^(?:and|&)$/i;
const CONTINUING_START = /^(?:and|for|in|of|the|to|with|&) (?:the |an? )?[A-Z]/;

/** Whether `block` belongs to another label or to a table row. */
function isOtherField(page: AnalyzedPage, block: Block, titleBlock: Block): boolean {
  const isValue = page.labeledValues.some(({ start }) => start === block.start);
  return (
    isValue ||
    COURSE_IDENTIFIER.test(block.text) ||
    (getLabelPrefixLength(titleBlock.text) > 0 && block.text.includes(': ')) ||
    findLineRight(page, block.firstLine) !== undefined
  );
}

/** Checks the block below `title`, which can be its rest, its subtitle, or the title below a series name. */
export function checkContinuation(
  page: AnalyzedPage,
  title: Candidate<string>,
  providerSpans: Span[],
): Candidate<string> {
  const block = getBlockAt(page, title.start);
  const below = findBlockBelow(page, block);
  if ([...block.lines, ...(below?.lines ?? [])].some(({ text }) => CONJUNCTION.test(text))) {
    return { ...title, evidence: [...title.evidence, TITLE_EVIDENCE.severalTitles] };
  }
  if (!below || block.end - title.end > 5 || isOtherField(page, below, block)) {
    return title;
  }
  const isDisplayText = block.fontSize > DISPLAY_FONT_RATIO * page.bodyFontSize;
  const isWrapped = isWithinGap(block.lastLine, below.firstLine, MAX_WRAP_GAP);
  const isSimilarSize = below.fontSize > SUBTITLE_FONT_RATIO * block.fontSize;
  const isHeading = isUnexplained(page, below, providerSpans) && isTitleCase(below.text);
  const isContinued = isHeading
    ? UNFINISHED_END.test(block.text)
    : isDisplayText && isSimilarSize && CONTINUING_START.test(below.text);
  if (isWrapped && isContinued) {
    const rest = getSpanText(page, trimTitle(page, below));
    return { ...title, value: `${page.text.slice(title.start, block.end)} ${rest}` };
  }
  if (!isHeading || !isWithinGap(block.lastLine, below.firstLine, MAX_HEADING_GAP)) {
    return title;
  }
  if (below.fontSize > DISPLAY_FONT_RATIO * block.fontSize) {
    return createTitleCandidate(page, below, TITLE_EVIDENCE.severalTitles)[0] ?? title;
  }
  const isSubtitle =
    isSimilarSize && (isWrapped || isDisplayText || !LABEL_OR_NUMBER.test(below.text));
  return isSubtitle ? { ...title, evidence: [...title.evidence, POSSIBLE_SUBTITLE] } : title;
}
