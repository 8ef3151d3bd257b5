import { getSnapshotUpdatedAt } from './snapshot';

/** Cloud storage can deliver a deletion before an upload, and the newest file can be damaged. */
const RETAINED_SNAPSHOT_COUNT = 2;

/**
 * Returns the snapshots to delete. `supersededIds` are those whose rows the stored current snapshot
 * includes. A damaged snapshot is deleted only when it is older than every retained one.
 */
export function getPrunableIds(supersededIds: string[], damagedIds: string[]): string[] {
  const newestFirst = [...supersededIds]
    .sort()
    .sort((firstId, secondId) => getSnapshotUpdatedAt(secondId) - getSnapshotUpdatedAt(firstId));
  const oldestRetainedId = newestFirst[RETAINED_SNAPSHOT_COUNT - 1];
  if (oldestRetainedId === undefined) {
    return [];
  }
  return [
    ...newestFirst.slice(RETAINED_SNAPSHOT_COUNT),
    ...damagedIds.filter((id) => getSnapshotUpdatedAt(id) < getSnapshotUpdatedAt(oldestRetainedId)),
  ];
}
