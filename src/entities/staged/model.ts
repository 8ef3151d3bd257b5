import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { certificateTable } from '../certificate/model';
import type { StagedFields } from './lib/fields';

/** An imported file on its way to becoming an activity. It is not synced. */
export const stagedTable = sqliteTable('staged', {
  id: text('id').primaryKey(),
  certificateId: text('certificate_id').references(() => certificateTable.id, {
    onDelete: 'set null',
  }),
  status: text('status', { enum: ['parsing', 'ready', 'failed', 'filed', 'dismissed'] }).notNull(),
  fields: text('fields', { mode: 'json' }).$type<StagedFields>(),
  error: text('error'),
  createdAt: integer('created_at').notNull(),
});

export type Staged = typeof stagedTable.$inferSelect;
