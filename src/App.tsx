import { ExpoRoot } from 'expo-router';

import type { Services } from '@/shared/services/services';
import { StartupGate } from '@/StartupGate';

export function App({ services }: { services: Services }) {
  return (
    <StartupGate services={services}>
      <ExpoRoot context={require.context('./app')} />
    </StartupGate>
  );
}
