import fc from 'fast-check';
import { expect, test } from 'vitest';

import { selectActivities } from '@/entities/activity/lib/queries';
import { activityTable } from '@/entities/activity/model';
import { deleteActivity, updateActivity } from '@/entities/activity/service';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { selectCertificate } from '@/entities/certificate/lib/queries';
import { getNextCycleDates } from '@/entities/credential/lib/cycleDates';
import { selectCredentials } from '@/entities/credential/lib/queries';
import { credentialTable } from '@/entities/credential/model';
import {
  deleteCredential,
  deleteCycle,
  recordVerification,
  renewCredential,
} from '@/entities/credential/service';
import { getSettings } from '@/entities/settings/service';
import { deleteUnusedCertificates } from '@/features/storage/lib/certificateCleanup';
import type { Transaction } from '@/shared/database/dataStore';
import { MS_PER_DAY } from '@/shared/lib/calendarDate';
import { createTestServices } from '@dev/testing/createTestServices';
import { createLinks } from '@dev/testing/factories';
import {
  addActivityWithFile,
  attachFile,
  relaunchRuntime,
  syncInOrder,
} from '@dev/testing/syncHelpers';
import { createSyncSimulation, type SyncSimulation } from '@dev/testing/syncSimulation';
import { addActivity, addCredential, type TestRuntime } from '@dev/testing/testRuntime';

import { selectRecordSet } from './recordStorage';
import { runSync } from './syncScheduler';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);

interface Step {
  runtime: TestRuntime;
  simulation: SyncSimulation;
  /** Selects the record to change and the value to write. */
  value: number;
  /** Ids of the records that any device has deleted. */
  deletedIds: Set<string>;
}

const pickItem = <Item>(items: Item[], value: number) => items[value % items.length];
const pickActivity = ({ runtime, value }: Step) =>
  pickItem(selectActivities(runtime.store.database), value);
const pickCredential = ({ runtime, value }: Step) =>
  pickItem(selectCredentials(runtime.store.database), value);

function pickLinks(step: Step) {
  const credential = pickCredential(step);
  return credential && step.value % 4 > 0 ? createLinks(credential.id) : [];
}

function writeIfFound<Target>(
  { runtime }: Step,
  target: Target | undefined,
  writeRows: (transaction: Transaction, target: Target) => unknown,
) {
  if (target !== undefined) {
    runtime.store.write((transaction) => void writeRows(transaction, target));
  }
}

const OPERATIONS = {
  addCredential: ({ runtime }) => addCredential(runtime),
  addActivity: (step) => addActivity(step.runtime, { links: pickLinks(step) }),
  // Few distinct files, so that devices often file the same one under different names.
  fileCertificate: ({ runtime, value }) =>
    addActivityWithFile(runtime, `file ${value % 4}`, { fileName: `${value}.pdf` }),
  async attachCertificate(step) {
    const activity = pickActivity(step);
    if (activity?.certificateId === null) {
      await attachFile(step.runtime, activity.id, `file of ${activity.id}`);
    }
  },
  editActivity: (step) =>
    writeIfFound(step, pickActivity(step), (transaction, { id }) =>
      updateActivity(transaction, id, { hours: 1 + step.value / 4, links: pickLinks(step) }),
    ),
  deleteActivity: (step) =>
    writeIfFound(step, pickActivity(step), (transaction, { id }) => {
      step.deletedIds.add(id);
      deleteActivity(transaction, id);
    }),
  deleteCredential: (step) =>
    writeIfFound(step, pickCredential(step), (transaction, { id }) => {
      step.deletedIds.add(id);
      deleteCredential(transaction, id);
    }),
  verifyCredential: (step) =>
    writeIfFound(step, pickCredential(step), (transaction, { id }) =>
      recordVerification(transaction, id, step.value % 2 === 0 ? 'active' : 'problem'),
    ),
  renewCredential: (step) =>
    writeIfFound(step, pickCredential(step), (transaction, credential) =>
      renewCredential(transaction, credential.id, {
        ...credential,
        ...getNextCycleDates(credential),
        requiredHours: step.value,
      }),
    ),
  undoRenewal: (step) =>
    writeIfFound(
      step,
      pickCredential(step),
      (transaction, { id, cycleIndex }) =>
        cycleIndex > 0 && deleteCycle(transaction, id, cycleIndex),
    ),
  skewClock: ({ runtime, value }) =>
    runtime.services.clock.advanceTime((value - 50) * 5 * MS_PER_DAY),
  setNetwork: ({ runtime, value }) => runtime.services.networkMonitor.setOnline(value % 3 > 0),
  setRefusal: ({ runtime, value }) => runtime.services.syncStore.setRefusing(value % 4 === 0),
  cleanUpFiles: ({ runtime }) => deleteUnusedCertificates(runtime),
  async interruptPush({ runtime, simulation, value }) {
    simulation.setWriteCountBeforeFailure(value % 3);
    await runSync(runtime);
    simulation.setWriteCountBeforeFailure(Infinity);
  },
} satisfies Record<string, (step: Step) => unknown>;

const operationNames = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

const historyArbitrary = fc.record({
  hasDuplicatedDeviceId: fc.boolean(),
  events: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      name: fc.oneof(
        { weight: 12, arbitrary: fc.constantFrom(...operationNames) },
        { weight: 4, arbitrary: fc.constant('sync' as const) },
        { weight: 1, arbitrary: fc.constantFrom('syncAllAtOnce' as const, 'relaunch' as const) },
      ),
      value: fc.nat(100),
    }),
    { minLength: 10, maxLength: 50, size: 'max' },
  ),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getRecordRows({ store }: TestRuntime) {
  const { database } = store;
  return [
    ...database.select().from(credentialTable).all(),
    ...database.select().from(activityTable).all(),
  ];
}

async function replayHistory(simulation: SyncSimulation, history: History) {
  const devices: TestRuntime[] = [];
  for (const deviceId of ['a', 'b', history.hasDuplicatedDeviceId ? 'a' : 'c']) {
    devices.push(await simulation.createDevice(deviceId));
  }
  const deletedIds = new Set<string>();
  const lastUpdatedAtById = new Map<string, number>();
  const idsWithCertificate = new Set<string>();

  for (const { deviceIndex, name, value } of history.events) {
    const runtime = devices[deviceIndex] as TestRuntime;
    if (name === 'sync') {
      await runSync(runtime);
    } else if (name === 'syncAllAtOnce') {
      await Promise.all(devices.map(runSync));
    } else if (name === 'relaunch') {
      devices[deviceIndex] = await relaunchRuntime(runtime.services);
    } else {
      await OPERATIONS[name]({ runtime, simulation, value, deletedIds });
      for (const row of getRecordRows(runtime)) {
        lastUpdatedAtById.set(row.id, Math.max(row.updatedAt, lastUpdatedAtById.get(row.id) ?? 0));
        if ('certificateId' in row && row.certificateId !== null) {
          idsWithCertificate.add(row.id);
        }
      }
    }
  }
  return { devices, deletedIds, idsWithCertificate, lastUpdatedAtById };
}

async function checkHistory(simulation: SyncSimulation, history: History) {
  const { devices, deletedIds, idsWithCertificate, lastUpdatedAtById } = await replayHistory(
    simulation,
    history,
  );
  for (const { services } of devices) {
    services.networkMonitor.setOnline(true);
    services.syncStore.setRefusing(false);
  }
  // A half-written certificate takes three rounds: its deletion, a new upload and the download.
  const newDevice = await simulation.createDevice('new');
  const allDevices = [...devices, newDevice];
  await syncInOrder(...allDevices, ...allDevices, ...allDevices);

  const rows = getRecordRows(newDevice);
  expect(new Map(rows.map((row) => [row.id, row.updatedAt]))).toEqual(lastUpdatedAtById);
  expect(rows.filter((row) => row.deletedAt !== null && !deletedIds.has(row.id))).toEqual([]);

  const records = selectRecordSet(newDevice.store.database);
  const expectedPaths = records.activities
    .filter(({ id }) => idsWithCertificate.has(id) && !deletedIds.has(id))
    .map(
      ({ certificateId }) =>
        selectCertificate(newDevice.store.database, certificateId ?? '')?.localPath,
    );
  for (const device of allDevices) {
    expect(selectRecordSet(device.store.database)).toEqual(records);
    expect(getSettings(device).syncState).toBe('upToDate');
    expect(await device.services.fileStore.documents.listFiles(CERTIFICATE_DIRECTORY)).toEqual(
      expect.arrayContaining(expectedPaths),
    );
  }
}

test(
  'three devices converge on the latest version of each record, and lose none that nobody deleted',
  { timeout: HISTORY_COUNT * 2000 },
  async () => {
    const baseServices = await createTestServices();
    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const simulation = createSyncSimulation(baseServices);
        await checkHistory(simulation, history).finally(simulation.closeDatabases);
      }),
      { seed: 2027, numRuns: HISTORY_COUNT },
    );
  },
);
