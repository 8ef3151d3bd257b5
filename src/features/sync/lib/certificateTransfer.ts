import { getCertificateFileQueue } from '@/entities/certificate/service';
import type { Runtime } from '@/shared/runtime/createRuntime';

import {
  getCertificatesWithoutFile,
  readVerifiedFile,
  writeVerifiedFile,
} from './certificateFiles';
import type { CertificateRow } from './recordSet';

const FILES_PER_REVISION = 25;

export interface CertificateTransfer {
  certificates: CertificateRow[];
  remoteHashes: Set<string>;
  /** Throws when the run must stop. */
  assertActive(): void;
}

export async function uploadCertificates(
  { services }: Runtime,
  { certificates, remoteHashes, assertActive }: CertificateTransfer,
): Promise<void> {
  for (const certificate of certificates.filter(({ sha256 }) => !remoteHashes.has(sha256))) {
    assertActive();
    const bytes = await readVerifiedFile(services, certificate);
    if (bytes !== null) {
      await services.syncStore.uploadCertificate(certificate.sha256, bytes);
    }
  }
}

async function downloadCertificate(runtime: Runtime, certificate: CertificateRow) {
  const { services } = runtime;
  const bytes = await services.syncStore.downloadCertificate(certificate.sha256);
  if (bytes === null) {
    return 'downloading';
  }
  const enqueueTask = getCertificateFileQueue(runtime);
  if (await enqueueTask(() => writeVerifiedFile(services, certificate, bytes))) {
    return 'stored';
  }
  // The device that holds the original uploads it again once it is no longer listed.
  await services.syncStore.deleteCertificate(certificate.sha256);
  return 'damaged';
}

export async function downloadCertificates(
  runtime: Runtime,
  { certificates, remoteHashes, assertActive }: CertificateTransfer,
): Promise<{ missingCount: number; isDownloading: boolean }> {
  const missingCertificates = await getCertificatesWithoutFile(runtime.services, certificates);
  // An empty commit increments the revision, so that screens look for the files again.
  const incrementRevision = () => runtime.store.write(() => undefined);
  let storedCount = 0;
  let isDownloading = false;

  try {
    for (const certificate of missingCertificates.filter(({ sha256 }) =>
      remoteHashes.has(sha256),
    )) {
      assertActive();
      const outcome = await downloadCertificate(runtime, certificate);
      isDownloading ||= outcome === 'downloading';
      if (outcome === 'stored' && ++storedCount % FILES_PER_REVISION === 0) {
        incrementRevision();
      }
    }
  } finally {
    if (storedCount % FILES_PER_REVISION > 0) {
      incrementRevision();
    }
  }
  return { missingCount: missingCertificates.length - storedCount, isDownloading };
}
