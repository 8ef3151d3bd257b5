import { captureScreen, expect, openApp, setToday, test } from '../support';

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

test('unknown link', async ({ page }) => {
  await openApp(page, { route: '/no-such-screen' });
  await captureScreen(page, 'not-found');
});
