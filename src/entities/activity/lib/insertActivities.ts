import { assertCanAddRecord } from '@/entities/entitlement/service';
import { insertRows } from '@/shared/database/bulkWrites';
import type { Transaction } from '@/shared/database/dataStore';

import { activityCredentialTable, type ActivityDraft, activityTable } from '../model';
import { countActivities } from './queries';

export interface NewActivity extends ActivityDraft {
  id: string;
  /** Replaces the transaction's version, so that a merge prefers another copy of the row. */
  updatedAt?: number;
}

/**
 * Inserts many activities in two statements. No row, live or deleted, may have one of
 * the ids. Throws `FreeLimitError` unless all of them fit.
 */
export function insertActivities(transaction: Transaction, activities: NewActivity[]): void {
  if (activities.length === 0) {
    return;
  }
  const { database, nowMs } = transaction;
  assertCanAddRecord(
    transaction,
    'activity',
    () => countActivities(database) + activities.length - 1,
  );

  const rowVersion = transaction.getRowVersion();
  const createSyncValues = ({ updatedAt = rowVersion.updatedAt }: NewActivity) => ({
    ...rowVersion,
    updatedAt,
    deletedAt: null,
  });
  insertRows(
    database,
    activityTable,
    activities.map((activity) => ({
      ...activity,
      createdAt: nowMs,
      ...createSyncValues(activity),
    })),
  );
  insertRows(
    database,
    activityCredentialTable,
    activities.flatMap((activity) =>
      activity.links.map((link) => ({
        ...link,
        activityId: activity.id,
        ...createSyncValues(activity),
      })),
    ),
  );
}
