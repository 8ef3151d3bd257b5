import { readFileSync, writeFileSync } from 'node:fs';
import { beforeEach, expect, test, vi } from 'vitest';

import { createFakeNetworkMonitor } from '@dev/fakes/fakeNetworkMonitor';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';
import { setRootDirectory } from '@dev/testing/expoFileSystemStandIn';

import { createSyncStore } from './syncStoreAdapter';
import { createICloudDirectory } from './syncStoreICloud';

const { cloudFiles, CloudStorage } = vi.hoisted(() => {
  const cloudFiles = new Map<string, Uint8Array>();
  const listPaths = (path: string) => [...cloudFiles.keys()].filter((key) => key.startsWith(path));
  const CloudStorage = {
    isCloudAvailable: vi.fn(async () => true),
    exists: async (path: string) => listPaths(path).length > 0,
    readdir: async (path: string) => listPaths(path).map((key) => key.slice(path.length + 1)),
    unlink: async (path: string) => void cloudFiles.delete(path),
    rmdir: async (path: string) => listPaths(path).forEach((key) => cloudFiles.delete(key)),
    triggerSync: vi.fn(async () => undefined),
    uploadFile: vi.fn(async (path: string, localPath: string) => {
      cloudFiles.set(path, readFileSync(localPath));
    }),
    downloadFile: async (path: string, localPath: string) =>
      writeFileSync(localPath, cloudFiles.get(path) ?? '', { flag: 'wx' }),
  };
  return { cloudFiles, CloudStorage };
});

vi.mock('react-native-cloud-storage', () => ({ CloudStorage }));
vi.mock('expo-file-system', () => import('@dev/testing/expoFileSystemStandIn'));
vi.mock('expo-crypto', () => import('node:crypto'));

const SNAPSHOT = { id: '1-a', bytes: Uint8Array.of(0, 255) };

const createStore = (networkMonitor = createFakeNetworkMonitor()) =>
  createSyncStore(createICloudDirectory(), networkMonitor);

beforeEach(() => {
  setRootDirectory(`${createTemporaryDirectory()}/path with spaces`);
  cloudFiles.clear();
});

test('binary content survives a push and a pull', async () => {
  const syncStore = createStore();

  await syncStore.pushSnapshot(SNAPSHOT);

  expect(await syncStore.pullSnapshots(['1-a'])).toEqual([SNAPSHOT]);
});

test('a placeholder is listed, and a pull starts its download', async () => {
  cloudFiles.set('/sync/.snapshot-1-a.jsonl.icloud', new Uint8Array());
  const syncStore = createStore();

  expect((await syncStore.listContents()).snapshotIds).toEqual(['1-a']);
  expect(await syncStore.pullSnapshots(['1-a'])).toEqual([]);
  expect(CloudStorage.triggerSync).toHaveBeenCalledWith('/sync/snapshot-1-a.jsonl');
});

test('erasing the synced copy deletes files and placeholders', async () => {
  cloudFiles.set('/sync/.snapshot-2-b.jsonl.icloud', new Uint8Array());
  const syncStore = createStore();
  await syncStore.pushSnapshot(SNAPSHOT);

  await syncStore.deleteRemoteData();

  expect([...cloudFiles.keys()]).toEqual([]);
});

test('a push while offline is unreachable, although iCloud would accept the local copy', async () => {
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setOnline(false);

  await expect(createStore(networkMonitor).pushSnapshot(SNAPSHOT)).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('the status is refused without an iCloud account', async () => {
  CloudStorage.isCloudAvailable.mockResolvedValueOnce(false);

  expect(await createStore().getStatus()).toBe('refused');
});

test('a failed write is a refusal', async () => {
  CloudStorage.uploadFile.mockRejectedValueOnce({ code: 'ERR_WRITE_ERROR' });

  await expect(createStore().pushSnapshot(SNAPSHOT)).rejects.toMatchObject({ reason: 'refused' });
});
