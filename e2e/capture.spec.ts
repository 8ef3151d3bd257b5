import type { Locator, Page } from '@playwright/test';

import { getLaunchOptions } from '../dev/node/chromium';
import {
  confirmDialog,
  expect,
  getButton,
  getHeading,
  getInput,
  getRing,
  openApp,
  openTab,
  pickDate,
  reloadApp,
  test,
} from './support';
import { addFloridaCredential, FLORIDA_TEMPLATE } from './support/credentials';
import { importCertificates, pauseOcr, pickCertificates, READING_TIMEOUT } from './support/imports';

const CLEAN_FILES = ['clean-1.pdf', 'clean-2.pdf', 'clean-3.pdf'];
const BLURRED_FILES = ['blurred-1.pdf', 'blurred-2.pdf'];
const FIRST_TITLE = 'Fluid and Electrolyte Balance in Adults';
/** The sample scenario's 65.25 h and the clean files' 6.5 h. */
const EARNED_HOURS_TEXT = '71.75 h earned';

// OCR needs the optimizing compilers that playwright.config.ts disables.
test.use({ launchOptions: getLaunchOptions() });

const getBorderColor = (field: Locator) =>
  field.locator('..').evaluate((frame) => getComputedStyle(frame).borderColor);

async function swipeLeft(page: Page, row: Locator) {
  await row.hover({ position: { x: 280, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(40, ((await row.boundingBox())?.y ?? 0) + 30, { steps: 12 });
  await page.mouse.up();
}

async function saveActivity(page: Page) {
  await getButton(page, 'Save activity').click();
  await expect(page).toHaveURL(/\/activities\/[\da-f-]+$/);
}

test('acceptance 2: single capture with a low-confidence field', async ({ page }) => {
  await openApp(page);
  await addFloridaCredential(page);
  await importCertificates(page, ['smudged-date.jpg'], 'Camera');

  await expect(getInput(page, 'Title')).toHaveValue(
    'Interpreting Common Laboratory Results',
    READING_TIMEOUT,
  );
  const dateField = getButton(page, 'Completed on');
  await expect(dateField).toContainText(/Check this · ([0-7]?\d|8[0-4])%/);
  expect(await getBorderColor(dateField)).not.toBe(
    await getBorderColor(getButton(page, 'Category,')),
  );
  await pickDate(page, dateField, '2026-12-03');
  await saveActivity(page);

  await reloadApp(page, '/');
  await expect(getRing(page, `${FLORIDA_TEMPLATE}: 3 of 24 h`)).toBeVisible();
});

test('acceptance 4: bulk import', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  const resumeOcr = await pauseOcr(page);
  await importCertificates(page, [...BLURRED_FILES, ...CLEAN_FILES]);

  await openTab(page, 'Settings');
  await expect(getHeading(page, 'Appearance')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Reading 1 of 5')).toBeVisible();
  resumeOcr();

  await expect(getButton(page, /3 filed · 2 to review$/)).toBeVisible(READING_TIMEOUT);
  await expect(getButton(page, '2 to review')).toBeVisible();
  await expect(getButton(page, EARNED_HOURS_TEXT)).toBeVisible();
});

test('acceptance 5: duplicate file', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await importCertificates(page, ['clean-1.pdf']);
  await saveActivity(page);
  await getButton(page, 'Back').click();

  await importCertificates(page, ['clean-1.pdf']);
  await expect(getHeading(page, 'You’ve already added this file')).toBeVisible();
  await expect(getButton(page, FIRST_TITLE)).toBeVisible();
  await getButton(page, 'Skip').click();

  await expect(getButton(page, '68.25 h earned')).toBeVisible();
  await expect(getButton(page, '0 to review')).toBeVisible();
  await openTab(page, 'Activities');
  await expect(getButton(page, FIRST_TITLE)).toHaveCount(1);
});

test('acceptance 11: camera permission denied', async ({ page }) => {
  await openApp(page, { route: '/capture', camera: 'denied' });
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await pickCertificates(page, ['clean-1.pdf']);

  await expect(getInput(page, 'Title')).toHaveValue(FIRST_TITLE);
});

test('a bulk import resumes after a reload', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  const resumeOcr = await pauseOcr(page);
  await importCertificates(page, ['clean-1.pdf', 'blurred-1.pdf', 'clean-2.pdf', 'clean-3.pdf']);
  await expect(getButton(page, 'Reading 2 of 4')).toBeVisible();

  await reloadApp(page);
  resumeOcr();

  await expect(getButton(page, /3 filed · 1 to review$/)).toBeVisible(READING_TIMEOUT);
  await expect(getButton(page, EARNED_HOURS_TEXT)).toBeVisible();
});

test('undone items are dismissed, restored and saved in sequence', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await openTab(page, 'Activities');
  await importCertificates(page, ['clean-1.pdf', 'clean-2.pdf']);
  await getButton(page, '2 files checked').click();
  await getButton(page, 'Undo all').click();
  await confirmDialog(page, 'Undo all');

  await getButton(page, `Dismiss ${FIRST_TITLE}`).click();
  await expect(getButton(page, FIRST_TITLE)).toBeHidden();
  await getButton(page, /^Undo$/).click();
  await swipeLeft(page, getButton(page, FIRST_TITLE));
  await expect(getButton(page, FIRST_TITLE)).toBeHidden();
  await getButton(page, /^Undo$/).click();
  await getButton(page, FIRST_TITLE).click();

  await expect(page.getByText('1 of 2')).toBeVisible();
  await getButton(page, 'Save activity').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getInput(page, 'Title')).toHaveValue('Teaching Patients Before Discharge');
  await saveActivity(page);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Nothing to review')).toBeVisible();
});
