import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  getDateParts,
} from '@/shared/lib/calendarDate';

import type { Credential, Cycle, CycleRules } from '../model';

export type CycleDates = Pick<CycleRules, 'cycleEnd' | 'cycleStart'>;

export function isInCycle({ cycleStart, cycleEnd }: CycleDates, date: CalendarDate): boolean {
  return date >= cycleStart && date <= cycleEnd;
}

/** Returns the cycle that an activity completed on `date` counts toward. */
export function findCycle(
  credential: Pick<Credential, 'cycles'>,
  date: CalendarDate,
): Cycle | null {
  return credential.cycles.findLast((cycle) => isInCycle(cycle, date)) ?? null;
}

export function getCycleEnd(cycleStart: CalendarDate, monthCount: number): CalendarDate {
  return addDays(addMonths(cycleStart, monthCount), -1);
}

export function getCycleStart(cycleEnd: CalendarDate, monthCount: number): CalendarDate {
  return addMonths(addDays(cycleEnd, 1), -monthCount);
}

/** Returns null when the cycle is not a whole number of months long. */
function countWholeMonths({ cycleStart, cycleEnd }: CycleDates): null | number {
  const start = getDateParts(cycleStart);
  const nextStart = getDateParts(addDays(cycleEnd, 1));
  const monthCount = (nextStart.year - start.year) * 12 + nextStart.month - start.month;
  return getCycleEnd(cycleStart, monthCount) === cycleEnd ? monthCount : null;
}

export function getNextCycleDates(cycle: CycleDates): CycleDates {
  const monthCount = countWholeMonths(cycle);
  const cycleStart = addDays(cycle.cycleEnd, 1);
  const cycleEnd =
    monthCount === null
      ? addDays(cycleStart, countDaysBetween(cycle.cycleStart, cycle.cycleEnd))
      : getCycleEnd(cycleStart, monthCount);
  return { cycleStart, cycleEnd };
}

export function getPreviousCycleDates(cycle: CycleDates): CycleDates {
  const monthCount = countWholeMonths(cycle);
  const cycleEnd = addDays(cycle.cycleStart, -1);
  const cycleStart =
    monthCount === null
      ? addDays(cycleEnd, -countDaysBetween(cycle.cycleStart, cycle.cycleEnd))
      : getCycleStart(cycleEnd, monthCount);
  return { cycleStart, cycleEnd };
}

/** A cycle that has not started cannot be renewed. */
export function canRenew(credential: Pick<Credential, 'cycleStart'>, today: CalendarDate): boolean {
  return credential.cycleStart <= today;
}
