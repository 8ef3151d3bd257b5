import { get, set } from 'idb-keyval';
import type { InitSqlJsStatic, SqlValue } from 'sql.js';
// The package's default entry imports node:fs, which fails the phone bundles of the dev entry.
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-browser.js');

import type { Database } from '@/shared/services/database';
import { createSqlJsDatabase, exportDatabase } from '@dev/database/createSqlJsDatabase';

const SNAPSHOT_KEY = 'database';
const JOURNAL_KEY = 'dev:databaseJournal';
const SNAPSHOT_DELAY_MS = 2000;
const READ_STATEMENT_PATTERN = /^\s*select\b/i;

interface Snapshot {
  bytes: Uint8Array;
  /** The sequence number of the last statement that `bytes` includes. */
  sequenceNumber: number;
}

interface JournalEntry {
  sequenceNumber: number;
  sqlText: string;
  parameters: SqlValue[];
}

/**
 * Opens the database that IndexedDB holds. A snapshot is written shortly after each commit, off
 * the save's path. An unloading page cannot wait for IndexedDB, so it writes the statements since
 * the last snapshot to localStorage, and the next load replays them.
 */
export async function openBrowserDatabase(): Promise<{
  database: Database;
  saveSnapshot: () => Promise<void>;
}> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => '/vendor/sql-wasm-browser.wasm' }),
    get<Snapshot>(SNAPSHOT_KEY),
  ]);
  const connection = new sqlJs.Database(snapshot?.bytes);
  let sequenceNumber = snapshot?.sequenceNumber ?? 0;
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
  let journal: JournalEntry[] = JSON.parse(localStorage.getItem(JOURNAL_KEY) ?? '[]');

  connection.run('PRAGMA foreign_keys = ON');
  for (const entry of journal) {
    if (entry.sequenceNumber === sequenceNumber + 1) {
      connection.run(entry.sqlText, entry.parameters);
      sequenceNumber = entry.sequenceNumber;
    }
  }

  async function saveSnapshot() {
    const newSnapshot: Snapshot = { bytes: exportDatabase(connection), sequenceNumber };
    await set(SNAPSHOT_KEY, newSnapshot);
    journal = journal.filter((entry) => entry.sequenceNumber > newSnapshot.sequenceNumber);
  }

  // Transactions are synchronous, so neither the timer nor the event fires inside one.
  function scheduleSnapshot() {
    clearTimeout(snapshotTimer);
    snapshotTimer = setTimeout(() => void saveSnapshot(), SNAPSHOT_DELAY_MS);
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(JOURNAL_KEY, JSON.stringify(journal)),
  );

  const database = createSqlJsDatabase(connection, (sqlText, parameters) => {
    if (!READ_STATEMENT_PATTERN.test(sqlText)) {
      sequenceNumber += 1;
      journal.push({ sequenceNumber, sqlText, parameters });
      scheduleSnapshot();
    }
  });
  return { database, saveSnapshot };
}
