import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRecordCounts } from '@/features/paywall/lib/useRecordCounts';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Button } from '@/shared/ui/Button';
import { StackScreen } from '@/shared/ui/screens/StackScreen';

import { dismissBackupTask, getBackupTaskStore, pickBackup, shareBackup } from '../lib/backupTask';
import { describeLastBackup } from '../lib/backupText';
import { BackupTaskStatus } from './BackupTaskStatus';
import { OperationCard } from './OperationCard';
import { RestorePreviewView } from './RestorePreviewView';
import { RestoreResultView } from './RestoreResultView';

export function BackupScreen() {
  const runtime = useRuntime();
  const task = useStore(getBackupTaskStore(runtime));
  const lastBackupAt = useSetting('lastBackupAt');
  const { activityCount, credentialCount } = useRecordCounts();
  const hasRecords = credentialCount + activityCount > 0;
  const isRunning = task.status === 'running';
  useEffect(() => () => dismissBackupTask(runtime), [runtime]);

  if (task.status === 'previewing') {
    return (
      <StackScreen title="Restore" onBack={() => dismissBackupTask(runtime)}>
        <RestorePreviewView preview={task.preview} />
      </StackScreen>
    );
  }
  if (task.status === 'restored') {
    return (
      <StackScreen title="Restore">
        <RestoreResultView result={task.result} />
      </StackScreen>
    );
  }

  return (
    // The key returns the scroll position to the top, where the status is.
    <StackScreen key={task.status} title={hasRecords ? 'Back up and restore' : 'Restore or sync'}>
      <BackupTaskStatus task={task} />
      {hasRecords && (
        <OperationCard
          icon="archive"
          title="Back up"
          subtitle={describeLastBackup(lastBackupAt)}
          description="One file with your licenses, saved CE records and their certificates. It has no password, so keep it somewhere private."
        >
          <Button
            label="Create backup"
            icon="share"
            isDisabled={isRunning}
            onPress={() => shareBackup(runtime)}
          />
        </OperationCard>
      )}
      <OperationCard
        icon="history"
        title="Restore"
        subtitle="From an iPhone or Android backup"
        description="Adds a backup’s records to this phone and keeps anything newer. You’ll see what changes before it starts."
      >
        <Button
          label="Choose a backup"
          variant={hasRecords ? 'tonal' : 'primary'}
          isDisabled={isRunning}
          onPress={() => pickBackup(runtime)}
        />
      </OperationCard>
      {!hasRecords && (
        <OperationCard
          icon="cloud"
          title="Sync"
          subtitle="If your other phone uses it"
          description="Turn it on here too, and your licenses, CE records and certificates arrive by themselves."
        >
          <Button
            label="Set up sync"
            variant="tonal"
            isDisabled={isRunning}
            onPress={() => router.replace('/settings/sync')}
          />
        </OperationCard>
      )}
    </StackScreen>
  );
}
