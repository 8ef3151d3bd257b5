import type { Services } from '@/shared/services/services';
import type { SyncStore } from '@/shared/services/syncStore';

import { createSyncStore } from './syncStoreAdapter';
import { createICloudDirectory } from './syncStoreICloud';

export function createDeviceSyncStore({
  networkMonitor,
}: Pick<Services, 'networkMonitor'>): SyncStore {
  return createSyncStore(createICloudDirectory(), networkMonitor);
}
