import { router } from 'expo-router';

import { useSetting } from '@/entities/settings/lib/useSetting';
import { describeLastBackup } from '@/features/backup/lib/backupText';
import { useSyncStatus } from '@/features/sync/lib/useSyncStatus';
import { SyncErrorBanner } from '@/features/sync/ui/SyncErrorBanner';
import { SyncSwitchRow } from '@/features/sync/ui/SyncSwitchRow';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';

export function SyncAndBackupSection() {
  const { icon, summary, tone } = useSyncStatus();
  const lastBackupAt = useSetting('lastBackupAt');

  return (
    <Section title="Sync and backup">
      <ActionList>
        <SyncSwitchRow />
        <ListRow
          icon={icon}
          title="Sync status"
          subtitle={summary}
          subtitleTone={tone}
          onPress={() => router.navigate('/settings/sync')}
        />
        <ListRow
          icon="archive"
          title="Back up and restore"
          subtitle={describeLastBackup(lastBackupAt)}
          onPress={() => router.navigate('/settings/backup')}
        />
      </ActionList>
      <SyncErrorBanner />
    </Section>
  );
}
