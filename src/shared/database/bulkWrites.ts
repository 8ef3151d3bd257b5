import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services/database';

/** Binds all rows as one JSON parameter: a statement for each row is a native call for each row. */
function createInsertStatement<Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferSelect'][],
) {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map((_, index) => sql.raw(`value ->> ${index}`));
  const tuples = rows.map((row: Record<string, unknown>) => columns.map(([key]) => row[key]));
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  return sql`
    INSERT INTO ${table} (${sql.join(names, sql`, `)})
    SELECT ${sql.join(values, sql`, `)} FROM json_each(${JSON.stringify(tuples)}) WHERE true`;
}

/** Throws when a row conflicts with a stored row. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  if (rows.length > 0) {
    database.run(createInsertStatement(table, rows));
  }
}

/** A row that conflicts with a stored row overwrites its `updatedColumns`. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
  updatedColumns = Object.values(getTableColumns(table)),
): void {
  if (rows.length === 0) {
    return;
  }
  const assignments = updatedColumns.map(
    ({ name }) => sql`${sql.identifier(name)} = excluded.${sql.identifier(name)}`,
  );
  database.run(sql`
    ${createInsertStatement(table, rows)}
    ON CONFLICT DO UPDATE SET ${sql.join(assignments, sql`, `)}`);
}
