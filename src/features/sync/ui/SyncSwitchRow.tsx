import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { SwitchRow } from '@/shared/ui/lists/SwitchRow';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { disableSync, enableSync } from '../lib/syncActions';
import { STORE_TEXT } from '../lib/syncMessages';

export function SyncSwitchRow() {
  const runtime = useRuntime();
  const syncOn = useSetting('syncOn');

  return (
    <SwitchRow
      icon="cloud"
      title={STORE_TEXT[runtime.services.syncStore.kind].switchTitle}
      isOn={syncOn}
      onChange={(isOn) => (isOn ? enableSync : disableSync)(runtime).catch(showErrorToast)}
    />
  );
}
