import { expect, getButton, getInput, openApp, test } from './support';

const TAP_INTERVAL_MS = 200;

test('a double tap does not press a control of the next screen', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { route: '/credentials/templates' });
  // With a paused clock, the interval between the taps does not depend on the machine's load.
  await page.clock.pauseAt(Date.now() + 60_000);

  // "Save license" is at the same position on the next screen.
  await getButton(page, 'Custom license').click();
  await expect(getButton(page, 'Save license')).toBeVisible();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await getInput(page, 'Name').click();

  await expect(page.getByRole('alert')).toHaveCount(0);
});
