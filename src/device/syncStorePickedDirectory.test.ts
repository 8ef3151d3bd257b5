import { beforeEach, expect, test, vi } from 'vitest';

import { createFakeNetworkMonitor } from '@dev/fakes/fakeNetworkMonitor';
import { createFakePreferenceStore } from '@dev/fakes/fakePreferenceStore';

import { createSyncStore } from './syncStoreAdapter';
import { createPickedDirectory } from './syncStorePickedDirectory';

/** A document provider whose URIs are opaque ids. */
const { documents, Directory, File } = vi.hoisted(() => {
  const documents = new Map<string, Uint8Array>();
  let documentCount = 0;

  class File {
    constructor(readonly uri: string) {}
    get exists() {
      return documents.has(this.uri);
    }
    bytes = async () => documents.get(this.uri);
    write = (bytes: Uint8Array) => documents.set(this.uri, bytes);
    delete = () => documents.delete(this.uri);
    open() {
      const bytes = documents.get(this.uri) ?? new Uint8Array();
      return {
        size: bytes.length,
        readBytes: (count: number) => bytes.slice(0, count),
        close() {},
      };
    }
  }

  class Directory {
    static pickDirectoryAsync = vi.fn(async () => ({ uri: 'content://provider/tree/1' }));
    exists = true;
    list = () => [...documents.keys()].map((uri) => new File(uri));
    createFile = () => new File(`content://provider/document/${++documentCount}`);
  }
  return { documents, Directory, File };
});

vi.mock('expo-file-system', () => ({ Directory, File, FileMode: { ReadOnly: 'r' } }));

const SNAPSHOT = { id: '1-a', bytes: Uint8Array.of(0, 10, 255) };

const createStore = () =>
  createSyncStore(createPickedDirectory(createFakePreferenceStore()), createFakeNetworkMonitor());

async function createConnectedStore() {
  const syncStore = createStore();
  await syncStore.requestAccess();
  return syncStore;
}

beforeEach(() => documents.clear());

test('the status is refused after the user cancels the picker', async () => {
  const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  Directory.pickDirectoryAsync.mockRejectedValueOnce(cancellation);
  const syncStore = createStore();

  expect(await syncStore.requestAccess()).toBe(false);
  expect(await syncStore.getStatus()).toBe('refused');
});

test('another device identifies a snapshot by its content', async () => {
  await (await createConnectedStore()).pushSnapshot(SNAPSHOT);
  const otherStore = await createConnectedStore();

  const { snapshotIds } = await otherStore.listContents();

  expect(await otherStore.pullSnapshots(snapshotIds)).toEqual([SNAPSHOT]);
});

test('an incomplete file is not listed, and the next push replaces it', async () => {
  const syncStore = await createConnectedStore();
  await syncStore.pushSnapshot(SNAPSHOT);
  documents.forEach((bytes, uri) => documents.set(uri, bytes.slice(0, -1)));

  expect((await syncStore.listContents()).snapshotIds).toEqual([]);
  await syncStore.pushSnapshot(SNAPSHOT);

  expect((await syncStore.listContents()).snapshotIds).toEqual(['1-a']);
  expect(documents.size).toBe(1);
});

test('deleteRemoteData keeps the user’s own files', async () => {
  documents.set('content://provider/document/own', new TextEncoder().encode('My notes'));
  const syncStore = await createConnectedStore();
  await syncStore.pushSnapshot(SNAPSHOT);

  await syncStore.deleteRemoteData();

  expect([...documents.keys()]).toEqual(['content://provider/document/own']);
});
