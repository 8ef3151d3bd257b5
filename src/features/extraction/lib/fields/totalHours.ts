import { GENERAL_CATEGORY } from '@/entities/category/model';
import { sumHours } from '@/shared/lib/hours';

import { type Evidence, includeIf } from '../scoring';
import type { CreditRole } from './creditMentions';
import { type Credit, getTopic, isLimit } from './credits';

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

export const COMPETING_TOTALS: Evidence = {
  score: 0.5,
  reason: 'Lists different amounts of credit',
};
const DOUBTS = {
  differentDuration: { score: 0.7, reason: 'Credit and course length differ' },
  noTotal: { score: 0.7, reason: 'Lists one credit type and no total' },
  summedParts: { score: 0.7, reason: 'Added up from several lines' },
} satisfies Record<string, Evidence>;

const FIFTY_MINUTE_HOUR_RATIO = 1.2;

interface Total extends Credit {
  evidence: Evidence[];
}

export const isAward = ({ role }: Credit) => role === 'earned' || role === 'stated';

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
      COMPETING_TOTALS,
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

/** The rows of a table can be separate courses, so they confirm only a total that says it was earned. */
function findTotalOfSegments(segments: Credit[], others: Credit[]): Total {
  const total = chooseTotal(others);
  const sum = sumCredits(segments);
  if (!total || isLimit(total)) {
    return sum;
  }
  const isConfirmed =
    total.hours === sum.hours &&
    (total.role === 'earned' || !segments.some(({ isTableRow }) => isTableRow));
  return {
    ...total,
    evidence: [...total.evidence, ...includeIf(!isConfirmed, COMPETING_TOTALS)],
  };
}

/** Prefers a printed total, then the sum of several credit types, then the one typed amount. */
export function findTotal(credits: Credit[], topicCredits: Credit[]): Total | undefined {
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
  const total = chooseTotal(wholes.filter((credit) => credit.form !== 'share' || credit.isTotal));
  return total ?? (addends[0] && { ...addends[0], evidence: [DOUBTS.noTotal] });
}
