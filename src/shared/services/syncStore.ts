export type SyncStoreStatus = 'available' | 'refused' | 'unreachable';

export interface RemoteSnapshot {
  id: string;
  text: string;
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

/** The user's own cloud storage. Each call rejects with `SyncStoreError` when it is unavailable. */
export interface SyncStore {
  getStatus(): Promise<SyncStoreStatus>;
  pushSnapshot(text: string): Promise<void>;
  pullSnapshots(): Promise<RemoteSnapshot[]>;
  uploadCertificate(sha256: string, uri: string): Promise<void>;
  /** Returns null when the file has not arrived in the storage. */
  downloadCertificate(sha256: string): Promise<null | Uint8Array>;
  deleteRemoteData(): Promise<void>;
}
