import { isNull } from 'drizzle-orm';

import type { Database } from '@/shared/services/database';

import { createDefaultReminderSetting, type ReminderSetting, reminderSettingTable } from '../model';

export type ReminderSettingsById = ReadonlyMap<string, ReminderSetting>;

/** Returns the stored settings by credential id. Read it with `getReminderSetting`. */
export function selectReminderSettings(database: Database): ReminderSettingsById {
  const { credentialId, paceOn, deadlineOffsets, renewalOn, cadence } = reminderSettingTable;
  const settings = database
    .select({ credentialId, paceOn, deadlineOffsets, renewalOn, cadence })
    .from(reminderSettingTable)
    .where(isNull(reminderSettingTable.deletedAt))
    .all();
  return new Map(settings.map((setting) => [setting.credentialId, setting]));
}

export function getReminderSetting(
  settingsById: ReminderSettingsById,
  credentialId: string,
): ReminderSetting {
  return settingsById.get(credentialId) ?? createDefaultReminderSetting(credentialId);
}
