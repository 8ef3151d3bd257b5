import type { NetworkMonitor } from '@/shared/services/networkMonitor';
import {
  type RemoteSnapshot,
  type SyncStore,
  SyncStoreError,
  type SyncStoreStatus,
} from '@/shared/services/syncStore';

const SNAPSHOT_NAME_PATTERN = /^snapshot-(\d+-[0-9a-f]+)\.jsonl$/;
const CERTIFICATE_NAME_PATTERN = /^certificate-([0-9a-f]{64})\.bin$/;

const getSnapshotName = (id: string) => `snapshot-${id}.jsonl`;
const getCertificateName = (sha256: string) => `certificate-${sha256}.bin`;

/** A flat directory in the user's cloud storage. */
export interface CloudDirectory extends Pick<SyncStore, 'kind' | 'requestAccess'> {
  hasAccess(): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Returns null when the file does not exist or has not been downloaded. */
  readFile(name: string): Promise<null | Uint8Array>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
  /** Deletes only files that the app wrote. */
  deleteAllFiles(): Promise<void>;
}

const extractIds = (fileNames: string[], pattern: RegExp) =>
  fileNames.flatMap((name) => pattern.exec(name)?.[1] ?? []);

export function createSyncStore(
  directory: CloudDirectory,
  networkMonitor: NetworkMonitor,
): SyncStore {
  // A write to a cloud directory is a local copy that succeeds offline, so it proves no connection.
  async function getStatus(): Promise<SyncStoreStatus> {
    if (!(await networkMonitor.isOnline())) {
      return 'unreachable';
    }
    return (await directory.hasAccess()) ? 'available' : 'refused';
  }

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const status = await getStatus();
    if (status !== 'available') {
      throw new SyncStoreError(status, `Sync storage status is "${status}"`);
    }
    try {
      return await operation();
    } catch (cause) {
      throw new SyncStoreError('refused', 'Sync storage operation failed', { cause });
    }
  }

  return {
    kind: directory.kind,
    requestAccess: directory.requestAccess,
    getStatus,
    async listContents() {
      const fileNames = await runOperation(directory.listFileNames);
      return {
        snapshotIds: extractIds(fileNames, SNAPSHOT_NAME_PATTERN),
        certificateHashes: extractIds(fileNames, CERTIFICATE_NAME_PATTERN),
      };
    },
    pushSnapshot: ({ id, bytes }) =>
      runOperation(() => directory.writeFile(getSnapshotName(id), bytes)),
    async pullSnapshots(ids) {
      const snapshots: RemoteSnapshot[] = [];
      for (const id of ids) {
        const bytes = await runOperation(() => directory.readFile(getSnapshotName(id)));
        if (bytes !== null) {
          snapshots.push({ id, bytes });
        }
      }
      return snapshots;
    },
    deleteSnapshot: (id) => runOperation(() => directory.deleteFile(getSnapshotName(id))),
    uploadCertificate: (sha256, bytes) =>
      runOperation(() => directory.writeFile(getCertificateName(sha256), bytes)),
    downloadCertificate: (sha256) =>
      runOperation(() => directory.readFile(getCertificateName(sha256))),
    deleteCertificate: (sha256) =>
      runOperation(() => directory.deleteFile(getCertificateName(sha256))),
    deleteRemoteData: () => runOperation(directory.deleteAllFiles),
  };
}
