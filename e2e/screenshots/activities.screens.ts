import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  getButton,
  openApp,
  pickDate,
  pickFiles,
  reloadApp,
  test,
} from '../support';
import { deleteStoredPhotos } from '../support/export';

async function openSampleActivity(page: Page, title: string) {
  await openApp(page, { route: '/activities', scenario: 'sample', camera: 'denied' });
  await page.getByRole('searchbox').fill(title);
  // The search replaces the list, which would cancel a press. One month is left after it.
  await expect(page.getByRole('heading', { name: /\d{4}$/ })).toHaveCount(1);
  await getButton(page, title).click();
}

test('activity list', async ({ page }) => {
  await openApp(page, { route: '/activities' });
  await captureScreen(page, 'activities-empty');

  await openApp(page, { route: '/activities', scenario: 'sample' });
  await captureScreen(page, 'activities');

  await getButton(page, /^Category/).click();
  await page.getByRole('radio', { name: 'Pharmacology' }).click();
  await getButton(page, /^License/).click();
  await captureScreen(page, 'activities-license-filter');
  await page.getByRole('radio', { name: 'Family NP' }).click();
  await captureScreen(page, 'activities-filtered');

  await getButton(page, /^Date/).click();
  await pickDate(page, getButton(page, /^From/), '2026-12-20');
  await captureScreen(page, 'activities-date-filter');
  await getButton(page, 'Show this range').click();
  await captureScreen(page, 'activities-no-results');
});

test('new activity', async ({ page }) => {
  await openApp(page, { route: '/activities/new', scenario: 'sample' });
  await captureScreen(page, 'activity-new');

  await getButton(page, 'Split by category').click();
  await getButton(page, 'Add a part').click();
  await getButton(page, 'Save activity').click();
  await captureScreen(page, 'activity-new-errors');

  await getButton(page, /^Category/).click();
  await page.getByRole('searchbox').fill('care');
  await captureScreen(page, 'activity-category');
});

test('prefilled duplicate', async ({ page }) => {
  const route = '/activities/new?title=Insulin Titration Update&completedOn=2026-12-01&hours=900';
  await openApp(page, { route, scenario: 'sample' });
  await getButton(page, 'Attach the certificate').click();
  await pickFiles(page, getButton(page, 'Choose from Files'), ['acceptance/clean-1.pdf']);
  await captureScreen(page, 'activity-new-duplicate');
});

test('many credentials', async ({ page }) => {
  await openApp(page, { route: '/activities/new?hours=2', scenario: 'large' });
  await captureScreen(page, 'activity-new-many-licenses');
});

test('detail and edit', async ({ page }) => {
  await openSampleActivity(page, 'Safer Opioid Prescribing');
  await expect(getButton(page, 'View certificate')).toBeVisible();
  await captureScreen(page, 'activity-detail');

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'View certificate')).toBeVisible();
  await captureScreen(page, 'activity-edit');
});

test('attachment problems and the viewer', async ({ page }) => {
  await openSampleActivity(page, 'Primary Care Spring Conference');
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'activity-detail-camera-denied');

  await pickFiles(page, getButton(page, 'Choose from Files'), ['counseling-user-password.pdf']);
  await getButton(page, 'Attach anyway').click();
  await getButton(page, 'Replace').click();
  await pickFiles(page, getButton(page, 'Choose from Files'), ['acceptance/truncated.pdf']);
  await captureScreen(page, 'activity-detail-unreadable');

  await pickFiles(page, getButton(page, 'Choose from Files'), ['acceptance/three-pages.pdf']);
  await getButton(page, 'View certificate').click();
  await expect(page.getByRole('img', { name: 'Certificate, page 1' })).toBeVisible();
  await captureScreen(page, 'certificate-viewer');
});

test('the license sheet', async ({ page }) => {
  await openApp(page, { route: '/activities/new?hours=2', scenario: 'large' });
  await getButton(page, /^All \d+ licenses/).click();
  await page.getByRole('searchbox').fill('ohio');
  await captureScreen(page, 'activity-license-sheet');
  await page.getByRole('searchbox').fill('astronaut');
  await captureScreen(page, 'activity-license-sheet-no-results');
});

test('an activity without a license', async ({ page }) => {
  await openApp(page, { route: '/activities/new?title=Stroke Care&hours=2' });
  await captureScreen(page, 'activity-new-no-license');
  await getButton(page, 'Save activity').click();
  await captureScreen(page, 'activity-detail-unlinked');
  await getButton(page, 'Delete activity').click();
  await captureScreen(page, 'activity-deleted');
});

test('a certificate that is not yet synced', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await deleteStoredPhotos(page);
  await reloadApp(page, '/activities');
  await getButton(page, 'Negative-Pressure').click();
  await expect(page.getByText('isn’t on this phone yet')).toBeVisible();
  await captureScreen(page, 'activity-detail-not-synced');
});
