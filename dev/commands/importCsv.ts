// Prints the rows that the app would import from a CSV file, one JSON object a line.
// Usage: npm run --silent import-csv -- FILE [--date-order monthFirst|dayFirst] [--hours-per-ceu 1|10]
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { FIELD_LABELS, matchColumns } from '@/features/csvImport/lib/columnMapping';
import { type ImportChoices, interpretTable } from '@/features/csvImport/lib/interpretTable';
import { readCsvTable } from '@/features/csvImport/lib/readCsvTable';
import { toCalendarDate } from '@/shared/lib/calendarDate';
import { ExpectedError } from '@/shared/lib/errorMessage';
import { createNodeFileStore } from '@dev/node/nodeFileStore';

const optionsSchema = z.object({
  'date-order': z.enum(['monthFirst', 'dayFirst']).optional(),
  'hours-per-ceu': z.enum(['1', '10']).transform(Number).optional(),
});

function describeOpenQuestion(
  { unmappedFields, ambiguousDateCell }: ReturnType<typeof interpretTable>,
  { dateOrder }: ImportChoices,
): string {
  if (unmappedFields.length > 0) {
    return `No header matches ${unmappedFields.map((field) => FIELD_LABELS[field]).join(', ')}`;
  }
  if (ambiguousDateCell !== null && dateOrder === null) {
    return `The date order of "${ambiguousDateCell}" is ambiguous; pass --date-order monthFirst or dayFirst`;
  }
  return 'The size of a CEU is ambiguous; pass --hours-per-ceu 1 or 10';
}

async function printRows() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, 'hours-per-ceu': { type: 'string' } },
  });
  const options = optionsSchema.parse(values);
  const [filePath] = positionals;
  if (filePath === undefined) {
    throw new Error('FILE is required');
  }

  const table = await readCsvTable(
    createNodeFileStore(process.cwd()),
    pathToFileURL(filePath).href,
  );
  const choices = {
    mapping: matchColumns(table.headers),
    dateOrder: options['date-order'] ?? null,
    hoursPerCeu: options['hours-per-ceu'] ?? null,
  };
  const interpretation = interpretTable(table, choices, toCalendarDate(Date.now()));
  if (interpretation.rows === null) {
    throw new Error(describeOpenQuestion(interpretation, choices));
  }

  const { parsedRows, rejectedRows } = interpretation.rows;
  for (const { fields, credentialName, creditedHours } of parsedRows) {
    console.log(JSON.stringify({ ...fields, license: credentialName || null, creditedHours }));
  }
  for (const { rowNumber, cause } of rejectedRows) {
    console.log(JSON.stringify({ row: rowNumber, error: cause }));
  }
  if (parsedRows.length === 0) {
    throw new Error('No row can be imported');
  }
}

printRows().catch((error: Error) => {
  console.error(error instanceof ExpectedError ? error.userMessage : error.message);
  process.exitCode = 1;
});
