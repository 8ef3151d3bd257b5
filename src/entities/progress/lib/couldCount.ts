import { and, between, count, desc, inArray, notInArray, or, sql } from 'drizzle-orm';

import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { selectLinkedActivityIds } from '@/entities/activity/lib/linkedActivityIds';
import { matchCredential } from '@/entities/activity/lib/matching';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { type Activity, activityTable } from '@/entities/activity/model';
import { deleteLink, saveLinks } from '@/entities/activity/service';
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

export interface CandidateSummary {
  activityCount: number;
  totalHours: number;
}

function isInAnyCycle(cycles: Cycle[]) {
  const { completedOn } = activityTable;
  const conditions = cycles.map(({ cycleEnd, cycleStart }) =>
    between(completedOn, cycleStart, cycleEnd),
  );
  return or(...conditions) ?? sql`false`;
}

/** A cycle that requires no hours, such as a BLS card's, has no use for an unlisted category. */
function isRelevantToAnyCycle(cycles: Cycle[]) {
  const conditions = cycles.map((cycle) => {
    const categories = cycle.categoryMinimums.map(({ category }) => category);
    const isRestricted = cycle.requiredHours === 0 && categories.length > 0;
    return and(
      isInAnyCycle([cycle]),
      isRestricted ? inArray(activityTable.category, categories) : undefined,
    );
  });
  return or(...conditions) ?? sql`false`;
}

function isCandidate(database: Database, { activityIds, credential, cycle }: CandidateFilter) {
  const { id } = activityTable;
  return and(
    isLiveActivity,
    credential.archivedAt === null
      ? isRelevantToAnyCycle(cycle ? [cycle] : credential.cycles)
      : sql`false`,
    notInArray(id, selectLinkedActivityIds(database, credential.id)),
    activityIds && sql`${id} in (select value from json_each(${JSON.stringify(activityIds)}))`,
  );
}

/** Returns the activities whose dates fit `credential` and that have no link to it, newest first. */
export function selectCandidates(database: Database, filter: CandidateFilter): Candidate[] {
  const { category, categorySplit, completedOn, hours, id, title } = activityTable;
  return database
    .select({ category, categorySplit, completedOn, hours, id, title })
    .from(activityTable)
    .where(isCandidate(database, filter))
    .orderBy(desc(completedOn), id)
    .all();
}

/** Totals `selectCandidates` in SQLite, or returns null for none. `shortCycles` have a deficit. */
export function selectCandidateSummary(
  database: Database,
  filter: CandidateFilter,
  shortCycles: Cycle[],
) {
  const row = database
    .select({
      activityCount: count(),
      totalHours: sql<number>`total(round(${activityTable.hours} * 100)) / 100`,
      canReduceDeficit: sql`max(${isInAnyCycle(shortCycles)})`.mapWith(Boolean),
    })
    .from(activityTable)
    .where(isCandidate(database, filter))
    .get();
  return row?.activityCount ? row : null;
}

/** "3 activities (6 h)" */
export function describeCandidateSummary({ activityCount, totalHours }: CandidateSummary): string {
  return `${formatCount(activityCount, 'activity', 'activities')} (${formatHours(totalHours)})`;
}

export function describeCandidates(candidates: Candidate[]): string {
  const totalHours = sumHours(candidates.map((candidate) => candidate.hours));
  return describeCandidateSummary({ activityCount: candidates.length, totalHours });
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
  saveLinks(
    transaction,
    candidates.map(({ id }) => ({ activityId: id, credentialId, hours: null })),
  );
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
