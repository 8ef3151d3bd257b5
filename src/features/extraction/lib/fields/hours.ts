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
import type { CreditMention, CreditRole } from './creditMentions';
import {
  collectTopicCredits,
  convertToCredits,
  type Credit,
  getTopic,
  isLimit,
  sumByCategory,
} from './credits';

/** Ordered from the most to the least authoritative. */
const ROLE_EVIDENCE: Record<CreditRole, Evidence> = {
  earned: { score: 0.97 },
  stated: { score: 0.94 },
  offered: { score: 0.88 },
  designated: { score: 0.7, reason: 'Lists the course’s hours, not yours' },
  maximum: { score: 0.6, reason: 'Lists a maximum, not your hours' },
  duration: { score: 0.87 },
};
const ROLES = Object.keys(ROLE_EVIDENCE) as CreditRole[];

const DOUBTS = {
  competingTotals: { score: 0.5, reason: 'Lists different amounts of credit' },
  differentDuration: { score: 0.7, reason: 'Credit and course length differ' },
  range: { score: 0.5, reason: 'Lists a range of hours' },
  summedParts: { score: 0.7, reason: 'Added up from several lines' },
  assumedCeu: { score: 0.7, reason: 'Check how many hours a CEU is' },
  assumedPoint: { score: 0.7, reason: 'Lists points, not hours' },
  noCredit: { score: 0.4, reason: 'Says it carries no credit' },
  unclaimed: { score: 0.7, reason: 'Check the hours you claimed' },
  decimalPoint: { score: 0.75, reason: 'Check for a missed decimal point' },
} satisfies Record<string, Evidence>;

const CREDIT = String.raw`(?:(?:ce|cme|cle|cpe|continuing \w+(?: education)?) )?(?:credits?|contact hours|ceus?)`;
const NO_CREDIT_STATEMENT = compileTerms`
  non-?credit, not for credit, no ${CREDIT} (?:is|are|was|were|will|has|have|awarded),
  (?:does|do|did) not (?:\w+ ){0,2}?(?:confer|carry|award|grant|provide|offer|qualify for|constitute) (?:any )?${CREDIT},
  not (?:been )?(?:accredited|approved|eligible|valid|designated) for, carries no, unaccredited, credit (?:is )?pending`;
const CLAIM_PROMPT = compileTerms`
  claim only, only claim, commensurate, (?:credits?|hours) (?:claimed|attended|earned)(?=:), i (?:claim|am claiming)`;
const SELF_DECLARATION = compileTerms`[i1] (?:\w+ ){0,4}?(?:claim|claiming|attended|earned), (?:credits?|hours)\W{0,4}claimed`;
/** What OCR makes of 1.5 or 2.0 when it misses the point. */
const POSSIBLE_DECIMAL = /^\d{1,2}[05]$/;
const FIFTY_MINUTE_HOUR_RATIO = 1.2;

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

interface Total extends Credit {
  evidence: Evidence[];
}

const isAward = ({ role }: Credit) => role === 'earned' || role === 'stated';

/** A larger offer or maximum agrees with the amount earned; any other difference does not. */
function isRival(other: Credit, total: Credit): boolean {
  const isCeiling = isLimit(other) || (other.role === 'offered' && total.role === 'earned');
  return (
    other.role === total.role ||
    (other.role !== 'duration' && !(isCeiling && other.hours > total.hours))
  );
}

/** Providers round down to a quarter or a half, and many count a 50-minute hour. */
const isCreditForDuration = (creditHours: number, durationHours: number) =>
  [1, FIFTY_MINUTE_HOUR_RATIO].some((ratio) => {
    const surplusHours = ratio * durationHours - creditHours;
    return surplusHours > -0.02 && surplusHours < 0.25;
  });

function chooseTotal(credits: Credit[]): Total | undefined {
  const role = ROLES.find((name) => credits.some((credit) => credit.role === name));
  const [lowest] = credits
    .filter((credit) => credit.role === role)
    .sort((first, second) => first.hours - second.hours);
  const total = credits.find((credit) => credit.isTotal && isAward(credit)) ?? lowest;
  if (!total) {
    return undefined;
  }
  const others = credits.filter((credit) => credit.hours !== total.hours);
  const hasOtherDuration = others.some(
    ({ role, hours }) => role === 'duration' && !isCreditForDuration(total.hours, hours),
  );
  const evidence = [
    ROLE_EVIDENCE[total.role],
    ...includeIf(
      others.some((other) => isRival(other, total)),
      DOUBTS.competingTotals,
    ),
    ...includeIf(hasOtherDuration, DOUBTS.differentDuration),
  ];
  return { ...total, evidence };
}

const sumCredits = (credits: Credit[]): Total => ({
  ...credits[0]!,
  hours: sumHours(credits.map(({ hours }) => hours)),
  evidence: [DOUBTS.summedParts],
});

/** The rows of a table can be separate courses, so only days and sessions confirm a total. */
function findTotalOfSegments(segments: Credit[], others: Credit[]): Total {
  const total = chooseTotal(others);
  const sum = sumCredits(segments);
  if (!total || isLimit(total)) {
    return sum;
  }
  const isConfirmed = total.hours === sum.hours && !segments.some(({ isTableRow }) => isTableRow);
  return {
    ...total,
    evidence: [...total.evidence, ...includeIf(!isConfirmed, DOUBTS.competingTotals)],
  };
}

/** Prefers a printed total, then the sum of several credit types, then the one typed amount. */
function findTotal(credits: Credit[], topicCredits: Credit[]): Total | undefined {
  const wholes = credits.filter((credit) => !credit.isPart);
  const untyped = wholes.filter(
    (credit) =>
      getTopic(credit) === undefined || (credit.isTotal && getTopic(credit) === GENERAL_CATEGORY),
  );
  const segments = untyped.filter((credit) => credit.isSegment && !credit.isTotal);
  if (segments.length > 1) {
    return findTotalOfSegments(
      segments,
      untyped.filter((credit) => !segments.includes(credit)),
    );
  }
  if (
    untyped.some((credit) => !isLimit(credit) && (credit.role !== 'duration' || credit.isTotal))
  ) {
    return chooseTotal(untyped);
  }
  const addends = topicCredits.filter((credit) => !credit.isPart);
  if (new Set(addends.map(getTopic)).size > 1) {
    return sumCredits(addends);
  }
  return chooseTotal(wholes.filter((credit) => credit.form !== 'share' || credit.isTotal));
}

function findDoubts(page: Page, total: Credit, credits: Credit[]): Evidence[] {
  const { isOcr } = getLineAt(page, total.start);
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
  const mayLackPoint = isOcr && !isRepeated && POSSIBLE_DECIMAL.test(getSpanText(page, total));
  return [
    ...includeIf(total.isRange, DOUBTS.range),
    ...includeIf(total.unit === 'point', DOUBTS.assumedPoint),
    ...includeIf(total.unit === 'ceu', DOUBTS.assumedCeu),
    ...includeIf(hasUnexplainedPart, DOUBTS.competingTotals),
    ...includeIf(NO_CREDIT_STATEMENT.test(page.text), DOUBTS.noCredit),
    ...includeIf(
      isHandwritten || (!isAward(total) && CLAIM_PROMPT.test(page.text)),
      DOUBTS.unclaimed,
    ),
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
      field: createMissingField(isAcademic ? 'Lists academic credit, not hours' : 'No hours found'),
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
