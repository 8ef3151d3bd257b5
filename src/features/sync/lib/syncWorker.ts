import type { Settings, SyncProblem } from '@/entities/settings/model';
import { getSettings, updateSettings } from '@/entities/settings/service';
import { logError } from '@/shared/lib/logError';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import { SyncStoreError } from '@/shared/services/syncStore';
import { showToast } from '@/shared/ui/toast/toastStore';

import { SnapshotError } from './snapshot';
import { createSyncCore, type SyncResult } from './syncCore';
import { getProblemMessage, SKIPPED_SNAPSHOT_MESSAGE } from './syncMessages';

function getProblem(error: unknown): SyncProblem {
  if (error instanceof SyncStoreError) {
    return error.reason;
  }
  return error instanceof SnapshotError && error.reason === 'newerFormat'
    ? 'newerFormat'
    : 'failed';
}

/** Shows one toast for each outage, also across restarts, because the problem is stored. */
function reportProblem(runtime: Runtime, syncProblem: SyncProblem): Promise<void> {
  if (syncProblem !== getSettings(runtime).syncProblem) {
    showToast({ message: getProblemMessage(syncProblem, runtime.services.syncStore.kind) });
  }
  const syncState = syncProblem === 'unreachable' ? 'pending' : 'error';
  return updateSettings(runtime, { syncState, syncProblem });
}

function reportResult(runtime: Runtime, result: SyncResult): Promise<void> {
  const { isDownloading, missingCertificateCount, recordRevision, skippedSnapshotCount } = result;
  if (skippedSnapshotCount > getSettings(runtime).skippedSnapshotCount) {
    showToast({ message: SKIPPED_SNAPSHOT_MESSAGE });
  }
  const hasNewChanges = recordRevision !== runtime.store.revisions.getState().recordRevision;
  const status: Partial<Settings> = isDownloading
    ? { syncState: 'pending', syncProblem: 'downloading' }
    : {
        syncState: hasNewChanges ? 'pending' : 'upToDate',
        syncProblem: null,
        lastSyncAt: runtime.services.clock.getTimeMs(),
      };
  return updateSettings(runtime, { ...status, missingCertificateCount, skippedSnapshotCount });
}

/** Runs one sync at a time and records its outcome in the settings. */
export const getSyncWorker = memoizeByRuntime((runtime) => {
  const enqueueTask = createSerialQueue();
  const isSyncOn = () => getSettings(runtime).syncOn;
  let synchronizeOnce = createSyncCore(runtime, assertSyncOn);
  let queuedRun: null | Promise<void> = null;

  function assertSyncOn() {
    if (!isSyncOn()) {
      throw new Error('syncOn became false during a sync');
    }
  }

  async function synchronizeAndReport() {
    try {
      const status = await runtime.services.syncStore.getStatus();
      assertSyncOn();
      if (status !== 'available') {
        return await reportProblem(runtime, status);
      }
      await updateSettings(runtime, { syncState: 'syncing' });
      const result = await synchronizeOnce();
      assertSyncOn();
      await reportResult(runtime, result);
    } catch (error) {
      // Turning sync off ends the run with an error that needs no report.
      if (isSyncOn()) {
        const problem = getProblem(error);
        if (problem === 'failed') {
          logError(error);
        }
        await reportProblem(runtime, problem);
      }
    }
  }

  return {
    /** Resolves when a run that started after this call has ended. */
    requestRun(): Promise<void> {
      queuedRun ??= enqueueTask(async () => {
        queuedRun = null;
        if (isSyncOn()) {
          await synchronizeAndReport();
        }
      });
      return queuedRun;
    },
    /** Waits for the current run, then discards the cached snapshot and merged ids. */
    resetCore: () =>
      enqueueTask(async () => {
        synchronizeOnce = createSyncCore(runtime, assertSyncOn);
      }),
    enqueueTask,
  };
});
