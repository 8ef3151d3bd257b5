import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useToday';

import { getSyncStatus, type SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  const { kind } = useRuntime().services.syncStore;
  const syncState = useSetting('syncState');
  const syncProblem = useSetting('syncProblem');
  const lastSyncAt = useSetting('lastSyncAt');
  const missingCertificateCount = useSetting('missingCertificateCount');
  return getSyncStatus(
    { syncState, syncProblem, lastSyncAt, missingCertificateCount },
    kind,
    useToday(),
  );
}
