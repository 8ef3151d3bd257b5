import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchColumns } from './columnMapping';
import { interpretTable } from './interpretTable';
import { CsvFileError, parseCsvTable, readCsvTable } from './readCsvTable';

const CLEAN_TEXT = 'Title,Provider,Date,Hours\nEthics in Practice,Harbor Health,2026-03-25,1.5\n';
const CLEAN_FIELDS = {
  title: 'Ethics in Practice',
  provider: 'Harbor Health',
  hours: 1.5,
  completedOn: '2026-03-25',
  category: 'general',
  categorySplit: [],
  notes: null,
};

function interpretText(text, answers = {}) {
  const table = parseCsvTable(text);
  return interpretTable(
    table,
    { mapping: matchColumns(table.headers), dateOrder: null, hoursPerCeu: null, ...answers },
    '2027-01-10',
  );
}

const getFields = (text, answers) =>
  interpretText(text, answers).rows.parsedRows.map(({ fields }) => fields);
const createFileStore = (bytes) => ({
  getByteCount: async () => bytes.length,
  readBytes: async () => bytes,
});

describe('a file as people save it', () => {
  it.each([
    ['a clean file', CLEAN_TEXT],
    [
      'semicolons and decimal commas',
      'Title;Provider;Date;Hours\nEthics in Practice;Harbor Health;25.03.2026;1,5',
    ],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a BOM and CRLF', `\ufeff${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
    [
      'other headers',
      'COURSE_NAME,sponsor,Date (MM/DD/YY), Contact Hours \nEthics in Practice,Harbor Health,3/25/26,1:30',
    ],
    ['a title above the header', `My CE log, 2026\n\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,\n\n')],
    ['a total row', `${CLEAN_TEXT}Total hours,,,1.5`],
    ['a repeated header', `${CLEAN_TEXT}Title,Provider,Date,Hours`],
    ['"Topic" above the titles', CLEAN_TEXT.replace('Title', 'Topic')],
    ['minutes', CLEAN_TEXT.replace('Hours', 'Credit (minutes)').replace('1.5', '90')],
    [
      'a column of Category 1 credits',
      CLEAN_TEXT.replace('Hours', 'Hours,Category 1').replace('1.5', '1.5,1.5'),
    ],
  ])('gives the same row with %s', (_description, text) => {
    expect(interpretText(text).rows).toMatchObject({
      parsedRows: [{ fields: CLEAN_FIELDS }],
      rejectedRows: [],
    });
  });

  it('keeps the first row of a file without a header', () => {
    const mapping = { title: 0, provider: 1, completedOn: 2, hours: 3 };
    expect(getFields(CLEAN_TEXT.split('\n')[1], { mapping })).toEqual([CLEAN_FIELDS]);
  });
});

describe('an ambiguous file', () => {
  const ambiguousText = CLEAN_TEXT.replace('2026-03-25', '3/4/2026');

  it('gives no rows until the date order is chosen', () => {
    expect(interpretText(ambiguousText)).toMatchObject({
      ambiguousDateCell: '3/4/2026',
      rows: null,
    });
  });

  it('follows the chosen date order', () => {
    expect(getFields(ambiguousText, { dateOrder: 'dayFirst' })[0].completedOn).toBe('2026-04-03');
  });

  it.each([
    ['header', CLEAN_TEXT.replace('Hours', 'CEUs')],
    ['cell', CLEAN_TEXT.replace('1.5', '1.5 CEUs')],
  ])('gives no rows until the size of the CEU in a %s is chosen', (_location, text) => {
    expect(interpretText(text)).toMatchObject({
      hasCeuColumn: true,
      rows: null,
    });
  });

  it('converts ten-hour CEUs before checking the range', () => {
    expect(
      getFields(CLEAN_TEXT.replace('Hours', 'CEUs').replace('1.5', '0.15'), { hoursPerCeu: 10 }),
    ).toEqual([CLEAN_FIELDS]);
  });
});

describe('a bad row', () => {
  it.each([
    [',Harbor,2026-03-25,1', 'The title is missing.'],
    ['Course,Harbor,2026-03-25,', 'The hours are missing.'],
    ['Course,Harbor,2026-03-25,101', '“101” isn’t a number of hours from 0.25 to 100.'],
    ['Course,Harbor,Spring 2026,1', '“Spring 2026” isn’t a date with a day, month and year.'],
    ['Course,Harbor,2027-01-11,1', '“2027-01-11” is in the future.'],
    ['Course,Harbor,2026-03-25,1,5', expect.stringContaining('more cells than the header')],
  ])('%s is listed with its number and cause', (row, cause) => {
    expect(interpretText(`${CLEAN_TEXT}\n${row}`).rows.rejectedRows).toEqual([
      { rowNumber: 4, cause },
    ]);
  });
});

describe('a refused file', () => {
  it.each([
    ['empty', Buffer.from('Title,Date,Hours\n')],
    ['notText', Buffer.from(CLEAN_TEXT.replace('Harbor', 'Région'), 'latin1')],
    [
      'malformedQuote',
      Buffer.from(`${CLEAN_TEXT}"Open,Harbor,2026-03-25,1\nNext,Harbor,2026-03-25,1`),
    ],
    [
      'malformedQuote',
      Buffer.from(`${CLEAN_TEXT}"Hard" Talks,Harbor,2026-03-25,1\n"Falls",Harbor,2026-03-25,2`),
    ],
    ['tooManyRows', Buffer.from(CLEAN_TEXT + 'Course,Harbor,2026-03-25,1\n'.repeat(20_000))],
    ['tooLarge', Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])('reports %s', async (reason, bytes) => {
    await expect(readCsvTable(createFileStore(bytes), 'file:///log.csv')).rejects.toMatchObject({
      reason,
    });
  });
});

describe('arbitrary rows', () => {
  it('are refused with a cause, or give only values in range', () => {
    const cellArbitrary = fc.oneof(
      fc.string(),
      fc.constantFrom('2026-03-25', '2031-01-01', '0', '1.5', '400', ''),
    );
    const rowsArbitrary = fc.array(
      fc.array(cellArbitrary, { minLength: 4, maxLength: 4 }).map((cells) => cells.join(',')),
    );

    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        let fieldsList;
        try {
          fieldsList = getFields(CLEAN_TEXT + rows.join('\n'), { dateOrder: 'monthFirst' });
        } catch (error) {
          return error instanceof CsvFileError;
        }
        return fieldsList.every(
          ({ hours, completedOn }) => hours >= 0.25 && hours <= 100 && completedOn <= '2027-01-10',
        );
      }),
      { seed: 6 },
    );
  });
});
