import {
  canRenew,
  type CycleDates,
  getCycleEnd,
  getCycleStart,
  getNextCycleDates,
} from '@/entities/credential/lib/cycleDates';
import type { Credential, Cycle, CycleRules } from '@/entities/credential/model';
import { pickCycleRules } from '@/entities/credential/service';
import type { Template } from '@/entities/template/model';
import { type CalendarDate, countDaysBetween } from '@/shared/lib/calendarDate';
import { formatShortMonthYear } from '@/shared/lib/formatDate';

import type { CycleNeighbors } from './cycleSchema';

const RENEWAL_DUE_DAYS = 90;

/** `cycleIndex` may be that of a cycle that does not exist yet. */
export function getCycleNeighbors({ cycles }: Credential, cycleIndex: number): CycleNeighbors {
  return {
    previousCycle: cycles.findLast((cycle) => cycle.cycleIndex < cycleIndex),
    nextCycle: cycles.find((cycle) => cycle.cycleIndex > cycleIndex),
  };
}

/** Carried-in hours belong to one cycle and are not copied. */
export function copyCycleRules(source: CycleRules, dates: CycleDates): CycleRules {
  return { ...pickCycleRules(source), ...dates, carriedInHours: null };
}

/** Only the latest renewal and the earliest added cycle can go, so a removal leaves no gap. */
export function canRemoveCycle({ cycles }: Credential, { cycleIndex }: Cycle): boolean {
  const outermostCycle = cycleIndex > 0 ? cycles.at(-1) : cycles[0];
  return cycleIndex !== 0 && cycleIndex === outermostCycle?.cycleIndex;
}

export function isRenewalDue(credential: Credential, today: CalendarDate): boolean {
  return (
    credential.archivedAt === null &&
    canRenew(credential, today) &&
    countDaysBetween(today, credential.cycleEnd) <= RENEWAL_DUE_DAYS
  );
}

/**
 * A course card, such as BLS, expires at the end of the month that is `cycleMonths` after its issue
 * date. Its first cycle needs one more month to contain that date.
 */
export function getFirstCycleMonths({
  categoryMinimums,
  cycleMonths,
  requiredHours,
}: Template): number {
  const isCourseCard = requiredHours === 0 && categoryMinimums.length > 0;
  return isCourseCard ? cycleMonths + 1 : cycleMonths;
}

/** Returns the first cycle's length while the stored start is still the one derived from it. */
export function getDerivedCycleMonths(
  { cycleEnd, cycles, cycleStart }: Credential,
  template: null | Template,
): null | number {
  if (template === null || cycles.length > 1) {
    return null;
  }
  const monthCount = getFirstCycleMonths(template);
  return getCycleStart(cycleEnd, monthCount) === cycleStart ? monthCount : null;
}

/** The extra month of a course card's first cycle is not repeated. */
export function getRenewalDates(credential: Credential, template: null | Template): CycleDates {
  const dates = getNextCycleDates(credential);
  return template && getDerivedCycleMonths(credential, template) !== null
    ? { ...dates, cycleEnd: getCycleEnd(dates.cycleStart, template.cycleMonths) }
    : dates;
}

/** "2-year cycle", "25-month cycle" */
export function formatCycleLength(monthCount: number): string {
  return monthCount % 12 === 0 ? `${monthCount / 12}-year cycle` : `${monthCount}-month cycle`;
}

/** "May 2025 – Apr 2027" */
export function formatCycleName({ cycleEnd, cycleStart }: CycleDates): string {
  return `${formatShortMonthYear(cycleStart)} – ${formatShortMonthYear(cycleEnd)}`;
}
