import { type CalendarDate, getDateParts } from './calendarDate';

// A lookup instead of date-fns `format`: lists format one date per row, and `Date` is slow on Hermes.
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const getMonthName = (date: CalendarDate) => MONTH_NAMES[getDateParts(date).month - 1] ?? '';
const getShortMonthName = (date: CalendarDate) => getMonthName(date).slice(0, 3);

/** "Apr 30" */
export function formatMonthDay(date: CalendarDate): string {
  return `${getShortMonthName(date)} ${getDateParts(date).day}`;
}

/** "Apr 30, 2027" */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthDay(date)}, ${getDateParts(date).year}`;
}

/** Omits the year when it is the year of `today`. */
export function formatNearDate(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = getDateParts(date).year === getDateParts(today).year;
  return isSameYear ? formatMonthDay(date) : formatDate(date);
}

/** "Apr 2027" */
export function formatShortMonthYear(date: CalendarDate): string {
  return `${getShortMonthName(date)} ${getDateParts(date).year}`;
}

/** "April 2027" */
export function formatMonthYear(date: CalendarDate): string {
  return `${getMonthName(date)} ${getDateParts(date).year}`;
}

/** "May 1, 2025 – Apr 30, 2027" */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
