import { expect, test, vi } from 'vitest';

import { countActivities, selectActivity } from '@/entities/activity/lib/queries';
import { deleteActivity, updateActivity } from '@/entities/activity/service';
import { selectCertificates } from '@/entities/certificate/lib/queries';
import { storeCertificate } from '@/entities/certificate/service';
import { getNextCycleDates } from '@/entities/credential/lib/cycleDates';
import { countCredentials, selectCredential } from '@/entities/credential/lib/queries';
import { recordVerification, renewCredential } from '@/entities/credential/service';
import { entitlementTable } from '@/entities/entitlement/model';
import { getSettings } from '@/entities/settings/service';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { floridaCredential } from '@dev/testing/factories';
import {
  addActivityWithFile,
  attachFile,
  createDevicePair,
  getActivityTitles,
  readCertificateTexts,
  relaunchRuntime,
  syncInOrder,
} from '@dev/testing/syncHelpers';
import { addActivity, addCredential, grantPro } from '@dev/testing/testRuntime';

import { runSync } from './syncScheduler';

const encodeText = (text: string) => new TextEncoder().encode(text);

function setHours({ store }: Runtime, activityId: string, hours: number) {
  store.write((transaction) => updateActivity(transaction, activityId, { hours }));
}

function renewFlorida({ store }: Runtime, credentialId: string) {
  const rules = { ...floridaCredential, ...getNextCycleDates(floridaCredential) };
  store.write((transaction) => renewCredential(transaction, credentialId, rules));
}

test('additions on both devices are kept and a deletion reaches both', async () => {
  const { first, second } = await createDevicePair();
  const activityId = addActivity(first, { title: 'x' });
  await syncInOrder(first, second);

  addActivity(first, { title: 'y' });
  addActivity(second, { title: 'z' });
  second.store.write((transaction) => deleteActivity(transaction, activityId));
  await syncInOrder(first, second, first);

  expect([first, second].map(getActivityTitles)).toEqual([
    ['y', 'z'],
    ['y', 'z'],
  ]);
});

test('an empty device on the free tier receives every record and deletes none', async () => {
  const { first, second } = await createDevicePair();
  grantPro(first);
  Array.from({ length: 57 }, () => addActivity(first));
  Array.from({ length: 3 }, () => addCredential(first));

  await syncInOrder(first, second, first);

  expect([first, second].map(({ store }) => countActivities(store.database))).toEqual([57, 57]);
  expect(countCredentials(second.store.database)).toBe(3);
});

test('an edit made after a pull wins over a device whose clock is years ahead', async () => {
  const { first, second } = await createDevicePair();
  first.services.clock.setDate('2030-01-01');
  const activityId = addActivity(first, { hours: 2 });
  await syncInOrder(first, second);

  setHours(second, activityId, 3);
  await syncInOrder(second, first);

  expect(selectActivity(first.store.database, activityId)?.hours).toBe(3);
});

test('a renewal on both devices leaves one past cycle', async () => {
  const { first, second } = await createDevicePair();
  const credentialId = addCredential(first, floridaCredential);
  await syncInOrder(first, second);

  renewFlorida(first, credentialId);
  renewFlorida(second, credentialId);
  await syncInOrder(first, second, first);

  expect(selectCredential(first.store.database, credentialId)?.cycles).toMatchObject([
    { cycleEnd: '2027-04-30' },
    { cycleEnd: '2029-04-30' },
  ]);
});

test('a renewal and a concurrent verification are both kept', async () => {
  const { first, second } = await createDevicePair();
  const credentialId = addCredential(first, floridaCredential);
  await syncInOrder(first, second);

  renewFlorida(first, credentialId);
  second.store.write((transaction) => recordVerification(transaction, credentialId, 'active'));
  await syncInOrder(first, second, first);

  expect(selectCredential(first.store.database, credentialId)).toMatchObject({
    cycleEnd: '2029-04-30',
    verifyResult: 'active',
  });
});

test('the same PDF filed on both devices gives one certificate and one activity', async () => {
  const { first, second } = await createDevicePair();
  await addActivityWithFile(first, 'same', { fileName: 'a.pdf' });
  await addActivityWithFile(second, 'same', { fileName: 'b.pdf' });

  await syncInOrder(first, second, first);

  for (const { store } of [first, second]) {
    expect(countActivities(store.database)).toBe(1);
    expect(selectCertificates(store.database)).toMatchObject([{ fileName: 'b.pdf' }]);
  }
});

test('an attached certificate survives a later edit on a device that had not received it', async () => {
  const { first, second } = await createDevicePair();
  const activityId = addActivity(first);
  await syncInOrder(first, second);

  await attachFile(first, activityId, 'original');
  second.services.clock.advanceTime(1000);
  setHours(second, activityId, 5);
  await syncInOrder(second, first, second);

  expect(selectActivity(second.store.database, activityId)?.hours).toBe(5);
  expect(await readCertificateTexts(second)).toEqual(['original']);
});

test('the entitlement and a certificate without an activity are not synced', async () => {
  const { first, second } = await createDevicePair();
  grantPro(first);
  const file = { bytes: encodeText('queued'), fileName: 'a.pdf', pageCount: 1, readerError: null };
  await storeCertificate(first, { ...file, mime: 'pdf' }, () => undefined);

  await syncInOrder(first, second);

  expect(second.store.database.select().from(entitlementTable).all()).toEqual([]);
  expect(selectCertificates(second.store.database)).toEqual([]);
  expect((await first.services.syncStore.listContents()).certificateHashes).toEqual([]);
});

test('a sync with no changes transfers nothing, even after a relaunch', async () => {
  const { first, second } = await createDevicePair();
  await addActivityWithFile(first, 'first');
  await addActivityWithFile(second, 'second');
  await syncInOrder(first, second, first);
  const { syncStore } = first.services;
  const transferNames = ['uploadCertificate', 'downloadCertificate', 'pushSnapshot'] as const;
  const spies = transferNames.map((name) => vi.spyOn(syncStore, name));
  const pullSpy = vi.spyOn(syncStore, 'pullSnapshots');

  await runSync(await relaunchRuntime(first.services));

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(pullSpy.mock.calls).toEqual([[[]]]);
});

test('pruning keeps the current snapshot and two earlier ones', async () => {
  const { first, second } = await createDevicePair();
  for (const runtime of [first, second, first, second, first, second]) {
    addActivity(runtime);
    await runSync(runtime);
  }

  expect((await first.services.syncStore.listContents()).snapshotIds).toHaveLength(3);
});

test('a damaged snapshot is skipped and counted, and the others are merged', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first, { title: 'x' });
  await runSync(first);
  await first.services.syncStore.pushSnapshot({ id: '1-a', bytes: encodeText('{"format":') });

  await runSync(second);

  expect(getActivityTitles(second)).toEqual(['x']);
  expect(getSettings(second)).toMatchObject({ syncState: 'upToDate', skippedSnapshotCount: 1 });
});

test('a snapshot of a newer format stops sync before it merges or pushes', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first, { title: 'x' });
  await runSync(first);
  const bytes = encodeText('{"format":"perennial-snapshot","version":2}\n');
  await first.services.syncStore.pushSnapshot({ id: '1-a', bytes });
  addActivity(second, { title: 'y' });

  await runSync(second);

  expect(getSettings(second)).toMatchObject({ syncState: 'error', syncProblem: 'newerFormat' });
  expect(getActivityTitles(second)).toEqual(['y']);
  expect((await second.services.syncStore.listContents()).snapshotIds).toHaveLength(2);
});

test('a certificate that fails its hash is discarded, and then uploaded again', async () => {
  const { first, second } = await createDevicePair();
  await addActivityWithFile(first, 'original');
  await runSync(first);
  const [sha256 = ''] = (await first.services.syncStore.listContents()).certificateHashes;
  await first.services.syncStore.uploadCertificate(sha256, encodeText('damaged'));

  await runSync(second);
  expect(await readCertificateTexts(second)).toEqual([]);
  expect(getSettings(second).missingCertificateCount).toBe(1);

  await syncInOrder(first, second);
  expect(await readCertificateTexts(second)).toEqual(['original']);
  expect(getSettings(second).missingCertificateCount).toBe(0);
});

test('a certificate that arrives after its record increments the revision', async () => {
  const { first, second } = await createDevicePair();
  await addActivityWithFile(first, 'original');
  vi.spyOn(second.services.syncStore, 'downloadCertificate').mockResolvedValueOnce(null);
  await syncInOrder(first, second);
  expect(getSettings(second)).toMatchObject({ syncState: 'pending', syncProblem: 'downloading' });
  const { revision } = second.store.revisions.getState();

  await runSync(second);

  expect(second.store.revisions.getState().revision).toBe(revision + 1);
  expect(await readCertificateTexts(second)).toEqual(['original']);
});
