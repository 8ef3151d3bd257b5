import { describeRemainingHours } from '@/entities/progress/lib/headline';
import { getProgress } from '@/entities/progress/lib/progress';
import { describeDeficit } from '@/entities/progress/lib/statusLabel';
import { countDaysBetween } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatNearDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';

import type { Reminder } from './credentialReminders';

/** Uses the figures of the day on which the reminder fires. A lock screen shows the result. */
export function describeReminder(reminder: Reminder): { title: string; body: string } {
  const { cycleIndex, date, totals } = reminder;
  const progress = getProgress(totals, date, cycleIndex);
  const { behindHours, credential, cycle, daysLeft } = progress;
  const cycleEndText = formatNearDate(cycle.cycleEnd, date);

  switch (reminder.kind) {
    case 'pace':
      return {
        title: `${credential.name}: ${formatHours(behindHours)} behind pace`,
        body:
          daysLeft === 0
            ? `${describeDeficit(progress)}. Your CE is due today.`
            : describeRemainingHours(progress),
      };
    case 'deadline':
      return {
        title: `${credential.name}: ${formatCount(daysLeft, 'day')} left`,
        body: `${describeDeficit(progress)}. Your CE is due ${cycleEndText}.`,
      };
    case 'annualMinimum': {
      const { deficitHours, endDate } = reminder.year;
      return {
        title: `${credential.name}: ${formatCount(countDaysBetween(date, endDate), 'day')} left this year`,
        body: `${formatHours(deficitHours)} short of the yearly minimum, due ${formatNearDate(endDate, date)}.`,
      };
    }
    case 'renewal':
      return {
        title: `${credential.name} renews in ${formatCount(daysLeft, 'day')}`,
        body:
          cycle.requiredHours > 0
            ? `Your hours are complete. Renew with your board by ${cycleEndText}.`
            : `Renew it by ${cycleEndText}.`,
      };
  }
}
