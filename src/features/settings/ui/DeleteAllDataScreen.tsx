import { router } from 'expo-router';
import { useState } from 'react';

import { useSetting } from '@/entities/settings/lib/useSetting';
import { describeLastBackup, formatRecordCounts } from '@/features/backup/lib/backupText';
import { useRecordCounts } from '@/features/paywall/lib/useRecordCounts';
import { eraseRemoteData } from '@/features/sync/lib/syncActions';
import { STORE_TEXT } from '@/features/sync/lib/syncMessages';
import { useHasSyncedCopy } from '@/features/sync/lib/useHasSyncedCopy';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/fields/TextField';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { SwitchRow } from '@/shared/ui/lists/SwitchRow';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';
import { showToast } from '@/shared/ui/toast/toastStore';

import { CONFIRMATION_WORD, deleteAllData, isConfirmationWord } from '../lib/deleteAllData';

export function DeleteAllDataScreen() {
  const runtime = useRuntime();
  const [typedText, setTypedText] = useState('');
  const [shouldEraseRemote, setShouldEraseRemote] = useState(false);
  const lastBackupAt = useSetting('lastBackupAt');
  const hasSyncedCopy = useHasSyncedCopy();
  const isFullySynced = useSetting('syncState') === 'upToDate';
  const recordCounts = formatRecordCounts(useRecordCounts());

  async function deleteAndLeave() {
    // First, so that a failure leaves this phone as it was.
    if (shouldEraseRemote) {
      await eraseRemoteData(runtime);
    }
    await deleteAllData(runtime);
    router.dismissTo('/');
    showToast({ message: 'All data deleted' });
  }

  return (
    <StackScreen
      title="Delete all data"
      footer={
        <Button
          label="Delete everything"
          variant="danger"
          isDisabled={!isConfirmationWord(typedText)}
          onPress={() => deleteAndLeave().catch(showErrorToast)}
        />
      }
    >
      <Banner
        tone="danger"
        icon="warning"
        title="This can’t be undone"
        message={`It erases ${recordCounts || 'all records'} from this phone, with every certificate, reminder and setting. Your other phones and any Pro purchase aren’t affected.`}
      />
      <ActionList>
        <ListRow
          icon="archive"
          title="Back up first"
          subtitle={describeLastBackup(lastBackupAt)}
          onPress={() => router.navigate('/settings/backup')}
        />
        {hasSyncedCopy && (
          <SwitchRow
            icon="cloudOff"
            title={STORE_TEXT[runtime.services.syncStore.kind].eraseTitle}
            subtitle={
              isFullySynced
                ? 'Otherwise it stays, and turning sync on brings it back.'
                : 'Otherwise it stays, but it may not have your latest changes.'
            }
            isOn={shouldEraseRemote}
            onChange={setShouldEraseRemote}
          />
        )}
      </ActionList>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </StackScreen>
  );
}
