import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { ProgressBar } from '@/shared/ui/progress/ProgressBar';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';

import type { BackupOperation, BackupTask } from '../lib/backupTask';
import { describeMissingCertificates } from '../lib/backupText';

const OPERATION_TITLES: Record<BackupOperation, { running: string; failed: string }> = {
  backup: { running: 'Creating your backup', failed: 'No backup was created' },
  open: { running: 'Checking the backup', failed: 'Nothing was restored' },
  restore: { running: 'Restoring your records', failed: 'Nothing was restored' },
};

export function BackupTaskStatus({ task }: { task: BackupTask }) {
  switch (task.status) {
    case 'running':
      return (
        <Card style={styles.progress}>
          <View style={styles.header}>
            <Text variant="bodyStrong" style={styles.title}>
              {OPERATION_TITLES[task.operation].running}
            </Text>
            <Spinner />
          </View>
          <ProgressBar
            fraction={task.fraction}
            accessibilityLabel={OPERATION_TITLES[task.operation].running}
          />
        </Card>
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={OPERATION_TITLES[task.operation].failed}
          message={task.message}
        />
      );
    case 'shared':
      // The share sheet does not report whether the file was saved, so this claims no success.
      return task.missingCertificateCount > 0 ? (
        <Banner
          tone="warning"
          title="This backup is missing certificates"
          message={describeMissingCertificates(task.missingCertificateCount)}
        />
      ) : (
        <Banner message="Check that the file reached the place you chose. A backup protects you only once it’s off this phone." />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create((theme) => ({
  progress: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  title: { flex: 1 },
}));
