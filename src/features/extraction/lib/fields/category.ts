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
import { isOrganizationName } from '../vocabulary/organizations';
import { joinTerms } from '../vocabulary/terms';
import {
  findHintedTopics,
  findPlainTopics,
  findPrintedTopics,
  GENERAL_CREDIT_TYPE,
} from '../vocabulary/topics';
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
  possibleTopic: { score: 0.7, reason: 'May count toward a topic' },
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
const MAX_OPTION_WORD_COUNT = 3;
const UNCHECKED_OPTION = /(?:[☐□]|\[ ?\])[^☒☑✓✔[]*/g;
const TOPIC_CREDIT =
  /\b(?:ethics|pharmacology|professionalism) (?:credits?|hours?)|\bincluding (?:legal )?(?:ethics|pharmacology)/gi;
const NEGATION_END = /(?:not|n[’']t) $/;
/** The recognition points of critical-care nurses. ADA CERP is a dental accreditor. */
const CERP_CUE = /\bCERPs?\b|Synergy/;
const CERP_CATEGORY = /\b(?:[Cc]ategory|CATEGORY|CERP)\W{1,3}([ABC])\b/g;

const createCandidates = (categories: CategoryId[], { start, end }: Span, evidence: Evidence) =>
  categories.map((value): Candidate<CategoryId> => ({ value, start, end, evidence: [evidence] }));

function proposePrintedCategories(page: AnalyzedPage, labeledSpans: Span[]) {
  const hasCerp = CERP_CUE.test(page.text) && !/ADA CERP/.test(page.text);
  const proposeMatches = (
    pattern: RegExp,
    findCategories: (match: RegExpExecArray) => CategoryId[],
  ) =>
    [...page.text.matchAll(pattern)].flatMap((match) =>
      createCandidates(findCategories(match), getMatchSpan(match), EVIDENCE.printed),
    );
  return [
    ...labeledSpans.flatMap((span) =>
      createCandidates(
        findPrintedTopics(getSpanText(page, span).replace(UNCHECKED_OPTION, '')),
        span,
        EVIDENCE.printed,
      ),
    ),
    ...proposeMatches(ACPE_TOPIC, (match) => [ACPE_CATEGORIES[match[1]!]!]),
    ...proposeMatches(CERP_CATEGORY, (match) =>
      hasCerp ? [`cerp-${match[1]!.toLowerCase()}`] : [],
    ),
    ...proposeMatches(TOPIC_STATEMENT, (match) =>
      NEGATION_END.test(page.text.slice(Math.max(0, match.index - 4), match.index))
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

/** Returns the topics of tick boxes and of credit wording that has no readable amount. */
function findUnquantifiedTopics(page: AnalyzedPage, title?: Span): CategoryId[] {
  const options = page.blocks.filter(
    (block) =>
      block.text.split(' ').length <= MAX_OPTION_WORD_COUNT &&
      !isOrganizationName(block.text) &&
      !/^[☐□]/.test(block.text),
  );
  return [...options, ...[...page.text.matchAll(TOPIC_CREDIT)].map((match) => getMatchSpan(match))]
    .filter((span) => !(title && hasOverlap(span, title)))
    .flatMap((span) => findPlainTopics(getSpanText(page, span)));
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
  const hasZeroHours = (category: CategoryId) =>
    category !== GENERAL_CATEGORY && (creditTopics?.zeroCategories.includes(category) ?? false);
  const labeledSpans = page.labeledValues.filter(
    (value) => CATEGORY_LABEL.test(value.label) && !(title && hasOverlap(value, title)),
  );
  const printedCandidates = [
    ...(creditTopics
      ? createCandidates(creditTopics.categories, creditTopics.span, EVIDENCE.printed)
      : []),
    ...proposePrintedCategories(page, labeledSpans).filter(({ value }) => !hasZeroHours(value)),
  ];
  const titleCandidates = title ? proposeTitleCategories(title) : [];
  const best = chooseCandidate([...printedCandidates, ...titleCandidates], EVIDENCE.severalTopics);
  const hasOtherTopic =
    (best?.value ?? GENERAL_CATEGORY) === GENERAL_CATEGORY &&
    findUnquantifiedTopics(page, title).some((topic) => !hasZeroHours(topic));
  const doubts = includeIf(hasOtherTopic, EVIDENCE.possibleTopic);
  if (!best) {
    return limitField(createGeneralField(title ? EVIDENCE.noTopic : EVIDENCE.noTitle), doubts);
  }
  const isContradicted =
    printedCandidates.length === 0
      ? labeledSpans.some((span) => GENERAL_CREDIT_TYPE.test(getSpanText(page, span)))
      : best.value === GENERAL_CATEGORY && findPlainTopics(title?.value ?? '').length > 0;
  const evidence = [
    ...best.evidence,
    ...doubts,
    ...includeIf(isContradicted || hasZeroHours(best.value), EVIDENCE.printedOtherwise),
  ];
  return createField(page, { ...best, evidence });
}
