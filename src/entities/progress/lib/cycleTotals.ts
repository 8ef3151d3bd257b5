import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { getCategoryKey } from '@/entities/category/lib/categoryName';
import type { CategoryId } from '@/entities/category/model';
import { getCycleEnd, isInCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential, Cycle } from '@/entities/credential/model';
import { addMonths } from '@/shared/lib/calendarDate';
import { fromHundredths, subtractHours, sumHours, toHundredths } from '@/shared/lib/hours';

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

const sumDeficits = (requirements: Requirement[]) =>
  sumHours(requirements.map((requirement) => requirement.deficitHours));

function createRequirement(requiredHours: number, earnedHours: number): Requirement {
  return {
    requiredHours,
    earnedHours,
    deficitHours: Math.max(0, subtractHours(requiredHours, earnedHours)),
  };
}

/** Keeps the order in which the categories first occur. */
function sumHundredthsByCategory(credits: Credit[]): Map<CategoryId, number> {
  const hundredthsByCategory = new Map<CategoryId, number>();
  const addHours = (category: CategoryId, hours: number) =>
    hundredthsByCategory.set(
      category,
      (hundredthsByCategory.get(category) ?? 0) + toHundredths(hours),
    );
  for (const credit of credits) {
    if (credit.categorySplit.length === 0) {
      addHours(credit.category, credit.creditedHours);
    } else {
      getCategoryHours(credit, credit.creditedHours).forEach((part) =>
        addHours(part.category, part.hours),
      );
    }
  }
  return hundredthsByCategory;
}

function getCategoryRequirements(cycle: Cycle, credits: Credit[]): CategoryRequirement[] {
  const rowsByKey = new Map(
    cycle.categoryMinimums
      .filter((minimum) => minimum.hours > 0)
      .map(({ category, hours }) => [
        getCategoryKey(category),
        { category, requiredHours: hours, earnedHundredths: 0 },
      ]),
  );
  for (const [category, hundredths] of sumHundredthsByCategory(credits)) {
    const key = getCategoryKey(category);
    const row = rowsByKey.get(key) ?? { category, requiredHours: 0, earnedHundredths: 0 };
    row.earnedHundredths += hundredths;
    rowsByKey.set(key, row);
  }
  return [...rowsByKey.values()].map(({ category, requiredHours, earnedHundredths }) => ({
    category,
    ...createRequirement(requiredHours, fromHundredths(earnedHundredths)),
  }));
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
