import { afterEach, describe, expect, it, vi } from 'vitest';

import { deleteActivity } from '@/entities/activity/service';
import { countReviewItems, selectStagedItems } from '@/entities/staged/lib/queries';
import { createRuntime, type Runtime } from '@/shared/runtime/createRuntime';
import {
  addManualActivities,
  getImportedTitles,
  getStatuses,
  pickAcceptanceFiles,
  pickCourses,
  runImport,
} from '@dev/testing/importFixtures';
import { addCredential, createTestRuntime, grantPro } from '@dev/testing/testRuntime';

import { importFiles } from './importFiles';
import { cancelImports, drainImportQueue, startImportQueue } from './importQueue';
import { markSummarySeen, selectImportSummary } from './importSummary';

const twoCourses = [
  { title: 'Sepsis: Early Recognition' },
  { title: 'Dressing Selection for Wounds' },
];
const fiveCourses = [
  { title: 'Airway Assessment Basics', completedOn: '2024-03-01' },
  { title: 'Bedside Handoff Skills', completedOn: '2026-02-01' },
  { title: 'Chest Tube Care', completedOn: '2026-12-01' },
  { title: 'Delirium in Older Adults', completedOn: '2026-05-01' },
  { title: 'Early Mobility After Surgery', completedOn: '2026-03-01' },
];

afterEach(() => vi.restoreAllMocks());

/** Starts a new process on the same database and files. */
async function relaunch({ services }: Runtime): Promise<Runtime> {
  const runtime = await createRuntime(services);
  startImportQueue(runtime);
  return runtime;
}

/** Simulates a kill: the next call never settles. Resolves when that call is made. */
function killAtNextCall(spy: { mockImplementationOnce(run: () => Promise<never>): unknown }) {
  return new Promise<void>((resolve) => {
    spy.mockImplementationOnce(() => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

describe('resuming', () => {
  it('files 3 and queues 2 after a kill that follows the second file', async () => {
    const runtime = await createTestRuntime();
    const { documentReader } = runtime.services;
    const names = ['clean-1.pdf', 'clean-2.pdf', 'clean-3.pdf', 'blurred-1.pdf', 'blurred-2.pdf'];
    const { readPageLines } = documentReader;
    const spy = vi.spyOn(documentReader, 'readPageLines');
    spy.mockImplementationOnce(readPageLines).mockImplementationOnce(readPageLines);
    const kill = killAtNextCall(spy);
    importFiles(runtime, await pickAcceptanceFiles(runtime, names));
    await kill;
    expect(getImportedTitles(runtime)).toHaveLength(2);

    await drainImportQueue(await relaunch(runtime));

    expect(getImportedTitles(runtime)).toHaveLength(3);
    expect(countReviewItems(runtime.store.database)).toBe(2);
  });

  it('fails a file that killed the process twice, and files the rest', async () => {
    const runtime = await createTestRuntime();
    const spy = vi.spyOn(runtime.services.documentReader, 'readPageLines');
    const kills = [killAtNextCall(spy), killAtNextCall(spy)];
    importFiles(runtime, await pickCourses(runtime, twoCourses));
    await kills[0];
    await relaunch(runtime);
    await kills[1];

    await drainImportQueue(await relaunch(runtime));

    expect(getStatuses(runtime)).toEqual(['failed', 'filed']);
  });

  it.each([
    [1, ['filed', 'filed']],
    [2, ['failed', 'filed']],
  ])('after %i reader errors gives %j', async (errorCount, expectedStatuses) => {
    const runtime = await createTestRuntime();
    vi.spyOn(console, 'error').mockReturnValue();
    const spy = vi.spyOn(runtime.services.documentReader, 'readPageLines');
    for (let index = 0; index < errorCount; index++) {
      spy.mockRejectedValueOnce(new Error('out of memory'));
    }
    await runImport(runtime, await pickCourses(runtime, twoCourses));

    expect(getStatuses(runtime)).toEqual(expectedStatuses);
  });

  it('after a kill during copying, imports the copies that remain and names the others', async () => {
    const runtime = await createTestRuntime();
    vi.spyOn(console, 'error').mockReturnValue();
    const { fileStore } = runtime.services;
    const files = await pickAcceptanceFiles(runtime, ['clean-1.pdf', 'clean-2.pdf']);
    const kill = killAtNextCall(vi.spyOn(fileStore, 'readBytes'));
    importFiles(runtime, files);
    await kill;
    await fileStore.deleteTemporaryFile(files[1]?.uri ?? '');

    await drainImportQueue(await relaunch(runtime));

    expect(selectStagedItems(runtime.store.database)).toMatchObject([
      { fileName: 'clean-1.pdf', status: 'filed' },
      {
        fileName: 'clean-2.pdf',
        status: 'failed',
        error: expect.stringContaining('import it again'),
      },
    ]);
  });

  it('stages the photos that were pending when the process was killed', async () => {
    const runtime = await createTestRuntime();
    runtime.services.filePicker.setPendingPhotos(await pickCourses(runtime, twoCourses.slice(1)));
    startImportQueue(runtime);

    await vi.waitUntil(() => countReviewItems(runtime.store.database) === 1, 60_000);
    expect(getStatuses(runtime)).toEqual(['ready']);
  });

  it('reads a single file before the rest of a batch', async () => {
    const runtime = await createTestRuntime();
    const [batch, singleFile] = await Promise.all([
      pickCourses(runtime, twoCourses),
      pickAcceptanceFiles(runtime, ['clean-1.pdf']),
    ]);
    importFiles(runtime, batch);
    importFiles(runtime, singleFile);
    const statusHistory: string[][] = [];
    runtime.store.revisions.subscribe(() => statusHistory.push(getStatuses(runtime)));
    await drainImportQueue(runtime);

    expect(statusHistory).toContainEqual(['parsing', 'parsing', 'ready']);
  });

  it('keeps the summary across launches until it has been seen', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, twoCourses));
    await drainImportQueue(await relaunch(runtime));
    expect(selectImportSummary(runtime.store.database)).toMatchObject({ filedCount: 2 });

    runtime.store.write(markSummarySeen);
    await drainImportQueue(await relaunch(runtime));

    expect(getStatuses(runtime)).toEqual([]);
  });
});

describe('the free limit', () => {
  async function importAtNineteenActivities(runtime: Runtime) {
    startImportQueue(runtime);
    const activityIds = addManualActivities(runtime, 19);
    await runImport(runtime, await pickCourses(runtime, fiveCourses));
    return activityIds;
  }

  it('files the newest of five clean files and queues four', async () => {
    const runtime = await createTestRuntime();
    await importAtNineteenActivities(runtime);

    expect(getImportedTitles(runtime)).toEqual(['Chest Tube Care']);
    expect(countReviewItems(runtime.store.database)).toBe(4);
  });

  it('prefers the current cycle to a newer certificate outside it', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime, { cycleStart: '2024-07-01', cycleEnd: '2026-06-30' });
    await importAtNineteenActivities(runtime);

    expect(getImportedTitles(runtime)).toEqual(['Delirium in Older Adults']);
  });

  it('files the held items after an upgrade', async () => {
    const runtime = await createTestRuntime();
    await importAtNineteenActivities(runtime);
    grantPro(runtime);
    await drainImportQueue(runtime);

    expect(getImportedTitles(runtime)).toHaveLength(5);
  });

  it('does not fill the slot of a deleted activity', async () => {
    const runtime = await createTestRuntime();
    const [activityId = ''] = await importAtNineteenActivities(runtime);
    runtime.store.write((transaction) => deleteActivity(transaction, activityId));
    await drainImportQueue(runtime);

    expect(getImportedTitles(runtime)).toHaveLength(1);
  });
});

describe('cancelImports', () => {
  async function cancelDuringReading(runtime: Runtime) {
    const spy = vi.spyOn(runtime.services.documentReader, 'readPageLines');
    importFiles(runtime, await pickCourses(runtime, fiveCourses));
    await vi.waitUntil(() => spy.mock.calls.length > 0, { interval: 1, timeout: 60_000 });
    await cancelImports(runtime);
  }

  it('writes nothing after it resolves', async () => {
    const runtime = await createTestRuntime();
    await cancelDuringReading(runtime);
    const { revision } = runtime.store.revisions.getState();
    await drainImportQueue(runtime);

    expect(runtime.store.revisions.getState().revision).toBe(revision);
    expect(getStatuses(runtime)).not.toContain('parsing');
  });

  it('leaves the queue usable', async () => {
    const runtime = await createTestRuntime();
    await cancelDuringReading(runtime);

    expect(await runImport(runtime, await pickCourses(runtime, twoCourses))).toMatchObject([
      { status: 'filed' },
      { status: 'filed' },
    ]);
  });
});
