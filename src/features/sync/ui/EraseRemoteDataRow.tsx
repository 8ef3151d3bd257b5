import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';
import { showToast } from '@/shared/ui/toast/toastStore';

import { eraseRemoteData } from '../lib/syncActions';
import { STORE_TEXT } from '../lib/syncMessages';

export function EraseRemoteDataRow() {
  const runtime = useRuntime();
  const { nativeControls, syncStore } = runtime.services;
  const { eraseTitle } = STORE_TEXT[syncStore.kind];

  async function confirmAndErase() {
    const isConfirmed = await nativeControls.requestConfirmation({
      title: `${eraseTitle}?`,
      message:
        'Sync turns off and this phone keeps its records. Anything that exists only in the synced copy is lost for good.',
      confirmLabel: 'Erase',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseRemoteData(runtime);
      showToast({ message: 'Synced copy erased' });
    }
  }

  return (
    <ListRow
      icon="trash"
      title={eraseTitle}
      subtitle="Turn off sync on your other phones first, or they will upload it again."
      isDestructive
      onPress={() => confirmAndErase().catch(showErrorToast)}
    />
  );
}
