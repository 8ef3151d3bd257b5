import debounce from 'lodash.debounce';

import { getSettings, getSettingsStore, updateSettings } from '@/entities/settings/service';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { getSyncWorker } from './syncWorker';

/** Lets a save or the first screen paint, and turns a burst of changes into one snapshot. */
export const SYNC_DELAY_MS = 1500;

/** The storage sends no event when a download ends. */
export const DOWNLOAD_POLL_INTERVAL_MS = 15_000;

/** Does nothing while sync is off. The outcome is in the settings. */
export function runSync(runtime: Runtime): Promise<void> {
  return getSyncWorker(runtime).requestRun();
}

/** Syncs at launch, after changes, on foreground and on reconnection. Returns the stop function. */
export function startSync(runtime: Runtime): () => void {
  const startRun = () => void runSync(runtime).catch(logError);
  const markPending = () => void updateSettings(runtime, { syncState: 'pending' }).catch(logError);
  const scheduleRun = debounce(startRun, SYNC_DELAY_MS);
  const schedulePoll = debounce(startRun, DOWNLOAD_POLL_INTERVAL_MS);
  // A merge is a change too, but the run that made it has already pushed the result.
  const schedulePush = debounce(() => {
    if (getSettings(runtime).syncState !== 'upToDate') {
      startRun();
    }
  }, SYNC_DELAY_MS);

  const unsubscribeFunctions = [
    runtime.store.revisions.subscribe((revisions, previousRevisions) => {
      const { syncOn, syncState } = getSettings(runtime);
      if (syncOn && revisions.recordRevision !== previousRevisions.recordRevision) {
        if (syncState === 'upToDate') {
          markPending();
        }
        schedulePush();
      }
    }),
    getSettingsStore(runtime).subscribe(({ syncProblem }) =>
      syncProblem === 'downloading' ? schedulePoll() : schedulePoll.cancel(),
    ),
    runtime.subscribeToForeground(startRun),
    runtime.services.networkMonitor.subscribeToChanges((isOnline) => isOnline && startRun()),
  ];

  const { syncOn, syncState } = getSettings(runtime);
  if (syncOn) {
    // A stored "syncing" means that the last process ended during a run.
    if (syncState === 'syncing') {
      markPending();
    }
    scheduleRun();
  }

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    [scheduleRun, schedulePoll, schedulePush].forEach((scheduled) => scheduled.cancel());
  };
}
