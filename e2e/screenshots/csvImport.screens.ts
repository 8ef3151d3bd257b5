import { writeFile } from 'node:fs/promises';

import { captureScreen, getButton, openApp, pickFiles, test } from '../support';

test('spreadsheet import', async ({ page }) => {
  await openApp(page, { route: '/csv-import', scenario: 'sample' });
  await captureScreen(page, 'csv-import');
  await pickFiles(page, page.getByRole('button', { name: 'Choose a CSV file' }), [
    'acceptance/smudged-date.jpg',
  ]);
  await captureScreen(page, 'csv-import-error');
  await pickFiles(page, page.getByRole('button', { name: 'Choose another file' }), [
    '../spreadsheets/ambiguous-dates.csv',
  ]);
  await captureScreen(page, 'csv-import-questions');
  await page.getByRole('radio', { name: /The day comes first/ }).click();
  await page.getByRole('radio', { name: /10 hours/ }).click();
  await captureScreen(page, 'csv-import-preview');
});

test('unmatched columns and the free limit', async ({ page }) => {
  const rows = Array.from({ length: 24 }, (_, index) => `Course ${index + 1},2026-06-01,1`);
  const csvPath = test.info().outputPath('log.csv');
  await writeFile(csvPath, ['Title,Date,Length of day', ...rows, ...rows.slice(0, 2)].join('\n'));
  await openApp(page, { route: '/csv-import' });
  await pickFiles(page, getButton(page, 'Choose a CSV file'), [csvPath]);
  await captureScreen(page, 'csv-import-unmatched');

  await getButton(page, /^Hours/).click();
  await captureScreen(page, 'csv-import-column-sheet');
  await page.getByRole('radio', { name: 'Length of day' }).click();
  await captureScreen(page, 'csv-import-free-limit');
});
