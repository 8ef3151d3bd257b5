import { screen, userEvent } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/shared/services/ServicesContext';
import { createTestServices } from '@dev/testing/createTestServices';

import { Button } from '../Button';
import { navigateBack } from './navigateBack';
import { StackScreen } from './StackScreen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function EditedFormScreen() {
  const { allowLeaving } = useUnsavedChangesGuard(true);
  const saveForm = () => {
    allowLeaving();
    navigateBack();
  };
  return (
    <StackScreen title="Edit">
      <Button label="Save" onPress={saveForm} />
    </StackScreen>
  );
}

async function renderEditedForm({ isDiscardConfirmed }: { isDiscardConfirmed: boolean }) {
  const services = await createTestServices();
  services.nativeControls.requestConfirmation = async () => isDiscardConfirmed;
  return renderRouter(
    { _layout: () => <Stack />, index: () => null, edit: EditedFormScreen },
    {
      initialUrl: '/edit',
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
}

test.each([
  { buttonName: 'Back', isDiscardConfirmed: false, expectedPathname: '/edit' },
  { buttonName: 'Back', isDiscardConfirmed: true, expectedPathname: '/' },
  { buttonName: 'Save', isDiscardConfirmed: false, expectedPathname: '/' },
])(
  '$buttonName ends on $expectedPathname when the confirmation returns $isDiscardConfirmed',
  async ({ buttonName, expectedPathname, isDiscardConfirmed }) => {
    const { getPathname } = await renderEditedForm({ isDiscardConfirmed });

    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(getPathname()).toBe(expectedPathname);
  },
);
