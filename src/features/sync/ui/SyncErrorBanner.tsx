import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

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
      action={{ label: 'Retry', onPress: () => retrySync(runtime).catch(showErrorToast) }}
    />
  );
}
