import { screen, userEvent } from '@testing-library/react-native';

import { selectCredentials } from '@/entities/credential/lib/queries';
import { renderApp } from '@dev/testing/renderApp';
import { layOutLists, pickDate, pressButton } from '@dev/testing/screenActions';

it('saves a template from its expiry date, asks for notifications and verifies it', async () => {
  const { services } = await renderApp({ initialUrl: '/credentials/new?templateId=rn-fl' });
  await userEvent.paste(screen.getByLabelText('License number'), ' RN9000001 ');
  await pickDate(/^Expires on/, '2027-04-30');
  await pressButton('Save license');
  await layOutLists();
  expect(await screen.findByText('24 h to go by Apr 30, 2027, including:')).toBeOnTheScreen();
  expect(await services.notifier.getPermission()).toBe('granted');

  await pressButton('Verify');
  await pressButton('Problem');
  expect(services.clipboard.copiedTexts).toEqual(['RN9000001']);
  expect(services.linkOpener.openedUrls).toEqual(['https://www.nursys.com/LQC/LQCTerms.aspx']);
  expect(screen.getByText('Checked Jan 10, 2027. Contact your board.')).toBeOnTheScreen();
});

it('warns about a future start, and keeps a start that the user set', async () => {
  await renderApp({ initialUrl: '/credentials/new?templateId=rn-fl' });
  await pickDate(/^Expires on/, '2029-04-30');
  expect(screen.getByText(/doesn’t start until May 1, 2027/)).toBeOnTheScreen();

  await pickDate(/^Cycle starts/, '2026-11-01');
  await pickDate(/^Expires on/, '2028-04-30');
  expect(screen.getByRole('button', { name: 'Cycle starts, Nov 1, 2026' })).toBeOnTheScreen();
});

it('keeps general courses counting when a first minimum is added', async () => {
  const { runtime } = await renderApp({ initialUrl: '/credentials/new?templateId=rn-al' });
  await pickDate(/^Expires on/, '2027-12-31');
  await pressButton('Category minimums');
  await pressButton('Add a minimum');
  await pressButton(/^Category 1/);
  await userEvent.press(screen.getByRole('radio', { name: 'Ethics' }));
  await userEvent.paste(screen.getByLabelText('Minimum hours for category 1'), '2');
  await pressButton('Save license');

  expect(selectCredentials(runtime.store.database)[0]?.categoryMinimums).toEqual([
    { category: 'ethics', hours: 2 },
    { category: 'general', hours: 0 },
  ]);
});

it('shows the not-found state for an unknown id', async () => {
  await renderApp({ initialUrl: '/credentials/unknown' });
  expect(screen.getByText('We can’t find that license')).toBeOnTheScreen();
});
