import { integer, text } from 'drizzle-orm/sqlite-core';

/** Orders the versions of a row: the greater `updatedAt` wins, then the greater `updatedBy`. */
export interface RowVersion {
  updatedAt: number;
  updatedBy: string;
}

/** The columns of every synced table. A row with `deletedAt` is a tombstone. */
export const createSyncColumns = () => ({
  updatedAt: integer('updated_at').notNull(),
  updatedBy: text('updated_by').notNull(),
  deletedAt: integer('deleted_at'),
});
