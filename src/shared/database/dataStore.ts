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
  /** `getRowVersion` for a row that no total depends on. */
  getSettingVersion(): RowVersion;
  /** Records that merged rows up to `updatedAt` were written, so later local edits supersede them. */
  observeUpdatedAt(updatedAt: number): void;
}

export interface Revisions {
  /** Increments after every commit. */
  revision: number;
  /** Increments only after a commit that changed a synced table. */
  recordRevision: number;
  /** Like `recordRevision`, but ignores a commit that changed only reminder settings. */
  totalsRevision: number;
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

function createTransaction(
  services: DataStoreServices,
  changedRevisions: Set<keyof Revisions>,
): Transaction {
  const { clock, cryptography, database } = services;
  const nowMs = clock.getTimeMs();
  let rowVersion: null | RowVersion = null;

  function saveLastUpdatedAt(updatedAt: number) {
    const lastUpdatedAt = Math.max(loadReplica(services).lastUpdatedAt, updatedAt);
    database.update(replicaTable).set({ lastUpdatedAt }).run();
    changedRevisions.add('recordRevision');
  }

  function createRowVersion(): RowVersion {
    const { deviceId, lastUpdatedAt } = loadReplica(services);
    const updatedAt = Math.max(nowMs, lastUpdatedAt + 1);
    saveLastUpdatedAt(updatedAt);
    return { updatedAt, updatedBy: deviceId };
  }

  const getSettingVersion = () => (rowVersion ??= createRowVersion());

  return {
    database,
    nowMs,
    createUuid: () => cryptography.createUuid(),
    getSettingVersion,
    getRowVersion() {
      changedRevisions.add('totalsRevision');
      return getSettingVersion();
    },
    observeUpdatedAt(updatedAt) {
      changedRevisions.add('totalsRevision');
      saveLastUpdatedAt(updatedAt);
    },
  };
}

export function createDataStore(services: DataStoreServices): DataStore {
  const { database } = services;
  const revisions = createStore<Revisions>(() => ({
    revision: 0,
    recordRevision: 0,
    totalsRevision: 0,
  }));
  loadReplica(services);

  return {
    database,
    revisions,
    write(writeRows) {
      const changedRevisions = new Set<keyof Revisions>(['revision']);
      const transaction = createTransaction(services, changedRevisions);
      const result = database.transaction(() => writeRows(transaction));
      revisions.setState((previous) =>
        Object.fromEntries([...changedRevisions].map((name) => [name, previous[name] + 1])),
      );
      return result;
    },
  };
}
