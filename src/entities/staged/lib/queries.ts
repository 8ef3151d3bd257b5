import { count, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/shared/services/database';

import { REVIEW_STATUSES, type Staged, stagedTable } from '../model';

/** The rows of a batch share `createdAt`, so only the rowid gives the order in which they were picked. */
export const importOrder = sql`${stagedTable}.rowid`;

export const isParsing = eq(stagedTable.status, 'parsing');
export const isAwaitingReview = inArray(stagedTable.status, REVIEW_STATUSES);

export function selectStagedItems(database: Database, condition?: SQL): Staged[] {
  return database.select().from(stagedTable).where(condition).orderBy(importOrder).all();
}

export function selectStaged(database: Database, id: string): null | Staged {
  return selectStagedItems(database, eq(stagedTable.id, id))[0] ?? null;
}

export function countStagedItems(database: Database, condition: SQL | undefined): number {
  const row = database.select({ rowCount: count() }).from(stagedTable).where(condition).get();
  return row?.rowCount ?? 0;
}

export function countReviewItems(database: Database): number {
  return countStagedItems(database, isAwaitingReview);
}

export const hasParsingItems = (database: Database) => countStagedItems(database, isParsing) > 0;
