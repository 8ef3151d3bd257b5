import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getCheckbox,
  getHeading,
  getInput,
  getRing,
  getScheduledNotifications,
  openApp,
  reloadApp,
  runDevAction,
  test,
} from './support';
import { saveWithExpiryDate } from './support/credentials';

const SAMPLE_OPTIONS = {
  route: '/reminders',
  scenario: 'sample',
  notifications: 'granted',
} as const;

async function listReminders(page: Page, text: string): Promise<string[]> {
  return (await getScheduledNotifications(page)).filter((label) => label.includes(text));
}

const listReminderDates = async (page: Page, text: string) =>
  (await listReminders(page, text)).map((label) => label.slice(0, 10));

async function selectCadence(page: Page, label: RegExp) {
  await getButton(page, /How often/).click();
  await page.getByRole('radio', { name: label }).click();
}

test('acceptance 7: pace reminder suppression', async ({ page }) => {
  await openApp(page, { route: '/credentials/new', today: '2028-01-16' });
  await getInput(page, 'Name').fill('Two-year license');
  await getInput(page, 'Required hours').fill('30');
  await saveWithExpiryDate(page, '2029-01-15');
  await expect(page.getByText('Jan 16, 2027 – Jan 15, 2029')).toBeVisible();

  await runDevAction(page, 'Quick action: Log CE');
  await getInput(page, 'Title').fill('Annual conference');
  await getInput(page, 'Hours').fill('20');
  await getButton(page, 'Save activity').click();

  await expect(getHeading(page, 'Annual conference')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRing(page, 'Two-year license: 20 of 30 h, On track')).toBeVisible();
  // Only the three deadline reminders remain.
  await expect
    .poll(() => listReminderDates(page, 'Two-year license'))
    .toEqual(['2028-10-17', '2028-12-16', '2029-01-08']);

  await getButton(page, /Annual conference/).click();
  await getButton(page, 'Edit').click();
  await getInput(page, 'Hours').fill('5');
  await getButton(page, 'Save changes').click();

  await expect
    .poll(async () => (await listReminders(page, 'behind pace'))[0])
    .toContain('2028-02-01 09:00 Two-year license: 10.7 h behind pace');
});

test('a tapped notification opens its credential', async ({ page }) => {
  await openApp(page, SAMPLE_OPTIONS);

  await runDevAction(page, 'Florida RN: 90 days left');

  await expect(page.getByText('May 1, 2025 – Apr 30, 2027')).toBeVisible();
});

test('the Scan certificate quick action opens the camera', async ({ page }) => {
  await openApp(page);

  await Promise.all([
    page.waitForEvent('filechooser'),
    runDevAction(page, 'Quick action: Scan certificate'),
  ]);

  await expect(page).toHaveURL('/capture');
});

test('the switches and offsets change the schedule and persist across a reload', async ({
  page,
}) => {
  await openApp(page, SAMPLE_OPTIONS);

  await page.getByRole('switch', { name: 'Pace reminder for Florida RN' }).click();
  await getCheckbox(page, '90 days before').click();

  await expect(page.getByText('Next: Mar 31 · Deadline')).toBeVisible();
  await expect
    .poll(() => listReminderDates(page, 'Florida RN'))
    .toEqual(['2027-03-31', '2027-04-23']);
  await reloadApp(page);
  await expect(page.getByText('Next: Mar 31 · Deadline')).toBeVisible();
});

test('every 2 weeks replaces the monthly pace reminders on the paid tier', async ({ page }) => {
  await openApp(page, SAMPLE_OPTIONS);

  await selectCadence(page, /Every 2 weeks/);

  await expect
    .poll(async () => (await listReminderDates(page, 'behind pace')).slice(0, 2))
    .toEqual(['2027-01-18', '2027-02-01']);
});

test('a weekly cadence opens the Paywall on the free tier', async ({ page }) => {
  await openApp(page, { ...SAMPLE_OPTIONS, tier: 'free' });

  await selectCadence(page, /Weekly/);

  await expect(page).toHaveURL('/paywall?trigger=customCadence');
});
