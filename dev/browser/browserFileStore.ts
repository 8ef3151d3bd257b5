import type { FileStore } from '@/shared/services/fileStore';

import {
  createBlobDirectory,
  createIndexedDbStorage,
  createMemoryStorage,
  revokeBlobUri,
} from './blobDirectory';

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();
const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** Keeps documents in IndexedDB and the cache in memory. URIs are blob: URLs. */
export function createBrowserFileStore(): FileStore {
  const documents = createBlobDirectory(createIndexedDbStorage('documents'));
  const cache = createBlobDirectory(createMemoryStorage());

  return {
    documents,
    cache,
    getByteCount: async (uri) => (await fetchBlob(uri)).size,
    readBytes: async (uri) => readBlob(await fetchBlob(uri)),
    readByteRange: async (uri, offset, byteCount) =>
      readBlob((await fetchBlob(uri)).slice(offset, offset + byteCount)),
    async deleteTemporaryFile(uri) {
      const cachePath = cache.findPath(uri);
      if (cachePath !== undefined) {
        await cache.deleteFile(cachePath);
      } else if (documents.findPath(uri) === undefined) {
        revokeBlobUri(uri);
      }
    },
    clearCache: () => cache.deleteDirectory(''),
  };
}
