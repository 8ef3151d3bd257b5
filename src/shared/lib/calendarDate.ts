import { addMonths as addMonthsToDate } from 'date-fns/addMonths';

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** `month` is 1-based. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  const padNumber = (value: number, width: number) => String(value).padStart(width, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** `month` is 1-based. */
export function getDateParts(date: CalendarDate) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  const date = new Date(instant);
  return createCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns `hour` o'clock on `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate, hour = 0): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour);
}

/** Returns the number of days since 1970-01-01, without allocating a `Date`. */
export function toEpochDay(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Rejects well-formed strings that name no day, such as `2027-02-30`. */
export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = getDateParts(text);
  const isInMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  // `Date.UTC` reads a year below 100 as one in the 1900s.
  return year >= 100 && month >= 1 && month <= 12 && isInMonth;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date, 12), monthCount));
}

/** Returns `endDate - startDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
