import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database } from '@/shared/services/database';

const DATABASE_NAME = 'perennial.db';

/** Opens the file at the first query, so a failure reaches the start-up screen and can be retried. */
export function createDeviceDatabase(): Database {
  let connection: SQLiteDatabase | undefined;

  // Drizzle never finalizes a statement. Each would leak, and an unfinished one would keep a lock.
  function executeStatement(
    sqlText: string,
    execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ) {
    connection ??= openDatabaseSync(DATABASE_NAME);
    const statement = connection.prepareSync(sqlText);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (sqlText: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        executeStatement(sqlText, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        executeStatement(sqlText, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  // The driver calls only `prepareSync`.
  return drizzle(client as unknown as SQLiteDatabase);
}
