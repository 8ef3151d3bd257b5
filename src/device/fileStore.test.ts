import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';
import { File, Paths, setRootDirectory } from '@dev/testing/expoFileSystemStandIn';

import { createDeviceFileStore } from './fileStore';

vi.mock('expo-file-system', () => import('@dev/testing/expoFileSystemStandIn'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-image', () => ({ Image: { clearDiskCache: vi.fn(), clearMemoryCache: vi.fn() } }));

beforeEach(() => setRootDirectory(createTemporaryDirectory()));
afterEach(() => vi.restoreAllMocks());

function writeCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create();
  file.write(Uint8Array.of(1));
  return file;
}

test('writeFile creates parent directories and replaces the previous content', async () => {
  const { documents, readBytes } = createDeviceFileStore();
  await documents.writeFile('certificates/a.pdf', Uint8Array.of(1, 2, 3));
  await documents.writeFile('certificates/a.pdf', Uint8Array.of(4));

  expect(await readBytes(await documents.getUri('certificates/a.pdf'))).toEqual(Uint8Array.of(4));
});

test('a short write rejects, keeps the previous content and leaves no temporary file', async () => {
  const { cache, documents, readBytes } = createDeviceFileStore();
  await documents.writeFile('a.pdf', Uint8Array.of(1));
  const { write } = File.prototype;
  vi.spyOn(File.prototype, 'write').mockImplementation(function (this: File, bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(documents.writeFile('a.pdf', Uint8Array.of(7, 8))).rejects.toThrow('expected 2');
  expect(await readBytes(await documents.getUri('a.pdf'))).toEqual(Uint8Array.of(1));
  expect(await cache.listFiles('')).toEqual([]);
});

test('appendToFile extends a file, and readByteRange stops at its end', async () => {
  const { cache, readByteRange } = createDeviceFileStore();
  await cache.appendToFile('exports/backup.zip', Uint8Array.of(1, 2));
  await cache.appendToFile('exports/backup.zip', Uint8Array.of(3));

  const uri = await cache.getUri('exports/backup.zip');
  expect(await readByteRange(uri, 1, 10)).toEqual(Uint8Array.of(2, 3));
});

test('listFiles returns the relative paths of direct children', async () => {
  const { documents } = createDeviceFileStore();
  await documents.writeFile('certificates/a.pdf', Uint8Array.of(1));
  await documents.writeFile('certificates/nested/b.pdf', Uint8Array.of(1));

  expect(await documents.listFiles('certificates')).toEqual(['certificates/a.pdf']);
  expect(await documents.listFiles('missing')).toEqual([]);
});

test('deleting a missing file or directory resolves', async () => {
  const { documents } = createDeviceFileStore();

  await expect(documents.deleteFile('missing.pdf')).resolves.toBeUndefined();
  await expect(documents.deleteDirectory('missing')).resolves.toBeUndefined();
});

test('deleteTemporaryFile deletes a picker copy and ignores a stored certificate', async () => {
  const { deleteTemporaryFile, documents } = createDeviceFileStore();
  const pickerCopy = writeCacheFile('DocumentPicker/a.pdf');
  await documents.writeFile('a.pdf', Uint8Array.of(1));

  await deleteTemporaryFile(pickerCopy.uri);
  await deleteTemporaryFile(await documents.getUri('a.pdf'));

  expect(pickerCopy.exists).toBe(false);
  expect(await documents.hasFile('a.pdf')).toBe(true);
});

test("clearCache deletes the user's files and keeps loaded fonts", async () => {
  const files = ['Perennial/a.csv', 'ImagePicker/b.jpg', 'Print/c.pdf', 'ExponentAsset-1.ttf'].map(
    writeCacheFile,
  );

  await createDeviceFileStore().clearCache();

  expect(files.filter((file) => file.exists).map((file) => file.name)).toEqual([
    'ExponentAsset-1.ttf',
  ]);
});
