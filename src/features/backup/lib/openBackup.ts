import { getCertificatePath } from '@/entities/certificate/lib/contentAddress';
import type { CertificateRow, RecordSet } from '@/features/sync/lib/recordSet';
import { decodeSnapshot, SnapshotError } from '@/features/sync/lib/snapshot';
import type { Services } from '@/shared/services/services';

import {
  BACKUP_VERSION,
  BackupError,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_ENTRY_BYTE_COUNT,
  SNAPSHOT_ENTRY_NAME,
} from './backupFormat';
import { listZipEntries, readZipEntry, type ZipEntry } from './zipReader';

export interface Backup {
  createdAt: number;
  records: RecordSet;
  /** Returns the unverified bytes, or null when the archive has no readable entry for them. */
  readCertificate(certificate: CertificateRow): Promise<null | Uint8Array>;
}

/** Some Windows tools separate directories with a backslash. */
const getBaseName = (entryName: string) => entryName.replace(/^.*[/\\]/, '');

function parseManifest(bytes: Uint8Array): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new BackupError('foreign', `${MANIFEST_ENTRY_NAME} failed validation`, { cause });
  }
}

function assertWithinLimit({ byteCount, compressedByteCount, name }: ZipEntry): void {
  if (Math.max(byteCount, compressedByteCount) > MAX_ENTRY_BYTE_COUNT) {
    throw new BackupError('entryTooLarge', `entry (${name}) exceeds ${MAX_ENTRY_BYTE_COUNT} bytes`);
  }
}

/** Reads and validates everything but the certificates. Rejects with `BackupError`; writes nothing. */
export async function openBackup(
  { cryptography, fileStore }: Pick<Services, 'cryptography' | 'fileStore'>,
  uri: string,
): Promise<Backup> {
  const entries = await listZipEntries(fileStore, uri);
  // A backup that was extracted and compressed again has its entries inside a directory.
  const entriesByBaseName = new Map(entries.map((entry) => [getBaseName(entry.name), entry]));

  function readRequiredEntry(name: string, reasonIfAbsent: 'damaged' | 'foreign') {
    const entry = entriesByBaseName.get(name);
    if (entry === undefined) {
      throw new BackupError(reasonIfAbsent, `archive has no entry (${name})`);
    }
    assertWithinLimit(entry);
    return readZipEntry(fileStore, uri, entry);
  }

  async function readCertificate({ mime, sha256 }: CertificateRow) {
    const entry = entriesByBaseName.get(getBaseName(getCertificatePath(sha256, mime)));
    try {
      return entry === undefined ? null : await readZipEntry(fileStore, uri, entry);
    } catch (error) {
      // One unreadable certificate must not fail the restore of the other records.
      if (error instanceof BackupError) {
        return null;
      }
      throw error;
    }
  }

  const { createdAt, version } = parseManifest(
    await readRequiredEntry(MANIFEST_ENTRY_NAME, 'foreign'),
  );
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerFormat', `version (${version}) exceeds ${BACKUP_VERSION}`);
  }
  entries.forEach(assertWithinLimit);

  const snapshotBytes = await readRequiredEntry(SNAPSHOT_ENTRY_NAME, 'damaged');
  try {
    const records = await decodeSnapshot(cryptography, snapshotBytes);
    return { createdAt: Date.parse(createdAt), records, readCertificate };
  } catch (cause) {
    throw cause instanceof SnapshotError
      ? new BackupError(cause.reason, cause.message, { cause })
      : cause;
  }
}
