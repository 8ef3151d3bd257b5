import { concatBytes } from '@/shared/lib/concatBytes';
import type { AppDirectory, FileStore } from '@/shared/services/fileStore';

/** File contents by URI. Stores that share one can read each other's URIs. */
export type MemoryFiles = Map<string, Uint8Array>;

export function createMemoryDirectory(files: MemoryFiles, rootUri: string): AppDirectory {
  const getUri = (path: string) => `${rootUri}/${path}`;
  const listUris = (path: string) =>
    [...files.keys()].filter((uri) => uri.startsWith(getUri(path)));

  return {
    hasFile: async (path) => files.has(getUri(path)),
    getUri: async (path) => getUri(path),
    writeFile: async (path, bytes) => void files.set(getUri(path), bytes.slice()),
    async appendToFile(path, bytes) {
      files.set(getUri(path), concatBytes([files.get(getUri(path)) ?? new Uint8Array(), bytes]));
    },
    listFiles: async (path) => listUris(`${path}/`).map((uri) => uri.slice(getUri('').length)),
    deleteFile: async (path) => void files.delete(getUri(path)),
    deleteDirectory: async (path) => listUris(`${path}/`).forEach((uri) => files.delete(uri)),
  };
}

/** For tests that run thousands of file operations and read no document. */
export function createMemoryFileStore(files: MemoryFiles, rootUri: string): FileStore {
  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (bytes === undefined) {
      throw new Error(`No file exists at uri (${uri})`);
    }
    return bytes;
  }

  return {
    documents: createMemoryDirectory(files, `${rootUri}/documents`),
    cache: createMemoryDirectory(files, `${rootUri}/cache`),
    getByteCount: async (uri) => getBytes(uri).length,
    readBytes: async (uri) => getBytes(uri).slice(),
    readByteRange: async (uri, offset, byteCount) =>
      getBytes(uri).slice(offset, offset + byteCount),
    deleteTemporaryFile: async (uri) => void files.delete(uri),
    clearCache: () => createMemoryDirectory(files, rootUri).deleteDirectory('cache'),
  };
}
