import type { CalendarDate } from '@/shared/lib/calendarDate';

import { type ColumnMapping, getUnmappedFields } from './columnMapping';
import { type DateOrder, inferDateOrder } from './dateCells';
import { parseActivityRows } from './parseActivityRows';
import type { CsvTable } from './readCsvTable';

export interface ImportChoices {
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
  hoursPerCeu: null | number;
}

/** A CEU is one hour to some providers and ten to others, so only the user knows. */
function isCeuColumn({ headers }: CsvTable, mapping: ColumnMapping): boolean {
  const header = headers[mapping.hours ?? -1] ?? '';
  return /\bceus?\b/i.test(header) && !/\b(?:hours?|hrs?)\b/i.test(header);
}

/** Returns what the user must be asked about `table`, and its rows once each question has an answer. */
export function interpretTable(
  table: CsvTable,
  { mapping, ...answers }: ImportChoices,
  today: CalendarDate,
) {
  const unmappedFields = getUnmappedFields(mapping);
  const dateOrderFinding = inferDateOrder(
    table.rows.map(({ cells }) => cells[mapping.completedOn ?? -1] ?? ''),
  );
  const hasCeuColumn = isCeuColumn(table, mapping);
  const dateOrder = dateOrderFinding.order ?? answers.dateOrder;
  const hoursPerUnit = hasCeuColumn ? answers.hoursPerCeu : 1;
  const isAnswered = unmappedFields.length === 0 && dateOrder !== null && hoursPerUnit !== null;

  return {
    unmappedFields,
    hasCeuColumn,
    ambiguousDateCell: dateOrderFinding.order === null ? dateOrderFinding.ambiguousCell : null,
    rows: isAnswered ? parseActivityRows(table, { mapping, dateOrder, hoursPerUnit, today }) : null,
  };
}
