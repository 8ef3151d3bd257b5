import { expect, getButton, openApp, openTab, reloadApp, setDevOption, test } from './support';

test('a purchase is cached, so Pro works offline', async ({ page }) => {
  await openApp(page, { route: '/paywall' });
  await page.getByRole('radio', { name: /Lifetime/ }).click();
  await getButton(page, 'Buy for $69.99').click();
  await expect(page.getByText('Welcome to Perennial Pro.')).toBeVisible();

  await setDevOption(page, 'Network', 'Offline');
  await reloadApp(page, '/');
  await openTab(page, 'Settings');

  await expect(page.getByText('Lifetime plan')).toBeVisible();
});

for (const [billing, expectedMessage] of [
  ['cancelled', 'Purchase canceled. You weren’t charged.'],
  ['refused', 'The store declined this purchase.'],
  ['pending', 'You don’t need to buy again.'],
] as const) {
  test(`a ${billing} purchase stays on the Paywall and says why`, async ({ page }) => {
    await openApp(page, { route: '/paywall', billing });

    await getButton(page, 'Start free trial').click();

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page).toHaveURL(/paywall/);
  });
}

test('the plans load after an outage', async ({ page }) => {
  await openApp(page, { route: '/paywall', offline: true });
  await expect(page.getByText('The store can’t be reached')).toBeVisible();

  await setDevOption(page, 'Network', 'Online');
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('radio', { name: /Yearly.*\$29\.99/ })).toBeChecked();
});
