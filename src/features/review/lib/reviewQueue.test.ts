import { describe, expect, it } from 'vitest';

import { selectCredentials } from '@/entities/credential/lib/queries';
import { updateStaged } from '@/entities/staged/service';
import { drainImportQueue } from '@/features/capture/lib/importQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { floridaCredential, texasCredential } from '@dev/testing/factories';
import {
  addManualActivities,
  getStatuses,
  pickAcceptanceFiles,
  pickCourses,
  runImport,
} from '@dev/testing/importFixtures';
import { addActivity, addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { getQueueEntries } from './queueEntries';
import { getNextItemId, selectReviewOrder, selectReviewQueue } from './reviewQueue';
import { describeItem, describeLinks } from './reviewText';

const sepsis = { title: 'Sepsis: Early Recognition', completedOn: '2026-09-14' };
const wounds = { title: 'Dressing Selection for Wounds', completedOn: '2025-08-03' };

const getEntries = ({ store: { database } }: Runtime) =>
  getQueueEntries(selectReviewQueue(database), selectCredentials(database));

const describeDoubtfulItems = ({ store }: Runtime) =>
  selectReviewQueue(store.database).doubtfulItems.map(describeItem);

describe('the review queue', () => {
  it('marks an item as a possible duplicate of an activity that is saved later', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, [sepsis]));
    addActivity(runtime, sepsis);

    expect(describeDoubtfulItems(runtime)).toEqual([
      { reason: 'Possible duplicate', scoreText: null },
    ]);
  });

  it.each([
    [0.85, 'filed'],
    [0.849, 'ready'],
  ])('with a lowest score of %d, leaves an item %s', async (score, expectedStatus) => {
    const runtime = await createTestRuntime();
    const [staged] = await runImport(runtime, await pickCourses(runtime, [sepsis]));
    const { fields, id } = staged ?? expect.unreachable();
    runtime.store.write((transaction) =>
      updateStaged(transaction, id, {
        status: 'parsing',
        canAutoFile: true,
        fields: fields && { ...fields, hours: { ...fields.hours, score } },
      }),
    );
    await drainImportQueue(runtime);

    expect(getStatuses(runtime)).toEqual([expectedStatus]);
  });

  it('orders review as the screen does: doubtful, failed, then held items', async () => {
    const runtime = await createTestRuntime();
    addManualActivities(runtime, 19);
    addActivity(runtime, wounds);
    const [held, failed, doubtful] = await runImport(runtime, [
      ...(await pickCourses(runtime, [sepsis])),
      ...(await pickAcceptanceFiles(runtime, ['truncated.pdf'])),
      ...(await pickCourses(runtime, [wounds])),
    ]);
    const expectedIds = [doubtful?.id, failed?.id, held?.id];

    expect(selectReviewOrder(runtime.store.database)).toEqual(expectedIds);
    expect(
      getEntries(runtime).flatMap((entry) => (entry.type === 'review' ? entry.item.staged.id : [])),
    ).toEqual(expectedIds);
  });

  it('says what each filed activity counts toward', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime, texasCredential);
    await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));
    const { database } = runtime.store;

    expect(
      selectReviewQueue(database).filedItems.map(({ activity }) =>
        describeLinks(activity, selectCredentials(database)),
      ),
    ).toEqual(['Counts toward Texas RN', 'Counts toward no license']);
  });

  it('offers the filed activities whose dates fit a license but whose category does not', async () => {
    const runtime = await createTestRuntime();
    const floridaId = addCredential(runtime, floridaCredential);
    addCredential(runtime, texasCredential);
    const items = await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));

    expect(getEntries(runtime).filter((entry) => entry.type === 'offer')).toMatchObject([
      { credential: { id: floridaId }, activityIds: items.map((staged) => staged.activityId) },
    ]);
  });
});

describe('getNextItemId', () => {
  it.each([
    [['a', 'b', 'c'], 'b', 'c'],
    [['a', 'b', 'c'], 'c', 'a'],
    [['a'], 'a', null],
  ])('in %j, follows %s with %s', (reviewOrder, id, expectedId) => {
    expect(getNextItemId(reviewOrder, id)).toBe(expectedId);
  });
});
