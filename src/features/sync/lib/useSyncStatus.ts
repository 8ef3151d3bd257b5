import { useSetting } from '@/entities/settings/lib/useSetting';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useToday';

import { getSyncStatus, type SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  const { kind } = useRuntime().services.syncStore;
  const syncState = useSetting('syncState');
  const syncProblem = useSetting('syncProblem');
  const lastSyncAt = useSetting('lastSyncAt');
  return getSyncStatus({ syncState, syncProblem, lastSyncAt }, kind, useToday());
}
