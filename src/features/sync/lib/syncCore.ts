import { z } from 'zod';

import type { Runtime } from '@/shared/runtime/createRuntime';
import type { RemoteSnapshot } from '@/shared/services/syncStore';

import { downloadCertificates, uploadCertificates } from './certificateTransfer';
import { getPrunableIds } from './pruning';
import type { CertificateRow, RecordSet } from './recordSet';
import { mergeRecordSets, selectRecordSet } from './recordStorage';
import { decodeSnapshot, encodeSnapshot, SnapshotError } from './snapshot';

const CHECKPOINT_KEY = 'syncCheckpoint';

/** Lets a launch skip the merged snapshots. It is valid only while the local snapshot has `localId`. */
const checkpointSchema = z.object({ localId: z.string(), mergedIds: z.array(z.string()) });

interface LocalSnapshot extends RemoteSnapshot {
  recordRevision: number;
  certificates: CertificateRow[];
}

export interface SyncResult {
  /** The revision of the records that the storage now holds. */
  recordRevision: number;
  /** The storage lists a file that it has not yet delivered to this device. */
  isDownloading: boolean;
  skippedSnapshotCount: number;
  missingCertificateCount: number;
}

/**
 * Returns the function that pulls, merges, pushes and prunes once. Calls must not overlap. It calls
 * `assertActive`, which throws to stop the run, before each step that writes.
 */
export function createSyncCore(runtime: Runtime, assertActive: () => void) {
  const { cryptography, preferenceStore, syncStore } = runtime.services;
  let localSnapshot: LocalSnapshot | null = null;
  /** Remote snapshots whose rows the database includes or supersedes. */
  let mergedIds: null | Set<string> = null;

  async function getLocalSnapshot(): Promise<LocalSnapshot> {
    const { recordRevision } = runtime.store.revisions.getState();
    if (localSnapshot?.recordRevision !== recordRevision) {
      const records = selectRecordSet(runtime.store.database);
      const snapshot = await encodeSnapshot(cryptography, records);
      localSnapshot = { ...snapshot, recordRevision, certificates: records.certificates };
    }
    return localSnapshot;
  }

  async function loadMergedIds(): Promise<Set<string>> {
    const checkpointJson = await preferenceStore.getItem(CHECKPOINT_KEY);
    const { data: checkpoint } = checkpointSchema.safeParse(JSON.parse(checkpointJson ?? 'null'));
    const isCurrent = checkpoint && checkpoint.localId === (await getLocalSnapshot()).id;
    return new Set(isCurrent ? checkpoint.mergedIds : []);
  }

  /** Rejects, having merged nothing, when any snapshot has a newer format. */
  async function mergeSnapshots(ids: string[]) {
    const recordSets = new Map<string, RecordSet>();
    const damagedIds: string[] = [];
    const snapshots = await syncStore.pullSnapshots(ids);
    for (const { id, bytes } of snapshots) {
      try {
        recordSets.set(id, await decodeSnapshot(cryptography, bytes));
      } catch (error) {
        if (!(error instanceof SnapshotError && error.reason === 'damaged')) {
          throw error;
        }
        damagedIds.push(id);
      }
    }
    assertActive();
    if (recordSets.size > 0) {
      mergeRecordSets(runtime.store, [...recordSets.values()]);
    }
    return {
      validIds: [...recordSets.keys()],
      damagedIds,
      isComplete: snapshots.length === ids.length,
    };
  }

  return async function synchronizeOnce(): Promise<SyncResult> {
    const { snapshotIds, certificateHashes } = await syncStore.listContents();
    const knownIds = mergedIds ?? (await loadMergedIds());
    const pull = await mergeSnapshots(snapshotIds.filter((id) => !knownIds.has(id)));
    mergedIds = new Set([...snapshotIds.filter((id) => knownIds.has(id)), ...pull.validIds]);

    // Files go first, so that the storage never holds a record without its certificate.
    const { id, bytes, certificates, recordRevision } = await getLocalSnapshot();
    const transfer = { certificates, remoteHashes: new Set(certificateHashes), assertActive };
    await uploadCertificates(runtime, transfer);
    assertActive();
    if (!mergedIds.has(id)) {
      await syncStore.pushSnapshot({ id, bytes });
      mergedIds.add(id);
    }
    const checkpoint = { localId: id, mergedIds: [...mergedIds] };
    await preferenceStore.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));

    const isOtherId = (otherId: string) => otherId !== id;
    const damagedIds = pull.damagedIds.filter(isOtherId);
    for (const prunableId of getPrunableIds([...mergedIds].filter(isOtherId), damagedIds)) {
      await syncStore.deleteSnapshot(prunableId);
    }

    const download = await downloadCertificates(runtime, transfer);
    return {
      recordRevision,
      isDownloading: !pull.isComplete || download.isDownloading,
      skippedSnapshotCount: damagedIds.length,
      missingCertificateCount: download.missingCount,
    };
  };
}
