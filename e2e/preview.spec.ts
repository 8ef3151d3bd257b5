import {
  expect,
  getButton,
  getInput,
  openApp,
  openTab,
  reloadApp,
  setDevOption,
  setToday,
  test,
} from './support';

test('a tab opens its route', async ({ page }) => {
  await openApp(page);

  await openTab(page, 'Settings');

  await expect(page).toHaveURL('/settings');
});

test('dev menu settings persist across a reload', async ({ page }) => {
  await openApp(page);
  await setDevOption(page, 'Network', 'Offline');
  await setToday(page, '2027-03-01');

  await reloadApp(page);

  await getButton(page, 'Open dev menu').click();
  await expect(page.getByRole('radio', { name: 'Offline' })).toBeChecked();
  await expect(getInput(page, 'Today')).toHaveValue('2027-03-01');
});
