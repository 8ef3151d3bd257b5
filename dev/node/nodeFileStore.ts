import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { AppDirectory, FileStore } from '@/shared/services/fileStore';

export function createNodeDirectory(rootDirectory: string): AppDirectory {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function createParentDirectory(relativePath: string) {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
  }

  return {
    hasFile: async (filePath) => existsSync(resolvePath(filePath)),
    getUri: async (filePath) => pathToFileURL(resolvePath(filePath)).href,
    async writeFile(filePath, bytes) {
      await createParentDirectory(filePath);
      const temporaryPath = resolvePath(`${randomUUID()}.tmp`);
      await fs.writeFile(temporaryPath, bytes);
      await fs.rename(temporaryPath, resolvePath(filePath));
    },
    async appendToFile(filePath, bytes) {
      await createParentDirectory(filePath);
      await fs.appendFile(resolvePath(filePath), bytes);
    },
    async listFiles(directoryPath) {
      if (!existsSync(resolvePath(directoryPath))) {
        return [];
      }
      const entries = await fs.readdir(resolvePath(directoryPath), { withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.posix.join(directoryPath, entry.name));
    },
    deleteFile: (filePath) => fs.rm(resolvePath(filePath), { force: true }),
    deleteDirectory: (directoryPath) =>
      fs.rm(resolvePath(directoryPath), { force: true, recursive: true }),
  };
}

/** Stores files in `rootDirectory`/documents and `rootDirectory`/cache. URIs are file:// URLs. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const cacheDirectory = path.resolve(rootDirectory, 'cache');

  return {
    documents: createNodeDirectory(path.resolve(rootDirectory, 'documents')),
    cache: createNodeDirectory(cacheDirectory),
    getByteCount: async (uri) => (await fs.stat(fileURLToPath(uri))).size,
    // A Buffer differs from the phone's Uint8Array: its `slice` does not copy.
    readBytes: async (uri) => new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    async readByteRange(uri, offset, byteCount) {
      const file = await fs.open(fileURLToPath(uri));
      try {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await file.read(bytes, 0, byteCount, offset);
        return bytes.slice(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    async deleteTemporaryFile(uri) {
      const filePath = fileURLToPath(uri);
      if (filePath.startsWith(cacheDirectory + path.sep)) {
        await fs.rm(filePath, { force: true });
      }
    },
    clearCache: () => fs.rm(cacheDirectory, { force: true, recursive: true }),
  };
}
