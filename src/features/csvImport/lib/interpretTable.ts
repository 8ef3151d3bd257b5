import type { CalendarDate } from '@/shared/lib/calendarDate';

import {
  type ColumnMapping,
  type CsvField,
  getMappedCell,
  getUnmappedFields,
} from './columnMapping';
import { type DateOrder, inferDateOrder } from './dateCells';
import { getColumnUnit, parseQuantity } from './hoursCells';
import { parseActivityRows } from './parseActivityRows';
import type { CsvTable } from './readCsvTable';

export interface ImportChoices {
  mapping: ColumnMapping;
  dateOrder: DateOrder | null;
  hoursPerCeu: null | number;
}

/** Returns what the user must be asked about `table`, and its rows once each question has an answer. */
export function interpretTable(
  table: CsvTable,
  { mapping, ...answers }: ImportChoices,
  today: CalendarDate,
) {
  const getColumn = (field: CsvField) =>
    table.rows.map(({ cells }) => getMappedCell(cells, mapping, field));
  const unmappedFields = getUnmappedFields(mapping);
  const dateOrderFinding = inferDateOrder(getColumn('completedOn'));
  const columnUnit = getColumnUnit(getMappedCell(table.headers, mapping, 'hours'));
  // A CEU is one hour to some providers and ten to others, so only the user knows.
  const hasCeuColumn = [...new Set(getColumn('hours'))].some(
    (cell) => parseQuantity(cell, columnUnit)?.unit === 'ceu',
  );
  const dateOrder = dateOrderFinding.order ?? answers.dateOrder;
  const hoursPerCeu = hasCeuColumn ? answers.hoursPerCeu : 1;
  const isAnswered = unmappedFields.length === 0 && dateOrder !== null && hoursPerCeu !== null;

  return {
    unmappedFields,
    hasCeuColumn,
    ambiguousDateCell: dateOrderFinding.order === null ? dateOrderFinding.ambiguousCell : null,
    rows: isAnswered
      ? parseActivityRows(table, { mapping, dateOrder, columnUnit, hoursPerCeu, today })
      : null,
  };
}
