import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { AppDirectory, FileStore } from '@/shared/services/fileStore';

import {
  getAppCacheDirectory,
  getUserCacheDirectories,
  reserveTemporaryFile,
} from './cacheDirectories';

function deleteIfExists(entry: Directory | File) {
  if (entry.exists) {
    entry.delete();
  }
}

function createParentDirectory(file: File) {
  file.parentDirectory.create({ idempotent: true, intermediates: true });
}

/** On a full disk, Android's `write` can store part of the bytes and report no error. */
function appendBytes(file: File, bytes: Uint8Array) {
  const expectedByteCount = (file.exists ? file.size : 0) + bytes.byteLength;
  file.write(bytes, { append: true });
  if (file.size !== expectedByteCount) {
    throw new Error(`${file.name} has ${file.size} bytes; expected ${expectedByteCount}`);
  }
}

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) {
    throw new Error(`No file exists at uri (${uri})`);
  }
  return file;
}

function createAppDirectory(root: Directory): AppDirectory {
  return {
    hasFile: async (path) => new File(root, path).exists,
    getUri: async (path) => new File(root, path).uri,
    async writeFile(path, bytes) {
      const file = new File(root, path);
      const temporaryFile = reserveTemporaryFile();
      try {
        appendBytes(temporaryFile, bytes);
        createParentDirectory(file);
        temporaryFile.moveSync(file, { overwrite: true });
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },
    async appendToFile(path, bytes) {
      const file = new File(root, path);
      createParentDirectory(file);
      appendBytes(file, bytes);
    },
    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => (directoryPath === '' ? file.name : `${directoryPath}/${file.name}`));
    },
    deleteFile: async (path) => deleteIfExists(new File(root, path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(root, path)),
  };
}

export function createDeviceFileStore(): FileStore {
  return {
    documents: createAppDirectory(Paths.document),
    cache: createAppDirectory(getAppCacheDirectory()),
    getByteCount: async (uri) => getExistingFile(uri).size,
    readBytes: async (uri) => new File(uri).bytes(),
    async readByteRange(uri, offset, byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    async deleteTemporaryFile(uri) {
      const file = new File(uri);
      if (file.uri.startsWith(Paths.cache.uri)) {
        deleteIfExists(file);
      }
    },
    async clearCache() {
      getUserCacheDirectories().forEach(deleteIfExists);
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
