import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { followAppearanceSettings } from '@/entities/settings/lib/followAppearanceSettings';
import { initializeRuntime } from '@/runtime';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { RuntimeProvider } from '@/shared/runtime/RuntimeProvider';
import type { Services } from '@/shared/services/services';
import { useAppFonts } from '@/shared/theme/useAppFonts';

export function App({ services }: { services: Services }) {
  const areFontsLoaded = useAppFonts();
  const [runtime, setRuntime] = useState<null | Runtime>(null);

  useEffect(() => {
    initializeRuntime(services).then((startedRuntime) => {
      followAppearanceSettings(startedRuntime);
      setRuntime(startedRuntime);
    }, logError);
  }, [services]);

  if (runtime === null || !areFontsLoaded) {
    return null;
  }
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={require.context('./app')} />
    </RuntimeProvider>
  );
}
