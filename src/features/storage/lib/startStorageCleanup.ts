import debounce from 'lodash.debounce';

import { CERTIFICATE_RETENTION_MS } from '@/entities/certificate/service';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { deleteUnusedCertificates } from './certificateCleanup';

/** Cleans up now, and again whenever the Undo of the last commit has expired. Returns the stop function. */
export function startStorageCleanup(runtime: Runtime): () => void {
  const runCleanup = () => deleteUnusedCertificates(runtime).catch(logError);
  const scheduleCleanup = debounce(runCleanup, CERTIFICATE_RETENTION_MS);
  const unsubscribe = runtime.store.revisions.subscribe(scheduleCleanup);
  runCleanup();
  return () => {
    unsubscribe();
    scheduleCleanup.cancel();
  };
}
