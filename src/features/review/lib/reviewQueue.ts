import { and, eq, inArray } from 'drizzle-orm';

import { selectActivities } from '@/entities/activity/lib/queries';
import { activityTable, type LinkedActivity } from '@/entities/activity/model';
import { importOrder, isAwaitingReview, selectStagedItems } from '@/entities/staged/lib/queries';
import { type Staged, stagedTable } from '@/entities/staged/model';
import { findPossibleDuplicateIds } from '@/features/capture/lib/duplicates';
import { isInSummary } from '@/features/capture/lib/importSummary';
import type { Database } from '@/shared/services/database';

export interface ReviewItem {
  staged: Staged;
  isPossibleDuplicate: boolean;
}

export interface FiledItem {
  staged: Staged;
  activity: LinkedActivity;
}

export interface ReviewQueue {
  doubtfulItems: ReviewItem[];
  failedItems: ReviewItem[];
  heldItems: ReviewItem[];
  /** The items of the summary that filed themselves, while their activity exists. */
  filedItems: FiledItem[];
  skippedItems: Staged[];
}

const isAutoFiled = and(
  isInSummary,
  eq(stagedTable.status, 'filed'),
  eq(stagedTable.canAutoFile, true),
);
const isSkipped = and(isInSummary, eq(stagedTable.status, 'duplicate'));

function selectFiledItems(database: Database): FiledItem[] {
  const activityIds = database
    .select({ id: stagedTable.activityId })
    .from(stagedTable)
    .where(isAutoFiled);
  const activities = selectActivities(database, inArray(activityTable.id, activityIds));
  const stagedByActivityId = new Map(
    selectStagedItems(database, isAutoFiled).map((staged) => [staged.activityId, staged]),
  );
  return activities.flatMap((activity) => {
    const staged = stagedByActivityId.get(activity.id);
    return staged ? [{ staged, activity }] : [];
  });
}

export function selectReviewQueue(database: Database): ReviewQueue {
  const stagedItems = selectStagedItems(database, isAwaitingReview);
  const duplicateIds = findPossibleDuplicateIds(database, stagedItems);
  const items = stagedItems.map((staged, index) => ({
    staged,
    isPossibleDuplicate: duplicateIds[index] !== null,
  }));
  return {
    doubtfulItems: items.filter(({ staged }) => staged.status === 'ready' && !staged.canAutoFile),
    failedItems: items.filter(({ staged }) => staged.status === 'failed'),
    heldItems: items.filter(({ staged }) => staged.status === 'ready' && staged.canAutoFile),
    filedItems: selectFiledItems(database),
    skippedItems: selectStagedItems(database, isSkipped),
  };
}

/** Returns the ids of the items that wait for review, in the order of the queue screen. */
export function selectReviewOrder(database: Database): string[] {
  return database
    .select({ id: stagedTable.id })
    .from(stagedTable)
    .where(isAwaitingReview)
    .orderBy(stagedTable.canAutoFile, eq(stagedTable.status, 'failed'), importOrder)
    .all()
    .map((row) => row.id);
}

/** Returns the item after `id`, wrapping around to the first, or null when `id` is the only one. */
export function getNextItemId(reviewOrder: string[], id: string): null | string {
  return (
    reviewOrder[reviewOrder.indexOf(id) + 1] ?? reviewOrder.find((other) => other !== id) ?? null
  );
}
