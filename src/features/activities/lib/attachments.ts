import { selectActivity } from '@/entities/activity/lib/queries';
import type { Activity, ActivityDraft } from '@/entities/activity/model';
import { createActivity, updateActivity } from '@/entities/activity/service';
import { getCertificateId } from '@/entities/certificate/lib/contentAddress';
import {
  inspectCertificateFile,
  type InspectedFile,
} from '@/entities/certificate/lib/inspectCertificateFile';
import { storeCertificate } from '@/entities/certificate/service';
import {
  findActivityWithCertificate,
  findOpenItemWithCertificate,
} from '@/features/capture/lib/duplicates';
import type { Transaction } from '@/shared/database/dataStore';
import { ExpectedError, getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Database } from '@/shared/services/database';
import type { PickedFile } from '@/shared/services/filePicker';

/** A picked file, held in memory until it is stored with its activity. */
export interface Attachment extends InspectedFile {
  fileName: string;
  /** Why the user must confirm the file, in the user's words. */
  warning: null | string;
}

function describeDuplicate(database: Database, certificateId: string): null | string {
  const activity = findActivityWithCertificate(database, certificateId);
  if (activity !== null) {
    return `This file is already the certificate of “${activity.title}”.`;
  }
  return (
    findOpenItemWithCertificate(database, certificateId) &&
    'This file is already waiting in your review queue.'
  );
}

/** Rejects when the file is unsupported, damaged or already `currentCertificateId`. Deletes the picker's copy. */
export async function readAttachment(
  { services, store }: Runtime,
  { name, uri }: PickedFile,
  currentCertificateId: null | string,
): Promise<Attachment> {
  const file = await inspectCertificateFile(services, uri).finally(() =>
    services.fileStore.deleteTemporaryFile(uri).catch(logError),
  );
  if (file.readerError?.reason === 'damaged') {
    throw file.readerError;
  }
  const certificateId = getCertificateId(await services.cryptography.computeSha256(file.bytes));
  if (certificateId === currentCertificateId) {
    throw new ExpectedError(
      'alreadyAttached',
      'This file is already attached to this activity.',
      `certificateId (${certificateId}) equals currentCertificateId`,
    );
  }
  const warning =
    describeDuplicate(store.database, certificateId) ??
    (file.readerError && getErrorMessage(file.readerError));
  return { ...file, fileName: name, warning };
}

/** Returns the new id. Rejects with `FreeLimitError` at the free limit. */
export async function saveNewActivity(
  runtime: Runtime,
  draft: ActivityDraft,
  attachment: Attachment | null,
): Promise<string> {
  return attachment === null
    ? runtime.store.write((transaction) => createActivity(transaction, draft))
    : storeCertificate(runtime, attachment, (transaction, { id }) =>
        createActivity(transaction, { ...draft, certificateId: id }),
      );
}

/** Returns the write that restores the previous certificate. */
export async function attachCertificate(
  runtime: Runtime,
  { certificateId, id }: Pick<Activity, 'certificateId' | 'id'>,
  attachment: Attachment,
): Promise<(transaction: Transaction) => void> {
  await storeCertificate(runtime, attachment, (transaction, certificate) =>
    updateActivity(transaction, id, { certificateId: certificate.id }),
  );
  return (transaction) => {
    if (selectActivity(transaction.database, id) !== null) {
      updateActivity(transaction, id, { certificateId });
    }
  };
}
