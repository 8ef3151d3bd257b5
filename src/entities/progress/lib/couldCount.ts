import { and, between, desc, notInArray, or } from 'drizzle-orm';

import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { selectLinkedActivityIds } from '@/entities/activity/lib/linkedActivityIds';
import { matchCredential } from '@/entities/activity/lib/matching';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { type Activity, activityTable } from '@/entities/activity/model';
import { deleteLink, saveLink } from '@/entities/activity/service';
import { getDistinctCategories } from '@/entities/category/lib/categoryOptions';
import type { CategoryId } from '@/entities/category/model';
import { isInCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential, Cycle } from '@/entities/credential/model';
import { addCountedCategories, saveCycle } from '@/entities/credential/service';
import type { Transaction } from '@/shared/database/dataStore';
import { formatCount } from '@/shared/lib/formatCount';
import { formatHours, sumHours } from '@/shared/lib/hours';
import type { Database } from '@/shared/services/database';

export type Candidate = Pick<
  Activity,
  'category' | 'categorySplit' | 'completedOn' | 'hours' | 'id' | 'title'
>;

export interface CandidateFilter {
  credential: Credential;
  /** Restricts the candidates to these activities. */
  activityIds?: string[];
  /** Restricts the candidates to this cycle; by default every cycle is searched. */
  cycle?: Cycle;
}

export interface CategoryAddition {
  cycle: Cycle;
  categories: CategoryId[];
}

/** Returns the activities whose dates fit `credential` and that have no link to it, newest first. */
export function selectCandidates(
  database: Database,
  { activityIds, credential, cycle }: CandidateFilter,
): Candidate[] {
  if (credential.archivedAt !== null) {
    return [];
  }
  const { category, categorySplit, completedOn, hours, id, title } = activityTable;
  const cycles = cycle ? [cycle] : credential.cycles;
  const candidates = database
    .select({ category, categorySplit, completedOn, hours, id, title })
    .from(activityTable)
    .where(
      and(
        isLiveActivity,
        or(...cycles.map(({ cycleEnd, cycleStart }) => between(completedOn, cycleStart, cycleEnd))),
        notInArray(id, selectLinkedActivityIds(database, credential.id)),
      ),
    )
    .orderBy(desc(completedOn), id)
    .all();
  const allowedIds = activityIds && new Set(activityIds);
  return allowedIds ? candidates.filter((candidate) => allowedIds.has(candidate.id)) : candidates;
}

/** "3 activities (6 h)" */
export function describeCandidates(candidates: Candidate[]): string {
  const totalHours = sumHours(candidates.map((candidate) => candidate.hours));
  return `${formatCount(candidates.length, 'activity', 'activities')} (${formatHours(totalHours)})`;
}

/** Returns the categories that each cycle lacks for `candidates` to auto-match it. */
export function getCategoryAdditions(
  credential: Credential,
  candidates: Candidate[],
): CategoryAddition[] {
  const unmatchedCandidates = candidates.filter(
    (candidate) => matchCredential(candidate, credential) === 'datesFit',
  );
  return credential.cycles
    .map((cycle) => ({
      cycle,
      categories: getDistinctCategories(
        unmatchedCandidates
          .filter((candidate) => isInCycle(cycle, candidate.completedOn))
          .flatMap((candidate) => getCategoryHours(candidate).map((part) => part.category)),
      ),
    }))
    .filter((addition) => addition.categories.length > 0);
}

export interface LinkPlan {
  credentialId: string;
  candidates: Candidate[];
  additions: CategoryAddition[];
}

export function applyLinkPlan(transaction: Transaction, plan: LinkPlan): void {
  const { additions, candidates, credentialId } = plan;
  for (const { id } of candidates) {
    saveLink(transaction, { activityId: id, credentialId, hours: null });
  }
  for (const { categories, cycle } of additions) {
    addCountedCategories(transaction, credentialId, cycle, categories);
  }
}

export function revertLinkPlan(transaction: Transaction, plan: LinkPlan): void {
  const { additions, candidates, credentialId } = plan;
  for (const { id } of candidates) {
    deleteLink(transaction, id, credentialId);
  }
  for (const { cycle } of additions) {
    saveCycle(transaction, credentialId, cycle);
  }
}
