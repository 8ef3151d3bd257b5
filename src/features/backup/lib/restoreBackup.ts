import { getCertificateFileQueue } from '@/entities/certificate/service';
import { deleteUnusedCertificates } from '@/features/storage/lib/certificateCleanup';
import {
  getCertificatesWithoutFile,
  writeVerifiedFile,
} from '@/features/sync/lib/certificateFiles';
import { getMergeChanges } from '@/features/sync/lib/merge';
import {
  selectRecordSet,
  selectUsedCertificates,
  writeMergeChanges,
} from '@/features/sync/lib/recordStorage';
import { logError } from '@/shared/lib/logError';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type { Runtime } from '@/shared/runtime/createRuntime';

import type { ProgressListener } from './backupFormat';
import type { Backup } from './openBackup';
import { type RestoreSummary, summarizeRestore, undeleteRecords } from './restorePlan';

export interface RestoreOptions {
  /** Also restores the records that were deleted after the backup was made. */
  shouldUndelete?: boolean;
  onProgress?: ProgressListener;
}

export interface RestoreResult extends RestoreSummary {
  restoredCertificateCount: number;
  /** Certificates of the backup's records that are absent from it or damaged. */
  missingCertificateCount: number;
}

/** Returns what `restoreBackup` would do without `shouldUndelete`. */
export function previewRestore({ store }: Runtime, { records }: Backup): RestoreSummary {
  const local = selectRecordSet(store.database);
  return summarizeRestore(local, records, getMergeChanges(local, [records]));
}

/** Returns whether each absent file was written, by certificate id. */
async function extractCertificates(
  { services }: Runtime,
  backup: Backup,
  onProgress?: ProgressListener,
) {
  const certificates = await getCertificatesWithoutFile(services, backup.records.certificates);
  const isWrittenById = new Map<string, boolean>();
  for (const certificate of certificates) {
    const bytes = await backup.readCertificate(certificate);
    const isWritten = bytes !== null && (await writeVerifiedFile(services, certificate, bytes));
    isWrittenById.set(certificate.id, isWritten);
    onProgress?.(isWrittenById.size / certificates.length);
    await yieldToEventLoop();
  }
  return isWrittenById;
}

function commitRecords({ store }: Runtime, { records }: Backup, shouldUndelete: boolean) {
  return store.write((transaction) => {
    const local = selectRecordSet(transaction.database);
    const incoming = shouldUndelete
      ? undeleteRecords(local, records, transaction.getRowVersion())
      : records;
    const changes = getMergeChanges(local, [incoming]);
    writeMergeChanges(transaction, changes);
    return summarizeRestore(local, records, changes);
  });
}

/** Writes the files, then merges the rows in one transaction, so a failure changes no record. */
export async function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  { onProgress, shouldUndelete = false }: RestoreOptions = {},
): Promise<RestoreResult> {
  try {
    return await getCertificateFileQueue(runtime)(async () => {
      const isWrittenById = await extractCertificates(runtime, backup, onProgress);
      const summary = commitRecords(runtime, backup, shouldUndelete);
      const outcomes = selectUsedCertificates(runtime.store.database).flatMap(
        ({ id }) => isWrittenById.get(id) ?? [],
      );
      const restoredCertificateCount = outcomes.filter(Boolean).length;
      const missingCertificateCount = outcomes.length - restoredCertificateCount;
      return { ...summary, restoredCertificateCount, missingCertificateCount };
    });
  } finally {
    // Frees the files of a failed restore, and of records that stayed deleted.
    await deleteUnusedCertificates(runtime).catch(logError);
  }
}
