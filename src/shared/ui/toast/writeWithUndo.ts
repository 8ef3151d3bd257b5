import type { DataStore, Transaction } from '../../database/dataStore';
import { showErrorToast } from './showErrorToast';
import { showToast } from './toastStore';

type WriteRows = (transaction: Transaction) => void;

/** Shows the error in a toast and returns false when the write fails. */
export function tryWrite(store: DataStore, writeRows: WriteRows): boolean {
  try {
    store.write(writeRows);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

export function showUndoToast(store: DataStore, message: string, undo: WriteRows): void {
  showToast({ message, action: { label: 'Undo', onPress: () => tryWrite(store, undo) } });
}

/** Returns false when `write` fails. */
export function writeWithUndo(
  store: DataStore,
  { message, undo, write }: { message: string; undo: WriteRows; write: WriteRows },
): boolean {
  const isWritten = tryWrite(store, write);
  if (isWritten) {
    showUndoToast(store, message, undo);
  }
  return isWritten;
}
