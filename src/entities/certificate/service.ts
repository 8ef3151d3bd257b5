import { eq } from 'drizzle-orm';

import type { Synchronous, Transaction } from '@/shared/database/dataStore';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import { getCertificateId, getCertificatePath } from './lib/contentAddress';
import type { InspectedFile } from './lib/inspectCertificateFile';
import { type Certificate, certificateTable } from './model';

/** Longer than any Undo toast stays on screen. */
export const CERTIFICATE_RETENTION_MS = 60_000;

/**
 * Serializes changes to the certificates directory. Write a file and the row that refers to it in
 * one task, so that cleanup never sees the file without its row.
 */
export const getCertificateFileQueue = memoizeByRuntime(createSerialQueue);

/** Keeps a certificate that is losing a reference until Undo has expired. */
export function retainCertificate({ database, nowMs }: Transaction, id: string): void {
  database
    .update(certificateTable)
    .set({ retainUntil: nowMs + CERTIFICATE_RETENTION_MS })
    .where(eq(certificateTable.id, id))
    .run();
}

/**
 * Stores the original bytes, then commits the certificate row together with `writeReference`, which
 * writes the activity or staged row that refers to it. Storing the same bytes again reuses the row.
 */
export async function storeCertificate<Result>(
  runtime: Runtime,
  { bytes, mime, pageCount, fileName }: InspectedFile & { fileName: string },
  writeReference: (transaction: Transaction, certificate: Certificate) => Synchronous<Result>,
): Promise<Result> {
  const { cryptography, fileStore } = runtime.services;
  const sha256 = await cryptography.computeSha256(bytes);
  const localPath = getCertificatePath(sha256, mime);
  const id = getCertificateId(sha256);
  const certificate = { id, fileName, mime, localPath, sha256, pageCount, retainUntil: 0 };

  return getCertificateFileQueue(runtime)(async () => {
    if (!(await fileStore.documents.hasFile(localPath))) {
      await fileStore.documents.writeFile(localPath, bytes);
    }
    return runtime.store.write<Result>((transaction) => {
      transaction.database.insert(certificateTable).values(certificate).onConflictDoNothing().run();
      return writeReference(transaction, certificate);
    });
  });
}
