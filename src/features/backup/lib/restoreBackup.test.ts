import { expect, test } from 'vitest';

import { countActivities, selectActivity } from '@/entities/activity/lib/queries';
import { deleteActivity, updateActivity } from '@/entities/activity/service';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { CERTIFICATE_RETENTION_MS } from '@/entities/certificate/service';
import { countCredentials } from '@/entities/credential/lib/queries';
import { deleteCredential } from '@/entities/credential/service';
import { saveEntitlement } from '@/entities/entitlement/service';
import { getSettings } from '@/entities/settings/service';
import { deleteUnusedCertificates } from '@/features/storage/lib/certificateCleanup';
import { createLinks } from '@dev/testing/factories';
import {
  addActivityWithFile,
  createDevicePair,
  getActivityTitles,
  readCertificateTexts,
  syncInOrder,
} from '@dev/testing/syncHelpers';
import {
  addActivity,
  addCredential,
  createTestRuntime,
  grantPro,
  type TestRuntime,
} from '@dev/testing/testRuntime';

import { getBackupTaskStore, shareBackup } from './backupTask';
import { describeResult } from './backupText';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const createBackup = async (runtime: TestRuntime) =>
  openBackup(runtime.services, (await writeBackup(runtime)).uri);

/** Deletes the activity, and its certificate file once Undo has expired. */
async function deletePermanently(runtime: TestRuntime, activityId: string) {
  runtime.store.write((transaction) => deleteActivity(transaction, activityId));
  runtime.services.clock.advanceTime(CERTIFICATE_RETENTION_MS);
  await deleteUnusedCertificates(runtime);
}

test('a restore keeps newer edits and records', async () => {
  const runtime = await createTestRuntime();
  const activityId = addActivity(runtime, { title: 'before' });
  const backup = await createBackup(runtime);
  runtime.store.write((transaction) =>
    updateActivity(transaction, activityId, { title: 'edited' }),
  );
  addActivity(runtime, { title: 'new' });

  const result = await restoreBackup(runtime, backup);

  expect(getActivityTitles(runtime)).toEqual(['edited', 'new']);
  expect(describeResult(result)).toBe('This phone already had everything in the backup.');
});

test('a restore reports what it added, updated and removed', async () => {
  const { first, second } = await createDevicePair();
  const [editedId, deletedId] = [addActivity(first), addActivity(first)];
  await syncInOrder(first, second);
  const links = createLinks(addCredential(first));
  first.store.write((transaction) => updateActivity(transaction, editedId, { links }));
  first.store.write((transaction) => deleteActivity(transaction, deletedId));
  await addActivityWithFile(first, 'original');

  const result = await restoreBackup(second, await createBackup(first));

  expect(describeResult(result)).toBe(
    'Added 1 license and 1 CE record. Updated 1 CE record. Removed 1 CE record that you deleted on another phone. Restored 1 certificate.',
  );
});

test('a record that was deleted after the backup stays deleted, and the result says so', async () => {
  const runtime = await createTestRuntime();
  const activityId = await addActivityWithFile(runtime, 'original');
  const backup = await createBackup(runtime);
  await deletePermanently(runtime, activityId);

  const result = await restoreBackup(runtime, backup);

  expect(describeResult(result)).toBe(
    '1 record that you deleted after this backup stayed deleted.',
  );
  expect(getActivityTitles(runtime)).toEqual([]);
  expect(await readCertificateTexts(runtime)).toEqual([]);
});

test('shouldUndelete restores deleted records with their latest values, links and files', async () => {
  const { first, second } = await createDevicePair();
  const credentialId = addCredential(first);
  const links = createLinks(credentialId);
  const activityId = await addActivityWithFile(first, 'original', { links });
  const backup = await createBackup(first);
  first.store.write((transaction) => updateActivity(transaction, activityId, { hours: 5 }));
  first.store.write((transaction) => deleteCredential(transaction, credentialId));
  await deletePermanently(first, activityId);
  await syncInOrder(first, second);

  await restoreBackup(first, backup, { shouldUndelete: true });
  await syncInOrder(first, second);

  for (const runtime of [first, second]) {
    expect(selectActivity(runtime.store.database, activityId)).toMatchObject({ hours: 5, links });
    expect(await readCertificateTexts(runtime)).toEqual(['original']);
  }
});

test('a restore replaces the files that a system restore left out', async () => {
  const runtime = await createTestRuntime();
  await addActivityWithFile(runtime, 'original');
  const backup = await createBackup(runtime);
  await runtime.services.fileStore.documents.deleteDirectory(CERTIFICATE_DIRECTORY);

  const result = await restoreBackup(runtime, backup);

  expect(describeResult(result)).toBe('Restored 1 certificate.');
  expect(await readCertificateTexts(runtime)).toEqual(['original']);
});

test('after a downgrade, backup and restore keep the rows over the free limits', async () => {
  const source = await createTestRuntime();
  grantPro(source);
  Array.from({ length: 3 }, () => addCredential(source));
  Array.from({ length: 25 }, () => addActivity(source));
  source.store.write((transaction) => saveEntitlement(transaction, null));
  const target = await createTestRuntime();

  await restoreBackup(target, await createBackup(source));

  expect(countCredentials(target.store.database)).toBe(3);
  expect(countActivities(target.store.database)).toBe(25);
});

test('sharing a backup records its date and counts the files that it lacks', async () => {
  const runtime = await createTestRuntime();
  const { clock, fileStore, shareSheet } = runtime.services;
  await addActivityWithFile(runtime, 'original');
  await fileStore.documents.deleteDirectory(CERTIFICATE_DIRECTORY);

  await Promise.all([shareBackup(runtime), shareBackup(runtime)]);

  expect(shareSheet.sharedFiles).toEqual([
    { mimeType: 'application/zip', uri: expect.stringMatching(/backup%202027-01-10\.zip$/) },
  ]);
  expect(getSettings(runtime).lastBackupAt).toBe(clock.getTimeMs());
  expect(getBackupTaskStore(runtime).getState()).toEqual({
    status: 'shared',
    missingCertificateCount: 1,
  });
});
