import type { Page } from '@playwright/test';

import { expect, getButton, getInput, openApp, test } from './support';

const TAP_INTERVAL_MS = 200;

/** With a paused clock, the interval between two taps does not depend on the machine's load. */
const pauseClock = (page: Page) => page.clock.pauseAt(Date.now() + 60_000);

async function tapAgain(page: Page) {
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test('a double tap does not press a control of the next screen', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { route: '/credentials/templates' });
  await pauseClock(page);

  // "Save license" is at the same position on the next screen.
  await getButton(page, 'Custom license').click();
  await expect(getButton(page, 'Save license')).toBeVisible();
  await tapAgain(page);
  await getInput(page, 'Name').click();

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a double tap on a sheet’s option does not press the row under it', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { route: '/activities', scenario: 'sample' });
  await getButton(page, 'Date').click();
  await getButton(page, 'Last year').hover();
  await pauseClock(page);

  await getButton(page, 'Last year').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapAgain(page);

  await getButton(page, 'Remove Last year').hover();
  await expect(page).toHaveURL(/\/activities$/);
});
