import { assert, expect, it, vi } from 'vitest';

import { runToastAction, showToast, toastStore } from './toastStore';

function showUndoToast(onPress: () => void) {
  showToast({ message: 'Activity deleted', action: { label: 'Undo', onPress } });
  const { toast } = toastStore.getState();
  assert(toast);
  return toast;
}

it('runs the action once when it is pressed twice', () => {
  const onPress = vi.fn();
  const toast = showUndoToast(onPress);

  runToastAction(toast);
  runToastAction(toast);

  expect(onPress).toHaveBeenCalledOnce();
});

it('keeps a toast that the action shows', () => {
  runToastAction(showUndoToast(() => showToast({ message: 'Activity restored' })));

  expect(toastStore.getState().toast).toEqual({ message: 'Activity restored' });
});
