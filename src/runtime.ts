import { loadSettings } from '@/entities/settings/service';
import { drainImportQueue, startImportQueue } from '@/features/capture/lib/importQueue';
import { startExportCleanup } from '@/features/export/lib/exportCleanup';
import { startEntitlementRefresh } from '@/features/paywall/lib/entitlementRefresh';
import { rescheduleReminders, startReminders } from '@/features/reminders/lib/reminderScheduler';
import { startStorageCleanup } from '@/features/storage/lib/startStorageCleanup';
import { runSync, startSync } from '@/features/sync/lib/syncScheduler';
import { publishWidgets, startWidgets } from '@/features/widgets/lib/widgetScheduler';
import { logError } from '@/shared/lib/logError';
import { createRuntime, type Runtime } from '@/shared/runtime/createRuntime';
import type { Services } from '@/shared/services/services';

export interface StartedRuntime extends Runtime {
  stopSubscribers(): void;
}

/** Each starts its work without awaiting it, and returns the function that stops it. */
const SUBSCRIBERS: ((runtime: Runtime) => () => void)[] = [
  startStorageCleanup,
  startExportCleanup,
  startEntitlementRefresh,
  startImportQueue,
  startSync,
  startReminders,
  startWidgets,
];

/** In order: reminders and widgets describe the records that the first two steps add. */
const BACKGROUND_STEPS: ((runtime: Runtime) => Promise<void>)[] = [
  drainImportQueue,
  runSync,
  rescheduleReminders,
  publishWidgets,
];

const runtimePromises = new WeakMap<Services, Promise<StartedRuntime>>();

async function startRuntime(services: Services): Promise<StartedRuntime> {
  const runtime = await createRuntime(services);
  await loadSettings(runtime);
  const stopFunctions = SUBSCRIBERS.map((startSubscriber) => startSubscriber(runtime));
  services.backgroundScheduler.scheduleTask().catch(logError);
  return Object.assign(runtime, { stopSubscribers: () => stopFunctions.forEach((stop) => stop()) });
}

/** Starts the runtime once for each process. After a failure, the next call tries again. */
export function initializeRuntime(services: Services): Promise<StartedRuntime> {
  const runtimePromise =
    runtimePromises.get(services) ??
    startRuntime(services).catch((error: unknown) => {
      runtimePromises.delete(services);
      throw error;
    });
  runtimePromises.set(services, runtimePromise);
  return runtimePromise;
}

/** The system's background task. A step that fails does not stop the next. */
export async function runBackgroundWork(services: Services): Promise<void> {
  const runtime = await initializeRuntime(services);
  runtime.refreshToday();
  for (const runStep of BACKGROUND_STEPS) {
    await runStep(runtime).catch(logError);
  }
}
