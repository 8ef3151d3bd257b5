import { StyleSheet } from 'react-native-unistyles';

import { useSetting } from '@/entities/settings/lib/useSetting';
import { formatCount } from '@/shared/lib/formatCount';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { enableSync } from '../lib/syncActions';
import { SKIPPED_SNAPSHOT_MESSAGE, STORE_TEXT } from '../lib/syncMessages';
import { useHasSyncedCopy } from '../lib/useHasSyncedCopy';
import { EraseRemoteDataRow } from './EraseRemoteDataRow';
import { SyncStatusCard } from './SyncStatusCard';
import { SyncSwitchRow } from './SyncSwitchRow';

export function SyncScreen() {
  const runtime = useRuntime();
  const { kind } = runtime.services.syncStore;
  const syncOn = useSetting('syncOn');
  const hasSyncedCopy = useHasSyncedCopy();
  const skippedSnapshotCount = useSetting('skippedSnapshotCount');
  const missingCertificateCount = useSetting('missingCertificateCount');

  return (
    <StackScreen title="Sync">
      <SyncStatusCard />
      {skippedSnapshotCount > 0 && <Banner tone="warning" message={SKIPPED_SNAPSHOT_MESSAGE} />}
      {missingCertificateCount > 0 && (
        <Banner
          tone="warning"
          icon="cloudDownload"
          title={`${formatCount(missingCertificateCount, 'certificate hasn’t', 'certificates haven’t')} arrived yet`}
          message="Open Perennial on the phone that has the original, or restore a backup."
        />
      )}
      <ActionList>
        <SyncSwitchRow />
        {syncOn && kind === 'directory' && (
          <ListRow
            icon="directory"
            title="Choose the sync folder"
            onPress={() => enableSync(runtime).catch(showErrorToast)}
          />
        )}
      </ActionList>
      <Text variant="caption" tone="secondary" style={styles.explanation}>
        {STORE_TEXT[kind].explanation}
      </Text>
      {hasSyncedCopy && (
        <ActionList>
          <EraseRemoteDataRow />
        </ActionList>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  explanation: { paddingHorizontal: theme.spacing.sm, paddingBottom: theme.spacing.md },
}));
