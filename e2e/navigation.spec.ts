import { expect, getButton, openApp, test } from './support';

test('a double tap does not press a control of the next screen', async ({ page }) => {
  await openApp(page, { route: '/credentials/templates' });

  // "Save license" is at the same position on the next screen.
  await getButton(page, 'Custom license').dblclick({ delay: 50 });
  await page.getByRole('textbox', { name: 'Name' }).click();

  await expect(page.getByRole('alert')).toHaveCount(0);
});
