import { getProgress } from '@/entities/progress/lib/progress';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatNearDate } from '@/shared/lib/formatDate';

import {
  listDueDateReminders,
  listPaceReminders,
  type Reminder,
  type ReminderSource,
} from './credentialReminders';

export const KIND_LABELS: Record<Reminder['kind'], string> = {
  annualMinimum: 'Yearly minimum',
  deadline: 'Deadline',
  pace: 'Pace',
  renewal: 'Renewal',
};

export interface ReminderSchedule {
  /** The result of `planReminders`. */
  plan: Reminder[];
  firstDate: CalendarDate;
  today: CalendarDate;
}

/** Pace and deadline reminders cannot fire for a credential that tracks only its date. */
export function requiresHours({ totals }: ReminderSource): boolean {
  return (
    totals.credential.requiredHours > 0 ||
    totals.cycleTotals.some(({ deficitHours }) => deficitHours > 0)
  );
}

function isEverySwitchOff(source: ReminderSource): boolean {
  const { deadlineOffsets, paceOn, renewalOn } = source.setting;
  return !renewalOn && !(requiresHours(source) && (paceOn || deadlineOffsets.length > 0));
}

function describeMissingReminder(source: ReminderSource, today: CalendarDate) {
  const { setting, totals } = source;
  const { status } = getProgress(totals, today);
  if (totals.credential.cycleEnd < today) {
    return 'This cycle has ended. Renew it to get reminders again.';
  }
  if (isEverySwitchOff(source)) {
    return 'Reminders are off';
  }
  if (status === 'onTrack' && setting.paceOn) {
    return 'On pace, so nothing is scheduled';
  }
  return status === 'complete' && !setting.renewalOn
    ? 'Hours complete, so nothing is scheduled'
    : 'No more reminders this cycle';
}

/** Gives the date of the credential's next scheduled reminder, or the reason why it has none. */
export function describeNextReminder(
  source: ReminderSource,
  { firstDate, plan, today }: ReminderSchedule,
) {
  const reminder = plan.find(({ totals }) => totals === source.totals);
  if (reminder) {
    const dateText = formatNearDate(reminder.date, today);
    return { isUpcoming: true, text: `Next: ${dateText} · ${KIND_LABELS[reminder.kind]}` };
  }
  const isOverCapacity =
    listDueDateReminders(source, firstDate).length > 0 ||
    listPaceReminders(source, firstDate, 1).length > 0;
  return isOverCapacity
    ? { isUpcoming: true, text: 'Scheduled when you open the app closer to the date' }
    : { isUpcoming: false, text: describeMissingReminder(source, today) };
}
