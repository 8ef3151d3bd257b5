import { getProgress } from '@/entities/progress/lib/progress';
import type { CredentialTotals, CycleTotals } from '@/entities/progress/model';
import type { CalendarDate, DateRange } from '@/shared/lib/calendarDate';
import { formatDateRange } from '@/shared/lib/formatDate';

export type ExportPeriod =
  | (DateRange & { kind: 'dateRange' })
  | { kind: 'allDates' }
  | { kind: 'currentCycle' }
  | { kind: 'previousCycle' };

export interface ExportSelection {
  credentialIds: string[];
  period: ExportPeriod;
}

/** What an `ExportPeriod` means for one credential. */
export interface CredentialScope {
  dateRange: DateRange;
  /** The cycles that overlap `dateRange`, oldest first. */
  cycleTotals: CycleTotals[];
}

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

export const PERIOD_LABELS: Record<ExportPeriod['kind'], string> = {
  currentCycle: 'Current cycle',
  previousCycle: 'Previous cycle',
  allDates: 'All dates',
  dateRange: 'Date range',
};

export function describePeriod(period: ExportPeriod): string {
  return period.kind === 'dateRange'
    ? formatDateRange(period.startDate, period.endDate)
    : PERIOD_LABELS[period.kind];
}

export function isValidPeriod(period: ExportPeriod): boolean {
  return period.kind !== 'dateRange' || period.startDate <= period.endDate;
}

export function isInDateRange({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns null when the dates of `period` depend on the credential. */
export function getFixedDateRange(period: ExportPeriod): DateRange | null {
  if (period.kind === 'allDates') {
    return ALL_DATES;
  }
  return period.kind === 'dateRange' ? period : null;
}

/** Returns null when `period` is the previous cycle and the credential has none. */
export function getCredentialScope(
  totals: CredentialTotals,
  period: ExportPeriod,
  today: CalendarDate,
): CredentialScope | null {
  const dateRange = getFixedDateRange(period);
  if (dateRange) {
    const cycleTotals = totals.cycleTotals.filter(
      ({ cycle }) => cycle.cycleStart <= dateRange.endDate && cycle.cycleEnd >= dateRange.startDate,
    );
    return { dateRange, cycleTotals };
  }
  const currentIndex = getProgress(totals, today).cycle.cycleIndex;
  const selectedTotals = totals.cycleTotals.findLast(({ cycle }) =>
    period.kind === 'currentCycle'
      ? cycle.cycleIndex === currentIndex
      : cycle.cycleIndex < currentIndex,
  );
  if (selectedTotals === undefined) {
    return null;
  }
  const { cycleStart, cycleEnd } = selectedTotals.cycle;
  return { dateRange: { startDate: cycleStart, endDate: cycleEnd }, cycleTotals: [selectedTotals] };
}
