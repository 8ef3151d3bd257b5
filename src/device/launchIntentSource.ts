import { AppState, Linking } from 'react-native';

import { logError } from '@/shared/lib/logError';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { LaunchIntent, LaunchIntentSource } from '@/shared/services/launchIntentSource';
import { pendingRouteModule } from '@modules/shortcuts';

import { takeSharedFiles } from './incomingShares';

export function createDeviceLaunchIntentSource(): LaunchIntentSource {
  const listeners = new Set<(intent: LaunchIntent) => void>();
  // Holds files whose subscriber left while they were being copied.
  const undeliveredIntents: LaunchIntent[] = [];
  const enqueueTask = createSerialQueue();

  function deliverIntents() {
    if (listeners.size > 0) {
      for (const intent of undeliveredIntents.splice(0)) {
        listeners.forEach((listener) => listener(intent));
      }
    }
  }

  async function collectIntents() {
    const route = pendingRouteModule?.takeRoute();
    if (route) {
      undeliveredIntents.push({ type: 'route', route });
    }
    deliverIntents();
    const files = await takeSharedFiles();
    if (files.length > 0) {
      undeliveredIntents.push({ type: 'files', files });
      deliverIntents();
    }
  }

  function checkForIntents() {
    enqueueTask(collectIntents).catch(logError);
  }

  return {
    subscribeToIntents(listener) {
      listeners.add(listener);
      const subscriptions = [
        pendingRouteModule?.addListener('onRouteChange', checkForIntents),
        // A share opens a link, which is the only signal when the app is already visible.
        Linking.addEventListener('url', checkForIntents),
        AppState.addEventListener('change', (state) => {
          if (state === 'active') {
            checkForIntents();
          }
        }),
      ];
      checkForIntents();
      return () => {
        listeners.delete(listener);
        subscriptions.forEach((subscription) => subscription?.remove());
      };
    },
  };
}
