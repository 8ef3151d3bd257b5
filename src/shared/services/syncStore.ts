export type SyncStoreStatus = 'available' | 'refused' | 'unreachable';

export interface RemoteSnapshot {
  /** Derived from the content, so one id never names two different snapshots. */
  id: string;
  bytes: Uint8Array;
}

export interface RemoteContents {
  snapshotIds: string[];
  certificateHashes: string[];
}

export class SyncStoreError extends Error {
  constructor(
    readonly reason: 'refused' | 'unreachable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'SyncStoreError';
  }
}

/** The user's own cloud storage. Each transfer rejects with `SyncStoreError` when it is unavailable. */
export interface SyncStore {
  kind: 'directory' | 'icloud';
  /** Opens the directory picker where the user chooses the storage. Returns false on cancellation. */
  requestAccess(): Promise<boolean>;
  getStatus(): Promise<SyncStoreStatus>;
  /** Includes files that the storage knows of but has not downloaded to this device. */
  listContents(): Promise<RemoteContents>;
  pushSnapshot(snapshot: RemoteSnapshot): Promise<void>;
  /** Omits each snapshot that has not arrived on this device. */
  pullSnapshots(ids: string[]): Promise<RemoteSnapshot[]>;
  deleteSnapshot(id: string): Promise<void>;
  uploadCertificate(sha256: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when the file has not arrived on this device. */
  downloadCertificate(sha256: string): Promise<null | Uint8Array>;
  deleteCertificate(sha256: string): Promise<void>;
  deleteRemoteData(): Promise<void>;
}
