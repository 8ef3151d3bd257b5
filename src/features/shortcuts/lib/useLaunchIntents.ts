import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { openImportedFiles } from '@/features/capture/lib/openImportedFiles';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

// Unlike `push`, `navigate` keeps a screen that is already on top, and so keeps its draft.
const openRoute = (route: string) => router.navigate(route as Href);

/** Opens the screen of a tapped notification, a shortcut or shared files, also at a cold start. */
export function useLaunchIntents(): void {
  const runtime = useRuntime();

  useEffect(() => runtime.services.notifier.subscribeToTaps(openRoute), [runtime]);

  useEffect(
    () =>
      runtime.services.launchIntentSource.subscribeToIntents((intent) => {
        if (intent.type === 'route') {
          openRoute(intent.route);
        } else {
          openImportedFiles(runtime, intent.files);
        }
      }),
    [runtime],
  );
}
