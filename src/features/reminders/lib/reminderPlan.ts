import type { Tier } from '@/entities/entitlement/model';
import type { CredentialTotals } from '@/entities/progress/model';
import {
  getReminderSetting,
  type ReminderSettingsById,
} from '@/entities/reminderSetting/lib/queries';
import { addDays, type CalendarDate, toCalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { LocalNotification } from '@/shared/services/notifier';

import { getEffectiveCadence } from './cadence';
import {
  listDueDateReminders,
  listPaceReminders,
  type Reminder,
  type ReminderSource,
} from './credentialReminders';
import { describeReminder } from './reminderText';

/** iOS keeps only 64 pending notifications, and not necessarily the soonest. */
const MAX_REMINDER_COUNT = 60;
export const REMINDER_HOUR = 9;

export interface ReminderInput {
  totalsList: CredentialTotals[];
  settingsById: ReminderSettingsById;
  tier: Tier;
  nowMs: number;
}

const getFireAtMs = (date: CalendarDate) => toLocalDate(date, REMINDER_HOUR).getTime();

const compareByDate = (first: Reminder, second: Reminder) =>
  Number(first.date > second.date) - Number(first.date < second.date);

const takeSoonest = (reminders: Reminder[], maxCount: number) =>
  reminders.sort(compareByDate).slice(0, maxCount);

/** Returns the first date whose reminder time is after `nowMs`. */
export function getFirstReminderDate(nowMs: number): CalendarDate {
  const today = toCalendarDate(nowMs);
  return nowMs < getFireAtMs(today) ? today : addDays(today, 1);
}

/** Archived credentials get no reminders. */
export function listReminderSources(input: Omit<ReminderInput, 'nowMs'>): ReminderSource[] {
  const { settingsById, tier, totalsList } = input;
  return totalsList
    .filter(({ credential }) => credential.archivedAt === null)
    .map((totals) => {
      const setting = getReminderSetting(settingsById, totals.credential.id);
      const cadence = getEffectiveCadence(tier, setting.cadence);
      return { totals, setting: { ...setting, cadence } };
    });
}

/** Returns at most `MAX_REMINDER_COUNT`, soonest first. Pace reminders take the remaining capacity. */
export function planReminders(sources: ReminderSource[], firstDate: CalendarDate): Reminder[] {
  const dueDateReminders = takeSoonest(
    sources.flatMap((source) => listDueDateReminders(source, firstDate)),
    MAX_REMINDER_COUNT,
  );
  const paceCapacity = MAX_REMINDER_COUNT - dueDateReminders.length;
  const paceReminders = takeSoonest(
    sources.flatMap((source) => listPaceReminders(source, firstDate, paceCapacity)),
    paceCapacity,
  );
  return [...dueDateReminders, ...paceReminders].sort(compareByDate);
}

function createNotification(reminder: Reminder): LocalNotification {
  const credentialId = reminder.totals.credential.id;
  return {
    id: `${reminder.kind}:${credentialId}:${reminder.date}`,
    fireAtMs: getFireAtMs(reminder.date),
    route: `/credentials/${credentialId}`,
    ...describeReminder(reminder),
  };
}

/** Turns the records and the time into the notifications to schedule, soonest first. */
export function planNotifications(input: ReminderInput): LocalNotification[] {
  const firstDate = getFirstReminderDate(input.nowMs);
  return planReminders(listReminderSources(input), firstDate).map(createNotification);
}
