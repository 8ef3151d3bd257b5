import initSqlJs from 'sql.js';

import type { Database } from '@/shared/services/database';
import { createSqlJsDatabase } from '@dev/database/createSqlJsDatabase';

/** Opens an empty in-memory database. */
export async function createNodeDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database());
}
