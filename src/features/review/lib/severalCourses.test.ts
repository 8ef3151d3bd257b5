import { describe, expect, it } from 'vitest';

import { selectActivities } from '@/entities/activity/lib/queries';
import { selectStaged } from '@/entities/staged/lib/queries';
import { deleteUnusedCertificates } from '@/features/storage/lib/certificateCleanup';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createPickedFile } from '@dev/testing/createPickedFile';
import { createActivityDraft } from '@dev/testing/factories';
import { runImport } from '@dev/testing/importFixtures';
import { createTestRuntime } from '@dev/testing/testRuntime';

import { dismissItem, saveReviewedItem } from './reviewActions';
import { mayListSeveralCourses, stageNextCourse } from './severalCourses';

async function importCertificate(runtime: Runtime, fileName: string) {
  const file = await createPickedFile(runtime.services, `dev/certificates/${fileName}`);
  const [staged] = await runImport(runtime, [file]);
  return staged ?? expect.unreachable();
}

/** Saves the first course of a bundle and returns the item for its next one. */
async function saveFirstCourse(runtime: Runtime) {
  const staged = await importCertificate(runtime, 'bundle-three-certificates.pdf');
  const draft = createActivityDraft({ certificateId: staged.certificateId, title: 'First' });
  saveReviewedItem(runtime, staged.id, draft);
  const nextId = stageNextCourse(runtime, staged);
  return selectStaged(runtime.store.database, nextId) ?? expect.unreachable();
}

describe('mayListSeveralCourses', () => {
  it.each([
    ['bundle-three-certificates.pdf', true],
    ['cle-ethics-split.pdf', false],
    ['acceptance/clean-1.pdf', false],
  ])('for %s is %s', async (fileName, expected) => {
    const staged = await importCertificate(await createTestRuntime(), fileName);

    expect(mayListSeveralCourses(staged)).toBe(expected);
  });

  it('stays true for the next course', async () => {
    expect(mayListSeveralCourses(await saveFirstCourse(await createTestRuntime()))).toBe(true);
  });
});

describe('stageNextCourse', () => {
  it('backs a second activity with the same certificate', async () => {
    const runtime = await createTestRuntime();
    const { certificateId, id } = await saveFirstCourse(runtime);

    saveReviewedItem(runtime, id, createActivityDraft({ certificateId, title: 'Second' }));

    expect(selectActivities(runtime.store.database)).toMatchObject([
      { certificateId },
      { certificateId },
    ]);
  });

  it('keeps the file of the first course when the next is discarded', async () => {
    const runtime = await createTestRuntime();
    dismissItem(runtime, await saveFirstCourse(runtime));
    runtime.services.clock.setDate('2027-01-11');

    await deleteUnusedCertificates(runtime);

    expect(await runtime.services.fileStore.documents.listFiles('certificates')).toHaveLength(1);
  });
});
