import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { updateReminderSetting } from '@/entities/reminderSetting/service';
import { toCalendarDate } from '@/shared/lib/calendarDate';
import { REFRESH_DELAY_MS } from '@/shared/runtime/startRefreshTask';
import type { PermissionStatus } from '@/shared/services/permission';
import { createLinks } from '@dev/testing/factories';
import { addActivity, addCredential, createTestRuntime, grantPro } from '@dev/testing/testRuntime';

import {
  requestReminderPermission,
  rescheduleReminders,
  startReminders,
} from './reminderScheduler';

afterEach(() => vi.useRealTimers());

const waitForRefresh = () => vi.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

/** The credential has 0 of 30 h at its halfway date: 12 pace and 3 deadline reminders. */
async function createFixture(permission: PermissionStatus = 'granted') {
  const runtime = await createTestRuntime();
  const { clock, notifier } = runtime.services;
  clock.setDate('2028-01-16');
  runtime.refreshToday();
  notifier.permission.setStatus(permission);
  const credentialId = addCredential(runtime);
  const listDates = () =>
    notifier.getScheduledNotifications().map(({ fireAtMs }) => toCalendarDate(fireAtMs));
  return { clock, credentialId, listDates, notifier, runtime };
}

async function startFixture(permission?: PermissionStatus) {
  const fixture = await createFixture(permission);
  vi.useFakeTimers();
  onTestFinished(startReminders(fixture.runtime));
  await waitForRefresh();
  return fixture;
}

test('a saved activity removes the pace reminders that it makes unnecessary', async () => {
  const { credentialId, listDates, runtime } = await startFixture();
  expect(listDates()).toHaveLength(15);

  addActivity(runtime, { hours: 20, completedOn: '2027-06-01', links: createLinks(credentialId) });
  await waitForRefresh();

  expect(listDates()).toEqual(['2028-10-17', '2028-12-16', '2029-01-08']);
});

test('an upgrade applies the stored custom cadence', async () => {
  const { credentialId, listDates, runtime } = await startFixture();
  runtime.store.write((transaction) =>
    updateReminderSetting(transaction, credentialId, { cadence: 'weekly' }),
  );
  await waitForRefresh();
  expect(listDates()[0]).toBe('2028-02-01');

  grantPro(runtime);
  await waitForRefresh();

  expect(listDates()[0]).toBe('2028-01-17');
});

test('a new day removes past reminders', async () => {
  const { clock, listDates, runtime } = await startFixture();

  clock.setDate('2028-02-02');
  runtime.refreshToday();
  await waitForRefresh();

  expect(listDates()[0]).toBe('2028-03-01');
});

test('a permission granted in the system settings takes effect on foreground', async () => {
  const { listDates, notifier, runtime } = await startFixture('denied');
  expect(listDates()).toEqual([]);

  notifier.permission.setStatus('granted');
  runtime.notifyForeground();
  await waitForRefresh();

  expect(listDates()).toHaveLength(15);
});

test('launch does not request the permission', async () => {
  const { notifier } = await startFixture('undetermined');

  expect(await notifier.getPermission()).toBe('undetermined');
});

test('requestReminderPermission prompts once and then schedules', async () => {
  const { listDates, notifier, runtime } = await createFixture('undetermined');
  const requestPermission = vi.spyOn(notifier, 'requestPermission');

  await requestReminderPermission(runtime);
  await requestReminderPermission(runtime);

  expect(requestPermission).toHaveBeenCalledOnce();
  expect(listDates()).toHaveLength(15);
});

test('a run starts only after the previous one has scheduled everything', async () => {
  const { listDates, notifier, runtime } = await createFixture();
  const countsAtCancellation: number[] = [];
  const { cancelAllNotifications } = notifier;
  notifier.cancelAllNotifications = () => {
    countsAtCancellation.push(listDates().length);
    return cancelAllNotifications();
  };

  await Promise.all([rescheduleReminders(runtime), rescheduleReminders(runtime)]);

  expect(countsAtCancellation).toEqual([0, 15]);
});

test('a rejected notification is logged and the others are scheduled', async () => {
  const { listDates, notifier, runtime } = await createFixture();
  const consoleError = vi.spyOn(console, 'error').mockReturnValueOnce();
  vi.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('rejected'));

  await rescheduleReminders(runtime);

  expect(consoleError).toHaveBeenCalledOnce();
  expect(listDates()).toHaveLength(14);
});
