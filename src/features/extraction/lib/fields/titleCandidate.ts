import { findLineBelow } from '../layout/neighbors';
import { type Block, getBlockAt, getSpanText, hasOverlap, type Span } from '../layout/page';
import type { Candidate, Evidence } from '../scoring';
import { isHeading } from '../vocabulary/headings';
import { getLabelPrefixLength } from '../vocabulary/labels';
import { hasPersonMarker, hasPersonNameShape, isSignatory, JOB_TITLE } from '../vocabulary/people';
import type { AnalyzedPage } from './analyzePage';
import { trimTitle } from './titleText';

const UNCONFIRMED = 'This may not be the course title';

export const TITLE_EVIDENCE = {
  titleLabel: { score: 0.98 },
  activityLabel: { score: 0.94 },
  quoted: { score: 0.94 },
  introduced: { score: 0.93 },
  inSentence: { score: 0.88 },
  subjectLabel: { score: 0.87 },
  shortSubjectLabel: { score: 0.86 },
  onlyDisplayText: { score: 0.86 },
  structural: { score: 0.86 },
  guess: { score: 0.4, reason: UNCONFIRMED },
  displayText: { score: 0.75, reason: UNCONFIRMED },
  plainText: { score: 0.7, reason: UNCONFIRMED },
  severalTitles: { score: 0.6, reason: 'Shows more than one title' },
  unclearEnd: { score: 0.7, reason: 'Check where the title ends' },
} satisfies Record<string, Evidence>;

export const DISPLAY_FONT_RATIO = 1.15;

/** "2 contact hours", "earned 2 credits" or "Hours: 2". */
const CREDIT_PHRASE =
  /^(?:[\d.]+|one|two|three|four|five|six|seven|eight) (?:\S+ ){0,5}(?:hours?|credits?|ce[uh]s?|pd[hu]s?|units?)\b|\b(?:awarded|earned) [\d.]+ |\b(?:hours?|credits?|ceus?)\W{0,4} [\d.]+$/i;
const SENTENCE_CONTINUATION = /^(?:[a-z]+\b|\()/;
const WRAPPED_HYPHEN = /(?<=[A-Za-z])- (?!and |or |to )/g;
/** A date this close to the start of a block follows only a word such as "on" or "Completed". */
const DATE_PREFIX_LENGTH = 14;

/** Returns no candidate when trimming leaves no words, or a date. */
export function createTitleCandidate(
  page: AnalyzedPage,
  span: Span,
  evidence: Evidence,
): Candidate<string>[] {
  const titleSpan = trimTitle(page, span);
  const value = getSpanText(page, titleSpan).replace(WRAPPED_HYPHEN, '-');
  const isDate = page.dateStarts.has(titleSpan.start);
  return /[A-Za-z]{3}/.test(value) && !isDate
    ? [{ ...titleSpan, value, evidence: [evidence] }]
    : [];
}

function startsWithDate(page: AnalyzedPage, block: Block): boolean {
  const end = Math.min(block.end, block.start + DATE_PREFIX_LENGTH);
  for (let offset = block.start; offset < end; offset += 1) {
    if (page.dateStarts.has(offset)) {
      return true;
    }
  }
  return false;
}

/** A name in a script font above the printed name or the job title. */
function isSignature(page: AnalyzedPage, block: Block): boolean {
  const caption = findLineBelow(page, block.lastLine)?.text ?? '';
  return (
    hasPersonNameShape(block.text) &&
    (caption.startsWith(block.text) ||
      isSignatory(caption) ||
      (JOB_TITLE.test(caption) && !caption.includes(':') && caption.split(' ').length < 6))
  );
}

/** Whether the block could be a title, because nothing else explains it. */
export function isUnexplained(page: AnalyzedPage, block: Block, providerSpans: Span[]): boolean {
  const titleSpan = trimTitle(page, block);
  const title = getSpanText(page, titleSpan);
  return (
    !SENTENCE_CONTINUATION.test(block.text) &&
    /[A-Za-z]{3}/.test(title) &&
    block.firstLine !== page.holderLine &&
    !(block.firstLine.isLabel && block.lines.length === 1) &&
    getLabelPrefixLength(block.text) === 0 &&
    !CREDIT_PHRASE.test(title) &&
    !isHeading(title) &&
    !hasPersonMarker(title) &&
    !isSignatory(title) &&
    !isSignature(page, block) &&
    !startsWithDate(page, block) &&
    !providerSpans.some((span) => hasOverlap(span, titleSpan))
  );
}

export function findBlockBelow(page: AnalyzedPage, block: Block): Block | undefined {
  const line = findLineBelow(page, block.lastLine);
  return line && getBlockAt(page, line.start);
}
