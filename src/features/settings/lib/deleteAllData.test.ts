import initSqlJs from 'sql.js';
import { expect, test, vi } from 'vitest';

import { selectTier } from '@/entities/entitlement/lib/queries';
import { getSettings, updateSettings } from '@/entities/settings/service';
import { openBackup } from '@/features/backup/lib/openBackup';
import { restoreBackup } from '@/features/backup/lib/restoreBackup';
import { writeBackup } from '@/features/backup/lib/writeBackup';
import { importFiles } from '@/features/capture/lib/importFiles';
import { drainImportQueue } from '@/features/capture/lib/importQueue';
import { enableSync } from '@/features/sync/lib/syncActions';
import { runSync } from '@/features/sync/lib/syncScheduler';
import { publishWidgets } from '@/features/widgets/lib/widgetScheduler';
import { createSqlJsDatabase, exportDatabase } from '@dev/database/createSqlJsDatabase';
import { writeTemporaryFile } from '@dev/lib/writeTemporaryFile';
import { createPickedFile } from '@dev/testing/createPickedFile';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import {
  addActivityWithFile,
  createDevicePair,
  getActivityTitles,
  readCertificateTexts,
  relaunchRuntime,
  syncInOrder,
} from '@dev/testing/syncHelpers';
import { addActivity, addCredential, createTestRuntime, grantPro } from '@dev/testing/testRuntime';

import { deleteAllData, isConfirmationWord } from './deleteAllData';

test.each([
  ['DELETE', true],
  [' delete ', true],
  ['DELET', false],
  ['', false],
])('isConfirmationWord(%j) is %s', (text, expected) => {
  expect(isConfirmationWord(text)).toBe(expected);
});

test('no deleted text remains in the database file', async () => {
  const connection = new (await initSqlJs()).Database();
  const runtime = await createTestRuntime({ database: createSqlJsDatabase(connection) });
  const links = createLinks(addCredential(runtime, floridaCredential));
  await addActivityWithFile(runtime, 'original', { links, notes: 'private '.repeat(2000) });

  await deleteAllData(runtime);

  const fileText = Buffer.from(exportDatabase(connection)).toString('latin1');
  expect(fileText).not.toMatch(/RN9000001|private|certificate\.pdf/);
});

test('files, caches, preferences, notifications and widget data are deleted', async () => {
  const runtime = await createTestRuntime();
  const { fileStore, notifier, widgetPublisher } = runtime.services;
  addCredential(runtime);
  await publishWidgets(runtime);
  expect(widgetPublisher.getTimeline()).not.toEqual([]);
  await addActivityWithFile(runtime, 'original');
  await writeBackup(runtime);
  await updateSettings(runtime, { accent: 'plum', holderName: 'Ada' });
  notifier.permission.setStatus('granted');
  await notifier.scheduleNotification({
    id: 'a',
    fireAtMs: 2e12,
    title: 'a',
    body: 'a',
    route: '/',
  });

  await deleteAllData(runtime);

  expect(await readCertificateTexts(runtime)).toEqual([]);
  expect(await fileStore.cache.listFiles('exports/backup')).toEqual([]);
  expect(notifier.getScheduledNotifications()).toEqual([]);
  expect(widgetPublisher.getTimeline()).toEqual([]);
  for (const settings of [runtime, await relaunchRuntime(runtime.services)].map(getSettings)) {
    expect(settings).toMatchObject({ accent: 'teal', holderName: '' });
  }
});

test('a paying user who is offline stays Pro', async () => {
  const runtime = await createTestRuntime();
  grantPro(runtime);
  runtime.services.networkMonitor.setOnline(false);

  await deleteAllData(runtime);

  expect(selectTier(runtime.store.database, runtime.services.clock.getTimeMs())).toBe('pro');
});

test('the other device keeps its records, and turning sync on again restores them', async () => {
  const { first, second } = await createDevicePair();
  await addActivityWithFile(first, 'original', { title: 'x' });
  await syncInOrder(first, second);

  await deleteAllData(first);
  await syncInOrder(first, second);
  expect([first, second].map(getActivityTitles)).toEqual([[], ['x']]);

  await enableSync(first);
  expect(getActivityTitles(first)).toEqual(['x']);
  expect(await readCertificateTexts(first)).toEqual(['original']);
});

test('a running sync writes nothing after the deletion', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first);
  await runSync(first);

  await Promise.all([runSync(second), deleteAllData(second)]);

  expect(getActivityTitles(second)).toEqual([]);
  expect(getSettings(second)).toMatchObject({ syncOn: false, syncState: 'off' });
});

test('a running bulk import writes nothing after the deletion', async () => {
  const runtime = await createTestRuntime();
  const files = await Promise.all(
    ['clean-1.pdf', 'clean-2.pdf', 'clean-3.pdf'].map((name) =>
      createPickedFile(runtime.services, `dev/certificates/acceptance/${name}`),
    ),
  );
  importFiles(runtime, files);
  await vi.waitFor(async () => expect(await readCertificateTexts(runtime)).not.toEqual([]), {
    interval: 1,
    timeout: 60_000,
  });

  await deleteAllData(runtime);
  await drainImportQueue(runtime);

  expect(getActivityTitles(runtime)).toEqual([]);
  expect(await readCertificateTexts(runtime)).toEqual([]);
});

test('a backup restores in full afterwards', async () => {
  const runtime = await createTestRuntime();
  const { services } = runtime;
  await addActivityWithFile(runtime, 'original', { title: 'x' });
  const archiveBytes = await services.fileStore.readBytes((await writeBackup(runtime)).uri);
  await deleteAllData(runtime);

  const uri = await writeTemporaryFile(services, 'backup.zip', archiveBytes);
  await restoreBackup(runtime, await openBackup(services, uri));

  expect(getActivityTitles(runtime)).toEqual(['x']);
  expect(await readCertificateTexts(runtime)).toEqual(['original']);
});
