import { or } from 'drizzle-orm';

import { selectTier } from '@/entities/entitlement/lib/queries';
import { countStagedItems, isParsing } from '@/entities/staged/lib/queries';
import { stagedTable } from '@/entities/staged/model';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { isHeldByFreeLimit, releaseHeldItems } from './autoFile';
import { importFiles } from './importFiles';
import { clearSeenSummary, deleteClosedItems } from './importSummary';
import { getImportWorker, requestImportWork } from './importWorker';

/** Only an upgrade resumes held items. Filling a slot that a deletion freed would defeat its Undo. */
function resumeHeldItems(runtime: Runtime): void {
  const { services, store } = runtime;
  if (
    countStagedItems(store.database, isHeldByFreeLimit) > 0 &&
    selectTier(store.database, services.clock.getTimeMs()) === 'pro'
  ) {
    store.write(releaseHeldItems);
    requestImportWork(runtime);
  }
}

async function resumeAtLaunch(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  // The read comes first because every write, even one that changes nothing, reruns the queries.
  if (countStagedItems(store.database, undefined) > 0) {
    store.write((transaction) => {
      clearSeenSummary(transaction);
      deleteClosedItems(transaction);
    });
    requestImportWork(runtime);
  }
  importFiles(runtime, await services.filePicker.takePendingPhotos());
}

/** Resumes unfinished imports now, on each foreground and after an upgrade. Returns the stop function. */
export function startImportQueue(runtime: Runtime): () => void {
  const unsubscribeFunctions = [
    runtime.store.revisions.subscribe(() => resumeHeldItems(runtime)),
    runtime.subscribeToForeground(() => requestImportWork(runtime)),
  ];
  resumeAtLaunch(runtime).catch(logError);
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    getImportWorker(runtime).stop().catch(logError);
  };
}

/** Resolves when every staged file has been read and, where it can be, filed. */
export function drainImportQueue(runtime: Runtime): Promise<void> {
  return getImportWorker(runtime).drain();
}

/** Drops every import that could still file itself, and resolves when nothing more will be written. */
export async function cancelImports(runtime: Runtime): Promise<void> {
  runtime.store.write(
    ({ database }) =>
      void database.delete(stagedTable).where(or(isParsing, isHeldByFreeLimit)).run(),
  );
  await getImportWorker(runtime).stop();
}
