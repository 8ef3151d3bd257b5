import { sql } from 'drizzle-orm';

import { assertCanAddRecord } from '@/entities/entitlement/service';
import type { Transaction } from '@/shared/database/dataStore';

import { activityCredentialTable, type ActivityDraft, activityTable } from '../model';
import { countActivities } from './queries';

/**
 * Inserts many activities through two prepared statements. No row, live or deleted, may have one of
 * the ids. Throws `FreeLimitError` unless all of them fit.
 */
export function insertActivities(
  transaction: Transaction,
  activities: (ActivityDraft & { id: string })[],
): void {
  if (activities.length === 0) {
    return;
  }
  const { database, nowMs } = transaction;
  assertCanAddRecord(
    transaction,
    'activity',
    () => countActivities(database) + activities.length - 1,
  );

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
      ...transaction.getRowVersion(),
    })
    .prepare();
  const insertLink = database
    .insert(activityCredentialTable)
    .values({
      activityId: sql.placeholder('activityId'),
      credentialId: sql.placeholder('credentialId'),
      hours: sql.placeholder('hours'),
      ...transaction.getRowVersion(),
    })
    .prepare();

  for (const { links, ...activity } of activities) {
    insertActivity.run(activity);
    for (const link of links) {
      insertLink.run({ ...link, activityId: activity.id });
    }
  }
}
