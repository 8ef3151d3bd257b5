import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '@/drizzle/migrations';

import type { Database } from '../services/database';

/**
 * Applies pending migrations in one transaction. Foreign keys are off meanwhile, because rebuilding
 * a parent table would otherwise cascade to its children.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  const violations = database.all(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check reported ${violations.length} violations after migration`);
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
