import { router } from 'expo-router';

import type { Credential, Cycle } from '@/entities/credential/model';
import {
  deleteCredential,
  deleteCycle,
  restoreCredential,
  saveCycle,
  setArchived,
} from '@/entities/credential/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { writeWithUndo } from '@/shared/ui/toast/writeWithUndo';

import { formatCycleName } from './cycles';

export function useCredentialActions({ archivedAt, id, name }: Credential) {
  const { services, store } = useRuntime();

  const confirmDestruction = (title: string, message: string, confirmLabel: string) =>
    services.nativeControls.requestConfirmation({
      title,
      message,
      confirmLabel,
      cancelLabel: 'Cancel',
      isDestructive: true,
    });

  const openRenewal = () =>
    router.navigate({ pathname: '/credentials/[id]/renew', params: { id } });

  const toggleArchived = () => {
    const wasArchived = archivedAt !== null;
    writeWithUndo(store, {
      message: wasArchived ? 'License is back on your Dashboard' : 'License archived',
      write: (transaction) => setArchived(transaction, id, !wasArchived),
      undo: (transaction) => setArchived(transaction, id, wasArchived),
    });
  };

  const requestCycleRemoval = async (cycle: Cycle) => {
    const title = `Remove the ${formatCycleName(cycle)} cycle?`;
    if (await confirmDestruction(title, 'Your CE and certificates are kept.', 'Remove')) {
      writeWithUndo(store, {
        message: 'Cycle removed',
        write: (transaction) => deleteCycle(transaction, id, cycle.cycleIndex),
        undo: (transaction) => saveCycle(transaction, id, cycle),
      });
    }
  };

  const requestDeletion = async () => {
    const message =
      'Your CE and certificates are kept, but stop counting toward it. To keep its history for an audit, archive it instead.';
    if (!(await confirmDestruction(`Delete ${name}?`, message, 'Delete'))) {
      return;
    }
    const isDeleted = writeWithUndo(store, {
      message: 'License deleted',
      write: (transaction) => deleteCredential(transaction, id),
      undo: (transaction) => restoreCredential(transaction, id),
    });
    if (isDeleted) {
      navigateBack();
    }
  };

  return { openRenewal, requestCycleRemoval, requestDeletion, toggleArchived };
}
