import initSqlJs from 'sql.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { countActivities } from '@/entities/activity/lib/queries';
import { activityTable } from '@/entities/activity/model';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { selectCertificates } from '@/entities/certificate/lib/queries';
import { getCertificateFileQueue } from '@/entities/certificate/service';
import { REVIEW_STATUSES, stagedTable } from '@/entities/staged/model';
import { openBackup } from '@/features/backup/lib/openBackup';
import { restoreBackup } from '@/features/backup/lib/restoreBackup';
import { writeBackup } from '@/features/backup/lib/writeBackup';
import { importFiles } from '@/features/capture/lib/importFiles';
import { drainImportQueue } from '@/features/capture/lib/importQueue';
import { runSync } from '@/features/sync/lib/syncScheduler';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { AppDirectory } from '@/shared/services/fileStore';
import { createSqlJsDatabase } from '@dev/database/createSqlJsDatabase';
import { createPickedFile } from '@dev/testing/createPickedFile';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  addActivityWithFile,
  createDevicePair,
  getActivityTitles,
  readCertificateTexts,
  relaunchRuntime,
  turnSyncOn,
} from '@dev/testing/syncHelpers';
import { addCredential, createTestRuntime, type TestRuntime } from '@dev/testing/testRuntime';
import { injectWriteFault, type WriteFault } from '@dev/testing/writeFaults';

import { initializeRuntime, runBackgroundWork } from './runtime';

// The app logs each injected fault.
beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => undefined));

async function createFaultyDevice(fault: WriteFault, remoteDirectory?: AppDirectory) {
  const connection = new (await initSqlJs()).Database();
  const services = await createTestServices({
    database: createSqlJsDatabase(connection),
    remoteDirectory,
  });
  const { armFault, faultyServices, hasFaultOccurred } = injectWriteFault(
    services,
    connection,
    fault,
  );
  const runtime: TestRuntime = await relaunchRuntime(faultyServices);

  return {
    runtime,
    hasFaultOccurred,
    /** Runs `operation` with the fault, then starts the app again and waits for its start-up work. */
    async runAndRelaunch(operation: () => Promise<unknown>) {
      armFault();
      const [{ status }] = await Promise.allSettled([operation()]);
      const relaunchedRuntime = await initializeRuntime(services);
      await runBackgroundWork(services);
      await getCertificateFileQueue(relaunchedRuntime)(async () => undefined);
      relaunchedRuntime.stopSubscribers();
      await expectFilesToMatchRecords(relaunchedRuntime);
      return { relaunchedRuntime, isFulfilled: status === 'fulfilled' };
    },
  };
}

const selectReviewItems = ({ store }: Runtime) =>
  store.database
    .select()
    .from(stagedTable)
    .all()
    .filter(({ status }) => REVIEW_STATUSES.includes(status));

async function expectFilesToMatchRecords(runtime: Runtime) {
  const { database } = runtime.store;
  const records = [...database.select().from(activityTable).all(), ...selectReviewItems(runtime)];
  const usedIds = new Set(records.map((record) => record.certificateId));
  const usedPaths = selectCertificates(database)
    .filter(({ id }) => usedIds.has(id))
    .map(({ localPath }) => localPath);
  const storedPaths = await runtime.services.fileStore.documents.listFiles(CERTIFICATE_DIRECTORY);
  expect(storedPaths.sort()).toEqual(usedPaths.sort());
}

describe.each(['diskFull', 'kill'] as const)('a %s fault at each write', (mode) => {
  /** Calls `checkFault` with each write index, until it reports that the operation had no such write. */
  async function checkEachWrite(checkFault: (fault: WriteFault) => Promise<boolean>) {
    let writeIndex = 0;
    while (await checkFault({ mode, writeIndex })) {
      writeIndex += 1;
    }
    expect(writeIndex).toBeGreaterThan(5);
  }

  test('of an import leaves each staged file filed or in the review queue', async () => {
    await checkEachWrite(async (fault) => {
      const { hasFaultOccurred, runAndRelaunch, runtime } = await createFaultyDevice(fault);
      const files = await Promise.all(
        ['clean-1.pdf', 'clean-2.pdf'].map((name) =>
          createPickedFile(runtime.services, `dev/certificates/acceptance/${name}`),
        ),
      );
      let stagedCount = 0;

      const { relaunchedRuntime } = await runAndRelaunch(async () => {
        stagedCount = importFiles(runtime, files).length;
        await drainImportQueue(runtime);
      });

      const activityCount = countActivities(relaunchedRuntime.store.database);
      expect(activityCount + selectReviewItems(relaunchedRuntime).length).toBe(stagedCount);
      return hasFaultOccurred();
    });
  });

  test('of a restore leaves all of the backup or none of it', async () => {
    const source = await createTestRuntime();
    addCredential(source);
    await addActivityWithFile(source, 'a', { title: 'a' });
    await addActivityWithFile(source, 'b', { title: 'b' });
    const backup = await openBackup(source.services, (await writeBackup(source)).uri);

    await checkEachWrite(async (fault) => {
      const { hasFaultOccurred, runAndRelaunch, runtime } = await createFaultyDevice(fault);
      await addActivityWithFile(runtime, 'local', { title: 'local' });

      const { isFulfilled, relaunchedRuntime } = await runAndRelaunch(() =>
        restoreBackup(runtime, backup),
      );

      const expectedNames = isFulfilled ? ['a', 'b', 'local'] : ['local'];
      expect(getActivityTitles(relaunchedRuntime)).toEqual(expectedNames);
      expect(await readCertificateTexts(relaunchedRuntime)).toEqual(expectedNames);
      return hasFaultOccurred();
    });
  });

  test('of a sync is repaired by the next launch', async () => {
    await checkEachWrite(async (fault) => {
      const { first: otherDevice, remoteDirectory } = await createDevicePair();
      for (const name of ['a', 'b', 'c']) {
        await addActivityWithFile(otherDevice, name, { title: name });
        await runSync(otherDevice);
      }
      const { hasFaultOccurred, runAndRelaunch, runtime } = await createFaultyDevice(
        fault,
        remoteDirectory,
      );
      await addActivityWithFile(runtime, 'local', { title: 'local' });
      await turnSyncOn(runtime);

      const { relaunchedRuntime } = await runAndRelaunch(() => runSync(runtime));
      await runSync(otherDevice);

      for (const device of [relaunchedRuntime, otherDevice]) {
        expect(getActivityTitles(device)).toEqual(['a', 'b', 'c', 'local']);
        expect(await readCertificateTexts(device)).toEqual(['a', 'b', 'c', 'local']);
      }
      return hasFaultOccurred();
    });
  });
});
