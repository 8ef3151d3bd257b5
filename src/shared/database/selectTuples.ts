import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services/database';

/** Reads rows as one JSON text, which leaves SQLite several times faster than the rows do. */
export function selectTuples<Tuple>(
  database: Database,
  table: SQLiteTable,
  columns: SQLWrapper[],
  condition: SQL | undefined,
): Tuple[] {
  const tuplesJson = sql<string>`json_group_array(json_array(${sql.join(columns, sql`, `)}))`;
  const row = database.select({ tuplesJson }).from(table).where(condition).get();
  return JSON.parse(row?.tuplesJson ?? '[]');
}
