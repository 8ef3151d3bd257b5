import {
  addDays,
  type CalendarDate,
  createCalendarDate,
  isCalendarDate,
} from '@/shared/lib/calendarDate';
import { MONTH_NAMES } from '@/shared/lib/formatDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MAX_CELL_LENGTH = 64;
const MIN_YEAR = 1950;
const SPREADSHEET_EPOCH = '1899-12-30';
/** Spreadsheet day numbers from 1982 to 2064. */
const SERIAL_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const FILLER_PATTERN = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of|at)$/;

function splitTokens(cell: string): string[] {
  const text = cell.toLowerCase().replace(TIME_PATTERN, '').replace(COMPACT_PATTERN, '$1-$2-$3');
  return (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_PATTERN.test(token));
}

function parseMonth(token: string): number {
  if (/^\d+$/.test(token)) {
    return Number(token);
  }
  return token.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(token)) + 1;
}

function parseYear(token: string): number {
  if (token.length !== 2) {
    return Number(token);
  }
  return Number(token) + (Number(token) >= MIN_YEAR % 100 ? 1900 : 2000);
}

function createDate(yearToken: string, monthToken: string, dayToken: string): CalendarDate | null {
  const year = parseYear(yearToken);
  const date = createCalendarDate(year, parseMonth(monthToken), Number(dayToken));
  return year >= MIN_YEAR && isCalendarDate(date) ? date : null;
}

/** `order` applies only to a date such as 3/4/2026. A time of day is ignored. */
export function parseDateCell(cell: string, order: DateOrder): CalendarDate | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  if (SERIAL_PATTERN.test(cell)) {
    return addDays(SPREADSHEET_EPOCH, Number.parseInt(cell, 10));
  }
  const [first, second, third, ...extraTokens] = splitTokens(cell);
  if (
    first === undefined ||
    second === undefined ||
    third === undefined ||
    extraTokens.length > 0
  ) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return createDate(first, second, third);
  }
  const isMonthFirst = /[a-z]/.test(first) || (order === 'monthFirst' && !/[a-z]/.test(second));
  return isMonthFirst ? createDate(third, first, second) : createDate(third, second, first);
}

export type DateOrderFinding = { order: DateOrder } | { order: null; ambiguousCell: string };

/** A date such as 25/12/2026 settles the order for the whole column, unless another contradicts it. */
export function inferDateOrder(cells: string[]): DateOrderFinding {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: null | string = null;
  for (const cell of new Set(cells)) {
    const monthFirstDate = parseDateCell(cell, 'monthFirst');
    const dayFirstDate = parseDateCell(cell, 'dayFirst');
    if (monthFirstDate === dayFirstDate) {
      continue;
    }
    if (monthFirstDate !== null && dayFirstDate !== null) {
      ambiguousCell ??= cell;
    } else {
      provenOrders.add(monthFirstDate === null ? 'dayFirst' : 'monthFirst');
    }
  }
  if (ambiguousCell !== null && provenOrders.size !== 1) {
    return { order: null, ambiguousCell };
  }
  return { order: provenOrders.has('dayFirst') ? 'dayFirst' : 'monthFirst' };
}
