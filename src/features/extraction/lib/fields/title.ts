import type { LabeledValue } from '../layout/labeledValues';
import { findRowLines } from '../layout/neighbors';
import { getBlockAt, getLineAt, getSpanText, hasSameFontSize, type Span } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  type Evidence,
  getCandidateScore,
  includeIf,
} from '../scoring';
import { isHeading } from '../vocabulary/headings';
import { SUBJECT_LABEL, TITLE_LABEL } from '../vocabulary/labels';
import { isOrganizationName, ORGANIZATION_WORD } from '../vocabulary/organizations';
import { hasPersonNameShape } from '../vocabulary/people';
import { findPrintedTopics } from '../vocabulary/topics';
import type { AnalyzedPage } from './analyzePage';
import { proposeIntroducedTitles } from './introducedTitles';
import { getNameKey } from './names';
import type { ProviderMention } from './providerMentions';
import {
  createTitleCandidate,
  DISPLAY_FONT_RATIO,
  findBlockBelow,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { checkContinuation } from './titleContinuation';
import { isTitleCase } from './titleText';

const SEVERAL_TITLES: Evidence = { score: 0.6, reason: 'Shows more than one title' };

const MIN_ONE_WORD_LENGTH = 9;
const DOMINANT_FONT_RATIO = 1.3;
const SIGNATURE_AREA_TOP = 0.75;
const LOGO_OR_GREETING = /^\S+$|[.!]$/;
/** An identifier, an amount or a second label that was not trimmed from the title. */
const OTHER_FIELD_TEXT =
  /\d{5}|\d-\d{3}(?!\d\b)|\d\.\d+ |[|@]|:.*:|\b(?:instructor|presenter|speaker|date)s?:/i;
const PLAIN_TITLE = /^(?:[^\s\d]+ ){2,14}[^\s\d]+$/;
/** Signatures and seals are large, and OCR reads them with less confidence than this. */
const MIN_DISPLAY_CONFIDENCE = 0.65;
/** A sentence or an identifier, which a label such as "Course" can also precede. */
const NOT_A_TITLE = /^[a-z]+ |^\S*\d\S*$/;

function getLabelEvidence(label: string, text: string): Evidence | undefined {
  if (TITLE_LABEL.test(label)) {
    return /title|name/i.test(label) ? TITLE_EVIDENCE.titleLabel : TITLE_EVIDENCE.activityLabel;
  }
  if (!SUBJECT_LABEL.test(label)) {
    return undefined;
  }
  if (text.split(' ').length > 3) {
    return TITLE_EVIDENCE.subjectLabel;
  }
  const mayBeCategory = findPrintedTopics(text).length > 0;
  return mayBeCategory ? TITLE_EVIDENCE.plainText : TITLE_EVIDENCE.shortSubjectLabel;
}

/** Whether the value is the first of several rows under a column header. */
function hasNextRow(page: AnalyzedPage, value: LabeledValue): boolean {
  const block = getBlockAt(page, value.start);
  const next = findBlockBelow(page, block)?.firstLine;
  const cellCount = findRowLines(page, block.firstLine).length;
  return (
    value.position === 'below' &&
    cellCount > 0 &&
    next !== undefined &&
    !next.isLabel &&
    hasSameFontSize(next, block.firstLine) &&
    findRowLines(page, next).length === cellCount
  );
}

function proposeLabeledTitles(page: AnalyzedPage): Candidate<string>[] {
  return page.labeledValues.flatMap((value) => {
    const text = getSpanText(page, value);
    const evidence = getLabelEvidence(value.label, text);
    const isTitle =
      evidence &&
      !NOT_A_TITLE.test(text) &&
      !isHeading(text) &&
      getLineAt(page, value.start) !== page.holderLine;
    return isTitle
      ? createTitleCandidate(page, value, hasNextRow(page, value) ? SEVERAL_TITLES : evidence)
      : [];
  });
}

/** Without a label or an introduction, the title is the large text that is nothing else. */
function proposeDisplayTitle(page: AnalyzedPage, providerSpans: Span[]): Candidate<string>[] {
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

function findWordingDoubts(page: AnalyzedPage, { value, evidence }: Candidate<string>): Evidence[] {
  const isOneShortWord = !value.includes(' ') && value.length < MIN_ONE_WORD_LENGTH;
  const isLabeled =
    evidence.includes(TITLE_EVIDENCE.titleLabel) || evidence.includes(TITLE_EVIDENCE.activityLabel);
  const mayBeHolder =
    !isLabeled && !page.holderLine && /^\S+ \S+$/.test(value) && hasPersonNameShape(value);
  return [
    ...includeIf(isOneShortWord || mayBeHolder, TITLE_EVIDENCE.plainText),
    ...includeIf(OTHER_FIELD_TEXT.test(value), TITLE_EVIDENCE.unclearEnd),
  ];
}

const isSameTitle = (first: string, second: string) => getNameKey(first) === getNameKey(second);

export function chooseTitle(
  page: AnalyzedPage,
  providerMentions: ProviderMention[],
): Candidate<string> | undefined {
  const statedProviders = providerMentions.filter(
    ({ role }) => role !== 'standalone' && role !== 'prose',
  );
  const statedKeys = new Set(statedProviders.map(({ name }) => getNameKey(name)));
  const organizations = [
    ...statedProviders,
    ...providerMentions.filter(
      ({ role, name }) =>
        role === 'standalone' &&
        (statedKeys.has(getNameKey(name)) ||
          (statedKeys.size > 0 ? ORGANIZATION_WORD.test(name) : isOrganizationName(name))),
    ),
  ];
  const candidates = [
    ...proposeLabeledTitles(page),
    ...proposeIntroducedTitles(page, statedProviders),
  ];
  if (
    candidates.every(
      (candidate) => getCandidateScore(candidate) <= TITLE_EVIDENCE.onlyDisplayText.score,
    )
  ) {
    candidates.push(...proposeDisplayTitle(page, organizations));
  }
  const best = chooseCandidate(candidates, SEVERAL_TITLES, isSameTitle);
  if (!best) {
    return undefined;
  }
  const evidence = [...best.evidence, ...findWordingDoubts(page, best)];
  return checkContinuation(page, { ...best, evidence }, organizations);
}
