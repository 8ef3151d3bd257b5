import { useEffect, useState } from 'react';

import { selectTier } from '@/entities/entitlement/lib/queries';
import { canUseFeature } from '@/entities/entitlement/lib/tier';
import { getSettingsStore } from '@/entities/settings/service';
import { openPaywall } from '@/features/paywall/lib/openPaywall';
import { getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { SharedFile } from '@/shared/services/shareSheet';

import { exportCsv } from './csv/exportCsv';
import type { ExportContent } from './exportContent';
import type { ExportFormat } from './exportFiles';
import { exportTranscript, type TranscriptExport } from './transcript/exportTranscript';

export type ExportJob =
  | (TranscriptExport & { status: 'incomplete' })
  | { status: 'building'; processedCount: number; certificateCount: number }
  | { status: 'failed'; message: string; retry: () => Promise<void> }
  | { status: 'idle' };

const IDLE_JOB: ExportJob = { status: 'idle' };

/** Starting a task aborts the previous one. A failed task becomes a job that can be retried. */
function createTaskRunner(setJob: (job: ExportJob) => void) {
  let activeController: AbortController | undefined;

  function resetJob() {
    activeController?.abort();
    setJob(IDLE_JOB);
  }

  function runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    resetJob();
    activeController = new AbortController();
    const { signal } = activeController;
    return task(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        logError(error);
        setJob({ status: 'failed', message: getErrorMessage(error), retry: () => runTask(task) });
      }
    });
  }

  return { resetJob, runTask };
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExportJob() {
  const runtime = useRuntime();
  const { services } = runtime;
  const [job, setJob] = useState<ExportJob>(IDLE_JOB);
  const [{ resetJob, runTask }] = useState(() => createTaskRunner(setJob));

  useEffect(() => resetJob, [resetJob]);

  async function shareUnlessAborted(file: SharedFile, signal: AbortSignal) {
    if (!signal.aborted) {
      setJob(IDLE_JOB);
      await services.shareSheet.shareFile(file);
    }
  }

  async function shareTranscript(content: ExportContent, signal: AbortSignal) {
    setJob({ status: 'building', processedCount: 0, certificateCount: 0 });
    const transcript = await exportTranscript(services, content, {
      holderName: getSettingsStore(runtime).getState().holderName,
      signal,
      onProgress(processedCount, certificateCount) {
        if (!signal.aborted) {
          setJob({ status: 'building', processedCount, certificateCount });
        }
      },
    });
    if (transcript.omittedCertificates.length === 0) {
      await shareUnlessAborted(transcript.file, signal);
    } else if (!signal.aborted) {
      setJob({ ...transcript, status: 'incomplete' });
    }
  }

  async function startExport(format: ExportFormat, content: ExportContent) {
    if (!canUseFeature(selectTier(services.database, services.clock.getTimeMs()), 'export')) {
      openPaywall('export');
      return;
    }
    await runTask(async (signal) =>
      format === 'transcript'
        ? shareTranscript(content, signal)
        : shareUnlessAborted(await exportCsv(services, format, content), signal),
    );
  }

  const shareFile = (file: SharedFile) => runTask((signal) => shareUnlessAborted(file, signal));

  return { job, resetJob, shareFile, startExport };
}
