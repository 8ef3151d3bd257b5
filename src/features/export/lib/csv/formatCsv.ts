import { unparse } from 'papaparse';

import { escapeFormula } from './csvCells';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

type CellValue = boolean | null | number | string | undefined;

export type CsvRow<Headers> = Partial<Record<keyof Headers, CellValue>>;

function formatCell(value: CellValue): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return escapeFormula(String(value ?? ''));
}

/** Returns RFC 4180 text with a byte order mark. */
export function formatCsv<Key extends string>(
  headers: Record<Key, string>,
  rows: CsvRow<Record<Key, string>>[],
): string {
  const keys = Object.keys(headers) as Key[];
  const records = [headers, ...rows].map((row) => keys.map((key) => formatCell(row[key])));
  // A spreadsheet that splits on semicolons or tabs must not find a formula in mid-cell.
  const quotes = (cell: string) => /[;\t]/.test(cell);
  return BYTE_ORDER_MARK + unparse(records, { newline: LINE_BREAK, quotes }) + LINE_BREAK;
}
