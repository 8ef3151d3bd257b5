import { router } from 'expo-router';

import { StateView } from '@/shared/ui/StateView';

import { describeResult } from '../lib/backupText';
import type { RestoreResult } from '../lib/restoreBackup';

export function RestoreResultView({ result }: { result: RestoreResult }) {
  return (
    <StateView
      illustration={result.missingCertificateCount > 0 ? 'error' : 'welcome'}
      title="Restore finished"
      message={describeResult(result)}
      primaryAction={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
    />
  );
}
