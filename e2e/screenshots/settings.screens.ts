import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  getButton,
  openApp,
  openTab,
  pauseRequests,
  pickFiles,
  receiveSharedFile,
  reloadApp,
  setDevOption,
  test,
} from '../support';
import { deleteStoredPhotos } from '../support/export';

function addDamagedSnapshot(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
    await awaitRequest(store.put(new Blob(['damaged']), 'remote/sync/snapshot-1-abc.jsonl'));
  });
}

test('settings and privacy', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await captureScreen(page, 'settings-empty');

  await openApp(page, { route: '/settings', scenario: 'sample', tier: 'free' });
  await captureScreen(page, 'settings');

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'settings-privacy');
});

test('sync states', async ({ page }) => {
  await openApp(page, { route: '/settings/sync', scenario: 'sample' });
  await captureScreen(page, 'sync-off');

  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await captureScreen(page, 'sync-up-to-date');

  await getButton(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'sync-chip');

  await getButton(page, /Up to date/).click();
  await setDevOption(page, 'Network', 'Offline');
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'sync-pending');

  await setDevOption(page, 'Sync storage', 'Refusing');
  await setDevOption(page, 'Network', 'Online');
  await captureScreen(page, 'sync-error');

  await reloadApp(page, '/settings');
  await captureScreen(page, 'settings-sync-error');

  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings-delete');
});

test('a sync in progress', async ({ page }) => {
  await openApp(page, { route: '/settings/sync', scenario: 'sample' });
  // A sync hashes its snapshot, so a digest that never resolves keeps it running.
  await page.evaluate(() => void (crypto.subtle.digest = () => new Promise(() => undefined)));
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(page.getByRole('heading', { name: /^Syncing/ })).toBeVisible();
  await captureScreen(page, 'sync-running');
});

test('backup and restore', async ({ page }) => {
  await openApp(page, { route: '/settings/backup', scenario: 'sample' });
  await captureScreen(page, 'backup');

  const backupPath = await (await receiveSharedFile(page, getButton(page, 'Create backup'))).path();
  await captureScreen(page, 'backup-shared');

  await openApp(page, { route: '/settings/backup' });
  await captureScreen(page, 'backup-empty');

  await pickFiles(page, getButton(page, 'Choose a backup'), ['acceptance/clean-1.pdf']);
  await expect(page.getByText('Nothing was restored')).toBeVisible();
  await captureScreen(page, 'restore-refused');

  await pickFiles(page, getButton(page, 'Choose a backup'), [backupPath]);
  await captureScreen(page, 'restore-preview');

  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Restore finished')).toBeVisible();
  await captureScreen(page, 'restore-finished');
});

test('sync with a damaged snapshot and a missing certificate', async ({ page }) => {
  await openApp(page, { route: '/settings/sync', scenario: 'sample' });
  await deleteStoredPhotos(page);
  await addDamagedSnapshot(page);
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(page.getByText('hasn’t arrived yet')).toBeVisible();
  await captureScreen(page, 'sync-incomplete');
});

test('an incomplete backup, restored after a deletion', async ({ page }) => {
  await openApp(page, { route: '/settings/backup', scenario: 'sample' });
  await deleteStoredPhotos(page);
  const resumeBackup = await pauseRequests(page, '**/writeBackup*');
  const downloadPromise = receiveSharedFile(page, getButton(page, 'Create backup'));
  await expect(page.getByText('Creating your backup')).toBeVisible();
  await captureScreen(page, 'backup-running');
  resumeBackup();
  const backupPath = await (await downloadPromise).path();
  await captureScreen(page, 'backup-incomplete');

  await reloadApp(page, '/activities');
  await getButton(page, 'Negative-Pressure').click();
  await getButton(page, 'Delete activity').click();
  await reloadApp(page, '/settings/backup');
  await pickFiles(page, getButton(page, 'Choose a backup'), [backupPath]);
  await expect(page.getByText('Bring back 1 deleted record')).toBeVisible();
  await captureScreen(page, 'restore-preview-deleted');
});
