import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database as SqlJsConnection, SqlValue, Statement } from 'sql.js';

import type { Database } from '@/shared/services/database';

export type StatementListener = (sqlText: string, parameters: SqlValue[]) => void;

/** sql.js emulates the file system in JavaScript, where a lock or a page read costs far more than on a phone. */
const CONNECTION_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -65536';

/**
 * Runs Drizzle's expo-sqlite driver, the one that the phone uses, over a sql.js connection.
 * `onExecute` is called after each statement that succeeds.
 */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  onExecute?: StatementListener,
): Database {
  connection.run(CONNECTION_PRAGMAS);

  // Drizzle never finalizes a statement, so each execution compiles and frees its own.
  function executeStatement<Row>(
    sqlText: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ) {
    const statement = connection.prepare(sqlText);
    const rows: Row[] = [];
    try {
      statement.bind(parameters);
      while (statement.step()) {
        rows.push(readRow(statement));
      }
    } finally {
      statement.free();
    }
    onExecute?.(sqlText, parameters);
    return {
      changes: connection.getRowsModified(),
      lastInsertRowId: connection.exec('SELECT last_insert_rowid()')[0]?.values[0]?.[0],
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  const client = {
    prepareSync: (sqlText: string) => ({
      executeSync: (parameters: SqlValue[]) =>
        executeStatement(sqlText, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeStatement(sqlText, parameters, (statement) => statement.get()),
    }),
  };
  // The driver calls only `prepareSync`.
  return drizzle(client as unknown as SQLiteDatabase);
}

/** Serializes the database. Must not be called inside a transaction. */
export function exportDatabase(connection: SqlJsConnection): Uint8Array {
  // `export` reopens the connection, which resets its pragmas.
  const foreignKeysValue = connection.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = connection.export();
  connection.run(`${CONNECTION_PRAGMAS}; PRAGMA foreign_keys = ${Number(foreignKeysValue)}`);
  return bytes;
}
