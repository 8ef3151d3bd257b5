import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectActivities } from '@/entities/activity/lib/queries';
import { createPickedFile } from '@dev/testing/createPickedFile';
import { createTestServices } from '@dev/testing/createTestServices';
import { floridaCredential } from '@dev/testing/factories';
import { addManualActivities, pickAcceptanceFiles, runImport } from '@dev/testing/importFixtures';
import { renderApp } from '@dev/testing/renderApp';
import { findButton, layOutLists, pickDate, pressButton } from '@dev/testing/screenActions';
import { addCredential } from '@dev/testing/testRuntime';

const CLEAN_TITLE = 'Fluid and Electrolyte Balance in Adults';

type App = Awaited<ReturnType<typeof renderApp>>;

async function pickFromFiles({ runtime, services }: App, fileNames: string[]) {
  services.filePicker.queueFiles(await act(() => pickAcceptanceFiles(runtime, fileNames)));
  await pressButton(/^Files/);
}

it('adds a license from a template, imports a PDF and fills the ring', async () => {
  const app = await renderApp();
  await pressButton('Add your first license');
  await layOutLists();
  await pressButton(/^Florida Registered Nurse/);
  await pickDate(/^Expires on/, '2027-04-30');
  await pressButton('Save license');
  await pressButton('Back');

  await pressButton('Add CE');
  await pickFromFiles(app, ['clean-1.pdf']);
  expect(await screen.findByDisplayValue(CLEAN_TITLE)).toBeOnTheScreen();
  await pressButton('Save activity');
  await pressButton('Back');
  await layOutLists();

  expect(await findButton(/^Florida Registered Nurse \(RN\): 3 of 24 h/)).toBeOnTheScreen();
});

it('opens the camera at once, and attaches a damaged file to a manual entry', async () => {
  const services = await createTestServices();
  services.filePicker.queueFiles([
    await createPickedFile(services, 'dev/certificates/acceptance/truncated.pdf'),
  ]);
  const { runtime } = await renderApp({ initialUrl: '/capture?source=camera', services });
  await screen.findByText(/damaged or incomplete/);

  await pressButton('Enter manually');
  await userEvent.paste(screen.getByLabelText('Title'), 'Typed by hand');
  await userEvent.paste(screen.getByLabelText('Provider'), 'Harbor Health');
  await userEvent.paste(screen.getByLabelText('Hours'), '2');
  await pickDate(/^Completed on/, '2026-12-03');
  await pressButton('Save activity');

  expect(selectActivities(runtime.store.database)).toMatchObject([
    { title: 'Typed by hand', certificateId: expect.any(String) },
  ]);
});

it('saves two courses from one captured file, and leaves the queue alone', async () => {
  const app = await renderApp({
    initialUrl: '/capture',
    seedData: async (runtime) =>
      runImport(runtime, await pickAcceptanceFiles(runtime, ['truncated.pdf'])),
  });
  await pickFromFiles(app, ['../bundle-three-certificates.pdf']);
  await userEvent.press(await screen.findByRole('checkbox', { name: /Add another course/ }));
  await pressButton('Save and add another');

  await userEvent.paste(screen.getByLabelText('Title'), 'Second course');
  await userEvent.paste(screen.getByLabelText('Hours'), '2');
  await pickDate(/^Completed on/, '2026-12-03');
  await pressButton('Save activity');

  const [second, first] = selectActivities(app.runtime.store.database);
  expect(second).toMatchObject({
    title: 'Second course',
    provider: 'Oakhurst Lantern CE',
    certificateId: first?.certificateId,
  });
  expect(app.getPathname()).toBe(`/activities/${second?.id}`);
});

it('opens the Paywall for the 21st activity and keeps the draft', async () => {
  const app = await renderApp({
    initialUrl: '/capture',
    seedData: (runtime) => addManualActivities(runtime, 20),
  });
  await pickFromFiles(app, ['clean-1.pdf']);
  await userEvent.paste(await screen.findByDisplayValue(CLEAN_TITLE), 'Corrected');
  await pressButton('Save activity');
  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));

  await pressButton('Close');

  expect(screen.getByDisplayValue('Corrected')).toBeOnTheScreen();
});

it('returns to the Dashboard for shared files, and offers those that could count', async () => {
  const { getPathname, runtime, services } = await renderApp({
    initialUrl: '/settings',
    seedData: (runtime) => addCredential(runtime, floridaCredential),
  });
  const files = await act(() => pickAcceptanceFiles(runtime, ['clean-1.pdf', 'clean-2.pdf']));
  await act(async () => services.launchIntentSource.emitIntent({ type: 'files', files }));
  expect(getPathname()).toBe('/');
  await layOutLists();

  await pressButton(/^2 files checked/);
  await layOutLists();

  expect(screen.getByText('2 activities count toward no license')).toBeOnTheScreen();
  expect(screen.getByText('2 activities (4.5 h) could count')).toBeOnTheScreen();
});
