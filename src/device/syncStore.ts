import { Platform } from 'react-native';

import type { Services } from '@/shared/services/services';
import type { SyncStore } from '@/shared/services/syncStore';

import { createSyncStore } from './syncStoreAdapter';
import { createICloudDirectory } from './syncStoreICloud';
import { createPickedDirectory } from './syncStorePickedDirectory';

export function createDeviceSyncStore({
  networkMonitor,
  preferenceStore,
}: Pick<Services, 'networkMonitor' | 'preferenceStore'>): SyncStore {
  const directory =
    Platform.OS === 'ios' ? createICloudDirectory() : createPickedDirectory(preferenceStore);
  return createSyncStore(directory, networkMonitor);
}
