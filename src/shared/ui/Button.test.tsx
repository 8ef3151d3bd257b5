import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function renderPendingButton() {
  let resolveSave = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  return {
    button: screen.getByRole('button', { name: 'Save' }),
    onPress,
    completeSave: () => act(async () => resolveSave()),
  };
}

test('two presses before the next render call an async onPress once', () => {
  const { button, onPress } = renderPendingButton();

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
});

test('the button accepts a press again after onPress resolves', async () => {
  const { button, completeSave, onPress } = renderPendingButton();

  fireEvent.press(button);
  await completeSave();
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
