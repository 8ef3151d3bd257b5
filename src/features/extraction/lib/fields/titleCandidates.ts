import { findLineBelow, isWithinGap } from '../layout/neighbors';
import {
  type Block,
  getBlockAt,
  getLineAt,
  getMatchSpan,
  getSpanText,
  hasOverlap,
  type Span,
} from '../layout/page';
import { type Candidate, type Evidence, includeIf } from '../scoring';
import { isHeading } from '../vocabulary/headings';
import {
  ACTIVITY_NOUN,
  getLabelPrefixLength,
  SUBJECT_LABEL,
  TITLE_LABEL,
} from '../vocabulary/labels';
import { ACCREDITOR, ORGANIZATION_WORD } from '../vocabulary/organizations';
import { hasPersonMarker, isSignatory } from '../vocabulary/people';
import { compileTerms, joinTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { isTitleCase, readCapitalizedRun, startsWithQuote, trimTitle } from './titleText';

const UNCONFIRMED = 'This may not be the course title';

const EVIDENCE = {
  titleLabel: { score: 0.98 },
  activityLabel: { score: 0.94 },
  quoted: { score: 0.94 },
  introduced: { score: 0.93 },
  inSentence: { score: 0.88 },
  subjectLabel: { score: 0.86 },
  onlyDisplayText: { score: 0.86 },
  displayText: { score: 0.6, reason: UNCONFIRMED },
  plainText: { score: 0.7, reason: UNCONFIRMED },
  unclearEnd: { score: 0.7, reason: 'Check where the title ends' },
} satisfies Record<string, Evidence>;

const COMPLETION_VERB = joinTerms`
  complet(?:ed|ing), completion of, attend(?:ed|ing), attendance (?:at|in|of|for), participat(?:ed|ing|ion) (?:in|at),
  (?:took|taken|taking) part in, took, passed, finished, viewed, (?:en)?titled, requirements (?:of|for),
  (?:credits?|hours?|units?|ceus?|pd[hu]s?)(?:\(s\))?\W{0,2} for, for (?:the|this) (?:\S+ ){0,4}?${ACTIVITY_NOUN}, present (?:at|for)`;
const INTRODUCTION = new RegExp(String.raw`\b${COMPLETION_VERB}(?![a-z])`, 'gi');
const INTRODUCTION_END = compileTerms`
  (?:${COMPLETION_VERB}|${ACTIVITY_NOUN}s?|following|below|called|named|study|in|of|for|on|the)[:,]?$, \w:$`;
/** The words between the verb and a title in the same sentence: "the live CME activity titled". */
const ACTIVITY_DESCRIPTION = new RegExp(
  String.raw`^(?::| (?:(?:the|a|an|our|its|this|all) )?(?:(?:[a-z\d][\w.-]*|C[A-Z]?E|MCLE) ){0,7}?(?:${ACTIVITY_NOUN}|titled|entitled|called)(?:,? (?:titled|entitled|called|on|in))?[:,]?| the)? (?=[A-ZÀ-Þ“"‘']|\d{4} |\d+(?:th|st|nd|rd) )`,
);
const CREDIT_PHRASE = /\d (?:\S+ ){0,5}(?:hours?|credits?|ceus?|pd[hu]s?|units?)\b|^[\d.]+$/i;
const MAX_SKIPPED_BLOCK_COUNT = 2;
const DISPLAY_FONT_RATIO = 1.15;

function createCandidate(page: AnalyzedPage, span: Span, evidence: Evidence[]) {
  const titleSpan = trimTitle(page, span);
  const value = getSpanText(page, titleSpan);
  const isDate = page.dateMentions.some(({ start }) => start === titleSpan.start);
  return /[A-Za-z]{3}/.test(value) && !isDate ? [{ ...titleSpan, value, evidence }] : [];
}

/** Whether the block could be a title, because nothing else explains it. */
export function isUnexplained(page: AnalyzedPage, block: Block, providerSpans: Span[]): boolean {
  const title = getSpanText(page, trimTitle(page, block));
  return (
    /^[^a-z(]/.test(block.text) &&
    /[A-Za-z]{3}/.test(title) &&
    block.firstLine !== page.holderLine &&
    !(block.firstLine.isLabel && block.lines.length === 1) &&
    getLabelPrefixLength(block.text) === 0 &&
    !CREDIT_PHRASE.test(title) &&
    !isHeading(title) &&
    !hasPersonMarker(title) &&
    !isSignatory(title) &&
    !page.dateMentions.some(({ start }) => start >= block.start && start <= block.start + 18) &&
    !providerSpans.some((span) => hasOverlap(span, { ...block, end: block.start + title.length }))
  );
}

export function findBlockBelow(page: AnalyzedPage, block: Block): Block | undefined {
  const line = findLineBelow(page, block.lastLine);
  return line && getBlockAt(page, line.start);
}

function proposeLabeledTitles(page: AnalyzedPage): Candidate<string>[] {
  return page.labeledValues.flatMap((value) => {
    const isSubject = SUBJECT_LABEL.test(value.label);
    const text = getSpanText(page, value);
    if ((!isSubject && !TITLE_LABEL.test(value.label)) || /^[a-z]+ |^\S*\d\S*$/.test(text)) {
      return [];
    }
    const labelEvidence = /title|name/i.test(value.label)
      ? EVIDENCE.titleLabel
      : EVIDENCE.activityLabel;
    const isOtherText = isHeading(text) || getLineAt(page, value.start) === page.holderLine;
    return isOtherText
      ? []
      : createCandidate(page, value, [isSubject ? EVIDENCE.subjectLabel : labelEvidence]);
  });
}

function proposeTitleBelow(page: AnalyzedPage, introduction: Block, providerSpans: Span[]) {
  let block = findBlockBelow(page, introduction);
  for (let count = 0; block && count <= MAX_SKIPPED_BLOCK_COUNT; count += 1) {
    if (isUnexplained(page, block, providerSpans)) {
      const standsOut = block.fontSize > DISPLAY_FONT_RATIO * introduction.fontSize;
      const title = getSpanText(page, trimTitle(page, block));
      const isNear = isWithinGap(introduction.lastLine, block.firstLine, 5);
      const isPlain =
        !standsOut &&
        !(count === 0 && isNear && (isTitleCase(title) || startsWithQuote(block.text)));
      return createCandidate(page, block, [isPlain ? EVIDENCE.plainText : EVIDENCE.introduced]);
    }
    block = findBlockBelow(page, block);
  }
  return [];
}

function proposeTitleInSentence(page: AnalyzedPage, start: number, block: Block) {
  const span = { start, end: block.end };
  if (startsWithQuote(page.text.slice(start, Math.min(block.end, start + 224)))) {
    return createCandidate(page, span, [EVIDENCE.quoted]);
  }
  return createCandidate(page, readCapitalizedRun(page, span), [EVIDENCE.inSentence])
    .filter(({ value }) => !isHeading(value) && !ACCREDITOR.test(value) && !hasPersonMarker(value))
    .map((candidate) => {
      const hasUnclearEnd =
        !/^\S+ \S/.test(candidate.value) ||
        / (?:at|by) |, [A-Z]\S+$/.test(candidate.value) ||
        ORGANIZATION_WORD.test(candidate.value);
      return {
        ...candidate,
        evidence: [...candidate.evidence, ...includeIf(hasUnclearEnd, EVIDENCE.unclearEnd)],
      };
    });
}

function proposeIntroducedTitles(page: AnalyzedPage, providerSpans: Span[]): Candidate<string>[] {
  return [...page.text.matchAll(INTRODUCTION)].flatMap((match) => {
    const { end } = getMatchSpan(match);
    const block = getBlockAt(page, match.index);
    const textAfter = page.text.slice(end, Math.min(block.end, end + 120));
    const line = getLineAt(page, match.index);
    if (
      /^completed$/i.test(match[0]) &&
      /date\W*$/i.test(page.text.slice(line.start, match.index))
    ) {
      return [];
    }
    const description = ACTIVITY_DESCRIPTION.exec(textAfter)?.[0];
    const isCapitalizedPhrase = !/[a-z]/.test(line.text) && INTRODUCTION_END.test(line.text);
    if (description !== undefined && !isCapitalizedPhrase && !line.isLabel) {
      const candidates = proposeTitleInSentence(page, end + description.length, block);
      if (candidates.length > 0) {
        return candidates;
      }
    }
    const endsBlock = end + textAfter.length === block.end && !/\.$/.test(textAfter);
    const isCaption =
      line.isLabel &&
      page.labeledValues.some(
        (value) => value.labelLine === line && /^\d|\d{4}/.test(getSpanText(page, value)),
      );
    return endsBlock && !isCaption && INTRODUCTION_END.test(block.text.slice(-60))
      ? proposeTitleBelow(page, block, providerSpans)
      : [];
  });
}

/** Without a label or an introduction, the title is the large text that is nothing else. */
function proposeDisplayTitle(page: AnalyzedPage, providerSpans: Span[]): Candidate<string>[] {
  const [largest, second] = page.blocks
    .filter((block) => block.fontSize > DISPLAY_FONT_RATIO * page.bodyFontSize)
    .filter((block) => block.firstLine.top < 0.75 && isUnexplained(page, block, providerSpans))
    .sort((first, other) => other.fontSize - first.fontSize);
  if (!largest) {
    return [];
  }
  const isOnlyOne = !second || largest.fontSize > 1.3 * second.fontSize;
  const isLongerThanName = largest.text.split(' ').length > 3;
  const isCertain = isOnlyOne && (page.holderLine !== undefined || isLongerThanName);
  if (!isCertain && !isLongerThanName && page.holderLine === undefined && !second) {
    return [];
  }
  return createCandidate(page, largest, [
    isCertain ? EVIDENCE.onlyDisplayText : EVIDENCE.displayText,
  ]);
}

export const proposeTitles = (page: AnalyzedPage, providerSpans: Span[]) => [
  ...proposeLabeledTitles(page),
  ...proposeIntroducedTitles(page, providerSpans),
];

export { proposeDisplayTitle };
