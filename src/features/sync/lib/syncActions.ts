import type { Settings } from '@/entities/settings/model';
import { getSettings, updateSettings } from '@/entities/settings/service';
import { ExpectedError } from '@/shared/lib/errorMessage';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { SyncStoreError } from '@/shared/services/syncStore';
import { showToast } from '@/shared/ui/toast/toastStore';

import { getProblemMessage } from './syncMessages';
import { runSync } from './syncScheduler';
import { getSyncWorker } from './syncWorker';

const SYNC_OFF_SETTINGS: Partial<Settings> = {
  syncOn: false,
  syncState: 'off',
  syncProblem: null,
  skippedSnapshotCount: 0,
  missingCertificateCount: 0,
};

const ERASE_MESSAGES = {
  unreachable: 'You’re offline, so the synced copy wasn’t erased. Reconnect and try again.',
  refused: 'The synced copy couldn’t be opened, so it wasn’t erased.',
};

/** Resolves when a running sync has stopped. */
export async function disableSync(runtime: Runtime): Promise<void> {
  await Promise.all([
    updateSettings(runtime, SYNC_OFF_SETTINGS),
    getSyncWorker(runtime).resetCore(),
  ]);
}

/** Asks for the storage, then runs the first sync. Changes nothing when the user cancels. */
export async function enableSync(runtime: Runtime): Promise<void> {
  if (await runtime.services.syncStore.requestAccess()) {
    await updateSettings(runtime, { syncOn: true, syncState: 'pending', syncProblem: null });
    await runSync(runtime);
  }
}

/** A sync that the user asked for: unlike an automatic one, it reports a problem every time. */
export async function retrySync(runtime: Runtime): Promise<void> {
  await runSync(runtime);
  const { syncProblem } = getSettings(runtime);
  if (syncProblem !== null) {
    showToast({ message: getProblemMessage(syncProblem, runtime.services.syncStore.kind) });
  }
}

/** Deletes the synced copy and turns sync off, since the next run would upload everything again. */
export async function eraseRemoteData(runtime: Runtime): Promise<void> {
  const { syncStore } = runtime.services;
  try {
    if ((await syncStore.getStatus()) === 'refused') {
      await syncStore.requestAccess();
    }
    await getSyncWorker(runtime).enqueueTask(async () => {
      await syncStore.deleteRemoteData();
      await updateSettings(runtime, { ...SYNC_OFF_SETTINGS, lastSyncAt: null });
    });
  } catch (error) {
    if (error instanceof SyncStoreError) {
      throw new ExpectedError(error.reason, ERASE_MESSAGES[error.reason], error.message, {
        cause: error,
      });
    }
    throw error;
  }
}
