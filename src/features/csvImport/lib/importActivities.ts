import { and, inArray, isNull, sql } from 'drizzle-orm';

import { insertActivities } from '@/entities/activity/lib/insertActivities';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityTable } from '@/entities/activity/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Transaction } from '@/shared/database/dataStore';
import type { Database } from '@/shared/services/database';

import type { PlannedActivity, StoredRecords } from './planImport';

/** A CSV row has no certificate, so in a later sync or restore the original record must replace it. */
const OLDEST_UPDATED_AT = 1;

export function selectStoredRecords(database: Database): StoredRecords {
  const { id, title, completedOn, hours } = activityTable;
  return {
    credentials: selectCredentials(database),
    activities: database
      .select({ id, title, completedOn, hours })
      .from(activityTable)
      .where(isLiveActivity)
      .all(),
  };
}

/** Returns the new ids. Throws `FreeLimitError` unless all of `activities` fit. */
export function importActivities(
  transaction: Transaction,
  activities: PlannedActivity[],
): string[] {
  const idRows = transaction.database.select({ id: activityTable.id }).from(activityTable).all();
  const usedIds = new Set(idRows.map((row) => row.id));
  const newActivities = activities.map(({ exportedId, rowNumber, ...draft }) =>
    exportedId === null || usedIds.has(exportedId)
      ? { ...draft, id: transaction.createUuid() }
      : { ...draft, id: exportedId, updatedAt: OLDEST_UPDATED_AT },
  );
  insertActivities(transaction, newActivities);
  return newActivities.map((activity) => activity.id);
}

/** Undoes `importActivities`. A tombstone of an exported id stays older than any real edit, so it deletes no other device's record. */
export function deleteImportedActivities(transaction: Transaction, ids: string[]): void {
  const { database, nowMs } = transaction;
  const { updatedAt, updatedBy } = transaction.getRowVersion();
  database
    .update(activityTable)
    .set({
      deletedAt: nowMs,
      updatedBy,
      updatedAt: sql`iif(${activityTable.updatedAt} = ${OLDEST_UPDATED_AT}, ${OLDEST_UPDATED_AT + 1}, ${updatedAt})`,
    })
    .where(and(inArray(activityTable.id, ids), isNull(activityTable.certificateId)))
    .run();
}
