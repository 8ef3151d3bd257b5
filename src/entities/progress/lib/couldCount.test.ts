import { expect, it } from 'vitest';

import { selectCredential } from '@/entities/credential/lib/queries';
import { setArchived } from '@/entities/credential/service';
import { addActivity, addSampleActivities, createTestRuntime } from '@dev/testing/testRuntime';

import {
  applyLinkPlan,
  describeCandidates,
  getCategoryAdditions,
  revertLinkPlan,
  selectCandidates,
  selectCandidateSummary,
} from './couldCount';

async function createFixture() {
  const runtime = await createTestRuntime();
  const { store } = runtime;
  const { floridaId } = addSampleActivities(runtime);
  const matchedId = addActivity(runtime, {
    title: 'Last Florida day',
    category: 'laws-rules',
    completedOn: '2027-04-30',
    hours: 2.5,
  });
  addActivity(runtime, { title: 'After the Florida cycle', completedOn: '2027-05-01' });
  const loadCredential = () => selectCredential(store.database, floridaId);
  const loadCandidates = (activityIds?: string[]) =>
    selectCandidates(store.database, { activityIds, credential: loadCredential() });
  const createPlan = () => ({
    credentialId: floridaId,
    candidates: loadCandidates(),
    additions: getCategoryAdditions(loadCredential(), loadCandidates()),
  });
  return { createPlan, floridaId, loadCandidates, loadCredential, matchedId, store };
}

it('selects unlinked activities whose dates fit, whatever their category', async () => {
  const { loadCandidates } = await createFixture();
  expect(loadCandidates().map(({ title }) => title)).toEqual([
    'Last Florida day',
    'Not linked',
    'Before the Texas cycle',
  ]);
  expect(describeCandidates(loadCandidates())).toBe('3 activities (6 h)');
});

it('summarizes the candidates and whether one is in a cycle with a deficit', async () => {
  const { loadCredential, store } = await createFixture();
  const credential = loadCredential();
  const selectSummary = (shortCycles) =>
    selectCandidateSummary(store.database, { credential }, shortCycles);
  expect(selectSummary(credential.cycles)).toEqual({
    activityCount: 3,
    totalHours: 6,
    canReduceDeficit: true,
  });
  expect(selectSummary([]).canReduceDeficit).toBe(false);
});

it('selects only listed categories for a cycle that requires no hours', async () => {
  const { loadCredential, store } = await createFixture();
  const credential = loadCredential();
  const categoryMinimums = [{ category: 'laws-rules', hours: 0 }];
  const cycles = [{ ...credential.cycles[0], requiredHours: 0, categoryMinimums }];
  const candidates = selectCandidates(store.database, { credential: { ...credential, cycles } });
  expect(candidates.map(({ title }) => title)).toEqual(['Last Florida day']);
});

it('restricts the candidates to activityIds', async () => {
  const { loadCandidates, matchedId } = await createFixture();
  expect(describeCandidates(loadCandidates([matchedId]))).toBe('1 activity (2.5 h)');
});

it('selects nothing for an archived credential', async () => {
  const { floridaId, loadCandidates, store } = await createFixture();
  store.write((transaction) => setArchived(transaction, floridaId, true));
  expect(loadCandidates()).toEqual([]);
});

it('links the candidates and adds only the missing category', async () => {
  const { createPlan, loadCandidates, loadCredential, store } = await createFixture();
  store.write((transaction) => applyLinkPlan(transaction, createPlan()));
  expect(loadCandidates()).toEqual([]);
  expect(loadCredential().categoryMinimums.slice(3)).toEqual([{ category: 'general', hours: 0 }]);
});

it('reverts both the links and the category', async () => {
  const { createPlan, loadCandidates, loadCredential, store } = await createFixture();
  const plan = createPlan();
  store.write((transaction) => applyLinkPlan(transaction, plan));
  store.write((transaction) => revertLinkPlan(transaction, plan));
  expect(loadCandidates()).toHaveLength(3);
  expect(loadCredential().categoryMinimums).toHaveLength(3);
});
