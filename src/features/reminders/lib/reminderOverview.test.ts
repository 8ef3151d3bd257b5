import { expect, test } from 'vitest';

import { createDefaultReminderSetting } from '@/entities/reminderSetting/model';
import type { ReminderSettingChanges } from '@/entities/reminderSetting/service';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { createTwoYearTotals } from '@dev/testing/reminderFactories';

import type { ReminderSource } from './credentialReminders';
import { describeNextReminder } from './reminderOverview';
import { planReminders } from './reminderPlan';

function createSource(hours: number, changes: ReminderSettingChanges = {}): ReminderSource {
  const totals = createTwoYearTotals(hours);
  return { totals, setting: { ...createDefaultReminderSetting(totals.credential.id), ...changes } };
}

function getText(source: ReminderSource, today: CalendarDate, otherSources: ReminderSource[] = []) {
  const plan = planReminders([...otherSources, source], today);
  return describeNextReminder(source, { plan, firstDate: today, today }).text;
}

test.each<[string, number, ReminderSettingChanges, CalendarDate]>([
  ['Next: Feb 1 · Pace', 5, {}, '2028-01-16'],
  ['Next: Oct 17 · Deadline', 20, {}, '2028-01-16'],
  ['Next: Dec 16 · Renewal', 30, {}, '2028-01-16'],
  ['On pace, so nothing is scheduled', 20, { deadlineOffsets: [] }, '2028-01-16'],
  ['Hours complete, so nothing is scheduled', 30, { renewalOn: false }, '2028-01-16'],
  ['Reminders are off', 5, { paceOn: false, deadlineOffsets: [], renewalOn: false }, '2028-01-16'],
  ['No more reminders this cycle', 5, {}, '2029-01-10'],
  ['This cycle has ended. Renew it to get reminders again.', 30, {}, '2029-01-16'],
])('reads "%s" with %i h and %j on %s', (expectedText, hours, changes, today) => {
  expect(getText(createSource(hours, changes), today)).toBe(expectedText);
});

test('a reminder that the limit excludes is not reported as scheduled', () => {
  const otherSources = Array.from({ length: 20 }, () => createSource(20));

  expect(getText(createSource(5, { deadlineOffsets: [] }), '2028-01-16', otherSources)).toBe(
    'Scheduled when you open the app closer to the date',
  );
});
