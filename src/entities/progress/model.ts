import type { CalendarDate, DateRange } from '@/shared/lib/calendarDate';

import type { CategorizedHours } from '../activity/lib/categoryHours';
import type { CategoryId } from '../category/model';
import type { Credential, Cycle } from '../credential/model';

/** One activity as one credential counts it. */
export interface Credit extends CategorizedHours {
  activityId: string;
  completedOn: CalendarDate;
  /** The hours on the link, or else the activity's own `hours`. */
  creditedHours: number;
}

export interface Requirement {
  requiredHours: number;
  earnedHours: number;
  deficitHours: number;
}

export interface CategoryRequirement extends Requirement {
  category: CategoryId;
}

export type AnnualRequirement = DateRange & Requirement;

/** What a cycle has earned and owes. It does not depend on today's date. */
export interface CycleTotals {
  cycle: Cycle;
  credits: Credit[];
  /** Includes carried-in hours. */
  earnedHours: number;
  /** The fewest further hours that meet the total and every minimum. */
  deficitHours: number;
  /** Categories with a minimum, then the others that have hours, with `requiredHours` 0. */
  categories: CategoryRequirement[];
  years: AnnualRequirement[];
}

export interface CredentialTotals {
  credential: Credential;
  /** One for each of `credential.cycles`, oldest first. */
  cycleTotals: CycleTotals[];
}

/** From worst to best. Adding hours never moves a credential toward the start of this list. */
export const STATUSES = [
  /** The last day has come and hours are short. */
  'overdue',
  /** The hours are complete, but the cycle has ended and was not renewed. */
  'expired',
  /** A year has ended below the annual minimum. */
  'annualMinimumMissed',
  'behind',
  'onTrack',
  /** The minimums need more hours than the total does, or an annual minimum is due soon. */
  'minimumOwed',
  'notStarted',
  'dateOnly',
  'complete',
] as const;

export type Status = (typeof STATUSES)[number];

export interface Progress extends CycleTotals {
  credential: Credential;
  today: CalendarDate;
  status: Status;
  /** Never negative. */
  daysLeft: number;
  /** From 0 to 1. */
  earnedFraction: number;
  /** Where the ring should be today, from 0 to 1. */
  expectedFraction: number;
  /** Rounded up to 0.1; 0 unless the credential is behind pace. */
  behindHours: number;
  /** The cycle that this one renewed, for 90 days after it ended with a deficit. */
  shortPreviousCycle: CycleTotals | null;
}
