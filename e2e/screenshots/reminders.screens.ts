import { captureScreen, openApp, test } from '../support';

const route = '/reminders';

test('reminders without a credential', async ({ page }) => {
  await openApp(page, { route });
  await captureScreen(page, 'reminders-empty');
});

for (const notifications of ['granted', 'denied', 'undetermined'] as const) {
  test(`reminders with the permission ${notifications}`, async ({ page }) => {
    await openApp(page, { route, scenario: 'sample', tier: 'free', notifications });
    await captureScreen(page, `reminders-${notifications}`);
  });
}

test('reminders with 100 credentials', async ({ page }) => {
  await openApp(page, { route, scenario: 'large', notifications: 'granted' });
  await captureScreen(page, 'reminders-large');
});

test('the cadence sheet on the free tier', async ({ page }) => {
  await openApp(page, { route, scenario: 'sample', tier: 'free', notifications: 'granted' });
  await page.getByRole('button', { name: /How often/ }).click();
  await captureScreen(page, 'reminders-cadence');
});
