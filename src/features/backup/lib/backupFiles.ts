import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';

/** Inside the cache. It holds at most one backup. */
export const BACKUP_DIRECTORY = 'backup';

/** Deletes at launch, since the app that received a backup can read it after the share sheet closes. */
export function startBackupCleanup({ services }: Runtime): () => void {
  services.fileStore.cache.deleteDirectory(BACKUP_DIRECTORY).catch(logError);
  return () => undefined;
}
