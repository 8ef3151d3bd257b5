import { getCategoryName } from '@/entities/category/lib/categoryName';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate, formatNearDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';

import type { Progress } from '../model';
import { findMissedYear } from './progress';
import { describeDeficit, describeDueYear, getStatusLabel, type ProgressTone } from './statusLabel';

const RENEWAL_WINDOW_DAYS = 90;
const DAYS_PER_MONTH = 365 / 12;
/** With less time left, a monthly rate says less than the plain figures do. */
const MIN_DAYS_FOR_MONTHLY_RATE = 60;

export const DEFICIT_ADVICE =
  'Add any CE you haven’t logged yet, or ask your board about your options.';

export interface Headline {
  kind:
    | 'annualMinimumDue'
    | 'annualMinimumMissed'
    | 'behind'
    | 'onTrack'
    | 'overdue'
    | 'registryProblem'
    | 'renewal'
    | 'shortPreviousCycle';
  tone: ProgressTone;
  credentialId: string;
  /** Names the credential. */
  subject: string;
  title: string;
  detail: string;
}

function describeSubject({ credential, cycle, today }: Progress): string {
  const verb = cycle.cycleEnd < today ? 'ended' : 'renews';
  return `${credential.name} · ${verb} ${formatNearDate(cycle.cycleEnd, today)}`;
}

function createHeadline(
  progress: Progress,
  content: Pick<Headline, 'detail' | 'kind' | 'title' | 'tone'>,
): Headline {
  return { credentialId: progress.credential.id, subject: describeSubject(progress), ...content };
}

/** Says what closes the gap: the hours, the time left, and the topic or the monthly rate. */
export function describeRemainingHours({ categories, daysLeft, deficitHours }: Progress): string {
  const remainder = `${formatHours(deficitHours)} to go in ${formatCount(daysLeft, 'day')}`;
  const [owedCategory, ...otherOwedCategories] = categories.filter(
    (category) => category.deficitHours > 0,
  );
  if (owedCategory && otherOwedCategories.length === 0) {
    return `${remainder}, ${formatHours(owedCategory.deficitHours)} of it in ${getCategoryName(owedCategory.category)}.`;
  }
  if (owedCategory) {
    return `${remainder}, with ${otherOwedCategories.length + 1} required topics still open.`;
  }
  if (daysLeft < MIN_DAYS_FOR_MONTHLY_RATE) {
    return `${remainder}.`;
  }
  const monthlyHours = Math.ceil((deficitHours / (daysLeft / DAYS_PER_MONTH)) * 10) / 10;
  return `${remainder}. ${formatHours(monthlyHours)} a month gets you there.`;
}

function createOverdueHeadline(progress: Progress): Headline {
  const isShort = progress.deficitHours > 0;
  return createHeadline(progress, {
    kind: 'overdue',
    tone: 'danger',
    title: isShort ? `0 days left, ${formatHours(progress.deficitHours)} short` : 'Expired',
    detail: isShort
      ? DEFICIT_ADVICE
      : 'Once you’ve renewed with your board, start the next cycle here.',
  });
}

function createBehindHeadline(progress: Progress): Headline {
  return createHeadline(progress, {
    kind: 'behind',
    tone: 'warning',
    title: `${formatHours(progress.behindHours)} behind pace`,
    detail: describeRemainingHours(progress),
  });
}

const isTotalMetAndShort = ({ earnedFraction, deficitHours }: Progress) =>
  earnedFraction === 1 && deficitHours > 0;

/** Names the topics, because "4 h short" beside a full ring reads as a mistake. */
function describeOwedMinimums(progress: Progress): string {
  const owedNames = progress.categories
    .filter((row) => row.deficitHours > 0)
    .map((row) => getCategoryName(row.category));
  const deficitText = describeDeficit(progress);
  return owedNames.length > 1
    ? `${deficitText}. Still open: ${owedNames.join(', ')}.`
    : `${deficitText}.`;
}

function describeRenewalTask(progress: Progress): string {
  if (isTotalMetAndShort(progress)) {
    return describeOwedMinimums(progress);
  }
  if (progress.deficitHours > 0) {
    return describeRemainingHours(progress);
  }
  return progress.cycle.requiredHours > 0
    ? 'Your hours are complete. Remember to renew with your board.'
    : 'Remember to renew before it expires.';
}

function createRenewalHeadline(progress: Progress): Headline {
  const { daysLeft, deficitHours } = progress;
  return createHeadline(progress, {
    kind: 'renewal',
    tone: deficitHours > 0 ? 'warning' : 'accent',
    title: daysLeft === 0 ? 'Renews today' : `Renews in ${formatCount(daysLeft, 'day')}`,
    detail: describeRenewalTask(progress),
  });
}

function createRegistryProblemHeadline(progress: Progress): Headline {
  return createHeadline(progress, {
    kind: 'registryProblem',
    tone: 'danger',
    title: 'Registry problem',
    detail: 'Your last check found a problem. Contact your board, then verify again.',
  });
}

function createMissedYearHeadline(progress: Progress): Headline | null {
  const missedYear = findMissedYear(progress, progress.today);
  return (
    missedYear &&
    createHeadline(progress, {
      kind: 'annualMinimumMissed',
      tone: 'danger',
      title: getStatusLabel(progress),
      detail: `The year ending ${formatDate(missedYear.endDate)} is ${formatHours(missedYear.deficitHours)} short. Add any CE you haven’t logged yet.`,
    })
  );
}

function createShortPreviousCycleHeadline(progress: Progress): Headline | null {
  const { shortPreviousCycle } = progress;
  return (
    shortPreviousCycle &&
    createHeadline(progress, {
      kind: 'shortPreviousCycle',
      tone: 'warning',
      title: `${formatHours(shortPreviousCycle.deficitHours)} short last cycle`,
      detail: DEFICIT_ADVICE,
    })
  );
}

function createDueYearHeadline(progress: Progress): Headline | null {
  const title = describeDueYear(progress);
  return title === null
    ? null
    : createHeadline(progress, {
        kind: 'annualMinimumDue',
        tone: 'warning',
        title,
        detail: 'That’s what is left of this year’s minimum.',
      });
}

/** Being on pace must not hide a minimum that general hours cannot meet. */
function describeOpenMinimum(progress: Progress): null | string {
  const { credential, status } = progress;
  return status === 'minimumOwed' ? `${credential.name}: ${describeDeficit(progress)}.` : null;
}

function createOnTrackHeadline(
  { credential, cycle }: Progress,
  progressList: Progress[],
): Headline {
  const openMinimum = progressList.map(describeOpenMinimum).find((text) => text !== null);
  return {
    kind: 'onTrack',
    tone: 'accent',
    credentialId: credential.id,
    subject: credential.name,
    title: 'All on track',
    detail: `Next renewal: ${formatDate(cycle.cycleEnd)}. ${openMinimum ?? ''}`.trim(),
  };
}

/** In priority order. Each rule returns null for a credential that it does not apply to. */
const HEADLINE_RULES: ((progress: Progress, progressList: Progress[]) => Headline | null)[] = [
  (progress) =>
    progress.status === 'overdue' || progress.status === 'expired'
      ? createOverdueHeadline(progress)
      : null,
  (progress) => (progress.behindHours > 0 ? createBehindHeadline(progress) : null),
  createDueYearHeadline,
  (progress) =>
    progress.daysLeft <= RENEWAL_WINDOW_DAYS || isTotalMetAndShort(progress)
      ? createRenewalHeadline(progress)
      : null,
  (progress) =>
    progress.credential.verifyResult === 'problem' ? createRegistryProblemHeadline(progress) : null,
  createMissedYearHeadline,
  createShortPreviousCycleHeadline,
  createOnTrackHeadline,
];

/** `progressList` is sorted nearest first. Returns null when it is empty. */
export function getHeadline(progressList: Progress[]): Headline | null {
  for (const applyRule of HEADLINE_RULES) {
    for (const progress of progressList) {
      const headline = applyRule(progress, progressList);
      if (headline) {
        return headline;
      }
    }
  }
  return null;
}
