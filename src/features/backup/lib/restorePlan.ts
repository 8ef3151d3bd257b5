import { getMergeChanges } from '@/features/sync/lib/merge';
import type { RecordSet } from '@/features/sync/lib/recordSet';
import type { RowVersion } from '@/shared/database/syncColumns';

export interface RecordCounts {
  credentialCount: number;
  activityCount: number;
}

export interface RestoreSummary {
  added: RecordCounts;
  updated: RecordCounts;
  /** Live here, and deleted later on the device that made the backup. */
  removed: RecordCounts;
  /** Names of the records that are live in the backup and were deleted afterwards. */
  deletedNames: string[];
}

interface DeletableRow {
  id: string;
  deletedAt: null | number;
}

export const isLiveRow = (row: DeletableRow) => row.deletedAt === null;

const getLiveIds = (rows: DeletableRow[]) => new Set(rows.filter(isLiveRow).map((row) => row.id));

/** Returns the local tombstones that outlast a live row of the backup. */
function getLaterTombstones(local: RecordSet, backup: RecordSet, changes: RecordSet) {
  function filterRows<Name extends 'activities' | 'credentials'>(tableName: Name) {
    const backupIds = getLiveIds(backup[tableName]);
    const changedIds = new Set(changes[tableName].map((row) => row.id));
    return local[tableName].filter(
      (row) => !isLiveRow(row) && backupIds.has(row.id) && !changedIds.has(row.id),
    );
  }
  return { credentials: filterRows('credentials'), activities: filterRows('activities') };
}

function countChanges(
  localRows: DeletableRow[],
  changedRows: DeletableRow[],
  childOwnerIds: string[],
) {
  const liveIds = getLiveIds(localRows);
  const addedRows = changedRows.filter((row) => isLiveRow(row) && !liveIds.has(row.id));
  const removedRows = changedRows.filter((row) => !isLiveRow(row) && liveIds.has(row.id));
  const changedIds = new Set([...changedRows.map((row) => row.id), ...childOwnerIds]);
  const changedLiveCount = [...changedIds].filter((id) => liveIds.has(id)).length;
  return {
    added: addedRows.length,
    updated: changedLiveCount - removedRows.length,
    removed: removedRows.length,
  };
}

export function summarizeRestore(
  local: RecordSet,
  backup: RecordSet,
  changes: RecordSet,
): RestoreSummary {
  const credentials = countChanges(
    local.credentials,
    changes.credentials,
    [...changes.cycles, ...changes.reminderSettings].map((row) => row.credentialId),
  );
  const activities = countChanges(
    local.activities,
    changes.activities,
    changes.links.map((row) => row.activityId),
  );
  const getCounts = (kind: keyof typeof activities) => ({
    credentialCount: credentials[kind],
    activityCount: activities[kind],
  });
  const tombstones = getLaterTombstones(local, backup, changes);

  return {
    added: getCounts('added'),
    updated: getCounts('updated'),
    removed: getCounts('removed'),
    deletedNames: [
      ...tombstones.credentials.map((row) => row.name),
      ...tombstones.activities.map((row) => row.title),
    ],
  };
}

/**
 * Returns `backup` with a live row at `version` for each record that was deleted after it was made.
 * A tombstone holds the record's latest values, except for its certificate.
 */
export function undeleteRecords(
  local: RecordSet,
  backup: RecordSet,
  version: RowVersion,
): RecordSet {
  const tombstones = getLaterTombstones(local, backup, getMergeChanges(local, [backup]));
  const certificateIds = new Map(backup.activities.map((row) => [row.id, row.certificateId]));
  const liveValues = { ...version, deletedAt: null };

  return {
    ...backup,
    credentials: [
      ...backup.credentials,
      ...tombstones.credentials.map((row) => ({ ...row, ...liveValues })),
    ],
    activities: [
      ...backup.activities,
      ...tombstones.activities.map((row) => ({
        ...row,
        ...liveValues,
        certificateId: certificateIds.get(row.id) ?? null,
      })),
    ],
  };
}
