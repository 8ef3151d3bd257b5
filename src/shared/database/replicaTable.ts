import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row that identifies this copy of the database. */
export const replicaTable = sqliteTable('replica', {
  deviceId: text('device_id').primaryKey(),
  /** The greatest `updatedAt` that this device has written or merged. */
  lastUpdatedAt: integer('last_updated_at').notNull(),
});
