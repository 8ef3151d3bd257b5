import type { Page } from '@playwright/test';

import { expect, getScheduledNotifications, openApp, reloadApp, test } from './support';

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
  await page.getByRole('button', { name: /How often/ }).click();
  await page.getByRole('radio', { name: label }).click();
}

test('the switches and offsets change the schedule and persist across a reload', async ({
  page,
}) => {
  await openApp(page, SAMPLE_OPTIONS);

  await page.getByRole('switch', { name: 'Pace reminder for Florida RN' }).click();
  await page.getByRole('checkbox', { name: '90 days before' }).click();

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
