import { Directory, File, FileMode } from 'expo-file-system';

import { concatBytes } from '@/shared/lib/concatBytes';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type { PreferenceStore } from '@/shared/services/preferenceStore';

import type { CloudDirectory } from './syncStoreAdapter';

const DIRECTORY_URI_KEY = 'syncDirectoryUri';

// A document provider's URI can be an opaque id, and a write is not atomic. So each file starts with
// a line that holds its name and length, and a file without that line belongs to the user.
const HEADER_PATTERN = /^perennial-sync (\S+) (\d+)\n/;
const MAX_HEADER_BYTE_COUNT = 160;

interface SyncFile {
  file: File;
  name: string;
  headerByteCount: number;
  isComplete: boolean;
}

function readSyncFile(file: File): null | SyncFile {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const firstBytes = handle.readBytes(MAX_HEADER_BYTE_COUNT);
    const [header, name, byteCount] = HEADER_PATTERN.exec(String.fromCharCode(...firstBytes)) ?? [];
    if (header === undefined || name === undefined) {
      return null;
    }
    const isComplete = handle.size === header.length + Number(byteCount);
    return { file, name, headerByteCount: header.length, isComplete };
  } finally {
    handle.close();
  }
}

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';

/** A directory that the user picks through Android's Storage Access Framework. */
export function createPickedDirectory(preferenceStore: PreferenceStore): CloudDirectory {
  /** From the last listing. A complete file never changes, so its header is read once. */
  let syncFiles: SyncFile[] = [];

  async function getDirectory(): Promise<Directory> {
    const uri = await preferenceStore.getItem(DIRECTORY_URI_KEY);
    if (uri === null) {
      throw new Error(`Preference ${DIRECTORY_URI_KEY} is not set`);
    }
    return new Directory(uri);
  }

  async function refreshSyncFiles() {
    const knownFiles = new Map(syncFiles.map((syncFile) => [syncFile.file.uri, syncFile]));
    const listedFiles: (null | SyncFile)[] = [];
    for (const file of (await getDirectory()).list().filter((entry) => entry instanceof File)) {
      const knownFile = knownFiles.get(file.uri);
      if (knownFile?.isComplete) {
        listedFiles.push(knownFile);
      } else {
        listedFiles.push(readSyncFile(file));
        await yieldToEventLoop();
      }
    }
    syncFiles = listedFiles.filter((syncFile) => syncFile !== null);
  }

  function deleteSyncFiles(shouldDelete: (syncFile: SyncFile) => boolean) {
    for (const { file } of syncFiles.filter(shouldDelete)) {
      if (file.exists) {
        file.delete();
      }
    }
    syncFiles = syncFiles.filter((syncFile) => !shouldDelete(syncFile));
  }

  return {
    kind: 'directory',
    async requestAccess() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        await preferenceStore.setItem(DIRECTORY_URI_KEY, directory.uri);
        return true;
      } catch (error) {
        if (isCancellation(error)) {
          return false;
        }
        throw error;
      }
    },
    async hasAccess() {
      const uri = await preferenceStore.getItem(DIRECTORY_URI_KEY);
      return uri !== null && new Directory(uri).exists;
    },
    async listFileNames() {
      await refreshSyncFiles();
      return [...new Set(syncFiles.filter(({ isComplete }) => isComplete).map(({ name }) => name))];
    },
    async readFile(name) {
      const syncFile = syncFiles.find((entry) => entry.name === name && entry.isComplete);
      return syncFile?.file.exists
        ? (await syncFile.file.bytes()).slice(syncFile.headerByteCount)
        : null;
    },
    async writeFile(name, bytes) {
      // Overwriting can leave old bytes after shorter content, so a damaged copy is deleted first.
      deleteSyncFiles((syncFile) => syncFile.name === name);
      const file = (await getDirectory()).createFile(name, 'application/octet-stream');
      const header = new TextEncoder().encode(`perennial-sync ${name} ${bytes.length}\n`);
      file.write(concatBytes([header, bytes]));
    },
    deleteFile: async (name) => deleteSyncFiles((syncFile) => syncFile.name === name),
    async deleteAllFiles() {
      await refreshSyncFiles();
      deleteSyncFiles(() => true);
    },
  };
}
