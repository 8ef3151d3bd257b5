import { describe, expect, it } from 'vitest';

import { deleteActivity } from '@/entities/activity/service';
import { getNextCycleDates } from '@/entities/credential/lib/cycleDates';
import { deleteCredential, renewCredential } from '@/entities/credential/service';
import { createLinks, floridaCredential, texasCredential } from '@dev/testing/factories';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
} from '@dev/testing/testRuntime';

import { loadCredentialTotals } from '../service';
import { getActiveProgressList, getUniqueHours } from './progress';

function getDashboardHours(runtime) {
  const progressList = getActiveProgressList(loadCredentialTotals(runtime), '2027-01-10');
  const earnedEntries = progressList.map(({ credential, earnedHours }) => [
    credential.name,
    earnedHours,
  ]);
  return { ...Object.fromEntries(earnedEntries), total: getUniqueHours(progressList) };
}

describe('stored progress', () => {
  it('counts each activity once in the total, and only inside a linked cycle', async () => {
    const runtime = await createTestRuntime();
    addSampleActivities(runtime);

    expect(getDashboardHours(runtime)).toEqual({ 'Florida RN': 4, 'Texas RN': 3, total: 4 });
  });

  it('counts two activities with equal fields twice', async () => {
    const runtime = await createTestRuntime();
    const links = createLinks(addCredential(runtime, texasCredential));
    addActivity(runtime, { hours: 3, links });
    addActivity(runtime, { hours: 3, links });

    expect(getDashboardHours(runtime).total).toBe(6);
  });

  it('uses the hours on a link for that credential only', async () => {
    const runtime = await createTestRuntime();
    const newYorkId = addCredential(runtime, { ...texasCredential, name: 'New York' });
    const californiaId = addCredential(runtime, { ...texasCredential, name: 'California' });
    addActivity(runtime, {
      hours: 6,
      links: [...createLinks(newYorkId), { credentialId: californiaId, hours: 5 }],
    });

    expect(getDashboardHours(runtime)).toEqual({ 'New York': 6, California: 5, total: 6 });
  });

  it('adds carried-in hours to the credential and not to the total', async () => {
    const runtime = await createTestRuntime();
    const floridaId = addCredential(runtime, { ...floridaCredential, carriedInHours: 6 });
    addActivity(runtime, { hours: 10, links: createLinks(floridaId) });

    expect(getDashboardHours(runtime)).toEqual({ 'Florida RN': 16, total: 10 });
  });

  it('leaves out a deleted activity', async () => {
    const runtime = await createTestRuntime();
    const { activityIds } = addSampleActivities(runtime);
    runtime.store.write((transaction) => deleteActivity(transaction, activityIds[0]));

    expect(getDashboardHours(runtime)).toEqual({ 'Florida RN': 1, 'Texas RN': 0, total: 1 });
  });

  it('leaves out a deleted credential', async () => {
    const runtime = await createTestRuntime();
    const { floridaId } = addSampleActivities(runtime);
    runtime.store.write((transaction) => deleteCredential(transaction, floridaId));

    expect(getDashboardHours(runtime)).toEqual({ 'Texas RN': 3, total: 3 });
  });

  it('keeps the hours of a renewed cycle, and adds a late certificate to it', async () => {
    const runtime = await createTestRuntime();
    const { floridaId } = addSampleActivities(runtime);
    const getFloridaHours = () =>
      loadCredentialTotals(runtime)[0].cycleTotals.map(({ earnedHours }) => earnedHours);

    runtime.store.write((transaction) =>
      renewCredential(transaction, floridaId, {
        ...floridaCredential,
        ...getNextCycleDates(floridaCredential),
      }),
    );
    expect(getFloridaHours()).toEqual([4, 0]);

    addActivity(runtime, { hours: 2, completedOn: '2027-02-01', links: createLinks(floridaId) });
    expect(getFloridaHours()).toEqual([6, 0]);
  });
});
