import { stagedTable } from '@/entities/staged/model';
import { ExpectedError } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { PickedFile } from '@/shared/services/filePicker';

import { clearSeenSummary } from './importSummary';
import { requestImportWork } from './importWorker';

const MAX_BATCH_FILE_COUNT = 500;

class BatchLimitError extends ExpectedError<'tooManyFiles'> {
  constructor(fileCount: number) {
    super(
      'tooManyFiles',
      `You can import up to ${MAX_BATCH_FILE_COUNT} files at a time. You chose ${fileCount}.`,
      `fileCount (${fileCount}) exceeds ${MAX_BATCH_FILE_COUNT}`,
    );
  }
}

/**
 * Stages `files` and returns their staged ids. Several files form a bulk import, which files what it
 * can; a single file always waits for review. Throws `BatchLimitError`.
 *
 * Every row is committed before any file is copied, so a killed process leaves a record of each file.
 */
export function importFiles(runtime: Runtime, files: PickedFile[]): string[] {
  if (files.length === 0) {
    return [];
  }
  if (files.length > MAX_BATCH_FILE_COUNT) {
    const { fileStore } = runtime.services;
    Promise.all(files.map(({ uri }) => fileStore.deleteTemporaryFile(uri))).catch(logError);
    throw new BatchLimitError(files.length);
  }

  const isBulk = files.length > 1;
  const stagedIds = runtime.store.write((transaction) => {
    if (isBulk) {
      clearSeenSummary(transaction);
    }
    const rows = files.map(({ name, uri }): typeof stagedTable.$inferInsert => ({
      id: transaction.createUuid(),
      fileName: name,
      pickedUri: uri,
      status: 'parsing',
      canAutoFile: isBulk,
      summaryState: isBulk ? 'unseen' : null,
      createdAt: transaction.nowMs,
    }));
    transaction.database.insert(stagedTable).values(rows).run();
    return rows.map((row) => row.id);
  });
  requestImportWork(runtime);
  return stagedIds;
}
