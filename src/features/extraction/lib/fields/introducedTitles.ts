import { isWithinGap } from '../layout/neighbors';
import { type Block, getBlockAt, getLineAt, getMatchSpan, type Span } from '../layout/page';
import type { Candidate } from '../scoring';
import { isHeading } from '../vocabulary/headings';
import { ACTIVITY_NOUN, TITLE_LABEL } from '../vocabulary/labels';
import { ACCREDITOR, ORGANIZATION_WORD } from '../vocabulary/organizations';
import { hasPersonMarker } from '../vocabulary/people';
import { compileTerms, joinTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import {
  createTitleCandidate,
  DISPLAY_FONT_RATIO,
  findBlockBelow,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { isTitleCase, MAX_TITLE_LENGTH, readCapitalizedRun, startsWithQuote } from './titleText';

const COMPLETION_VERB = joinTerms`
  (?<!date )complet(?:ed|ing), (?<!certificate of )completion of, (?<!date )attend(?:ed|ing), attendance (?:at|in|of|for),
  participat(?:ed|ing|ion) (?:in|at), (?:took|taken|taking) part in, took, passed, finish(?:ed|ing), viewed, has reviewed, joining(?: us for)?, (?:en)?titled,
  requirements (?:of|for), (?:credits?|hours?|units?|ceus?|pd[hu]s?)(?:\(s\))?\W{0,2} for,
  for (?:the|this) (?:\S+ ){0,4}?${ACTIVITY_NOUN}, present (?:at|for), certificate for, (?<=\n)in(?=\n), (?:instruction|education|training) (?:in|on)(?=\n)`;
const INTRODUCTION = new RegExp(String.raw`\b${COMPLETION_VERB}(?![a-z])`, 'gi');
/** Ends a line that the title follows. */
const INTRODUCTION_END = compileTerms`
  (?:${COMPLETION_VERB}|${ACTIVITY_NOUN}|following|below|called|named|study|in|of|for|on|the),?$, \w+\W?:$`;
/** Any kind of activity, as in "completed the 3-day summer institute". */
const ACTIVITY_KIND = /^ (?:the|an?|our|this)(?: [a-z\d-]+)+$/;
/** The words between the verb and a title in the same sentence: "the live CME activity titled". */
const ACTIVITY_DESCRIPTION = new RegExp(
  String.raw`^${joinTerms`
    :, \s(?:(?:[a-z\d][\w.-]*|[A-Z]{2,5}(?:-[a-z]+)?) ){0,9}?(?:${ACTIVITY_NOUN}|(?:en)?titled|called)(?:,? (?:(?:en)?titled|called|on|in))?[:,]?,
    \s(?:the|an?|our)(?: [a-z\d][\w-]*){0,3}, ,(?: [a-z]+){1,4},(?: the)?`}? (?=[A-ZÀ-Þ“"‘']|\d{4} |\d+(?:th|st|nd|rd) )`,
);
/** One word, or a title that may run on into a venue, a speaker or a city. */
const UNCLEAR_END = /^\S+$| (?:at|by) |,\s[A-Z]\S+$/;
const MAX_SKIPPED_BLOCK_COUNT = 2;
const MAX_INTRODUCTION_LENGTH = 120;
const MAX_PLAIN_TITLE_GAP = 5;

function proposeTitleBelow(page: AnalyzedPage, introduction: Block, providerSpans: Span[]) {
  let block = findBlockBelow(page, introduction);
  for (let skippedCount = 0; block && skippedCount <= MAX_SKIPPED_BLOCK_COUNT; skippedCount += 1) {
    if (isUnexplained(page, block, providerSpans)) {
      const isLarger = block.fontSize > DISPLAY_FONT_RATIO * introduction.fontSize;
      const isNext =
        skippedCount === 0 &&
        isWithinGap(introduction.lastLine, block.firstLine, MAX_PLAIN_TITLE_GAP);
      const isSetOff =
        isLarger || (isNext && (isTitleCase(block.firstLine.text) || startsWithQuote(block.text)));
      const span =
        isLarger || startsWithQuote(block.text) || !isSetOff
          ? block
          : readCapitalizedRun(page, block);
      return createTitleCandidate(
        page,
        span,
        isSetOff ? TITLE_EVIDENCE.introduced : TITLE_EVIDENCE.plainText,
      );
    }
    block = findBlockBelow(page, block);
  }
  return [];
}

function proposeTitleInSentence(page: AnalyzedPage, span: Span): Candidate<string>[] {
  if (
    startsWithQuote(page.text.slice(span.start, Math.min(span.end, span.start + MAX_TITLE_LENGTH)))
  ) {
    return createTitleCandidate(page, span, TITLE_EVIDENCE.quoted);
  }
  return createTitleCandidate(page, readCapitalizedRun(page, span), TITLE_EVIDENCE.inSentence)
    .filter(({ value }) => !isHeading(value) && !ACCREDITOR.test(value) && !hasPersonMarker(value))
    .map((candidate) =>
      UNCLEAR_END.test(candidate.value) || ORGANIZATION_WORD.test(candidate.value)
        ? { ...candidate, evidence: [TITLE_EVIDENCE.unclearEnd] }
        : candidate,
    );
}

/** Proposes the text that follows wording such as "has completed the course". */
export function proposeIntroducedTitles(page: AnalyzedPage, providerSpans: Span[]) {
  const labelLines = new Set(
    page.labeledValues
      .filter(({ start, label }) => page.dateStarts.has(start) || TITLE_LABEL.test(label))
      .map(({ labelLine }) => labelLine),
  );
  return [...page.text.matchAll(INTRODUCTION)].flatMap((match) => {
    const { start, end } = getMatchSpan(match);
    const block = getBlockAt(page, start);
    const line = getLineAt(page, start);
    const textAfter = page.text.slice(end, Math.min(block.end, end + MAX_INTRODUCTION_LENGTH));
    const endsBlock =
      end + textAfter.length === block.end &&
      (INTRODUCTION_END.test(block.text.slice(-60)) || ACTIVITY_KIND.test(textAfter));
    const description = ACTIVITY_DESCRIPTION.exec(textAfter)?.[0];
    const below =
      endsBlock && !labelLines.has(line) ? proposeTitleBelow(page, block, providerSpans) : [];
    const isTitleBelow = below.some(({ evidence }) => evidence.includes(TITLE_EVIDENCE.introduced));
    return description === undefined || line.isLabel || isTitleBelow
      ? below
      : proposeTitleInSentence(page, { start: end + description.length, end: block.end });
  });
}
