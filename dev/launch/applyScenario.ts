import { initializeRuntime } from '@/runtime';
import type { Services } from '@/shared/services/services';
import type { FakeBilling } from '@dev/fakes/fakeBilling';
import { loadScenario } from '@dev/sampleData/loadScenario';

import type { LaunchOptions } from './launchOptions';
import { readSampleCertificate } from './readSampleCertificate';

/** Sets the tier and fills the database, which must be empty when `scenario` is set. */
export async function applyScenario(
  services: Services & { billing: FakeBilling },
  origin: string,
  { scenario, tier }: LaunchOptions,
): Promise<void> {
  const hasSampleData = scenario === 'sample' || scenario === 'large';
  if (tier === 'pro' || hasSampleData) {
    services.billing.setEntitlement({ kind: 'lifetime', expiresAt: null });
  }
  if (hasSampleData) {
    await loadScenario(await initializeRuntime(services), scenario, (fileName) =>
      readSampleCertificate(services, origin, fileName),
    );
  }
  // Last, because the sample records exceed the free limits.
  if (tier === 'free') {
    services.billing.expireEntitlement();
  }
}
