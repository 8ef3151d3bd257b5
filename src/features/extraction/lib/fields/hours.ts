import { type CategoryHours, type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';
import type { StagedField } from '@/entities/staged/lib/fields';
import {
  formatHoursNumber,
  fromHundredths,
  isActivityHoursInRange,
  sumHours,
  toHundredths,
} from '@/shared/lib/hours';

import { getLineAt, getSpanText, getTextBefore, type Page, type Span } from '../layout/page';
import { createField, createMissingField, type Evidence, includeIf } from '../scoring';
import { compileTerms } from '../vocabulary/terms';
import { ONE_HOUR_CEU_CUE, TEN_HOUR_CEU_CUE } from '../vocabulary/units';
import type { CreditMention, CreditRole } from './creditMentions';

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
  summedParts: { score: 0.7, reason: 'Added up from several topics' },
  assumedCeu: { score: 0.7, reason: 'Check how many hours a CEU is' },
  noCredit: { score: 0.4, reason: 'Says it carries no credit' },
  unclaimed: { score: 0.7, reason: 'Check the hours you claimed' },
  decimalPoint: { score: 0.75, reason: 'Check for a missed decimal point' },
} satisfies Record<string, Evidence>;

const NO_CREDIT_STATEMENT = compileTerms`
  non-?credit, not for credit, no (?:(?:ce|cme|cle|cpe|continuing education) )?(?:credits?|contact hours|ceus?) (?:is|are|was|were|will|has|have|awarded),
  (?:does|do|did) not (?:\w+ ){0,2}?(?:confer|carry|award|grant|provide|offer|qualify for|constitute) (?:any )?(?:(?:ce|cme|cle|cpe|continuing \w+(?: education)?) )?(?:credits?|contact hours),
  not (?:been )?(?:accredited|approved|eligible|valid|designated) for, carries no, unaccredited, credit (?:is )?pending`;
const CLAIM_PROMPT = compileTerms`
  claim only, only claim, commensurate, (?:credits?|hours) (?:claimed|attended|earned)(?=:), i (?:claim|am claiming)`;
const SELF_DECLARATION = compileTerms`i (?:\w+ ){0,4}?(?:claim|claiming|certify|attest|attended)`;
const FIFTY_MINUTE_HOUR_RATIO = 1.2;

export interface HoursResult {
  field: StagedField<number>;
  /** The parts of the hours that the page assigns to topics, when no one topic has them all. */
  categorySplit: CategoryHours[];
  /** The topics that the page names for all of the hours. */
  creditCategories: CategoryId[];
  hoursSpan?: Span;
}

interface Credit extends CreditMention {
  hours: number;
}

const isSameHours = (first: number, second: number) => Math.abs(first - second) < 0.011;

function getCeuHours(page: Page, quantity: number): number | undefined {
  if (ONE_HOUR_CEU_CUE.test(page.text)) {
    return 1;
  }
  return TEN_HOUR_CEU_CUE.test(page.text) && quantity <= 10 ? 10 : undefined;
}

/** Converts to hours. A CEU figure that repeats a printed hour figure is dropped. */
function convertToCredits(page: Page, mentions: CreditMention[]): Credit[] {
  const hourMentions = mentions.filter(({ unit }) => unit === 'hour');
  const printedHours = new Set(hourMentions.map(({ quantity }) => toHundredths(quantity)));
  const firstCeu = mentions.find(({ unit }) => unit === 'ceu');
  const ceuHours = firstCeu && getCeuHours(page, firstCeu.quantity);
  return mentions.flatMap((mention) => {
    const { quantity, unit } = mention;
    const repeatedSize = [10, 1].find((size) => printedHours.has(toHundredths(size * quantity)));
    const size = {
      hour: 1,
      minute: 1 / 60,
      ceu: repeatedSize ?? ceuHours ?? (quantity < 1 ? 10 : 1),
      academic: 0,
      point: 0,
    }[unit];
    const hours = fromHundredths(toHundredths(quantity * size));
    const isResolved = unit === 'ceu' && (repeatedSize ?? ceuHours) !== undefined;
    return hours > 0 ? { ...mention, hours, unit: isResolved ? 'hour' : unit } : [];
  });
}

const getTopic = (credit: Credit) => credit.categories[0];

/** Returns one part for each topic. Repeating a topic's amount, as fine print does, adds nothing. */
function collectParts(credits: Credit[]): Credit[] {
  const parts = credits.filter((credit) => getTopic(credit) !== undefined);
  const role = ROLES.find(
    (name) => name !== 'duration' && parts.some((part) => part.role === name),
  );
  const isLimit = (name?: CreditRole) => name === 'maximum' || name === 'designated';
  const keptParts = parts.filter((part) => isLimit(part.role) === isLimit(role));
  return [...new Map(keptParts.map((part) => [`${getTopic(part)} ${part.hours}`, part])).values()];
}

function chooseTotal(credits: Credit[]): { total: Credit; evidence: Evidence[] } | undefined {
  const role = ROLES.find((name) => credits.some((credit) => credit.role === name));
  if (role === undefined) {
    return undefined;
  }
  const isAward = role === 'earned' || role === 'stated';
  const peers = credits.filter(
    (credit) => credit.role === role || (isAward && credit.role === 'stated'),
  );
  const total =
    peers.find((credit) => credit.isTotal) ??
    peers
      .filter((credit) => credit.role === role)
      .reduce((lowest, next) => (next.hours < lowest.hours ? next : lowest));
  const others = credits.filter((credit) => !isSameHours(credit.hours, total.hours));
  const hasRival = others.some(
    (other) =>
      peers.includes(other) ||
      (other.role !== 'duration' && other.hours < total.hours) ||
      (other.role === 'offered' && role !== 'earned'),
  );
  const hasOtherDuration = others.some(
    (other) =>
      other.role === 'duration' &&
      role !== 'duration' &&
      !isSameHours(other.hours * FIFTY_MINUTE_HOUR_RATIO, total.hours),
  );
  return {
    total,
    evidence: [
      ROLE_EVIDENCE[role],
      ...includeIf(hasRival, DOUBTS.competingTotals),
      ...includeIf(hasOtherDuration, DOUBTS.differentDuration),
    ],
  };
}

function findDoubts(page: Page, total: Credit, credits: Credit[]): Evidence[] {
  const { isOcr } = getLineAt(page, total.start);
  const isRepeated = credits.some((other) => other !== total && other.hours === total.hours);
  const isOffer = total.role === 'offered' || total.role === 'duration';
  return [
    ...includeIf(total.form === 'range', DOUBTS.range),
    ...includeIf(total.unit === 'ceu', DOUBTS.assumedCeu),
    ...includeIf(NO_CREDIT_STATEMENT.test(page.text), DOUBTS.noCredit),
    ...includeIf(isOffer && CLAIM_PROMPT.test(page.text), DOUBTS.unclaimed),
    // A self-declared figure on paper is handwritten, which OCR misreads with high confidence.
    ...includeIf(
      isOcr && SELF_DECLARATION.test(getTextBefore(page, total.start)),
      DOUBTS.unclaimed,
    ),
    ...includeIf(
      isOcr && !isRepeated && /^\d{1,2}[05]$|^0\d/.test(getSpanText(page, total)),
      DOUBTS.decimalPoint,
    ),
  ];
}

const createEmptyResult = (reason: string): HoursResult => ({
  field: createMissingField(reason),
  categorySplit: [],
  creditCategories: [],
});

function sumByCategory(parts: Credit[]): CategoryHours[] {
  const categories = new Set(parts.flatMap((part) => getTopic(part) ?? []));
  categories.delete(GENERAL_CATEGORY);
  return [...categories].map((category) => ({
    category,
    hours: sumHours(parts.filter((part) => getTopic(part) === category).map(({ hours }) => hours)),
  }));
}

export function extractHours(page: Page, mentions: CreditMention[]): HoursResult {
  const credits = convertToCredits(page, mentions);
  const parts = collectParts(credits);
  const wholes = credits.filter(
    (credit) =>
      (getTopic(credit) === undefined && !credit.isPart) ||
      (credit.isTotal && getTopic(credit) === GENERAL_CATEGORY),
  );
  const unitParts = parts.filter((part) => part.form !== 'share');
  const hasWholeCredit =
    wholes.some(({ role, form }) => form !== 'share' && ROLES.indexOf(role) < 3) ||
    unitParts.length === 0;
  const isSummed =
    !hasWholeCredit &&
    new Set(parts.map(getTopic)).size > 1 &&
    !parts.some((part) => part.isPart) &&
    !wholes.some((whole) => whole.isTotal);
  const choice = chooseTotal(
    hasWholeCredit || wholes.some((whole) => whole.isTotal)
      ? wholes
      : [
          ...wholes,
          ...credits.filter((credit) => getTopic(credit) !== undefined && !credit.isPart),
        ],
  );
  if (!choice || credits.every((credit) => credit.form === 'share')) {
    const isAcademic = mentions.some(({ unit }) => unit === 'academic');
    return createEmptyResult(isAcademic ? 'Lists academic credit, not hours' : 'No hours found');
  }
  const { total, evidence } = choice;
  const hours = isSummed ? sumHours(parts.map((part) => part.hours)) : total.hours;
  if (total.unit === 'ceu' && total.quantity >= 1 && total.quantity <= 10) {
    const [low, high] = [1, 10].map((size) => formatHoursNumber(size * total.quantity));
    return createEmptyResult(`${low} CEU could be ${low} or ${high} hours`);
  }
  if (!isActivityHoursInRange(hours)) {
    return createEmptyResult('Hours must be from 0.25 to 100');
  }
  const topicParts = sumByCategory(parts);
  const isSplit = parts.some((part) => !isSameHours(part.hours, hours)) && topicParts.length > 0;
  const fitsTotal = sumHours(topicParts.map((part) => part.hours)) <= hours;
  const hasUnnamedPart = credits.some(
    (credit) => credit.isPart && getTopic(credit) === undefined && credit.hours !== hours,
  );
  const field = createField(page, {
    ...total,
    value: hours,
    evidence: [
      ...(isSummed ? [DOUBTS.summedParts] : evidence),
      ...includeIf(
        (isSplit && !fitsTotal) ||
          hasUnnamedPart ||
          (!isSplit && parts.some((part) => part.hours !== hours)),
        DOUBTS.competingTotals,
      ),
      ...findDoubts(page, total, credits),
    ],
  });
  return {
    field,
    hoursSpan: total,
    categorySplit: isSplit && fitsTotal ? topicParts : [],
    creditCategories: isSplit ? [] : [...new Set(parts.flatMap((part) => part.categories))],
  };
}
