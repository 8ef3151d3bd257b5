import { type CategoryHours, type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';
import type { StagedField } from '@/entities/staged/lib/fields';
import {
  formatHoursNumber,
  isActivityHoursInRange,
  MAX_ACTIVITY_HOURS,
  MIN_ACTIVITY_HOURS,
  sumHours,
} from '@/shared/lib/hours';

import { getLineAt, getSpanText, type Page, type Span } from '../layout/page';
import { createField, createMissingField, type Evidence, includeIf } from '../scoring';
import { compileTerms } from '../vocabulary/terms';
import type { CreditMention } from './creditMentions';
import {
  collectTopicCredits,
  convertToCredits,
  type Credit,
  getTopic,
  isLimit,
  sumByCategory,
} from './credits';
import { COMPETING_TOTALS, findTotal, isAward } from './totalHours';

const DOUBTS = {
  range: { score: 0.5, reason: 'Lists a range of hours' },
  assumedCeu: { score: 0.7, reason: 'Check how many hours a CEU is' },
  assumedPoint: { score: 0.7, reason: 'Lists points, not hours' },
  noCredit: { score: 0.4, reason: 'Says it carries no credit' },
  unclaimed: { score: 0.7, reason: 'Check the hours you claimed' },
  academic: { score: 0.5, reason: 'Lists academic credit, not hours' },
  decimalPoint: { score: 0.75, reason: 'Check for a missed decimal point' },
} satisfies Record<string, Evidence>;

const CREDIT = String.raw`(?:(?:ce|cme|cle|cpe|continuing \w+(?: education)?) )?(?:credits?|contact hours|ceus?)`;
const NO_CREDIT_STATEMENT = compileTerms`
  non-?credit, not for credit, no ${CREDIT} (?:is|are|was|were|will|has|have|awarded),
  (?:does|do|did) not (?:\w+ ){0,2}?(?:confer|carry|award|grant|provide|offer|qualify for|constitute) (?:any )?${CREDIT},
  not (?:been )?(?:accredited|approved|eligible|valid|designated) for, carries no, unaccredited,
  (?:outside(?: of)? |non-?)accredited, promotional (?:program|activity|event|presentation), credit (?:is )?pending`;
const CLAIM_PROMPT = compileTerms`
  claim(?:ed|ing)?(?! code), commensurate, (?:credits?|hours) (?:\w+ ){0,2}(?:attended|earned|received)(?=:),
  actual(?:ly)? (?:\w+ ){0,2}(?:attended|earned|spent|participation|attendance), (?<!no )partial (?:credit|attendance)(?! (?:is|will) not)`;
/** The printed hours hold only for the holder who ticks every day or session. */
const ATTENDANCE_CHOICE = compileTerms`
  (?:mark|check|circle|tick|initial) (?:\w+ ){0,2}(?:days?|sessions?), (?:single|one)-day (?:attendees?|attendance)`;
const ACADEMIC_UNIT = compileTerms`semester, quarter (?:credit|hour|unit)s?, (?:under)?graduate`;
/** An event that offers more lasts several days, and few attend all of its sessions. */
const MAX_ONE_DAY_HOURS = 8;
const SELF_DECLARATION = compileTerms`[i1] (?:\w+ ){0,4}?(?:claim|claiming|attended|earned), (?:credits?|hours)\W{0,4}claimed`;
/** What OCR makes of 1.5 or 2.0 when it misses the point. */
const POSSIBLE_DECIMAL = /^\d{1,2}[05]$/;

/** How the page assigns the hours to topics. */
export interface CreditTopics {
  /** Whether no one topic has all of the hours. */
  isSplit: boolean;
  /** Empty when the parts exceed the total. */
  categorySplit: CategoryHours[];
  categories: CategoryId[];
  /** The topics that a form lists with no hours. */
  zeroCategories: CategoryId[];
  span: Span;
}

export interface HoursResult {
  field: StagedField<number>;
  topics?: CreditTopics;
}

function findDoubts(page: Page, total: Credit, credits: Credit[]): Evidence[] {
  const { isOcr, text: lineText } = getLineAt(page, total.start);
  // "Credit hours: 3 (graduate semester)" qualifies its unit only after the amount.
  const isAcademic = ACADEMIC_UNIT.test(lineText);
  const isRepeated = credits.some(
    ({ start, hours }) => start !== total.start && hours === total.hours,
  );
  const hasUnexplainedPart =
    credits.some(
      (credit) =>
        (credit.isPart || getTopic(credit) === GENERAL_CATEGORY) &&
        credit.hours !== total.hours &&
        !isLimit(credit),
    ) && sumByCategory(credits).length === 0;
  // A self-declared figure on paper is handwritten, which OCR misreads with high confidence.
  const isHandwritten = isOcr && !isRepeated && SELF_DECLARATION.test(page.text);
  const mayBeCeiling =
    (total.role === 'offered' && total.hours > MAX_ONE_DAY_HOURS) ||
    ATTENDANCE_CHOICE.test(page.text) ||
    (!isAward(total) && CLAIM_PROMPT.test(page.text));
  const mayLackPoint =
    isOcr &&
    !isRepeated &&
    total.unit !== 'minute' &&
    POSSIBLE_DECIMAL.test(getSpanText(page, total));
  return [
    ...includeIf(total.isRange, DOUBTS.range),
    ...includeIf(isAcademic, DOUBTS.academic),
    ...includeIf(total.unit === 'point', DOUBTS.assumedPoint),
    ...includeIf(total.unit === 'ceu', DOUBTS.assumedCeu),
    ...includeIf(hasUnexplainedPart, COMPETING_TOTALS),
    ...includeIf(NO_CREDIT_STATEMENT.test(page.text), DOUBTS.noCredit),
    ...includeIf(isHandwritten || mayBeCeiling, DOUBTS.unclaimed),
    ...includeIf(mayLackPoint, DOUBTS.decimalPoint),
  ];
}

function describeTopics(
  total: Credit,
  topicCredits: Credit[],
  mentions: CreditMention[],
): CreditTopics {
  const parts = sumByCategory(topicCredits);
  const isSplit = parts.length > 0 && topicCredits.some(({ hours }) => hours !== total.hours);
  const fitsTotal = sumHours(parts.map(({ hours }) => hours)) <= total.hours;
  return {
    isSplit,
    categorySplit: isSplit && fitsTotal ? parts : [],
    categories: [...new Set(topicCredits.flatMap(({ categories }) => categories))],
    zeroCategories: mentions
      .filter(({ quantity }) => quantity === 0)
      .flatMap(({ categories }) => categories),
    span: total,
  };
}

export function extractHours(page: Page, mentions: CreditMention[]): HoursResult {
  const credits = convertToCredits(page.text, mentions);
  const topicCredits = collectTopicCredits(credits);
  const total = findTotal(credits, topicCredits);
  if (!total) {
    const isAcademic = mentions.some(({ unit }) => unit === 'academic');
    return {
      field: createMissingField(isAcademic ? DOUBTS.academic.reason : 'No hours found'),
    };
  }
  if (total.unit === 'ceu' && total.quantity >= 1 && isActivityHoursInRange(10 * total.quantity)) {
    const [low, high] = [1, 10].map((size) => formatHoursNumber(size * total.quantity));
    return { field: createMissingField(`CEUs could mean ${low} or ${high} hours`) };
  }
  if (!isActivityHoursInRange(total.hours)) {
    return {
      field: createMissingField(
        `Hours must be from ${MIN_ACTIVITY_HOURS} to ${MAX_ACTIVITY_HOURS}`,
      ),
    };
  }
  const evidence = [...total.evidence, ...findDoubts(page, total, credits)];
  return {
    field: createField(page, { ...total, value: total.hours, evidence }),
    topics: describeTopics(total, topicCredits, mentions),
  };
}
