import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Alert, Platform, Text } from 'react-native';

import { ServicesContext } from '@/shared/services/ServicesContext';
import { createTestServices } from '@dev/testing/createTestServices';

import { deviceNativeControls } from './nativeControls';

jest.mock('@expo/ui/community/datetime-picker', () => {
  const { View } = require('react-native');
  return { DateTimePicker: (props: object) => <View {...props} testID="system-picker" /> };
});

const { DatePicker, requestConfirmation, TabNavigator } = deviceNativeControls;

test('the date picker reports the local day of a late-evening instant', async () => {
  const onSelect = jest.fn();
  const services = await createTestServices();
  renderRouter({
    index: () => (
      <ServicesContext value={services}>
        <DatePicker
          label="Expires"
          initialDate="2027-01-10"
          onSelect={onSelect}
          onDismiss={jest.fn()}
        />
      </ServicesContext>
    ),
  });

  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date(2027, 3, 30, 23));
  if (Platform.OS === 'ios') {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  expect(onSelect.mock.calls).toEqual([['2027-04-30']]);
});

test('the tab navigator shows the route of a tab', async () => {
  const tab = { sfSymbol: 'bell', materialSymbol: 'tune' } as const;
  const tabs = [
    { ...tab, name: 'index', label: 'Dashboard' },
    { ...tab, name: 'settings', label: 'Settings' },
  ];
  renderRouter(
    {
      _layout: () => <TabNavigator tabs={tabs} />,
      index: () => <Text>Dashboard screen</Text>,
      settings: () => <Text>Settings screen</Text>,
    },
    { initialUrl: '/settings' },
  );
  await act(async () => {});

  expect(screen.getByText('Settings screen')).toBeOnTheScreen();
});

test.each([
  ['Delete', true],
  ['Keep', false],
])('pressing %s resolves the confirmation to %s', async (label, isConfirmed) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find((button) => button.text === label)?.onPress?.(),
    );

  const result = await requestConfirmation({
    title: 'Delete this license?',
    message: 'Your activities stay.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });

  expect(result).toBe(isConfirmed);
});
