import type { Cycle } from '@/entities/credential/model';
import { type CalendarDate, countDaysBetween } from '@/shared/lib/calendarDate';
import { fromHundredths, subtractHours, toHundredths } from '@/shared/lib/hours';

import type { AnnualRequirement, CredentialTotals, CycleTotals, Progress, Status } from '../model';
import { getPace } from './pace';

const ANNUAL_MINIMUM_WINDOW_DAYS = 90;
const SHORT_CYCLE_WINDOW_DAYS = 90;

export function findMissedYear(
  { years }: CycleTotals,
  today: CalendarDate,
): AnnualRequirement | null {
  return years.find((year) => year.deficitHours > 0 && year.endDate < today) ?? null;
}

/** Returns the year with a deficit that ends within 90 days, unless the cycle ends with it. */
export function findDueYear(
  { cycle, years }: CycleTotals,
  today: CalendarDate,
): AnnualRequirement | null {
  const year = years.find(({ endDate }) => endDate >= today && endDate < cycle.cycleEnd);
  const isDue =
    year !== undefined &&
    year.deficitHours > 0 &&
    countDaysBetween(today, year.endDate) <= ANNUAL_MINIMUM_WINDOW_DAYS;
  return isDue ? year : null;
}

/** A cycle with a negative index was added for the record, so it was never renewed in the app. */
function findShortPreviousCycle(
  cycleTotals: CycleTotals[],
  { cycleIndex }: Cycle,
  today: CalendarDate,
): CycleTotals | null {
  const previous = cycleTotals.find(({ cycle }) => cycle.cycleIndex === cycleIndex - 1);
  if (cycleIndex <= 0 || previous === undefined || previous.deficitHours === 0) {
    return null;
  }
  const daysSinceEnd = countDaysBetween(previous.cycle.cycleEnd, today);
  return daysSinceEnd > 0 && daysSinceEnd <= SHORT_CYCLE_WINDOW_DAYS ? previous : null;
}

function getStatus(
  totals: CycleTotals,
  behindHours: number,
  isRenewed: boolean,
  today: CalendarDate,
): Status {
  const { cycle, deficitHours, earnedHours } = totals;
  if (today >= cycle.cycleEnd && deficitHours > 0) {
    return 'overdue';
  }
  if (today > cycle.cycleEnd && !isRenewed) {
    return 'expired';
  }
  if (today < cycle.cycleStart) {
    return 'notStarted';
  }
  if (deficitHours === 0) {
    return cycle.requiredHours === 0 ? 'dateOnly' : 'complete';
  }
  if (findMissedYear(totals, today)) {
    return 'annualMinimumMissed';
  }
  if (behindHours > 0) {
    return 'behind';
  }
  const isMinimumOwed =
    deficitHours > subtractHours(cycle.requiredHours, earnedHours) ||
    findDueYear(totals, today) !== null;
  return isMinimumOwed ? 'minimumOwed' : 'onTrack';
}

/** After an early renewal, the old cycle stays active until it ends or its hours are complete. */
function getActiveCycleTotals({ credential, cycleTotals }: CredentialTotals, today: CalendarDate) {
  const activeTotals =
    cycleTotals.find(({ cycle, deficitHours }) => today <= cycle.cycleEnd && deficitHours > 0) ??
    cycleTotals.at(-1);
  if (activeTotals === undefined) {
    throw new Error(`credential (${credential.id}) has no cycle`);
  }
  return activeTotals;
}

/**
 * The one source of a credential's progress. It describes the cycle at `cycleIndex`, or by default
 * the cycle that the user must act on. Its cost does not depend on the number of activities.
 */
export function getProgress(
  credentialTotals: CredentialTotals,
  today: CalendarDate,
  cycleIndex?: number,
): Progress {
  const { credential, cycleTotals } = credentialTotals;
  const totals =
    cycleTotals.find(({ cycle }) => cycle.cycleIndex === cycleIndex) ??
    getActiveCycleTotals(credentialTotals, today);
  const { cycle, earnedHours } = totals;
  const pace = getPace(cycle, earnedHours, today);
  const isRenewed = cycle.cycleIndex !== credential.cycleIndex;
  return {
    ...totals,
    ...pace,
    credential,
    today,
    status: getStatus(totals, pace.behindHours, isRenewed, today),
    shortPreviousCycle: findShortPreviousCycle(cycleTotals, cycle, today),
    daysLeft: Math.max(0, countDaysBetween(today, cycle.cycleEnd)),
    earnedFraction: cycle.requiredHours === 0 ? 1 : Math.min(earnedHours / cycle.requiredHours, 1),
  };
}

/** Nearest first: the earliest end, then the larger deficit, then the name. */
function compareByNearest(first: Progress, second: Progress): number {
  return (
    countDaysBetween(second.cycle.cycleEnd, first.cycle.cycleEnd) ||
    second.deficitHours - first.deficitHours ||
    first.credential.name.localeCompare(second.credential.name)
  );
}

/** Returns the progress of each credential that is not archived, nearest first. */
export function getActiveProgressList(
  totalsList: CredentialTotals[],
  today: CalendarDate,
): Progress[] {
  return totalsList
    .filter(({ credential }) => credential.archivedAt === null)
    .map((totals) => getProgress(totals, today))
    .sort(compareByNearest);
}

/** Counts each activity once, at its own hours, however many credentials it serves. */
export function getUniqueHours(progressList: Progress[]): number {
  const countedActivityIds = new Set<string>();
  let totalHundredths = 0;
  for (const { credits } of progressList) {
    for (const { activityId, hours } of credits) {
      if (!countedActivityIds.has(activityId)) {
        countedActivityIds.add(activityId);
        totalHundredths += toHundredths(hours);
      }
    }
  }
  return fromHundredths(totalHundredths);
}
