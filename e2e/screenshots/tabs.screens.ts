import { captureScreen, openApp, openTab, test } from '../support';

test('tabs without data', async ({ page }) => {
  await openApp(page);

  for (const label of ['Dashboard', 'Activities', 'Reminders', 'Settings']) {
    await openTab(page, label);
    await captureScreen(page, `tab-${label.toLowerCase()}`);
  }
});
