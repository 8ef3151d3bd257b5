import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '@dev/testing/createPickedFile';
import { createTestServices } from '@dev/testing/createTestServices';
import { texasCredential } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { addCredential } from '@dev/testing/testRuntime';

test('the notification that launched the app opens its credential above the Dashboard', async () => {
  const services = await createTestServices();
  const { getPathname } = await renderApp({
    services,
    seedData: (runtime) =>
      services.notifier.simulateTap(`/credentials/${addCredential(runtime, texasCredential)}`),
  });
  expect(await screen.findByRole('button', { name: 'Verify' })).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(getPathname()).toBe('/');
});

test('a shortcut opens the form at launch, and keeps its draft when repeated', async () => {
  const services = await createTestServices();
  const emitShortcut = () =>
    services.launchIntentSource.emitIntent({ type: 'route', route: '/activities/new' });
  await renderApp({ services, seedData: emitShortcut });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Stroke Care');

  await act(async () => emitShortcut());

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stroke Care');
});

test('a file that launched the app opens Review', async () => {
  const services = await createTestServices();
  const file = await createPickedFile(services, 'dev/certificates/acceptance/clean-1.pdf');
  services.launchIntentSource.emitIntent({ type: 'files', files: [file] });

  const { getPathname } = await renderApp({ services });

  await waitFor(() => expect(getPathname()).toMatch(/^\/review\/.+/));
});
