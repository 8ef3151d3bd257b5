import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getSettingsStore } from '@/entities/settings/service';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { pickDate, pressButton } from '@dev/testing/screenActions';
import { addSampleActivities, grantPro } from '@dev/testing/testRuntime';

async function renderProExport() {
  const services = await createTestServices();
  await services.billing.purchaseOffer('lifetime');
  return renderApp({
    initialUrl: '/export',
    services,
    seedData(runtime) {
      grantPro(runtime);
      addSampleActivities(runtime);
    },
  });
}

it('updates the summary when a credential is unchecked', async () => {
  await renderProExport();
  expect(screen.getByText('2 activities')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('checkbox', { name: /Florida RN/ }));

  expect(screen.getByText('Texas RN · Current cycle')).toBeOnTheScreen();
  expect(screen.getByText('1 activity')).toBeOnTheScreen();
});

it('opens the Paywall and shares nothing on the free tier', async () => {
  const { getPathname, services } = await renderApp({
    initialUrl: '/export',
    seedData: addSampleActivities,
  });

  await pressButton(/Share activities CSV/);

  expect(getPathname()).toBe('/paywall');
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('blocks a date range that ends before it starts', async () => {
  await renderProExport();
  await pressButton(/^Period/);
  await userEvent.press(screen.getByRole('radio', { name: 'Date range' }));

  await pickDate(/^To/, '2020-01-01');

  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF transcript' })).toBeDisabled();
});

it('stores the holder name', async () => {
  const { runtime } = await renderProExport();

  await userEvent.type(screen.getByLabelText('Name on transcript (optional)'), 'Linh');

  expect(getSettingsStore(runtime).getState().holderName).toBe('Linh');
});

it('shows a failed export and shares the file on retry', async () => {
  const { services } = await renderProExport();
  const logSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.fileStore.cache, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton(/Share activities CSV/);
  expect(await screen.findByText('The export didn’t finish')).toBeOnTheScreen();
  logSpy.mockRestore();
  await pressButton('Try again');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
  );
});
