import { strFromU8, strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDirectory } from '@/shared/services/fileStore';
import type { Services } from '@/shared/services/services';
import { type SyncStore, SyncStoreError, type SyncStoreStatus } from '@/shared/services/syncStore';

const SNAPSHOT_DIRECTORY = 'sync/snapshots';
const CERTIFICATE_DIRECTORY = 'sync/certificates';

interface FakeSyncStoreOptions extends Pick<Services, 'fileStore' | 'networkMonitor'> {
  /** The cloud storage. Devices that sync with each other share it. */
  remoteDirectory: AppDirectory;
  /** Names the snapshot file that this device writes. */
  deviceId: string;
}

export interface FakeSyncStore extends SyncStore {
  store: StoreApi<{ isRefusing: boolean }>;
  setRefusing(isRefusing: boolean): void;
}

export function createFakeSyncStore({
  deviceId,
  fileStore,
  networkMonitor,
  remoteDirectory,
}: FakeSyncStoreOptions): FakeSyncStore {
  const store = createStore(() => ({ isRefusing: false }));

  async function getStatus(): Promise<SyncStoreStatus> {
    if (!(await networkMonitor.isOnline())) {
      return 'unreachable';
    }
    return store.getState().isRefusing ? 'refused' : 'available';
  }

  async function assertAvailable() {
    const status = await getStatus();
    if (status !== 'available') {
      throw new SyncStoreError(status, `Sync storage status is "${status}"`);
    }
  }

  const readRemoteFile = async (path: string) =>
    fileStore.readBytes(await remoteDirectory.getUri(path));

  return {
    store,
    setRefusing: (isRefusing) => store.setState({ isRefusing }),
    getStatus,
    async pushSnapshot(text) {
      await assertAvailable();
      await remoteDirectory.writeFile(`${SNAPSHOT_DIRECTORY}/${deviceId}.json`, strToU8(text));
    },
    async pullSnapshots() {
      await assertAvailable();
      const paths = await remoteDirectory.listFiles(SNAPSHOT_DIRECTORY);
      return Promise.all(
        paths.map(async (path) => ({ id: path, text: strFromU8(await readRemoteFile(path)) })),
      );
    },
    async uploadCertificate(sha256, uri) {
      await assertAvailable();
      const bytes = await fileStore.readBytes(uri);
      await remoteDirectory.writeFile(`${CERTIFICATE_DIRECTORY}/${sha256}`, bytes);
    },
    async downloadCertificate(sha256) {
      await assertAvailable();
      const path = `${CERTIFICATE_DIRECTORY}/${sha256}`;
      return (await remoteDirectory.hasFile(path)) ? readRemoteFile(path) : null;
    },
    async deleteRemoteData() {
      await assertAvailable();
      await remoteDirectory.deleteDirectory(SNAPSHOT_DIRECTORY);
      await remoteDirectory.deleteDirectory(CERTIFICATE_DIRECTORY);
    },
  };
}
