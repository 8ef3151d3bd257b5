import { type GetColumnData, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services/database';

/** A JSON column's values stay text. */
type ColumnValues<Column extends SQLiteColumn> = (Column['dataType'] extends 'json'
  ? string
  : GetColumnData<Column>)[];

/**
 * Returns parallel arrays, one for each of `columns`. Each leaves SQLite as one JSON text, which
 * is several times faster than rows are.
 */
export function selectColumns<Columns extends Record<string, SQLiteColumn>>(
  database: Database,
  table: SQLiteTable,
  columns: Columns,
  condition: SQL | undefined,
) {
  const fields = Object.entries(columns).map(([name, column]) => [
    name,
    sql`json_group_array(${column})`.mapWith(JSON.parse),
  ]);
  return database.select(Object.fromEntries(fields)).from(table).where(condition).get() as {
    [Name in keyof Columns]: ColumnValues<Columns[Name]>;
  };
}
