import { getCertificatePath } from '@/entities/certificate/lib/contentAddress';
import { getCertificateFileQueue } from '@/entities/certificate/service';
import { readVerifiedFile } from '@/features/sync/lib/certificateFiles';
import { selectRecordSet } from '@/features/sync/lib/recordStorage';
import { encodeSnapshot } from '@/features/sync/lib/snapshot';
import { EXPORT_DIRECTORY } from '@/shared/lib/exportDirectory';
import type { Runtime } from '@/shared/runtime/createRuntime';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type ProgressListener,
  SNAPSHOT_ENTRY_NAME,
} from './backupFormat';
import { createZipWriter } from './zipWriter';

/** Holds at most one backup. */
const BACKUP_DIRECTORY = `${EXPORT_DIRECTORY}/backup`;

export interface WrittenBackup {
  uri: string;
  /** Certificates that the archive lacks, because their file has not arrived on this device. */
  missingCertificateCount: number;
}

async function writeArchive(
  { services, store }: Runtime,
  path: string,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const { cache } = services.fileStore;
  const nowMs = services.clock.getTimeMs();
  const records = selectRecordSet(store.database);
  const snapshot = await encodeSnapshot(services.cryptography, records);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(nowMs).toISOString(),
  };

  const writer = createZipWriter((bytes) => cache.appendToFile(path, bytes), nowMs);
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  await writer.addEntry(MANIFEST_ENTRY_NAME, manifestBytes, 'store');
  await writer.addEntry(SNAPSHOT_ENTRY_NAME, snapshot.bytes, 'deflate');

  let missingCertificateCount = 0;
  for (const [index, certificate] of records.certificates.entries()) {
    const bytes = await readVerifiedFile(services, certificate);
    if (bytes === null) {
      missingCertificateCount += 1;
    } else {
      // PDFs and photos are already compressed.
      await writer.addEntry(
        getCertificatePath(certificate.sha256, certificate.mime),
        bytes,
        'store',
      );
    }
    onProgress?.((index + 1) / records.certificates.length);
  }
  await writer.finishArchive();
  return { uri: await cache.getUri(path), missingCertificateCount };
}

/** Writes the archive to the cache, with one certificate in memory at a time. */
export function writeBackup(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const { cache } = runtime.services.fileStore;
  const path = `${BACKUP_DIRECTORY}/Perennial backup ${runtime.todayStore.getState()}.zip`;

  // In the file queue, cleanup cannot delete a certificate that the snapshot refers to.
  return getCertificateFileQueue(runtime)(async () => {
    await cache.deleteDirectory(BACKUP_DIRECTORY);
    try {
      return await writeArchive(runtime, path, onProgress);
    } catch (error) {
      await cache.deleteDirectory(BACKUP_DIRECTORY);
      throw error;
    }
  });
}
