import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncColumns } from '@/shared/database/syncColumns';

import { credentialTable } from '../credential/model';

export const CADENCES = ['weekly', 'biweekly', 'monthly'] as const;

/** A credential without a row uses the default setting. */
export const reminderSettingTable = sqliteTable('reminder_setting', {
  credentialId: text('credential_id')
    .primaryKey()
    .references(() => credentialTable.id),
  paceOn: integer('pace_on', { mode: 'boolean' }).notNull(),
  /** Days before `cycleEnd`. */
  deadlineOffsets: text('deadline_offsets', { mode: 'json' }).$type<number[]>().notNull(),
  renewalOn: integer('renewal_on', { mode: 'boolean' }).notNull(),
  cadence: text('cadence', { enum: CADENCES }).notNull(),
  ...createSyncColumns(),
});

export type Cadence = (typeof CADENCES)[number];

export interface ReminderSetting {
  credentialId: string;
  paceOn: boolean;
  deadlineOffsets: number[];
  renewalOn: boolean;
  cadence: Cadence;
}

/** The offsets that a user can choose, in days before a deadline. */
export const DEADLINE_OFFSETS = [90, 30, 7];

export function createDefaultReminderSetting(credentialId: string): ReminderSetting {
  return {
    credentialId,
    paceOn: true,
    deadlineOffsets: DEADLINE_OFFSETS,
    renewalOn: true,
    cadence: 'monthly',
  };
}
