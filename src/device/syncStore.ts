// The Android implementation. iOS bundles syncStore.ios.ts instead.
import type { Services } from '@/shared/services/services';
import type { SyncStore } from '@/shared/services/syncStore';

import { createSyncStore } from './syncStoreAdapter';
import { createPickedDirectory } from './syncStorePickedDirectory';

export function createDeviceSyncStore({
  networkMonitor,
  preferenceStore,
}: Pick<Services, 'networkMonitor' | 'preferenceStore'>): SyncStore {
  return createSyncStore(createPickedDirectory(preferenceStore), networkMonitor);
}
