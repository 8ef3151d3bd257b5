import type { LaunchIntent, LaunchIntentSource } from '@/shared/services/launchIntentSource';

import { createEventChannel } from './createEventChannel';

export interface FakeLaunchIntentSource extends LaunchIntentSource {
  emitIntent(intent: LaunchIntent): void;
}

export function createFakeLaunchIntentSource(): FakeLaunchIntentSource {
  const intents = createEventChannel<LaunchIntent>();

  return { emitIntent: intents.emitEvent, subscribeToIntents: intents.subscribeToEvents };
}
