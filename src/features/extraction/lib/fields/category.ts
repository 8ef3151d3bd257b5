import { type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';
import type { StagedField } from '@/entities/staged/lib/fields';

import { getMatchSpan, getSpanText, getTextAfter, hasOverlap, type Span } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  createField,
  type Evidence,
  includeIf,
  limitField,
} from '../scoring';
import { CATEGORY_LABEL } from '../vocabulary/labels';
import { joinTerms } from '../vocabulary/terms';
import { findHintedTopics, findPlainTopics, findPrintedTopics } from '../vocabulary/topics';
import type { AnalyzedPage } from './analyzePage';
import type { CreditTopics } from './hours';

const EVIDENCE = {
  printed: { score: 0.95 },
  namedInTitle: { score: 0.9 },
  noTopic: { score: 0.9 },
  hintedInTitle: { score: 0.7, reason: 'Guessed from the title' },
  severalTopics: { score: 0.6, reason: 'Names more than one topic' },
  split: { score: 0.6, reason: 'Hours are split across topics' },
  printedOtherwise: { score: 0.7, reason: 'The title and the credit type differ' },
  noTitle: { score: 0.5, reason: 'No topic found' },
} satisfies Record<string, Evidence>;

/** The topic designator of an ACPE Universal Activity Number, such as 0998-0000-25-011-H03-P. */
const ACPE_TOPIC = /-\d{3}-[LHB](0[3578])-[PT]\b/g;
const ACPE_CATEGORIES: Record<string, CategoryId> = {
  '03': 'laws-rules',
  '05': 'medical-errors',
  '07': 'compounding',
  '08': 'opioids-pain',
};
/** Wording that is followed by the topic that the course counts toward. */
const TOPIC_STATEMENT = new RegExp(
  String.raw`\b${joinTerms`
    meets, satisfies, fulfill?s, counts? (?:as|towards?), applies to, qualif(?:y|ies) (?:as|for), field of study,
    in the (?:subject |content )?(?:area|field|category) of, for the (?=(?:\S+ ){1,4}(?:course|requirement)\n)`}`,
  'gi',
);
const CERP_CATEGORY = /\b(?:cerps?\W{1,3}category|category(?= [abc]\W{1,3}cerp))\W{1,3}([abc])\b/gi;

const createCandidates = (categories: CategoryId[], { start, end }: Span, evidence: Evidence) =>
  categories.map((value): Candidate<CategoryId> => ({ value, start, end, evidence: [evidence] }));

function proposePrintedCategories(page: AnalyzedPage, labeledSpans: Span[]) {
  const proposeMatches = (
    pattern: RegExp,
    findCategories: (match: RegExpExecArray) => CategoryId[],
  ) =>
    [...page.text.matchAll(pattern)].flatMap((match) =>
      createCandidates(findCategories(match), getMatchSpan(match), EVIDENCE.printed),
    );
  return [
    ...labeledSpans.flatMap((span) =>
      createCandidates(findPrintedTopics(getSpanText(page, span)), span, EVIDENCE.printed),
    ),
    ...proposeMatches(ACPE_TOPIC, (match) => [ACPE_CATEGORIES[match[1]!]!]),
    ...proposeMatches(CERP_CATEGORY, (match) => [`cerp-${match[1]!.toLowerCase()}`]),
    ...proposeMatches(TOPIC_STATEMENT, (match) =>
      /(?:not|n[’']t) $/.test(page.text.slice(Math.max(0, match.index - 4), match.index))
        ? []
        : findPlainTopics(getTextAfter(page, getMatchSpan(match).end)),
    ),
  ];
}

function proposeTitleCategories(title: Candidate<string>) {
  return [
    ...createCandidates(findPlainTopics(title.value), title, EVIDENCE.namedInTitle),
    ...createCandidates(findHintedTopics(title.value), title, EVIDENCE.hintedInTitle),
  ];
}

const createGeneralField = (evidence: Evidence) =>
  limitField({ value: GENERAL_CATEGORY, score: 1, reason: null, source: null }, [evidence]);

export function extractCategory(
  page: AnalyzedPage,
  title: Candidate<string> | undefined,
  creditTopics?: CreditTopics,
): StagedField<CategoryId> {
  if (creditTopics?.isSplit) {
    return createGeneralField(EVIDENCE.split);
  }
  const labeledSpans = page.labeledValues.filter(
    (value) => CATEGORY_LABEL.test(value.label) && !(title && hasOverlap(value, title)),
  );
  const printedCandidates = [
    ...(creditTopics
      ? createCandidates(creditTopics.categories, creditTopics.span, EVIDENCE.printed)
      : []),
    ...proposePrintedCategories(page, labeledSpans),
  ];
  const titleCandidates = title ? proposeTitleCategories(title) : [];
  const best = chooseCandidate([...printedCandidates, ...titleCandidates], EVIDENCE.severalTopics);
  if (!best) {
    return createGeneralField(title ? EVIDENCE.noTopic : EVIDENCE.noTitle);
  }
  const isContradicted =
    printedCandidates.length === 0
      ? labeledSpans.some((span) => /^general\b/i.test(getSpanText(page, span)))
      : best.value === GENERAL_CATEGORY && findPlainTopics(title?.value ?? '').length > 0;
  const evidence = [...best.evidence, ...includeIf(isContradicted, EVIDENCE.printedOtherwise)];
  return createField(page, { ...best, evidence });
}
