import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';

import type { AppDirectory } from '@/shared/services/fileStore';
import { createSqlJsDatabase } from '@dev/database/createSqlJsDatabase';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeNetworkMonitor } from '@dev/fakes/fakeNetworkMonitor';
import { createFakePreferenceStore } from '@dev/fakes/fakePreferenceStore';
import { createFakeSyncStore } from '@dev/fakes/fakeSyncStore';

import type { TestServices } from './createTestServices';
import { createMemoryDirectory, createMemoryFileStore, type MemoryFiles } from './memoryFileStore';
import { relaunchRuntime, turnSyncOn } from './syncHelpers';
import { grantPro, type TestRuntime } from './testRuntime';

export type SyncSimulation = ReturnType<typeof createSyncSimulation>;

/** Creates in-memory devices with sequential ids, so that a seed reproduces a whole history. */
export function createSyncSimulation(baseServices: TestServices) {
  const files: MemoryFiles = new Map();
  const storage = createMemoryDirectory(files, 'remote');
  const connections: initSqlJs.Database[] = [];
  let uuidCount = 0;
  let writeCountBeforeFailure = Infinity;

  const remoteDirectory: AppDirectory = {
    ...storage,
    async writeFile(path, bytes) {
      if (writeCountBeforeFailure-- > 0) {
        return storage.writeFile(path, bytes);
      }
      await storage.writeFile(path, bytes.subarray(0, bytes.length >> 1));
      throw new Error(`Write of path (${path}) was interrupted`);
    },
  };

  return {
    async createDevice(deviceId: string): Promise<TestRuntime> {
      const connection = new (await initSqlJs()).Database();
      const fileStore = createMemoryFileStore(files, `device-${connections.push(connection)}`);
      const networkMonitor = createFakeNetworkMonitor();
      const runtime = await relaunchRuntime({
        ...baseServices,
        clock: createFakeClock(),
        cryptography: { ...baseServices.cryptography, createUuid: () => `id-${++uuidCount}` },
        database: createSqlJsDatabase(connection),
        fileStore,
        networkMonitor,
        preferenceStore: createFakePreferenceStore(),
        syncStore: createFakeSyncStore({ fileStore, networkMonitor, remoteDirectory }),
      });
      runtime.store.database.run(sql`UPDATE replica SET device_id = ${deviceId}`);
      grantPro(runtime);
      await turnSyncOn(runtime);
      return runtime;
    },
    /** After `writeCount` more remote writes, each write stores half of its bytes and rejects. */
    setWriteCountBeforeFailure(writeCount: number) {
      writeCountBeforeFailure = writeCount;
    },
    closeDatabases: () => connections.forEach((connection) => connection.close()),
  };
}
