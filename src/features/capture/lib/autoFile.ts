import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import { getAutoMatchLinks } from '@/entities/activity/lib/matching';
import { countActivities } from '@/entities/activity/lib/queries';
import type { ActivityFields } from '@/entities/activity/model';
import { createActivity } from '@/entities/activity/service';
import { isInCycle } from '@/entities/credential/lib/cycleDates';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Credential } from '@/entities/credential/model';
import { selectTier } from '@/entities/entitlement/lib/queries';
import { canAddRecord } from '@/entities/entitlement/lib/tier';
import { getLowestScoringField, isPassingScore } from '@/entities/staged/lib/fields';
import { countStagedItems, isParsing, selectStagedItems } from '@/entities/staged/lib/queries';
import { type Staged, stagedTable } from '@/entities/staged/model';
import { updateStaged, updateStagedItems } from '@/entities/staged/service';
import type { Transaction } from '@/shared/database/dataStore';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import type { Database } from '@/shared/services/database';

import { findActivityWithCertificate, findPossibleDuplicateId } from './duplicates';

/** Bounds the time for which one transaction blocks the UI. */
const MAX_FILED_COUNT_PER_TRANSACTION = 20;

const canAutoFile = eq(stagedTable.canAutoFile, true);
const isAwaitingFiling = and(isParsing, isNotNull(stagedTable.fields));
export const isHeldByFreeLimit = and(eq(stagedTable.status, 'ready'), canAutoFile);

/** Returns null unless every field has a passing score. */
export function getConfidentFields({
  certificateId,
  fields,
}: Pick<Staged, 'certificateId' | 'fields'>): ActivityFields | null {
  if (fields === null || !isPassingScore(getLowestScoringField(fields).score)) {
    return null;
  }
  const { title, provider, hours, completedOn, category, categorySplit } = fields;
  if (!title.value || !provider.value || !hours.value || !completedOn.value || !category.value) {
    return null;
  }
  return {
    title: title.value,
    provider: provider.value,
    hours: hours.value,
    completedOn: completedOn.value,
    category: category.value,
    categorySplit,
    notes: null,
    certificateId,
  };
}

function canAddActivities(database: Database, nowMs: number, addedCount: number): boolean {
  const tier = selectTier(database, nowMs);
  return canAddRecord(tier, 'activity', countActivities(database) + addedCount - 1);
}

/** When the free limit could cut a batch short, filing waits for every file, so that it can choose. */
export function isFilingDue(database: Database, nowMs: number): boolean {
  const awaitingCount = countStagedItems(database, isAwaitingFiling);
  if (awaitingCount === 0) {
    return false;
  }
  const unreadCount = countStagedItems(
    database,
    and(isParsing, canAutoFile, isNull(stagedTable.fields)),
  );
  return unreadCount === 0 || canAddActivities(database, nowMs, awaitingCount + unreadCount);
}

/** Current-cycle certificates first, then newest first. */
function sortByFilingPriority(items: Staged[], credentials: Credential[], today: CalendarDate) {
  // After an early renewal the previous cycle is current too, until it ends.
  const currentCycles = credentials
    .filter((credential) => credential.archivedAt === null)
    .flatMap((credential) => [
      credential,
      ...credential.cycles.filter((cycle) => isInCycle(cycle, today)),
    ]);

  return items
    .map((staged) => {
      const date = staged.fields?.completedOn.value ?? '';
      return { staged, date, isCurrent: currentCycles.some((cycle) => isInCycle(cycle, date)) };
    })
    .sort(
      (first, second) =>
        Number(second.isCurrent) - Number(first.isCurrent) || second.date.localeCompare(first.date),
    )
    .map(({ staged }) => staged);
}

/** Sync can deliver an activity for the same certificate while the item waits. */
function isAlreadyRecorded(database: Database, staged: Staged): boolean {
  const { certificateId } = staged;
  return (
    findPossibleDuplicateId(database, staged) !== null ||
    (certificateId !== null && findActivityWithCertificate(database, certificateId) !== null)
  );
}

function fileItem(transaction: Transaction, staged: Staged, credentials: Credential[]): void {
  const { database, nowMs } = transaction;
  const activityFields = staged.canAutoFile ? getConfidentFields(staged) : null;
  if (activityFields === null || isAlreadyRecorded(database, staged)) {
    updateStaged(transaction, staged.id, { status: 'ready', canAutoFile: false });
  } else if (canAddActivities(database, nowMs, 1)) {
    const links = getAutoMatchLinks(activityFields, credentials);
    const activityId = createActivity(transaction, { ...activityFields, links });
    updateStaged(transaction, staged.id, { status: 'filed', activityId });
  } else {
    updateStaged(transaction, staged.id, { status: 'ready' });
  }
}

/** Files the next items that have been read, or leaves them for review. */
export function fileNextItems(transaction: Transaction, today: CalendarDate): void {
  const credentials = selectCredentials(transaction.database);
  const items = selectStagedItems(transaction.database, isAwaitingFiling);
  sortByFilingPriority(items, credentials, today)
    .slice(0, MAX_FILED_COUNT_PER_TRANSACTION)
    .forEach((staged) => fileItem(transaction, staged, credentials));
}

export function releaseHeldItems(transaction: Transaction): void {
  updateStagedItems(transaction, isHeldByFreeLimit, { status: 'parsing', summaryState: 'unseen' });
}
