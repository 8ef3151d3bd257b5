import type { File } from 'expo-file-system';
import { CloudStorage } from 'react-native-cloud-storage';

import { reserveTemporaryFile } from './cacheDirectories';
import type { CloudDirectory } from './syncStoreAdapter';

const DIRECTORY_PATH = '/sync';

/** iCloud lists a file that it has not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const getFilePath = (name: string) => `${DIRECTORY_PATH}/${name}`;
const getPlaceholderPath = (name: string) => getFilePath(`.${name}.icloud`);

/** CloudStorage transfers binary data only between files, and takes decoded paths instead of URIs. */
async function withTemporaryFile<Result>(
  transferFile: (file: File, localPath: string) => Promise<Result>,
): Promise<Result> {
  const file = reserveTemporaryFile();
  try {
    return await transferFile(file, decodeURIComponent(new URL(file.uri).pathname));
  } finally {
    if (file.exists) {
      file.delete();
    }
  }
}

async function listFileNames(): Promise<string[]> {
  if (!(await CloudStorage.exists(DIRECTORY_PATH))) {
    return [];
  }
  const names = await CloudStorage.readdir(DIRECTORY_PATH);
  return [...new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
}

async function readFile(name: string): Promise<null | Uint8Array> {
  if (await CloudStorage.exists(getFilePath(name))) {
    return withTemporaryFile(async (file, localPath) => {
      await CloudStorage.downloadFile(getFilePath(name), localPath);
      return file.bytes();
    });
  }
  if (await CloudStorage.exists(getPlaceholderPath(name))) {
    await CloudStorage.triggerSync(getFilePath(name));
  }
  return null;
}

async function deleteFile(name: string): Promise<void> {
  for (const path of [getFilePath(name), getPlaceholderPath(name)]) {
    if (await CloudStorage.exists(path)) {
      await CloudStorage.unlink(path);
    }
  }
}

async function deleteAllFiles(): Promise<void> {
  if (await CloudStorage.exists(DIRECTORY_PATH)) {
    await CloudStorage.rmdir(DIRECTORY_PATH, { recursive: true });
  }
}

export function createICloudDirectory(): CloudDirectory {
  return {
    kind: 'icloud',
    requestAccess: async () => true,
    hasAccess: () => CloudStorage.isCloudAvailable(),
    listFileNames,
    readFile,
    writeFile: (name, bytes) =>
      withTemporaryFile((file, localPath) => {
        file.write(bytes);
        return CloudStorage.uploadFile(getFilePath(name), localPath, {
          mimeType: 'application/octet-stream',
        });
      }),
    deleteFile,
    deleteAllFiles,
  };
}
