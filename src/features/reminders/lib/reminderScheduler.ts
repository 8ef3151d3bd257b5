import { selectTier } from '@/entities/entitlement/lib/queries';
import { loadCredentialTotals } from '@/entities/progress/service';
import { selectReminderSettings } from '@/entities/reminderSetting/lib/queries';
import { logError } from '@/shared/lib/logError';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import { startRefreshTask } from '@/shared/runtime/startRefreshTask';

import { refreshPermission } from './notificationPermission';
import { planNotifications, type ReminderInput } from './reminderPlan';

const getRescheduleQueue = memoizeByRuntime(createSerialQueue);

const readTier = ({ services, store }: Runtime) =>
  selectTier(store.database, services.clock.getTimeMs());

export function loadReminderInput(runtime: Runtime): ReminderInput {
  return {
    totalsList: loadCredentialTotals(runtime),
    settingsById: selectReminderSettings(runtime.store.database),
    tier: readTier(runtime),
    nowMs: runtime.services.clock.getTimeMs(),
  };
}

async function replaceNotifications(runtime: Runtime): Promise<void> {
  const { notifier } = runtime.services;
  const permission = await refreshPermission(runtime);
  // Planned before the cancellation, so that a failure leaves the previous reminders scheduled.
  const notifications =
    permission === 'granted' ? planNotifications(loadReminderInput(runtime)) : [];
  await notifier.cancelAllNotifications();
  await Promise.all(
    notifications.map((notification) =>
      notifier.scheduleNotification(notification).catch(logError),
    ),
  );
}

/** Replaces every scheduled notification. Concurrent calls run one at a time. */
export function rescheduleReminders(runtime: Runtime): Promise<void> {
  return getRescheduleQueue(runtime)(() => replaceNotifications(runtime));
}

/** Shows the system prompt unless the user has already answered it. */
export async function requestReminderPermission(runtime: Runtime): Promise<void> {
  const { notifier } = runtime.services;
  if ((await notifier.getPermission()) === 'undetermined') {
    await notifier.requestPermission();
    await rescheduleReminders(runtime);
  }
}

function subscribeToTier(runtime: Runtime, listener: () => void): () => void {
  let previousTier = readTier(runtime);
  return runtime.store.revisions.subscribe(() => {
    const tier = readTier(runtime);
    if (tier !== previousTier) {
      previousTier = tier;
      listener();
    }
  });
}

/** Returns the stop function. */
export function startReminders(runtime: Runtime): () => void {
  return startRefreshTask(runtime, rescheduleReminders, subscribeToTier);
}
