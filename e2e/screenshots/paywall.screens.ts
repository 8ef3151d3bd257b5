import { captureScreen, openApp, test } from '../support';

test('paywall', async ({ page }) => {
  await openApp(page, { route: '/paywall?trigger=credential', billing: 'pending' });
  await captureScreen(page, 'paywall');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await captureScreen(page, 'paywall-pending');
  await page.getByRole('button', { name: 'Terms' }).click();
  await captureScreen(page, 'terms');
});

test('paywall offline', async ({ page }) => {
  await openApp(page, { route: '/paywall', offline: true });
  await captureScreen(page, 'paywall-offline');
});
