import type { Page } from '@playwright/test';

import { expect, getButton, openApp, pickFiles, test } from './support';
import { pickGeneratedCsv } from './support/imports';

async function chooseSpreadsheet(page: Page, fileName: string) {
  await openApp(page, { route: '/csv-import' });
  await pickFiles(page, getButton(page, 'Choose a CSV file'), [`../spreadsheets/${fileName}`]);
}

test('a spreadsheet is imported on the free tier', async ({ page }) => {
  await chooseSpreadsheet(page, 'teacher-log.csv');

  await getButton(page, 'Import 4 activities').click();

  await expect(getButton(page, /Reading Fluency, Grades 3–5/)).toBeVisible();
});

test('an ambiguous spreadsheet asks once and lists its bad row', async ({ page }) => {
  await chooseSpreadsheet(page, 'ambiguous-dates.csv');

  await page.getByRole('radio', { name: /The day comes first/ }).click();
  await page.getByRole('radio', { name: /10 hours/ }).click();

  await expect(page.getByText('Lakeside University · Apr 3, 2026')).toBeVisible();
  await expect(page.getByText('Row 5')).toBeVisible();
});

test('a spreadsheet past the free limit survives the Paywall', async ({ page }) => {
  await openApp(page, { route: '/csv-import' });
  await pickGeneratedCsv(page, 21);
  const importButton = getButton(page, 'Import 21 activities');

  await importButton.click();
  await getButton(page, 'Start free trial').click();
  await importButton.click();

  await expect(page.getByText('Imported 21 activities')).toBeVisible();
});
