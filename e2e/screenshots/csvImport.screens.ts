import { captureScreen, openApp, pickFiles, test } from '../support';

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
