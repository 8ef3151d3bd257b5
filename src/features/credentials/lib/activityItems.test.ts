import { expect, it } from 'vitest';

import { saveCycle } from '@/entities/credential/service';
import { getProgress } from '@/entities/progress/lib/progress';
import { loadCredentialTotals } from '@/entities/progress/service';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import { addActivity, addSampleActivities, createTestRuntime } from '@dev/testing/testRuntime';

import { getActivityItems, getActivitySections, selectLinkedActivities } from './activityItems';

function loadFloridaSections(runtime: Runtime) {
  const [totals] = loadCredentialTotals(runtime);
  const activities = selectLinkedActivities(runtime.store.database, totals.credential.id);
  return getActivitySections(activities, getProgress(totals, '2027-01-10'));
}

it('says why a linked activity does not count', async () => {
  const runtime = await createTestRuntime();
  addSampleActivities(runtime);
  expect(loadFloridaSections(runtime)).toMatchObject({
    counted: [{ hours: 3 }, { hours: 1 }],
    uncounted: [{ subtitle: 'Completed Apr 30, 2025, before this cycle starts' }],
  });
});

it('attributes that activity to an earlier cycle once one is added', async () => {
  const runtime = await createTestRuntime();
  const { floridaId } = addSampleActivities(runtime);
  const dates = { cycleStart: '2023-05-01', cycleEnd: '2025-04-30' };
  runtime.store.write((transaction) =>
    saveCycle(transaction, floridaId, { ...floridaCredential, ...dates, cycleIndex: -1 }),
  );
  expect(loadFloridaSections(runtime)).toMatchObject({ uncounted: [], otherCycleCount: 1 });
});

it('collapses a section of seven rows to five until it is expanded', async () => {
  const runtime = await createTestRuntime();
  const { floridaId } = addSampleActivities(runtime);
  for (let index = 0; index < 5; index += 1) {
    addActivity(runtime, { links: createLinks(floridaId) });
  }
  const sections = loadFloridaSections(runtime);
  expect(getActivityItems(sections, [])[5]).toMatchObject({ type: 'expander', rowCount: 7 });
  expect(getActivityItems(sections, ['counted'])[6]).toMatchObject({ isLast: true });
});
