import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { deleteExportFiles } from './exportFiles';

/** A receiving app can read a shared file after the share sheet closes, so files last until launch. */
export function startExportCleanup(runtime: Runtime): () => void {
  deleteExportFiles(runtime.services).catch(logError);
  return () => undefined;
}
