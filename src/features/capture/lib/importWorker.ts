import { and, isNull } from 'drizzle-orm';

import { importOrder, isParsing } from '@/entities/staged/lib/queries';
import { type Staged, stagedTable } from '@/entities/staged/model';
import { logError } from '@/shared/lib/logError';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import type { Database } from '@/shared/services/database';

import { fileNextItems, isFilingDue } from './autoFile';
import { runImportStep } from './importSteps';

/**
 * A single file goes first, because the user is waiting for it. Then every file is stored before any
 * is read, because the system can purge the picker's copies once the app is closed.
 */
function selectNextItem(database: Database): Staged | undefined {
  return database
    .select()
    .from(stagedTable)
    .where(and(isParsing, isNull(stagedTable.fields)))
    .orderBy(stagedTable.canAutoFile, isNull(stagedTable.pickedUri), importOrder)
    .limit(1)
    .get();
}

/** Returns false when no work is left. */
async function runNextStep(runtime: Runtime): Promise<boolean> {
  const { services, store, todayStore } = runtime;
  if (isFilingDue(store.database, services.clock.getTimeMs())) {
    store.write((transaction) => fileNextItems(transaction, todayStore.getState()));
    return true;
  }
  const staged = selectNextItem(store.database);
  if (staged !== undefined) {
    await runImportStep(runtime, staged);
  }
  return staged !== undefined;
}

/** Runs one step at a time, so at most one file is in memory. All of its state is in the database. */
export const getImportWorker = memoizeByRuntime((runtime) => {
  const enqueueTask = createSerialQueue();
  let abortController = new AbortController();

  return {
    /** Resolves when no item is `parsing`, or after `stop`. */
    drain(): Promise<void> {
      const { signal } = abortController;
      return enqueueTask(async () => {
        do {
          await yieldToEventLoop();
        } while (!signal.aborted && (await runNextStep(runtime)));
      });
    },
    /** Resolves once the current step has ended. A later `drain` resumes the work. */
    stop(): Promise<void> {
      abortController.abort();
      abortController = new AbortController();
      return enqueueTask(() => Promise.resolve());
    },
  };
});

/** Starts the work without awaiting it. */
export function requestImportWork(runtime: Runtime): void {
  getImportWorker(runtime).drain().catch(logError);
}
