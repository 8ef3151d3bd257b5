import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityTable } from '@/entities/activity/model';
import { inspectCertificateFile } from '@/entities/certificate/lib/inspectCertificateFile';
import { selectCertificate } from '@/entities/certificate/lib/queries';
import { storeCertificate } from '@/entities/certificate/service';
import type { Staged } from '@/entities/staged/model';
import { updateParsingStaged } from '@/entities/staged/service';
import { readCertificate } from '@/features/extraction/lib/readCertificate';
import { ExpectedError, getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Database } from '@/shared/services/database';
import { DocumentReaderError } from '@/shared/services/documentReader';

import { getConfidentFields } from './autoFile';
import { isCertificateInUse } from './duplicates';

export const MAX_ATTEMPT_COUNT = 2;

const STORE_FAILURE_MESSAGE =
  'This file couldn’t be copied. Check that your phone has free storage and import it again.';
const NO_FIELDS_MESSAGE =
  'No course details were found. It may be too blurry, or not a certificate.';
const READ_FAILURE_MESSAGE = 'This file couldn’t be read after two tries.';

function selectKnownProviders(database: Database): string[] {
  return database
    .selectDistinct({ provider: activityTable.provider })
    .from(activityTable)
    .where(isLiveActivity)
    .all()
    .map((row) => row.provider);
}

async function deletePickedCopy({ services }: Runtime, { pickedUri }: Staged): Promise<void> {
  if (pickedUri !== null) {
    await services.fileStore.deleteTemporaryFile(pickedUri).catch(logError);
  }
}

async function storeFile(runtime: Runtime, staged: Staged, pickedUri: string): Promise<void> {
  const file = await inspectCertificateFile(runtime.services, pickedUri);
  await storeCertificate(runtime, { ...file, fileName: staged.fileName }, (transaction, { id }) =>
    updateParsingStaged(transaction, staged.id, {
      status: isCertificateInUse(transaction.database, id) ? 'duplicate' : 'parsing',
      certificateId: id,
      pickedUri: null,
      attemptCount: 0,
    }),
  );
  await deletePickedCopy(runtime, staged);
}

async function readFile({ services, store, todayStore }: Runtime, staged: Staged): Promise<void> {
  const { id, certificateId } = staged;
  const certificate =
    certificateId === null ? null : selectCertificate(store.database, certificateId);
  if (certificate === null) {
    throw new Error(`staged row (${id}) has neither pickedUri nor a certificate`);
  }
  const uri = await services.fileStore.documents.getUri(certificate.localPath);
  // A locked or damaged PDF is stored with pageCount 0; counting again rejects with the cause.
  const pageCount = certificate.pageCount || (await services.documentReader.getPageCount(uri));
  const fields = await readCertificate(
    services,
    { uri, mime: certificate.mime, pageCount },
    { today: todayStore.getState(), knownProviders: selectKnownProviders(store.database) },
  );
  if (
    [fields.title, fields.provider, fields.hours, fields.completedOn].every(
      ({ value }) => value === null,
    )
  ) {
    throw new ExpectedError('noFields', NO_FIELDS_MESSAGE, `staged row (${id}) has no field value`);
  }

  const shouldFile = staged.canAutoFile && getConfidentFields({ certificateId, fields }) !== null;
  store.write((transaction) =>
    updateParsingStaged(
      transaction,
      id,
      shouldFile ? { fields } : { fields, status: 'ready', canAutoFile: false },
    ),
  );
}

async function failItem(runtime: Runtime, staged: Staged, error: string): Promise<void> {
  runtime.store.write((transaction) =>
    updateParsingStaged(transaction, staged.id, {
      status: 'failed',
      error,
      pickedUri: null,
      canAutoFile: false,
    }),
  );
  await deletePickedCopy(runtime, staged);
}

/**
 * Stores the file of `staged` or, once it is stored, reads it. A fault in the file fails the item at
 * once. After any other error the item stays `parsing`, and the next call is its next attempt.
 */
export async function runImportStep(runtime: Runtime, staged: Staged): Promise<void> {
  const { id, attemptCount, pickedUri } = staged;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    return failItem(runtime, staged, pickedUri ? STORE_FAILURE_MESSAGE : READ_FAILURE_MESSAGE);
  }
  runtime.store.write((transaction) =>
    updateParsingStaged(transaction, id, { attemptCount: attemptCount + 1 }),
  );
  try {
    await (pickedUri ? storeFile(runtime, staged, pickedUri) : readFile(runtime, staged));
  } catch (error) {
    if (error instanceof ExpectedError || error instanceof DocumentReaderError) {
      return failItem(runtime, staged, getErrorMessage(error));
    }
    logError(error);
  }
}
