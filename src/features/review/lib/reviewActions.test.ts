import { describe, expect, it } from 'vitest';

import { selectActivities } from '@/entities/activity/lib/queries';
import { updateActivity } from '@/entities/activity/service';
import { selectCertificates } from '@/entities/certificate/lib/queries';
import { FreeLimitError } from '@/entities/entitlement/service';
import type { Staged } from '@/entities/staged/model';
import { drainImportQueue, startImportQueue } from '@/features/capture/lib/importQueue';
import { deleteUnusedCertificates } from '@/features/storage/lib/certificateCleanup';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createActivityDraft } from '@dev/testing/factories';
import {
  addManualActivities,
  getImportedTitles,
  getStatuses,
  pickCourses,
  runImport,
} from '@dev/testing/importFixtures';
import { createTestRuntime, grantPro } from '@dev/testing/testRuntime';

import { dismissItem, reuseDuplicate, saveReviewedItem, undoFiling } from './reviewActions';

const sepsis = { title: 'Sepsis: Early Recognition', completedOn: '2026-09-14' };
const wounds = { title: 'Dressing Selection for Wounds', completedOn: '2026-08-03' };

async function importSepsis(runtime: Runtime): Promise<Staged> {
  const [staged] = await runImport(runtime, await pickCourses(runtime, [sepsis]));
  return staged ?? expect.unreachable();
}

async function importBoth(runtime: Runtime): Promise<[Staged, Staged]> {
  const [first, second] = await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));
  return first && second ? [first, second] : expect.unreachable();
}

const saveAs = (runtime: Runtime, { certificateId, id }: Staged, title: string) =>
  saveReviewedItem(runtime, id, createActivityDraft({ certificateId, title }));

describe('saveReviewedItem', () => {
  it('creates one activity when it is called twice', async () => {
    const runtime = await createTestRuntime();
    const staged = await importSepsis(runtime);

    expect(saveAs(runtime, staged, 'Corrected')).toBe(saveAs(runtime, staged, 'Corrected'));
    expect(getImportedTitles(runtime)).toEqual(['Corrected']);
  });

  it('saves the draft, not the values as read, after the free limit and an upgrade', async () => {
    const runtime = await createTestRuntime();
    startImportQueue(runtime);
    addManualActivities(runtime, 20);
    const [held] = await importBoth(runtime);
    expect(() => saveAs(runtime, held, 'Corrected')).toThrow(FreeLimitError);

    grantPro(runtime);
    await drainImportQueue(runtime);
    saveAs(runtime, held, 'Corrected');

    expect(getImportedTitles(runtime)).toEqual([wounds.title, 'Corrected']);
  });
});

describe('dismissItem', () => {
  it('lets the file be imported again without a warning', async () => {
    const runtime = await createTestRuntime();
    dismissItem(runtime, await importSepsis(runtime));

    expect((await importSepsis(runtime)).status).toBe('ready');
  });

  it('keeps the file for Undo', async () => {
    const runtime = await createTestRuntime();
    const undoDismissal = dismissItem(runtime, await importSepsis(runtime));
    await deleteUnusedCertificates(runtime);
    undoDismissal();

    expect(getStatuses(runtime)).toEqual(['ready']);
    expect(await runtime.services.fileStore.documents.listFiles('certificates')).toHaveLength(1);
  });

  it('deletes the file once Undo has expired', async () => {
    const runtime = await createTestRuntime();
    dismissItem(runtime, await importSepsis(runtime));
    runtime.services.clock.setDate('2027-01-11');
    await deleteUnusedCertificates(runtime);

    expect(await runtime.services.fileStore.documents.listFiles('certificates')).toEqual([]);
  });
});

describe('reuseDuplicate', () => {
  it('backs a second activity with the stored file', async () => {
    const runtime = await createTestRuntime();
    saveAs(runtime, await importSepsis(runtime), 'First course');
    const duplicate = await importSepsis(runtime);
    reuseDuplicate(runtime, duplicate.id);
    await drainImportQueue(runtime);
    expect(getStatuses(runtime)).toEqual(['filed', 'ready']);

    saveAs(runtime, duplicate, 'Second course');

    expect(getImportedTitles(runtime).sort()).toEqual(['First course', 'Second course']);
    expect(selectCertificates(runtime.store.database)).toHaveLength(1);
  });
});

describe('undoFiling', () => {
  it('returns the item to review, and neither an upgrade nor a launch files it again', async () => {
    const runtime = await createTestRuntime();
    const [filed] = await importBoth(runtime);
    undoFiling(runtime, [filed.id]);
    startImportQueue(runtime);
    grantPro(runtime);
    await drainImportQueue(runtime);

    expect(getStatuses(runtime)).toEqual(['ready', 'filed']);
    expect(getImportedTitles(runtime)).toEqual([wounds.title]);
  });

  it('keeps an activity that the user has edited', async () => {
    const runtime = await createTestRuntime();
    const [edited, unedited] = await importBoth(runtime);
    runtime.store.write((transaction) =>
      updateActivity(transaction, edited.activityId ?? '', { notes: 'Paid by my employer' }),
    );
    undoFiling(runtime, [edited.id, unedited.id]);

    expect(selectActivities(runtime.store.database)).toMatchObject([
      { title: sepsis.title, notes: 'Paid by my employer' },
    ]);
  });
});
