import { isSameCategory } from '@/entities/category/lib/categoryName';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';

import type { ActivityFields, LinkDraft } from '../model';
import { type CategorizedHours, getCategoryHours } from './categoryHours';

export type MatchableActivity = CategorizedHours & Pick<ActivityFields, 'completedOn'>;

/** `datesFit` is suggested to the user and never linked silently. */
export type Match = 'datesFit' | 'matched' | 'none';

/** The auto-match rule. Past cycles match too, each by its own categories. */
export function matchCredential(activity: MatchableActivity, credential: Credential): Match {
  const cycle = findCycle(credential, activity.completedOn);
  if (cycle === null || credential.archivedAt !== null) {
    return 'none';
  }
  const isCategoryCounted =
    cycle.categoryMinimums.length === 0 ||
    getCategoryHours(activity).some((part) =>
      cycle.categoryMinimums.some((minimum) => isSameCategory(minimum.category, part.category)),
    );
  return isCategoryCounted ? 'matched' : 'datesFit';
}

export function getAutoMatchLinks(
  activity: MatchableActivity,
  credentials: Credential[],
): LinkDraft[] {
  return credentials
    .filter((credential) => matchCredential(activity, credential) === 'matched')
    .map((credential) => ({ credentialId: credential.id, hours: null }));
}
