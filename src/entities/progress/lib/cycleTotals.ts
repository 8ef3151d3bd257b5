import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { getCategoryKey } from '@/entities/category/lib/categoryName';
import { getCycleEnd, isInCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential, Cycle } from '@/entities/credential/model';
import { addMonths } from '@/shared/lib/calendarDate';
import { groupBy } from '@/shared/lib/groupBy';
import { subtractHours, sumHours } from '@/shared/lib/hours';

import type {
  AnnualRequirement,
  CategoryRequirement,
  CredentialTotals,
  Credit,
  CycleTotals,
  Requirement,
} from '../model';

/** A shorter remainder at the end of a cycle has no annual minimum. */
const MIN_YEAR_MONTH_COUNT = 6;

const sumCredits = (credits: Credit[]) => sumHours(credits.map((credit) => credit.creditedHours));

export const sumDeficits = (requirements: Requirement[]) =>
  sumHours(requirements.map((requirement) => requirement.deficitHours));

function createRequirement(requiredHours: number, earnedHours: number): Requirement {
  return {
    requiredHours,
    earnedHours,
    deficitHours: Math.max(0, subtractHours(requiredHours, earnedHours)),
  };
}

function getCategoryRequirements(cycle: Cycle, credits: Credit[]): CategoryRequirement[] {
  const parts = credits.flatMap((credit) => getCategoryHours(credit, credit.creditedHours));
  const partsByKey = groupBy(parts, (part) => getCategoryKey(part.category));
  const rowsByKey = new Map(
    cycle.categoryMinimums
      .filter((minimum) => minimum.hours > 0)
      .map((minimum) => [getCategoryKey(minimum.category), minimum]),
  );
  for (const [key, [firstPart]] of partsByKey) {
    if (firstPart && !rowsByKey.has(key)) {
      rowsByKey.set(key, { category: firstPart.category, hours: 0 });
    }
  }
  return [...rowsByKey].map(([key, { category, hours }]) => {
    const earnedHours = sumHours((partsByKey.get(key) ?? []).map((part) => part.hours));
    return { category, ...createRequirement(hours, earnedHours) };
  });
}

function getAnnualRequirements(cycle: Cycle, credits: Credit[]): AnnualRequirement[] {
  const { cycleStart, cycleEnd, annualMinimumHours } = cycle;
  if (!annualMinimumHours) {
    return [];
  }
  const years: AnnualRequirement[] = [];
  for (
    let monthOffset = 0;
    getCycleEnd(cycleStart, monthOffset + MIN_YEAR_MONTH_COUNT) <= cycleEnd;
    monthOffset += 12
  ) {
    const startDate = addMonths(cycleStart, monthOffset);
    const yearEnd = getCycleEnd(cycleStart, monthOffset + 12);
    const endDate = yearEnd < cycleEnd ? yearEnd : cycleEnd;
    const yearCredits = credits.filter(
      ({ completedOn }) => completedOn >= startDate && completedOn <= endDate,
    );
    years.push({
      startDate,
      endDate,
      ...createRequirement(annualMinimumHours, sumCredits(yearCredits)),
    });
  }
  return years;
}

export function getCycleTotals(cycle: Cycle, linkedCredits: Credit[]): CycleTotals {
  const credits = linkedCredits.filter((credit) => isInCycle(cycle, credit.completedOn));
  const earnedHours = sumHours([sumCredits(credits), cycle.carriedInHours ?? 0]);
  const categories = getCategoryRequirements(cycle, credits);
  const years = getAnnualRequirements(cycle, credits);
  const deficitHours = Math.max(
    createRequirement(cycle.requiredHours, earnedHours).deficitHours,
    sumDeficits(categories),
    sumDeficits(years),
  );
  return { cycle, credits, earnedHours, deficitHours, categories, years };
}

export function getCredentialTotals(
  credential: Credential,
  linkedCredits: Credit[],
): CredentialTotals {
  return {
    credential,
    cycleTotals: credential.cycles.map((cycle) => getCycleTotals(cycle, linkedCredits)),
  };
}
