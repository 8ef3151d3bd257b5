import {
  addDays,
  addMonths,
  type CalendarDate,
  createCalendarDate,
  type DateRange,
  getDateParts,
} from '@/shared/lib/calendarDate';
import { formatDate, formatDateRange } from '@/shared/lib/formatDate';

export interface DateFilter extends Partial<DateRange> {
  label: string;
}

export function getDatePresets(today: CalendarDate): DateFilter[] {
  const { year } = getDateParts(today);
  const getYearRange = (yearNumber: number) => ({
    startDate: createCalendarDate(yearNumber, 1, 1),
    endDate: createCalendarDate(yearNumber, 12, 31),
  });
  return [
    { label: 'Last 30 days', startDate: addDays(today, -29) },
    { label: 'Last 12 months', startDate: addDays(addMonths(today, -12), 1) },
    { label: 'This year', ...getYearRange(year) },
    { label: 'Last year', ...getYearRange(year - 1) },
  ];
}

/** Either end can be open. Returns null when both are. */
export function createRangeFilter({ endDate, startDate }: Partial<DateRange>): DateFilter | null {
  if (startDate && endDate) {
    return { startDate, endDate, label: formatDateRange(startDate, endDate) };
  }
  if (startDate) {
    return { startDate, label: `From ${formatDate(startDate)}` };
  }
  return endDate ? { endDate, label: `Through ${formatDate(endDate)}` } : null;
}
