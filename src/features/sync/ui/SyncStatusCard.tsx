import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRecordCounts } from '@/features/paywall/lib/useRecordCounts';
import { formatCount } from '@/shared/lib/formatCount';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useToday';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { retrySync } from '../lib/syncActions';
import { formatSyncTime } from '../lib/syncStatus';
import { useSyncStatus } from '../lib/useSyncStatus';

/** Tells the user of a new phone whether the records arrived. */
function RecordCounts() {
  const { activityCount, credentialCount } = useRecordCounts();
  return (
    <Text variant="calloutStrong" align="center">
      {`${formatCount(credentialCount, 'license')} · ${formatCount(activityCount, 'CE record')}`}
    </Text>
  );
}

export function SyncStatusCard() {
  const runtime = useRuntime();
  const today = useToday();
  const { detail, icon, label, tone } = useSyncStatus();
  const syncState = useSetting('syncState');
  const lastSyncAt = useSetting('lastSyncAt');

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.status}>
        <IconTile icon={icon} size={64} tone={tone} />
        <Text role="heading" variant="headline" align="center">
          {label}
        </Text>
        <Text tone="secondary" align="center">
          {detail}
        </Text>
        {syncState === 'upToDate' && <RecordCounts />}
        {lastSyncAt !== null && (
          <Text variant="caption" tone="secondary" align="center">
            {`Last synced ${formatSyncTime(lastSyncAt, today)}`}
          </Text>
        )}
      </View>
      {syncState !== 'off' && (
        <Button
          label={syncState === 'error' ? 'Retry' : 'Sync now'}
          variant={syncState === 'error' ? 'primary' : 'tonal'}
          isBusy={syncState === 'syncing'}
          onPress={() => retrySync(runtime).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.sm },
  status: { alignItems: 'center', gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
}));
