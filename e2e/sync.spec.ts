import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getHeading,
  getInput,
  openApp,
  openTab,
  pickDate,
  reloadApp,
  setDevOption,
  test,
} from './support';

const getSyncSwitch = (page: Page) => page.getByRole('switch', { name: 'Sync with iCloud' });

test('acceptance 12: offline use', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await getSyncSwitch(page).click();
  await expect(getButton(page, /Sync status.*Up to date/)).toBeVisible();
  await setDevOption(page, 'Network', 'Offline');

  await reloadApp(page, '/activities/new');
  await getInput(page, 'Title').fill('Airway Basics');
  await getInput(page, 'Provider').fill('Harbor Health');
  await getInput(page, 'Hours').fill('2');
  await pickDate(page, getButton(page, 'Completed on'), '2027-01-05');
  await getButton(page, 'Save activity').click();
  await expect(getHeading(page, 'Airway Basics')).toBeVisible();

  await getButton(page, /^Edit$/).click();
  await getInput(page, 'Title').fill('Advanced Airway');
  await getButton(page, 'Save changes').click();
  await expect(getHeading(page, 'Advanced Airway')).toBeVisible();

  await getButton(page, 'Delete activity').click();
  await openTab(page, 'Activities');
  await expect(page.getByText('No CE yet')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Sync pending')).toBeVisible();

  await setDevOption(page, 'Network', 'Online');
  await expect(getButton(page, /^Up to date · \d+:\d\d/)).toBeVisible();
});

test('the welcome screen leads a new phone to sync', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Restore or sync from another phone').click();
  await getButton(page, 'Set up sync').click();

  await expect(getSyncSwitch(page)).toBeVisible();
});

test('a refusal shows its cause, and Retry recovers', async ({ page }) => {
  await openApp(page, { route: '/settings', scenario: 'sample' });
  await setDevOption(page, 'Sync storage', 'Refusing');
  await getSyncSwitch(page).click();
  await openTab(page, 'Dashboard');

  await getButton(page, /^Sync error$/).click();
  await expect(page.getByText(/iCloud didn’t accept the sync/).last()).toBeVisible();
  await setDevOption(page, 'Sync storage', 'Available');
  await getButton(page, 'Retry').click();

  await expect(getHeading(page, 'Up to date')).toBeVisible();
});
