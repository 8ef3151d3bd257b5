import type { Database as SqlJsConnection } from 'sql.js';

import type { AppDirectory } from '@/shared/services/fileStore';
import { createSqlJsDatabase } from '@dev/database/createSqlJsDatabase';

import type { TestServices } from './createTestServices';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|commit)\b/i;

export interface WriteFault {
  /** `diskFull` fails one write; `kill` fails it and every later one. */
  mode: 'diskFull' | 'kill';
  /** The number of writes that succeed before the fault. */
  writeIndex: number;
}

/** Returns services over the same storage whose writes fail as `fault` says, once it is armed. */
export function injectWriteFault(
  services: TestServices,
  connection: SqlJsConnection,
  { mode, writeIndex }: WriteFault,
) {
  let isArmed = false;
  let writeCount = 0;

  function countWrite() {
    if (!isArmed) {
      return;
    }
    const index = writeCount++;
    if (mode === 'kill' ? index >= writeIndex : index === writeIndex) {
      throw new Error(`Injected ${mode} fault at write index (${index})`);
    }
  }

  const guardWrite =
    <Parameters extends unknown[]>(write: (...parameters: Parameters) => Promise<void>) =>
    async (...parameters: Parameters) => {
      countWrite();
      await write(...parameters);
    };

  const guardDirectory = (directory: AppDirectory): AppDirectory => ({
    ...directory,
    writeFile: guardWrite(directory.writeFile),
    appendToFile: guardWrite(directory.appendToFile),
    deleteFile: guardWrite(directory.deleteFile),
    deleteDirectory: guardWrite(directory.deleteDirectory),
  });

  // ROLLBACK still runs after a kill: it stands for SQLite's journal recovery at the next launch.
  const guardedConnection: SqlJsConnection = Object.create(connection);
  guardedConnection.prepare = (sqlText) => {
    if (WRITE_STATEMENT_PATTERN.test(sqlText)) {
      countWrite();
    }
    return connection.prepare(sqlText);
  };

  const { fileStore, preferenceStore, syncStore } = services;
  const faultyServices: TestServices = {
    ...services,
    database: createSqlJsDatabase(guardedConnection),
    fileStore: {
      ...fileStore,
      documents: guardDirectory(fileStore.documents),
      cache: guardDirectory(fileStore.cache),
      deleteTemporaryFile: guardWrite(fileStore.deleteTemporaryFile),
    },
    preferenceStore: { ...preferenceStore, setItem: guardWrite(preferenceStore.setItem) },
    syncStore: {
      ...syncStore,
      pushSnapshot: guardWrite(syncStore.pushSnapshot),
      deleteSnapshot: guardWrite(syncStore.deleteSnapshot),
      uploadCertificate: guardWrite(syncStore.uploadCertificate),
    },
  };

  return {
    faultyServices,
    armFault: () => void (isArmed = true),
    hasFaultOccurred: () => writeCount > writeIndex,
  };
}
