import type { Transaction } from '@/shared/database/dataStore';

import { getReminderSetting, selectReminderSettings } from './lib/queries';
import { type ReminderSetting, reminderSettingTable } from './model';

export type ReminderSettingChanges = Partial<Omit<ReminderSetting, 'credentialId'>>;

export function updateReminderSetting(
  transaction: Transaction,
  credentialId: string,
  changes: ReminderSettingChanges,
): void {
  const { database } = transaction;
  const setting = getReminderSetting(selectReminderSettings(database), credentialId);
  const values = { ...setting, ...changes, ...transaction.getSettingVersion(), deletedAt: null };
  database
    .insert(reminderSettingTable)
    .values(values)
    .onConflictDoUpdate({ target: reminderSettingTable.credentialId, set: values })
    .run();
}
