import { captureScreen, expect, openApp, pickDate, test } from '../support';
import { deleteStoredPhotos, getTranscriptButton, pausePrinting } from '../support/export';

test('export choices', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample' });
  await captureScreen(page, 'export');

  await page.getByRole('button', { name: /^Period/ }).click();
  await page.getByRole('radio', { name: 'Date range' }).click();
  await pickDate(page, page.getByRole('button', { name: /^To/ }), '2025-01-01');
  await captureScreen(page, 'export-invalid-range');
});

test('export progress and omitted certificates', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample' });
  await deleteStoredPhotos(page);
  const resumePrinting = await pausePrinting(page);

  await Promise.all([page.waitForRequest('**/print'), getTranscriptButton(page).click()]);
  await captureScreen(page, 'export-progress');
  resumePrinting();
  await expect(page.getByRole('button', { name: 'Share anyway' })).toBeVisible();
  await captureScreen(page, 'export-omitted');
});

test('export failure', async ({ page, pageErrors }) => {
  await openApp(page, { route: '/export', scenario: 'sample' });
  await page.route('**/print', (route) => route.fulfill({ body: 'not a PDF' }));

  await getTranscriptButton(page).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(pageErrors.splice(0)).toHaveLength(1);
  await captureScreen(page, 'export-failed');
});

test('export on the free tier', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample', tier: 'free' });
  await captureScreen(page, 'export-free');
});

test('export without data', async ({ page }) => {
  await openApp(page, { route: '/export' });
  await captureScreen(page, 'export-empty');
});

test('export with 100 credentials', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'large' });
  await captureScreen(page, 'export-large');
  await page.getByRole('button', { name: /^Period/ }).click();
  await captureScreen(page, 'export-period');
});
