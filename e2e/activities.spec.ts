import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  confirmDialog,
  expect,
  getButton,
  getCheckbox,
  getHeading,
  getInput,
  getRing,
  openApp,
  openTab,
  pickDate,
  pickFiles,
  receiveSharedFile,
  reloadApp,
  setDevOption,
  test,
} from './support';
import {
  addFloridaCredential,
  addTexasCredential,
  FLORIDA_TEMPLATE,
  TEXAS_TEMPLATE,
} from './support/credentials';
import { pickGeneratedCsv } from './support/imports';

async function saveNewActivity(page: Page, title: string, hours: string) {
  await getInput(page, 'Title').fill(title);
  await getInput(page, 'Hours').fill(hours);
  await getButton(page, 'Save activity').dblclick();
}

async function openManualEntry(page: Page) {
  await getButton(page, 'Add CE').click();
  await getButton(page, 'Enter manually').click();
}

test('acceptance 3: one activity, two credentials', async ({ page }) => {
  await openApp(page);
  await addFloridaCredential(page);
  await addTexasCredential(page);
  await expect(getButton(page, '0 h earned this cycle')).toBeVisible();

  await openManualEntry(page);
  await expect(getCheckbox(page, FLORIDA_TEMPLATE)).toBeChecked();
  await expect(getCheckbox(page, TEXAS_TEMPLATE)).toBeChecked();
  await saveNewActivity(page, 'Stroke Care', '3');
  await getButton(page, 'Back').click();

  await expect(getRing(page, `${FLORIDA_TEMPLATE}: 3 of 24 h`)).toBeVisible();
  await expect(getRing(page, `${TEXAS_TEMPLATE}: 3 of 20 h`)).toBeVisible();
  await expect(getButton(page, '3 h earned this cycle')).toBeVisible();
});

test('an activity is added, edited, deleted and restored with Undo', async ({ page }) => {
  await openApp(page, { route: '/activities', scenario: 'sample' });
  await openManualEntry(page);
  await saveNewActivity(page, 'Stroke Care', '1,5');
  await getButton(page, 'Back').click();
  await getButton(page, /Stroke Care.*1\.5 h/).click();

  await getButton(page, 'Edit').click();
  await getInput(page, 'Title').fill('Acute Stroke Care');
  await pickDate(page, getButton(page, /^Completed on/), '2026-12-20');
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Keep editing');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Back').click();
  const row = getButton(page, /Acute Stroke Care.*Dec 20/);
  await row.click();

  await getButton(page, 'Delete activity').click();
  await expect(getButton(page, /Insulin Titration/)).toBeVisible();
  await expect(row).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(row).toBeVisible();
  await reloadApp(page);
  await expect(row).toHaveCount(1);
});

test('a deep link prefills the form from a cold start and saves nothing', async ({ page }) => {
  const route =
    '/activities/new?title=Ethics%20%26%20Law&hours=1,5&completedOn=2027-01-11&category=ethics';
  await openApp(page, { route });

  await expect(getInput(page, 'Title')).toHaveValue('Ethics & Law');
  await expect(getInput(page, 'Hours')).toHaveValue('1.5');
  await expect(getButton(page, 'Category, Ethics')).toBeVisible();
  await expect(getButton(page, 'Completed on, Choose a date')).toBeVisible();

  await getButton(page, 'Close').click();
  await openTab(page, 'Activities');
  await expect(getHeading(page, 'No CE yet')).toBeVisible();
});

test('the 21st activity keeps its draft and its file through the Paywall', async ({ page }) => {
  await openApp(page, { route: '/csv-import', tier: 'free' });
  await pickGeneratedCsv(page, 20);
  await getButton(page, 'Import 20').click();
  await expect(getHeading(page, 'June 2026')).toBeVisible();

  await reloadApp(page, '/activities/new');
  await getButton(page, 'Attach the certificate').click();
  await pickFiles(page, getButton(page, 'Choose from Files'), ['acceptance/clean-1.pdf']);
  await expect(page.getByText('clean-1.pdf')).toBeVisible();
  await saveNewActivity(page, 'Stroke Care', '2');

  await getButton(page, 'Start free trial').click();
  await expect(getInput(page, 'Title')).toHaveValue('Stroke Care');
  await getButton(page, 'Save activity').click();

  await expect(getHeading(page, 'Stroke Care')).toBeVisible();
  await expect(getButton(page, 'View certificate')).toBeVisible();
});

test('a replacement certificate is paged through and shared unchanged', async ({ page }) => {
  await openApp(page, { route: '/activities', scenario: 'sample' });
  await getButton(page, 'Team Handoffs').click();
  await getButton(page, 'Replace').click();
  await pickFiles(page, getButton(page, 'Choose from Files'), ['acceptance/three-pages.pdf']);
  await expect(page.getByText('3 pages')).toBeVisible();

  await getButton(page, 'View certificate').click();
  await getButton(page, 'Next page').click();
  await expect(page.getByRole('img', { name: 'Certificate, page 2' })).toBeVisible();
  await getButton(page, 'Close').click();

  const download = await receiveSharedFile(page, getButton(page, 'Share original'));
  expect(download.suggestedFilename()).toBe('2026-11-17 Team Handoffs From ICU to Ward.pdf');
  expect(await readFile(await download.path())).toEqual(
    await readFile('dev/certificates/acceptance/three-pages.pdf'),
  );
});

test('activity rows stay adjacent when the text size changes', async ({ page }) => {
  await openApp(page, { route: '/activities', scenario: 'sample' });
  const getRowGap = async () => {
    const firstBox = await getButton(page, /Negative-Pressure/).boundingBox();
    const secondBox = await getButton(page, /Insulin Titration/).boundingBox();
    return Math.abs(Math.round(secondBox.y - firstBox.y - firstBox.height));
  };

  for (const textSize of ['130%', '200%', '100%']) {
    await setDevOption(page, 'Text size', textSize);

    await expect.poll(getRowGap).toBe(0);
  }
});
