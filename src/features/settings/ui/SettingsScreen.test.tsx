import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { countActivities } from '@/entities/activity/lib/queries';
import { deleteActivity } from '@/entities/activity/service';
import { getBackupTaskStore } from '@/features/backup/lib/backupTask';
import { openBackup } from '@/features/backup/lib/openBackup';
import { previewRestore } from '@/features/backup/lib/restoreBackup';
import { writeBackup } from '@/features/backup/lib/writeBackup';
import { enableSync } from '@/features/sync/lib/syncActions';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';
import { addActivity } from '@dev/testing/testRuntime';

test('the sync switch runs the first sync and the row shows its time', async () => {
  await renderApp({ initialUrl: '/settings' });

  fireEvent(screen.getByLabelText('Sync with iCloud'), 'valueChange', true);

  expect(await screen.findByText(/^Up to date · 12:00\sPM$/)).toBeTruthy();
});

test('a restore undeletes a record when the user asks for it', async () => {
  const { runtime } = await renderApp({
    initialUrl: '/settings/backup',
    async seedData(runtime) {
      const activityId = addActivity(runtime, { title: 'Sepsis' });
      const { uri } = await writeBackup(runtime);
      runtime.store.write((transaction) => deleteActivity(transaction, activityId));
      // Jest cannot run the dynamic import in `pickBackup`.
      const backup = await openBackup(runtime.services, uri);
      const preview = { uri, backup, summary: previewRestore(runtime, backup) };
      getBackupTaskStore(runtime).setState({ status: 'previewing', preview });
    },
  });

  expect(await screen.findByText('Deleted after this backup: Sepsis')).toBeTruthy();
  fireEvent(screen.getByLabelText('Bring back 1 deleted record'), 'valueChange', true);
  await pressButton('Restore');

  expect(await screen.findByText('Added 1 CE record.')).toBeTruthy();
  expect(countActivities(runtime.store.database)).toBe(1);
});

test('Delete all data also erases the synced copy when the user asks for it', async () => {
  const { getPathname, services } = await renderApp({
    initialUrl: '/settings/delete',
    async seedData(runtime) {
      addActivity(runtime);
      await enableSync(runtime);
    },
  });

  fireEvent(screen.getByLabelText('Erase the iCloud copy'), 'valueChange', true);
  await userEvent.type(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');

  expect(await screen.findByText('All data deleted')).toBeTruthy();
  expect(getPathname()).toBe('/');
  expect((await act(() => services.syncStore.listContents())).snapshotIds).toEqual([]);
});
