import { sql } from 'drizzle-orm';

import { assertCanAddRecord } from '@/entities/entitlement/service';
import type { Transaction } from '@/shared/database/dataStore';

import { activityCredentialTable, type ActivityDraft, activityTable } from '../model';
import { countActivities } from './queries';

export interface NewActivity extends ActivityDraft {
  id: string;
  /** Replaces the transaction's version, so that a merge prefers another copy of the row. */
  updatedAt?: number;
}

/**
 * Inserts many activities through two prepared statements. No row, live or deleted, may have one of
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
  const insertActivity = database
    .insert(activityTable)
    .values({
      id: sql.placeholder('id'),
      title: sql.placeholder('title'),
      provider: sql.placeholder('provider'),
      hours: sql.placeholder('hours'),
      completedOn: sql.placeholder('completedOn'),
      category: sql.placeholder('category'),
      categorySplit: sql.placeholder('categorySplit'),
      notes: sql.placeholder('notes'),
      certificateId: sql.placeholder('certificateId'),
      createdAt: nowMs,
      updatedAt: sql.placeholder('updatedAt'),
      updatedBy: rowVersion.updatedBy,
    })
    .prepare();
  const insertLink = database
    .insert(activityCredentialTable)
    .values({
      activityId: sql.placeholder('activityId'),
      credentialId: sql.placeholder('credentialId'),
      hours: sql.placeholder('hours'),
      updatedAt: sql.placeholder('updatedAt'),
      updatedBy: rowVersion.updatedBy,
    })
    .prepare();

  for (const { links, updatedAt = rowVersion.updatedAt, ...activity } of activities) {
    insertActivity.run({ ...activity, updatedAt });
    for (const link of links) {
      insertLink.run({ ...link, activityId: activity.id, updatedAt });
    }
  }
}
