import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { followAppearanceSettings } from '@/entities/settings/lib/followAppearanceSettings';
import { initializeRuntime } from '@/runtime';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { RuntimeProvider } from '@/shared/runtime/RuntimeProvider';
import type { Services } from '@/shared/services/services';
import { useAppFonts } from '@/shared/theme/useAppFonts';
import { FailureScreen } from '@/shared/ui/screens/FailureScreen';

type StartupState = { status: 'failed' | 'starting' } | { status: 'started'; runtime: Runtime };

/** Renders its children once the database is migrated. A failure offers Retry and resets nothing. */
export function StartupGate({ services, children }: PropsWithChildren<{ services: Services }>) {
  const areFontsLoaded = useAppFonts();
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (isStarting) {
      initializeRuntime(services).then(
        (runtime) => {
          followAppearanceSettings(runtime);
          setState({ status: 'started', runtime });
        },
        (error: unknown) => {
          logError(error);
          // The router hides the splash screen when it mounts, and after a failure it does not mount.
          hideSplashScreen();
          setState({ status: 'failed' });
        },
      );
    }
  }, [isStarting, services]);

  if (isStarting || !areFontsLoaded) {
    return null;
  }
  if (state.status !== 'started') {
    return (
      <FailureScreen
        title="Perennial couldn’t start"
        message="Nothing was erased. Check that your phone has free storage and try again. Don’t delete the app: your records are stored in it."
        onRetry={() => setState({ status: 'starting' })}
      />
    );
  }
  return <RuntimeProvider runtime={state.runtime}>{children}</RuntimeProvider>;
}
