import { describeEarnedHours } from '@/entities/progress/lib/statusLabel';
import type { Progress } from '@/entities/progress/model';
import { formatCount } from '@/shared/lib/formatCount';
import { formatNearDate, formatShortMonthYear } from '@/shared/lib/formatDate';

/** Further off, the month says more than a count of days. */
const MAX_COUNTDOWN_DAYS = 180;

function describeTimeLeft({ cycle, daysLeft, today }: Progress): string {
  if (today > cycle.cycleEnd) {
    return `ended ${formatNearDate(cycle.cycleEnd, today)}`;
  }
  return daysLeft <= MAX_COUNTDOWN_DAYS
    ? `${formatCount(daysLeft, 'day')} left`
    : formatShortMonthYear(cycle.cycleEnd);
}

/** "16 of 24 h · 110 days left" */
export function summarizeProgress(progress: Progress): string {
  // The status label of such a credential already gives its date.
  if (progress.status === 'dateOnly') {
    return describeEarnedHours(progress);
  }
  return `${describeEarnedHours(progress)} · ${describeTimeLeft(progress)}`;
}
