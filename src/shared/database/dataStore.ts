import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../services/database';
import type { Services } from '../services/services';
import { replicaTable } from './replicaTable';
import type { RowVersion } from './syncColumns';

export interface Transaction {
  database: Database;
  nowMs: number;
  createUuid(): string;
  /** Returns the version to store in each synced row that this transaction changes. */
  getRowVersion(): RowVersion;
  /** Records that merged rows up to `updatedAt` were written, so later local edits supersede them. */
  observeUpdatedAt(updatedAt: number): void;
}

export interface Revisions {
  /** Increments after every commit. */
  revision: number;
  /** Increments only after a commit that changed a synced table. */
  recordRevision: number;
}

/** Drizzle commits when the callback returns, so an async callback would not be atomic. */
export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

export interface DataStore {
  database: Database;
  revisions: StoreApi<Revisions>;
  /** The only way to change the database. Rolls back and rethrows when `writeRows` throws. */
  write<Result>(writeRows: (transaction: Transaction) => Synchronous<Result>): Result;
}

type DataStoreServices = Pick<Services, 'clock' | 'cryptography' | 'database'>;

function loadReplica({ cryptography, database }: DataStoreServices) {
  const storedReplica = database.select().from(replicaTable).get();
  if (storedReplica) {
    return storedReplica;
  }
  const replica = { deviceId: cryptography.createUuid(), lastUpdatedAt: 0 };
  database.insert(replicaTable).values(replica).run();
  return replica;
}

function createTransaction(services: DataStoreServices, onRecordChange: () => void): Transaction {
  const { clock, cryptography, database } = services;
  const nowMs = clock.getTimeMs();
  let rowVersion: null | RowVersion = null;

  function observeUpdatedAt(updatedAt: number) {
    const lastUpdatedAt = Math.max(loadReplica(services).lastUpdatedAt, updatedAt);
    database.update(replicaTable).set({ lastUpdatedAt }).run();
    onRecordChange();
  }

  function createRowVersion(): RowVersion {
    const { deviceId, lastUpdatedAt } = loadReplica(services);
    const updatedAt = Math.max(nowMs, lastUpdatedAt + 1);
    observeUpdatedAt(updatedAt);
    return { updatedAt, updatedBy: deviceId };
  }

  return {
    database,
    nowMs,
    createUuid: () => cryptography.createUuid(),
    getRowVersion: () => (rowVersion ??= createRowVersion()),
    observeUpdatedAt,
  };
}

export function createDataStore(services: DataStoreServices): DataStore {
  const { database } = services;
  const revisions = createStore<Revisions>(() => ({ revision: 0, recordRevision: 0 }));
  loadReplica(services);

  return {
    database,
    revisions,
    write(writeRows) {
      let hasChangedRecords = false;
      const transaction = createTransaction(services, () => (hasChangedRecords = true));
      const result = database.transaction(() => writeRows(transaction));
      revisions.setState(({ revision, recordRevision }) => ({
        revision: revision + 1,
        recordRevision: hasChangedRecords ? recordRevision + 1 : recordRevision,
      }));
      return result;
    },
  };
}
