import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** One synchronous SQLite connection, opened but not yet migrated. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
