import debounce from 'lodash.debounce';

import { logError } from '../lib/logError';
import type { Runtime } from './createRuntime';

/** Long enough for a save to paint first, and short enough to run before the user leaves the app. */
export const REFRESH_DELAY_MS = 300;

/**
 * Runs `refresh` after launch, a record change, a new day, a return to the foreground, or a change
 * that `subscribeToInput` reports. Returns the stop function.
 */
export function startRefreshTask(
  runtime: Runtime,
  refresh: (runtime: Runtime) => Promise<void>,
  subscribeToInput: (runtime: Runtime, listener: () => void) => () => void,
): () => void {
  const scheduleRefresh = debounce(() => void refresh(runtime).catch(logError), REFRESH_DELAY_MS);
  const stopFunctions = [
    runtime.store.revisions.subscribe(({ recordRevision }, previous) => {
      if (recordRevision !== previous.recordRevision) {
        scheduleRefresh();
      }
    }),
    runtime.todayStore.subscribe(scheduleRefresh),
    runtime.subscribeToForeground(scheduleRefresh),
    subscribeToInput(runtime, scheduleRefresh),
    scheduleRefresh.cancel,
  ];
  scheduleRefresh();
  return () => stopFunctions.forEach((stop) => stop());
}
