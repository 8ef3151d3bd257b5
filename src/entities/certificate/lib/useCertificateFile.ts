import { useEffect, useState } from 'react';

import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

import type { Certificate } from '../model';
import { selectCertificate } from './queries';

/** `missing` means that sync has not delivered the file yet. */
export type CertificateFile =
  { status: 'loading' | 'missing' } | { status: 'present'; certificate: Certificate };

const LOADING: CertificateFile = { status: 'loading' };
const MISSING: CertificateFile = { status: 'missing' };

/** Looks for a missing file again after every commit. A present result keeps its identity. */
export function useCertificateFile(certificateId: string): CertificateFile {
  const { services, store } = useRuntime();
  const [result, setResult] = useState({ certificateId, file: LOADING });

  useEffect(() => {
    let isWaiting = true;
    const refreshFile = () => void findFile().catch(logError);
    const unsubscribe = store.revisions.subscribe(refreshFile);

    function stopWaiting() {
      isWaiting = false;
      unsubscribe();
    }

    async function findFile() {
      const certificate = selectCertificate(store.database, certificateId);
      const isPresent =
        certificate !== null && (await services.fileStore.documents.hasFile(certificate.localPath));
      if (isWaiting) {
        setResult({
          certificateId,
          file: isPresent ? { status: 'present', certificate } : MISSING,
        });
      }
      if (isPresent) {
        stopWaiting();
      }
    }

    refreshFile();
    return stopWaiting;
  }, [certificateId, services, store]);

  return result.certificateId === certificateId ? result.file : LOADING;
}
