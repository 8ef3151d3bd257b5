import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type Tier = 'free' | 'pro';

/** One row: the store's last answer. It is not synced. */
export const entitlementTable = sqliteTable('entitlement', {
  tier: text('tier', { enum: ['free', 'pro'] }).notNull(),
  kind: text('kind', { enum: ['monthly', 'yearly', 'lifetime'] }),
  expiresAt: integer('expires_at'),
  checkedAt: integer('checked_at').notNull(),
});

export type Entitlement = typeof entitlementTable.$inferSelect;
