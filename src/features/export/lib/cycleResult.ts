import type { CycleTotals } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatHours } from '@/shared/lib/hours';

/** `endDate` is the last day on which the hours can be earned. */
export function describeShortfall(
  deficitHours: number,
  endDate: CalendarDate,
  today: CalendarDate,
): string {
  return `${formatHours(deficitHours)} ${endDate < today ? 'short' : 'still needed'}`;
}

/** Depends on hours only, not on pace or the registry check. */
export function describeCycleResult(
  { cycle, deficitHours }: CycleTotals,
  today: CalendarDate,
): string {
  if (deficitHours > 0) {
    return describeShortfall(deficitHours, cycle.cycleEnd, today);
  }
  return cycle.requiredHours === 0 ? 'No hours required' : 'Hours complete';
}
