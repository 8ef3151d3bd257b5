import { act, screen, userEvent } from '@testing-library/react-native';

import type { CredentialDraft } from '@/entities/credential/model';
import type { PermissionStatus } from '@/shared/services/permission';
import { createTestServices } from '@dev/testing/createTestServices';
import { texasCredential } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { layOutLists } from '@dev/testing/screenActions';
import { addCredential } from '@dev/testing/testRuntime';

async function renderReminders(permission: PermissionStatus, overrides?: Partial<CredentialDraft>) {
  const services = await createTestServices();
  services.notifier.permission.setStatus(permission);
  const app = await renderApp({
    initialUrl: '/reminders',
    services,
    seedData: (runtime) => addCredential(runtime, { ...texasCredential, ...overrides }),
  });
  await layOutLists();
  return app;
}

test('a credential without required hours has only the renewal switch', async () => {
  await renderReminders('granted', { requiredHours: 0 });

  expect(await screen.findAllByLabelText(/reminder for Texas RN/)).toHaveLength(1);
  expect(screen.getByLabelText('Renewal reminder for Texas RN')).toBeOnTheScreen();
});

test('the denied banner opens the system settings and disappears once the permission is granted', async () => {
  const { runtime, services } = await renderReminders('denied');
  const openAppSettings = jest.spyOn(services.linkOpener, 'openAppSettings');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  services.notifier.permission.setStatus('granted');
  await act(async () => runtime.notifyForeground());

  expect(openAppSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  expect(screen.getByText('Feb 1 at 9 AM')).toBeOnTheScreen();
});

test('Allow notifications requests the permission and schedules the reminders', async () => {
  const { services } = await renderReminders('undetermined');

  await userEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

  expect(await screen.findByText('Feb 1 at 9 AM')).toBeOnTheScreen();
  expect(services.notifier.getScheduledNotifications()).toHaveLength(14);
});
