import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';

import { createSqlJsDatabase, exportDatabase } from './createSqlJsDatabase';

async function openDatabase() {
  const connection = new (await initSqlJs()).Database();
  const database = createSqlJsDatabase(connection);
  database.run(sql`CREATE TABLE item (name TEXT)`);
  return { connection, database };
}

test('reports the changed row count and the last row id', async () => {
  const { database } = await openDatabase();

  const result = database.run(sql`INSERT INTO item VALUES (${'a'}), (${'b'})`);

  expect(result).toEqual({ changes: 2, lastInsertRowId: 2 });
});

test('rolls back a transaction that throws', async () => {
  const { database } = await openDatabase();

  expect(() =>
    database.transaction((transaction) => {
      transaction.run(sql`INSERT INTO item VALUES ('a')`);
      transaction.rollback();
    }),
  ).toThrow();

  expect(database.all(sql`SELECT name FROM item`)).toEqual([]);
});

test('keeps foreign keys enabled after an export', async () => {
  const { connection, database } = await openDatabase();
  database.run(sql`PRAGMA foreign_keys = ON`);

  exportDatabase(connection);

  expect(database.get(sql`PRAGMA foreign_keys`)).toEqual({ foreign_keys: 1 });
});
