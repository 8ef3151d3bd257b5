import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CloudDirectory, createSyncStore } from '@/device/syncStoreAdapter';
import type { AppDirectory } from '@/shared/services/fileStore';
import type { Services } from '@/shared/services/services';
import type { SyncStore } from '@/shared/services/syncStore';

export const SYNC_DIRECTORY = 'sync';

interface FakeSyncStoreOptions extends Pick<Services, 'fileStore' | 'networkMonitor'> {
  /** The cloud storage. Devices that sync with each other share it. */
  remoteDirectory: AppDirectory;
}

export interface FakeSyncStore extends SyncStore {
  store: StoreApi<{ isRefusing: boolean }>;
  setRefusing(isRefusing: boolean): void;
}

export function createFakeSyncStore({
  fileStore,
  networkMonitor,
  remoteDirectory,
}: FakeSyncStoreOptions): FakeSyncStore {
  const store = createStore(() => ({ isRefusing: false }));
  const getPath = (name: string) => `${SYNC_DIRECTORY}/${name}`;

  const directory: CloudDirectory = {
    kind: 'icloud',
    requestAccess: async () => true,
    hasAccess: async () => !store.getState().isRefusing,
    async listFileNames() {
      const paths = await remoteDirectory.listFiles(SYNC_DIRECTORY);
      return paths.map((path) => path.slice(getPath('').length));
    },
    readFile: async (name) =>
      (await remoteDirectory.hasFile(getPath(name)))
        ? fileStore.readBytes(await remoteDirectory.getUri(getPath(name)))
        : null,
    writeFile: (name, bytes) => remoteDirectory.writeFile(getPath(name), bytes),
    deleteFile: (name) => remoteDirectory.deleteFile(getPath(name)),
    deleteAllFiles: () => remoteDirectory.deleteDirectory(SYNC_DIRECTORY),
  };

  return {
    ...createSyncStore(directory, networkMonitor),
    store,
    setRefusing: (isRefusing) => store.setState({ isRefusing }),
  };
}
