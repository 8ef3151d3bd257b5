import type { Span } from '../layout/page';
import type { Candidate } from '../scoring';
import { hasPersonNameShape } from '../vocabulary/people';
import type { AnalyzedPage } from './analyzePage';
import {
  createTitleCandidate,
  DISPLAY_FONT_RATIO,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { isTitleCase } from './titleText';

const DOMINANT_FONT_RATIO = 1.3;
const SIGNATURE_AREA_TOP = 0.75;
/** Signatures and seals are large, and OCR reads them with less confidence than this. */
const MIN_DISPLAY_CONFIDENCE = 0.65;
const LOGO_OR_GREETING = /^\S+$|[.!]$/;
/** Three to fifteen words without a digit. */
const PLAIN_TITLE = /^(?:[^\s\d]+ ){2,14}[^\s\d]+$/;

/** Without a label or an introduction, the title is the large text that is nothing else. */
export function proposeDisplayTitle(
  page: AnalyzedPage,
  providerSpans: Span[],
): Candidate<string>[] {
  const valueStarts = new Set(
    page.labeledValues.filter(({ position }) => position !== 'above').map(({ start }) => start),
  );
  const blocks = page.blocks
    .filter((block) => block.firstLine.top < SIGNATURE_AREA_TOP && !valueStarts.has(block.start))
    .filter((block) => block.firstLine.confidence >= MIN_DISPLAY_CONFIDENCE)
    .filter((block) => isUnexplained(page, block, providerSpans))
    .sort((first, other) => other.fontSize - first.fontSize);
  const names = page.holderLine ? [] : blocks.filter(({ text }) => hasPersonNameShape(text));
  const titles = blocks.filter((block) => block !== names[0] && !LOGO_OR_GREETING.test(block.text));
  const [largest, second] = titles.filter(
    (block) => block.fontSize > DISPLAY_FONT_RATIO * page.bodyFontSize,
  );
  if (!largest) {
    const plainTitle = titles.find(({ text }) => isTitleCase(text) && PLAIN_TITLE.test(text));
    return plainTitle ? createTitleCandidate(page, plainTitle, TITLE_EVIDENCE.guess) : [];
  }
  const isDominant =
    !names.includes(largest) &&
    isTitleCase(largest.text) &&
    (!second || largest.fontSize > DOMINANT_FONT_RATIO * second.fontSize);
  return createTitleCandidate(
    page,
    largest,
    isDominant ? TITLE_EVIDENCE.onlyDisplayText : TITLE_EVIDENCE.displayText,
  );
}
