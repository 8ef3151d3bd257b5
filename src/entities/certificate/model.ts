import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const CERTIFICATE_MIMES = ['pdf', 'jpeg', 'png', 'heic'] as const;

/**
 * A row describes immutable content, so it has no version or tombstone: it exists for as long as an
 * activity or a staged row refers to it.
 */
export const certificateTable = sqliteTable('certificate', {
  id: text('id').primaryKey(),
  fileName: text('file_name').notNull(),
  mime: text('mime', { enum: CERTIFICATE_MIMES }).notNull(),
  /** Relative to the documents directory. The file is absent until sync has downloaded it. */
  localPath: text('local_path').notNull(),
  sha256: text('sha256').notNull().unique(),
  /** 0 for a PDF that is locked or damaged. */
  pageCount: integer('page_count').notNull(),
  /** Epoch milliseconds before which the row is kept without a reference, for Undo. */
  retainUntil: integer('retain_until').notNull().default(0),
});

export type Certificate = typeof certificateTable.$inferSelect;
export type CertificateMime = Certificate['mime'];
