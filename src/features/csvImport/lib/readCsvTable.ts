import { parse } from 'papaparse';

import { unescapeFormula } from '@/features/export/lib/csv/csvCells';
import { ExpectedError } from '@/shared/lib/errorMessage';
import type { FileStore } from '@/shared/services/fileStore';

import { matchColumns } from './columnMapping';
import { parseDateCell } from './dateCells';

const MAX_MEGABYTES = 10;
const MAX_ROW_COUNT = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a header can be, below a title and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 30;
const MIN_COLUMN_COUNT = 3;
const MIN_KNOWN_HEADER_COUNT = 2;

export class CsvFileError extends ExpectedError<
  'empty' | 'malformedQuote' | 'notText' | 'tooLarge' | 'tooManyRows'
> {}

export interface CsvRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

interface Layout {
  delimiter: string;
  rowIndex: number;
  cells: string[];
}

const countFilledCells = (cells: string[]) => cells.filter((cell) => cell.trim() !== '').length;
const countMatchedColumns = (cells: string[]) => Object.keys(matchColumns(cells)).length;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    const userMessage =
      'This isn’t a UTF-8 CSV file. In your spreadsheet app, save it as “CSV UTF-8” and try again.';
    throw new CsvFileError('notText', userMessage, 'bytes are not valid UTF-8', { cause });
  }
}

/** Finds the delimiter and the row that give the most known headers, or else the first full row. */
function findLayout(text: string): Layout | undefined {
  const layouts = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    }).data.map((cells, rowIndex) => ({ delimiter, rowIndex, cells })),
  ).filter(({ cells }) => countFilledCells(cells) >= MIN_KNOWN_HEADER_COUNT);
  const [bestMatch] = [...layouts].sort(
    (first, second) => countMatchedColumns(second.cells) - countMatchedColumns(first.cells),
  );
  if (bestMatch && countMatchedColumns(bestMatch.cells) >= MIN_KNOWN_HEADER_COUNT) {
    return bestMatch;
  }
  return layouts
    .filter(({ cells }) => countFilledCells(cells) >= MIN_COLUMN_COUNT)
    .sort(
      (first, second) =>
        first.rowIndex - second.rowIndex || second.cells.length - first.cells.length,
    )[0];
}

function parseRows(text: string, delimiter: string, firstRowIndex: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter,
    step({ data: cells, errors }) {
      rowNumber += 1;
      // A malformed quoted cell extends to the next valid closing quote, across any rows between.
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new CsvFileError(
          'malformedQuote',
          `Row ${rowNumber} has a cell that starts with a quotation mark but doesn’t end with one.`,
          `row (${rowNumber}) has a malformed quoted cell`,
        );
      }
      if (rowNumber > firstRowIndex && countFilledCells(cells) > 0) {
        rows.push({ rowNumber, cells: cells.map((cell) => unescapeFormula(cell).trim()) });
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new CsvFileError(
          'tooManyRows',
          `This file is longer than the ${MAX_ROW_COUNT.toLocaleString('en-US')}-row limit.`,
          `row count exceeds ${MAX_ROW_COUNT}`,
        );
      }
    },
  });
  return rows;
}

/** Throws `CsvFileError`. */
export function parseCsvTable(csvText: string): CsvTable {
  const text = csvText.replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const isHeaderless = layout?.cells.some(
    (cell) => parseDateCell(cell, 'monthFirst') ?? parseDateCell(cell, 'dayFirst'),
  );
  const rows = layout
    ? parseRows(text, layout.delimiter, layout.rowIndex + (isHeaderless ? 0 : 1))
    : [];
  if (layout === undefined || rows.length === 0) {
    throw new CsvFileError(
      'empty',
      'This file has no rows with a title, hours and a date.',
      'table has no data row',
    );
  }
  const headers = layout.cells.map((cell, index) =>
    isHeaderless || cell.trim() === '' ? `Column ${index + 1}` : cell.trim(),
  );
  return { headers, rows };
}

/** Rejects with `CsvFileError`. */
export async function readCsvTable(fileStore: FileStore, uri: string): Promise<CsvTable> {
  const byteCount = await fileStore.getByteCount(uri);
  if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
    throw new CsvFileError(
      'tooLarge',
      `This file is larger than the ${MAX_MEGABYTES} MB limit.`,
      `byteCount (${byteCount}) exceeds ${MAX_MEGABYTES} MB`,
    );
  }
  return parseCsvTable(decodeText(await fileStore.readBytes(uri)));
}
