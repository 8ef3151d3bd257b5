import { useSetting } from '@/entities/settings/lib/useSetting';
import { reportSaveError } from '@/features/paywall/lib/openPaywall';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';

import { retrySync } from '../lib/syncActions';
import { useSyncStatus } from '../lib/useSyncStatus';

export function SyncErrorBanner() {
  const runtime = useRuntime();
  const { detail } = useSyncStatus();

  if (useSetting('syncState') !== 'error') {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={detail}
      action={{ label: 'Retry', onPress: () => retrySync(runtime).catch(reportSaveError) }}
    />
  );
}
