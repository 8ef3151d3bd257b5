import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { certificateTable } from '../certificate/model';
import type { StagedFields } from './lib/fields';

const STATUSES = ['parsing', 'ready', 'failed', 'filed', 'dismissed', 'duplicate'] as const;

/**
 * An imported file on its way to becoming an activity. It is not synced.
 *
 * A `parsing` row takes up to three steps, and its columns say which is next: store the file while
 * `pickedUri` is set, read it while `fields` is null, then file it.
 */
export const stagedTable = sqliteTable('staged', {
  id: text('id').primaryKey(),
  fileName: text('file_name').notNull(),
  /** The picker's temporary copy. Null once the file is stored or has failed. */
  pickedUri: text('picked_uri'),
  certificateId: text('certificate_id').references(() => certificateTable.id, {
    onDelete: 'set null',
  }),
  status: text('status', { enum: STATUSES }).notNull(),
  fields: text('fields', { mode: 'json' }).$type<StagedFields>(),
  /** The cause of `failed`, in the user's words. */
  error: text('error'),
  /** Attempts at the next step, counted before each starts so that a killed process counts too. */
  attemptCount: integer('attempt_count').notNull().default(0),
  /**
   * Set by a bulk import, and cleared once the item needs the user or the user takes it over. So a
   * `ready` row that has it is held by the free limit, and a `filed` row that has it filed itself.
   */
  canAutoFile: integer('can_auto_file', { mode: 'boolean' }).notNull().default(false),
  /** The activity of a `filed` row. */
  activityId: text('activity_id'),
  /** Null when the row is not part of the bulk import summary. */
  summaryState: text('summary_state', { enum: ['unseen', 'seen'] }),
  createdAt: integer('created_at').notNull(),
});

export type Staged = typeof stagedTable.$inferSelect;
export type StagedStatus = Staged['status'];

/** The statuses of items that wait for the user. */
export const REVIEW_STATUSES: StagedStatus[] = ['ready', 'failed'];

/** The statuses of items that keep their certificate. */
export const OPEN_STATUSES: StagedStatus[] = ['parsing', ...REVIEW_STATUSES];
