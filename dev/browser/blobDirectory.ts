import { del, get, keys, set } from 'idb-keyval';

import type { AppDirectory } from '@/shared/services/fileStore';

interface BlobStorage {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export interface BlobDirectory extends AppDirectory {
  /** Returns the path for which `getUri` returned `uri`. */
  findPath(uri: string): string | undefined;
}

/** A blob: URL has no file name, so the fragment carries it. */
export const createBlobUri = (blob: Blob, fileName: string) =>
  `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;

export const getBlobFileName = (uri: string) => decodeURIComponent(new URL(uri).hash.slice(1));

export const revokeBlobUri = (uri: string) => URL.revokeObjectURL(uri.replace(/#.*/, ''));

export function createMemoryStorage(): BlobStorage {
  const blobs = new Map<string, Blob>();

  return {
    getBlob: async (path) => blobs.get(path),
    setBlob: async (path, blob) => void blobs.set(path, blob),
    deleteBlob: async (path) => void blobs.delete(path),
    listPaths: async () => [...blobs.keys()],
  };
}

export function createIndexedDbStorage(name: string): BlobStorage {
  const prefix = `${name}/`;

  return {
    getBlob: (path) => get(prefix + path),
    setBlob: (path, blob) => set(prefix + path, blob),
    deleteBlob: (path) => del(prefix + path),
    listPaths: async () =>
      (await keys<string>())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const toPathPrefix = (directoryPath: string) => directoryPath.replace(/([^/])$/, '$1/');

export function createBlobDirectory(storage: BlobStorage): BlobDirectory {
  const urisByPath = new Map<string, string>();

  function releaseUri(path: string) {
    const uri = urisByPath.get(path);
    if (uri !== undefined) {
      revokeBlobUri(uri);
      urisByPath.delete(path);
    }
  }

  async function writeParts(path: string, parts: (Blob | Uint8Array)[]) {
    await storage.setBlob(path, new Blob(parts as BlobPart[]));
    releaseUri(path);
  }

  async function deleteFile(path: string) {
    await storage.deleteBlob(path);
    releaseUri(path);
  }

  const listDescendants = async (directoryPath: string) =>
    (await storage.listPaths()).filter((path) => path.startsWith(toPathPrefix(directoryPath)));

  return {
    findPath: (uri) => [...urisByPath].find(([, pathUri]) => pathUri === uri)?.[0],
    hasFile: async (path) => (await storage.getBlob(path)) !== undefined,
    async getUri(path) {
      const blob = await storage.getBlob(path);
      if (blob === undefined) {
        throw new Error(`path (${path}) does not exist`);
      }
      const uri = urisByPath.get(path) ?? createBlobUri(blob, path.replace(/.*\//, ''));
      urisByPath.set(path, uri);
      return uri;
    },
    writeFile: (path, bytes) => writeParts(path, [bytes]),
    appendToFile: async (path, bytes) =>
      writeParts(path, [(await storage.getBlob(path)) ?? new Blob(), bytes]),
    listFiles: async (directoryPath) =>
      (await listDescendants(directoryPath)).filter(
        (path) => !path.includes('/', toPathPrefix(directoryPath).length),
      ),
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all((await listDescendants(directoryPath)).map(deleteFile));
    },
  };
}
