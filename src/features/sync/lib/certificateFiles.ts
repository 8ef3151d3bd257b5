import {
  CERTIFICATE_DIRECTORY,
  getCertificatePath,
} from '@/entities/certificate/lib/contentAddress';
import type { Services } from '@/shared/services/services';

import type { CertificateRow } from './recordSet';

type FileServices = Pick<Services, 'cryptography' | 'fileStore'>;

const getPath = ({ sha256, mime }: CertificateRow) => getCertificatePath(sha256, mime);

export async function getCertificatesWithoutFile(
  { fileStore }: FileServices,
  certificates: CertificateRow[],
): Promise<CertificateRow[]> {
  const storedPaths = new Set(await fileStore.documents.listFiles(CERTIFICATE_DIRECTORY));
  return certificates.filter((certificate) => !storedPaths.has(getPath(certificate)));
}

/** Returns null when the file is absent or does not match its hash. */
export async function readVerifiedFile(
  { cryptography, fileStore }: FileServices,
  certificate: CertificateRow,
): Promise<null | Uint8Array> {
  const path = getPath(certificate);
  if (!(await fileStore.documents.hasFile(path))) {
    return null;
  }
  const bytes = await fileStore.readBytes(await fileStore.documents.getUri(path));
  return (await cryptography.computeSha256(bytes)) === certificate.sha256 ? bytes : null;
}

/** Returns false, and writes nothing, when `bytes` do not match the hash. Call it in the file queue. */
export async function writeVerifiedFile(
  { cryptography, fileStore }: FileServices,
  certificate: CertificateRow,
  bytes: Uint8Array,
): Promise<boolean> {
  if ((await cryptography.computeSha256(bytes)) !== certificate.sha256) {
    return false;
  }
  await fileStore.documents.writeFile(getPath(certificate), bytes);
  return true;
}
