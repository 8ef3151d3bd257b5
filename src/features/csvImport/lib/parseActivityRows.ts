import type { ActivityFields } from '@/entities/activity/model';
import { parseCategoryName } from '@/entities/category/lib/categoryName';
import { GENERAL_CATEGORY } from '@/entities/category/model';
import { parseCategoryHoursList } from '@/features/export/lib/csv/csvCells';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import {
  isActivityHoursInRange,
  MAX_ACTIVITY_HOURS,
  MIN_ACTIVITY_HOURS,
  sumHours,
} from '@/shared/lib/hours';
import { collapseWhitespace } from '@/shared/lib/normalizeText';

import { type ColumnMapping, type CsvField, getMappedCell } from './columnMapping';
import { type DateOrder, parseDateCell } from './dateCells';
import { type HoursUnit, parseHoursCell } from './hoursCells';
import type { CsvRow, CsvTable } from './readCsvTable';

const TOTAL_LABEL_PATTERN =
  /^(?:\d{4} |grand |sub-?)?totals?(?: hours| credits| ceus| earned| \d{4})?:?$/i;
const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const MAX_QUOTED_LENGTH = 40;

export interface ParseOptions {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  columnUnit: HoursUnit;
  hoursPerCeu: number;
  today: CalendarDate;
}

export interface ParsedRow {
  rowNumber: number;
  fields: Omit<ActivityFields, 'certificateId'>;
  /** Set in the app's own export, which has one row for each link. */
  activityId: null | string;
  credentialId: string;
  credentialName: string;
  creditedHours: null | number;
}

export interface RejectedRow {
  rowNumber: number;
  /** In the user's words. */
  cause: string;
}

const quoteCell = (cell: string) =>
  `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;

function describeHoursProblem(cell: string): string {
  return cell === ''
    ? 'The hours are missing.'
    : `${quoteCell(cell)} isn’t a number of hours from ${MIN_ACTIVITY_HOURS} to ${MAX_ACTIVITY_HOURS}.`;
}

function describeDateProblem(cell: string, date: CalendarDate | null): string {
  if (date !== null) {
    return `${quoteCell(cell)} is in the future.`;
  }
  return cell === ''
    ? 'The date is missing.'
    : `${quoteCell(cell)} isn’t a date with a day, month and year.`;
}

function parseRow(
  { rowNumber, cells }: CsvRow,
  columnCount: number,
  options: ParseOptions,
): ParsedRow | RejectedRow {
  const { mapping, dateOrder, columnUnit, hoursPerCeu, today } = options;
  const getCell = (field: CsvField) => getMappedCell(cells, mapping, field);
  const rejectRow = (cause: string) => ({ rowNumber, cause });

  // An unquoted comma shifts every later cell, so "1,5" would be read as 1 hour.
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    return rejectRow(
      'It has more cells than the header. Put text or numbers that contain a comma in quotes.',
    );
  }
  const title = collapseWhitespace(getCell('title'));
  if (title === '') {
    return rejectRow('The title is missing.');
  }
  const hours = parseHoursCell(getCell('hours'), columnUnit, hoursPerCeu);
  if (hours === null || !isActivityHoursInRange(hours)) {
    return rejectRow(describeHoursProblem(getCell('hours')));
  }
  // A date that is valid in only one order is not ambiguous, whatever the rest of the column uses.
  const dateCell = getCell('completedOn');
  const completedOn =
    parseDateCell(dateCell, dateOrder) ??
    parseDateCell(dateCell, dateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst');
  if (completedOn === null || completedOn > today) {
    return rejectRow(describeDateProblem(dateCell, completedOn));
  }
  const categorySplit = parseCategoryHoursList(getCell('categorySplit'));
  if (categorySplit === null || sumHours(categorySplit.map((part) => part.hours)) > hours) {
    return rejectRow(
      `The category split ${quoteCell(getCell('categorySplit'))} must read like “Ethics: 1.5” and fit in the hours.`,
    );
  }
  const creditedHours =
    getCell('creditedHours') === ''
      ? hours
      : parseHoursCell(getCell('creditedHours'), 'hour', hoursPerCeu);
  if (creditedHours === null || !isActivityHoursInRange(creditedHours)) {
    return rejectRow(describeHoursProblem(getCell('creditedHours')));
  }

  return {
    rowNumber,
    fields: {
      title,
      provider: collapseWhitespace(getCell('provider')),
      hours,
      completedOn,
      category:
        getCell('category') === '' ? GENERAL_CATEGORY : parseCategoryName(getCell('category')),
      categorySplit,
      notes: getCell('notes') || null,
    },
    activityId: UUID_PATTERN.test(getCell('activityId')) ? getCell('activityId') : null,
    credentialId: getCell('credentialId'),
    credentialName: getCell('credentialName'),
    creditedHours: creditedHours === hours ? null : creditedHours,
  };
}

/** A total, or the header repeated above another year's rows. */
function isLayoutRow(cells: string[], headers: string[], mapping: ColumnMapping): boolean {
  const dateCell = getMappedCell(cells, mapping, 'completedOn');
  return (
    dateCell === getMappedCell(headers, mapping, 'completedOn') ||
    (!/\d/.test(dateCell) && cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell)))
  );
}

export function parseActivityRows({ headers, rows }: CsvTable, options: ParseOptions) {
  const results = rows
    .filter(({ cells }) => !isLayoutRow(cells, headers, options.mapping))
    .map((row) => parseRow(row, headers.length, options));
  return {
    parsedRows: results.filter((result) => 'fields' in result),
    rejectedRows: results.filter((result) => 'cause' in result),
  };
}
