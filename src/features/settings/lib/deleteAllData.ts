import { getTableName, sql } from 'drizzle-orm';

import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { getCertificateFileQueue } from '@/entities/certificate/service';
import { entitlementTable } from '@/entities/entitlement/model';
import { clearPreferences } from '@/entities/settings/service';
import { dismissBackupTask } from '@/features/backup/lib/backupTask';
import { cancelImports } from '@/features/capture/lib/importQueue';
import { refreshEntitlement } from '@/features/paywall/lib/entitlementRefresh';
import { disableSync } from '@/features/sync/lib/syncActions';
import type { DataStore } from '@/shared/database/dataStore';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { dismissToast } from '@/shared/ui/toast/toastStore';

export const CONFIRMATION_WORD = 'DELETE';

/** The cached entitlement stays, so that a paying user who is offline remains Pro. */
const RETAINED_TABLE_NAMES = ['__drizzle_migrations', getTableName(entitlementTable)];

export const isConfirmationWord = (text: string) => text.trim().toUpperCase() === CONFIRMATION_WORD;

/** Writes no tombstones, so another device keeps its records and a backup restores in full. */
function deleteAllRows(store: DataStore): void {
  const tables = store.database.all<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  store.write(({ database, observeUpdatedAt }) => {
    database.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const { name } of tables.filter((table) => !RETAINED_TABLE_NAMES.includes(table.name))) {
      database.run(sql`DELETE FROM ${sql.identifier(name)}`);
    }
    // Creates a new device id and increments the record revision.
    observeUpdatedAt(0);
  });
}

export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { fileStore, notifier, widgetPublisher } = runtime.services;
  await cancelImports(runtime);
  await disableSync(runtime);
  // A pending Undo refers to a row that is about to be deleted.
  dismissToast();

  // The file queue also waits for a running backup or restore.
  await getCertificateFileQueue(runtime)(async () => {
    deleteAllRows(runtime.store);
    await fileStore.documents.deleteDirectory(CERTIFICATE_DIRECTORY);
    await fileStore.clearCache();
  });
  // Rewrites the file without its free pages, which still hold deleted text.
  runtime.store.database.run(sql`VACUUM`);

  dismissBackupTask(runtime);
  await clearPreferences(runtime);
  await notifier.cancelAllNotifications();
  await widgetPublisher.publishTimeline([]);
  refreshEntitlement(runtime).catch(logError);
}
