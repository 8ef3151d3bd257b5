import { captureScreen, expect, getButton, openApp, setToday, test } from '../support';
import { openSampleCredential } from '../support/credentials';

test('empty dashboard', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'dashboard-empty');
});

test('dashboard through a cycle', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await captureScreen(page, 'dashboard-behind');
  await setToday(page, '2027-05-02');
  await expect(page.getByText('0 days left, 8 h short')).toBeVisible();
  await captureScreen(page, 'dashboard-overdue');
  await setToday(page, '2026-06-01');
  await expect(page.getByText('All on track')).toBeVisible();
  await captureScreen(page, 'dashboard-on-track');
});

test('an upcoming renewal and an archived credential', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN', '2027-06-15');
  await getButton(page, 'Archive license').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Archived/).click();
  await captureScreen(page, 'dashboard-renewal');
});

test('dashboard with 100 credentials', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  await captureScreen(page, 'dashboard-large');
});
