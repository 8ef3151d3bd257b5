import { captureScreen, getButton, openApp, reloadApp, setDevOption, test } from '../support';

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

test('a slow store', async ({ page }) => {
  await openApp(page, { route: '/paywall' });
  await getButton(page, 'Start free trial').waitFor();
  await setDevOption(page, 'Billing delay', '30 s');
  await getButton(page, 'Start free trial').click();
  await captureScreen(page, 'paywall-purchasing');

  await reloadApp(page);
  await captureScreen(page, 'paywall-loading');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'paywall-restoring');
});

test('a subscriber', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await getButton(page, 'Free plan').click();
  await getButton(page, 'Start free trial').click();
  await page.getByRole('radio', { name: 'Plum' }).click();
  await captureScreen(page, 'settings-subscriber');

  await getButton(page, 'Perennial Pro').click();
  await page.getByRole('radio', { name: /Lifetime/ }).click();
  await captureScreen(page, 'paywall-subscriber');
});
