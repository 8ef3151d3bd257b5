import { getCategoryName } from '@/entities/category/lib/categoryName';
import { formatNearDate } from '@/shared/lib/formatDate';
import { formatHours, formatHoursFraction, toHundredths } from '@/shared/lib/hours';

import type { Progress, Status } from '../model';
import { findDueYear } from './progress';

export type ProgressTone = 'accent' | 'danger' | 'success' | 'warning';

export const STATUS_TONES: Record<Status, ProgressTone> = {
  overdue: 'danger',
  expired: 'danger',
  annualMinimumMissed: 'danger',
  behind: 'warning',
  onTrack: 'accent',
  minimumOwed: 'warning',
  notStarted: 'accent',
  dateOnly: 'accent',
  complete: 'success',
};

/** A past cycle keeps its own result: a registry check describes the credential today. */
export function hasRegistryProblem({ credential, cycle, today }: Progress): boolean {
  const isPastCycle = cycle.cycleIndex !== credential.cycleIndex && cycle.cycleEnd < today;
  return credential.verifyResult === 'problem' && !isPastCycle;
}

export function getProgressTone(progress: Progress): ProgressTone {
  return hasRegistryProblem(progress) ? 'danger' : STATUS_TONES[progress.status];
}

/** "2 h of Medical errors still needed" when one category is the whole deficit, else "4 h short". */
export function describeDeficit({ categories, deficitHours }: Progress): string {
  const owedCategory = categories.find((category) => category.deficitHours === deficitHours);
  return owedCategory
    ? `${formatHours(deficitHours)} of ${getCategoryName(owedCategory.category)} still needed`
    : `${formatHours(deficitHours)} short`;
}

/** "20 h due by Dec 31", or null when no annual minimum is due soon. */
export function describeDueYear(progress: Progress): null | string {
  const { today } = progress;
  const dueYear = findDueYear(progress, today);
  return (
    dueYear &&
    `${formatHours(dueYear.deficitHours)} due by ${formatNearDate(dueYear.endDate, today)}`
  );
}

export function getStatusLabel(progress: Progress): string {
  const { cycle, today } = progress;
  switch (progress.status) {
    case 'overdue':
      return `${formatHours(progress.deficitHours)} short`;
    case 'expired':
      return 'Expired';
    case 'annualMinimumMissed':
      return 'Yearly minimum missed';
    case 'behind':
      return `${formatHours(progress.behindHours)} behind pace`;
    case 'onTrack':
      return 'On track';
    case 'minimumOwed':
      return describeDueYear(progress) ?? describeDeficit(progress);
    case 'notStarted':
      return `Starts ${formatNearDate(cycle.cycleStart, today)}`;
    case 'dateOnly':
      return `${cycle.cycleEnd < today ? 'Ended' : 'Expires'} ${formatNearDate(cycle.cycleEnd, today)}`;
    case 'complete':
      return 'Hours complete';
  }
}

/** Rounded down, so "100%" always means that the total is met. */
export function getEarnedPercent({ cycle, earnedHours }: Progress): number {
  if (cycle.requiredHours === 0) {
    return 100;
  }
  return Math.min(
    100,
    Math.floor((toHundredths(earnedHours) * 100) / toHundredths(cycle.requiredHours)),
  );
}

export function describeEarnedHours({ cycle, earnedHours }: Progress): string {
  return cycle.requiredHours === 0
    ? 'No hours required'
    : formatHoursFraction(earnedHours, cycle.requiredHours);
}

/** The ring as one sentence: "Florida RN: 16 of 24 h, 4.4 h behind pace". */
export function describeProgress(progress: Progress): string {
  const parts = [describeEarnedHours(progress), getStatusLabel(progress)];
  if (hasRegistryProblem(progress)) {
    parts.push('Registry problem');
  }
  return `${progress.credential.name}: ${parts.join(', ')}`;
}
