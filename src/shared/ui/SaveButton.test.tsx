import { render, screen, userEvent } from '@testing-library/react-native';

import { SaveButton } from './SaveButton';

const getButton = () => screen.getByRole('button');

test('the confirmation is on screen before the navigation starts', async () => {
  const navigateAway = jest.fn(() => screen.queryByRole('button', { name: 'Saved' }) !== null);
  render(<SaveButton label="Save" onSave={async () => navigateAway} />);

  await userEvent.press(getButton());

  expect(navigateAway.mock.results).toEqual([{ type: 'return', value: true }]);
});

test('a press after a save does not save again', async () => {
  const onSave = jest.fn(async () => () => {});
  render(<SaveButton label="Save" onSave={onSave} />);

  await userEvent.press(getButton());
  await userEvent.press(getButton());

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a refused save shows no confirmation', async () => {
  render(<SaveButton label="Save" onSave={async () => undefined} />);

  await userEvent.press(getButton());

  expect(getButton()).toHaveAccessibleName('Save');
});

test('a refused save can be repeated', async () => {
  const onSave = jest.fn(async () => undefined);
  render(<SaveButton label="Save" onSave={onSave} />);

  await userEvent.press(getButton());
  await userEvent.press(getButton());

  expect(onSave).toHaveBeenCalledTimes(2);
});
