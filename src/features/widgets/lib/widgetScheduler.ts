import { loadCredentialTotals } from '@/entities/progress/service';
import { getSettingsStore } from '@/entities/settings/service';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import { startRefreshTask } from '@/shared/runtime/startRefreshTask';

import { createWidgetTimeline } from './widgetTimeline';

const getPublishQueue = memoizeByRuntime(createSerialQueue);

/** Replaces the widgets' timeline. Concurrent calls run one at a time. */
export function publishWidgets(runtime: Runtime): Promise<void> {
  const { clock, widgetPublisher } = runtime.services;
  return getPublishQueue(runtime)(async () => {
    const { accent } = getSettingsStore(runtime).getState();
    const entries = await createWidgetTimeline(
      loadCredentialTotals(runtime),
      accent,
      clock.getTimeMs(),
    );
    await widgetPublisher.publishTimeline(entries);
  });
}

function subscribeToAccent(runtime: Runtime, listener: () => void): () => void {
  return getSettingsStore(runtime).subscribe(({ accent }, previous) => {
    if (accent !== previous.accent) {
      listener();
    }
  });
}

/** Returns the stop function. */
export function startWidgets(runtime: Runtime): () => void {
  return startRefreshTask(runtime, publishWidgets, subscribeToAccent);
}
