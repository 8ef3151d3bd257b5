import { and, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import { insertActivities } from '@/entities/activity/lib/insertActivities';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Transaction } from '@/shared/database/dataStore';
import type { Database } from '@/shared/services/database';

import type { PlannedActivity, StoredRecords } from './planImport';

/**
 * A CSV row has no certificate, so in a later sync or restore the original record must replace it.
 * Its `updatedAt` therefore counts up from 1, and stays below that of any real edit.
 */
const IMPORT_VERSION_LIMIT = 1_000_000;
const isImportVersion = lt(activityTable.updatedAt, IMPORT_VERSION_LIMIT);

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

/** Removes the tombstones of an undone import, and returns the version that supersedes each. */
function purgeUndoneImports(database: Database, ids: string[]): Map<string, number> {
  if (ids.length === 0) {
    return new Map();
  }
  const isUndone = and(
    inArray(activityTable.id, ids),
    isNotNull(activityTable.deletedAt),
    isImportVersion,
  );
  const { id, updatedAt } = activityTable;
  const tombstones = database.select({ id, updatedAt }).from(activityTable).where(isUndone);
  const versions = new Map(tombstones.all().map((row) => [row.id, row.updatedAt + 1]));
  const tombstoneIds = database.select({ id }).from(activityTable).where(isUndone);
  database
    .delete(activityCredentialTable)
    .where(inArray(activityCredentialTable.activityId, tombstoneIds))
    .run();
  database.delete(activityTable).where(isUndone).run();
  return versions;
}

/**
 * Returns the new ids. An exported activity keeps its id, so that a later sync or restore does not
 * count it twice. Throws `FreeLimitError` unless all of `activities` fit.
 */
export function importActivities(
  transaction: Transaction,
  activities: PlannedActivity[],
): string[] {
  const { database } = transaction;
  const exportedIds = activities.flatMap(({ exportedId }) => exportedId ?? []);
  const nextVersions = purgeUndoneImports(database, exportedIds);
  const idRows = database.select({ id: activityTable.id }).from(activityTable).all();
  const usedIds = new Set(idRows.map((row) => row.id));
  const newActivities = activities.map((activity) => {
    const { exportedId } = activity;
    return exportedId === null || usedIds.has(exportedId)
      ? { id: transaction.createUuid(), ...activity }
      : { id: exportedId, updatedAt: nextVersions.get(exportedId) ?? 1, ...activity };
  });
  insertActivities(transaction, newActivities);
  return newActivities.map((activity) => activity.id);
}

/** Undoes `importActivities`. An import version stays one, so its tombstone deletes no original. */
export function deleteImportedActivities(transaction: Transaction, ids: string[]): void {
  const { database, nowMs } = transaction;
  const { updatedAt, updatedBy } = transaction.getRowVersion();
  database
    .update(activityTable)
    .set({
      deletedAt: nowMs,
      updatedBy,
      updatedAt: sql`iif(${isImportVersion}, ${activityTable.updatedAt} + 1, ${updatedAt})`,
    })
    .where(and(inArray(activityTable.id, ids), isNull(activityTable.certificateId)))
    .run();
}
