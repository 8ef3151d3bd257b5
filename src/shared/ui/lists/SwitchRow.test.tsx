import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/shared/services/ServicesContext';
import { createTestServices } from '@dev/testing/createTestServices';

import { SwitchRow } from './SwitchRow';

// A query by label also matches `aria-label`, which the native switch ignores.
test('the native switch receives the title as its accessibilityLabel', async () => {
  render(
    <ServicesContext value={await createTestServices()}>
      <SwitchRow title="Sync" isOn onChange={jest.fn()} />
    </ServicesContext>,
  );

  expect(screen.getByLabelText('Sync')).toHaveProp('accessibilityLabel', 'Sync');
});
