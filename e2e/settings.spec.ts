import {
  expect,
  getButton,
  getHeading,
  openApp,
  pickFiles,
  receiveSharedFile,
  reloadApp,
  test,
} from './support';

test('the theme and the accent apply at once and survive a restart', async ({ page }) => {
  const title = getHeading(page, 'Appearance');
  await openApp(page, { route: '/settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Plum' }).click();
  await expect(title).toHaveCSS('color', 'rgb(238, 242, 236)');
  await reloadApp(page);

  await expect(title).toHaveCSS('color', 'rgb(238, 242, 236)');
  await expect(page.getByText('Get Pro')).toHaveCSS('color', 'rgb(227, 166, 234)');
});

test('a backup restores the records after Delete all data', async ({ page }) => {
  await openApp(page, { route: '/settings', scenario: 'sample' });
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Back up first').click();
  const download = await receiveSharedFile(page, getButton(page, 'Create backup'));
  expect(download.suggestedFilename()).toBe('Perennial backup 2027-01-10.zip');
  await getButton(page, /^Back$/).click();

  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Add your first license')).toBeVisible();

  await reloadApp(page, '/settings/backup');
  await pickFiles(page, getButton(page, 'Choose a backup'), [await download.path()]);
  await expect(page.getByText(/^Adds 3 licenses and \d+ CE records/)).toBeVisible();
  await getButton(page, /^Restore$/).click();
  await getButton(page, 'Go to Dashboard').click();

  await expect(getButton(page, 'Florida RN').first()).toBeVisible();
});
