import { createStore } from 'zustand/vanilla';

import { updateSettings } from '@/entities/settings/service';
import { ExpectedError, getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import type { ProgressListener } from './backupFormat';
import type { Backup } from './openBackup';
import { previewRestore, restoreBackup, type RestoreResult } from './restoreBackup';
import type { RestoreSummary } from './restorePlan';

export type BackupOperation = 'backup' | 'open' | 'restore';

export interface RestorePreview {
  uri: string;
  backup: Backup;
  summary: RestoreSummary;
}

export type BackupTask =
  | { status: 'idle' }
  | { status: 'running'; operation: BackupOperation; fraction: number }
  | { status: 'failed'; operation: BackupOperation; message: string }
  | { status: 'shared'; missingCertificateCount: number }
  | { status: 'previewing'; preview: RestorePreview }
  | { status: 'restored'; result: RestoreResult };

/** Outside the screen, so that a running operation outlives it. */
export const getBackupTaskStore = memoizeByRuntime(() =>
  createStore<BackupTask>(() => ({ status: 'idle' })),
);

async function runOperation(
  runtime: Runtime,
  operation: BackupOperation,
  runSteps: (onProgress: ProgressListener) => Promise<BackupTask>,
): Promise<void> {
  const taskStore = getBackupTaskStore(runtime);
  if (taskStore.getState().status === 'running') {
    return;
  }
  const setFraction = (fraction: number) =>
    taskStore.setState({ status: 'running', operation, fraction }, true);
  setFraction(0);
  try {
    taskStore.setState(await runSteps(setFraction), true);
  } catch (error) {
    if (!(error instanceof ExpectedError)) {
      logError(error);
    }
    taskStore.setState({ status: 'failed', operation, message: getErrorMessage(error) }, true);
  }
}

const deletePickedFile = ({ services }: Runtime, uri: string) =>
  services.fileStore.deleteTemporaryFile(uri).catch(logError);

// The two dynamic imports keep the zip library out of start-up.
export function shareBackup(runtime: Runtime): Promise<void> {
  return runOperation(runtime, 'backup', async (onProgress) => {
    const { writeBackup } = await import('./writeBackup');
    const { uri, missingCertificateCount } = await writeBackup(runtime, onProgress);
    await runtime.services.shareSheet.shareFile({ uri, mimeType: 'application/zip' });
    await updateSettings(runtime, { lastBackupAt: runtime.services.clock.getTimeMs() });
    return { status: 'shared', missingCertificateCount };
  });
}

export function pickBackup(runtime: Runtime): Promise<void> {
  const { services } = runtime;
  return runOperation(runtime, 'open', async () => {
    const [file] = await services.filePicker.pickDocuments({
      kind: 'backup',
      allowsMultiple: false,
    });
    if (file === undefined) {
      return { status: 'idle' };
    }
    try {
      const { openBackup } = await import('./openBackup');
      const backup = await openBackup(services, file.uri);
      const summary = previewRestore(runtime, backup);
      return { status: 'previewing', preview: { uri: file.uri, backup, summary } };
    } catch (error) {
      await deletePickedFile(runtime, file.uri);
      throw error;
    }
  });
}

export function confirmRestore(
  runtime: Runtime,
  { backup, uri }: RestorePreview,
  shouldUndelete: boolean,
): Promise<void> {
  return runOperation(runtime, 'restore', async (onProgress) => {
    try {
      const result = await restoreBackup(runtime, backup, { shouldUndelete, onProgress });
      return { status: 'restored', result };
    } finally {
      await deletePickedFile(runtime, uri);
    }
  });
}

/** Cancels a preview or clears an outcome. A running operation continues. */
export function dismissBackupTask(runtime: Runtime): void {
  const taskStore = getBackupTaskStore(runtime);
  const task = taskStore.getState();
  if (task.status === 'previewing') {
    void deletePickedFile(runtime, task.preview.uri);
  }
  if (task.status !== 'running') {
    taskStore.setState({ status: 'idle' }, true);
  }
}
