import type { PickedFile } from './filePicker';

/** A quick action or a voice shortcut gives a route; "Share to Perennial" gives files. */
export type LaunchIntent =
  { type: 'files'; files: PickedFile[] } | { type: 'route'; route: string };

export interface LaunchIntentSource {
  /** Also reports, once, the intent that launched the app. Returns the unsubscribe function. */
  subscribeToIntents(listener: (intent: LaunchIntent) => void): () => void;
}
