import { act, screen, userEvent } from '@testing-library/react-native';

import { openActivity } from '@/entities/activity/lib/openActivity';
import { selectActivities } from '@/entities/activity/lib/queries';
import { addActivityWithCertificate } from '@dev/testing/addCertificate';
import { floridaCredential } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/screenActions';
import { addActivity, addCredential } from '@dev/testing/testRuntime';

describe('activity screens', () => {
  it('checks a license when the category matches, and saves the link', async () => {
    const { runtime } = await renderApp({
      initialUrl: '/activities/new?title=Nurse%20Practice%20Act&hours=2',
      seedData: (runtime) => addCredential(runtime, floridaCredential),
    });
    expect(await screen.findByRole('checkbox', { name: /Florida RN/ })).not.toBeChecked();

    await pressButton('Category, General');
    await userEvent.press(screen.getByRole('radio', { name: 'Laws and rules' }));
    expect(screen.getByText('0 → 2 h')).toBeOnTheScreen();
    await pressButton('Save activity');

    expect(await screen.findByText('May 1, 2025 – Apr 30, 2027')).toBeOnTheScreen();
    expect(selectActivities(runtime.store.database)).toMatchObject([
      { category: 'laws-rules', links: [{ hours: null }] },
    ]);
  });

  it('warns about the title and date of an existing activity', async () => {
    await renderApp({
      initialUrl: '/activities/new',
      seedData: (runtime) => addActivity(runtime, { title: 'Sepsis', completedOn: '2027-01-10' }),
    });
    await userEvent.paste(await screen.findByLabelText('Title'), ' sepsis');

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  it('enables a missing certificate once sync has delivered it', async () => {
    const { runtime, services } = await renderApp({ initialUrl: '/activities' });
    const { activityId, certificate } = await act(() =>
      addActivityWithCertificate(runtime, 'original'),
    );
    const { localPath } = certificate;
    await act(() => services.fileStore.documents.deleteFile(localPath));
    act(() => openActivity(activityId));
    expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();

    await act(() =>
      services.fileStore.documents.writeFile(localPath, new TextEncoder().encode('original')),
    );
    act(() => runtime.store.write(() => undefined));

    expect(
      await screen.findByRole('button', { name: 'Share original', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/isn’t on this phone yet/)).toBeNull();
  });
});
