import { useSetting } from '@/entities/settings/lib/useSetting';

/** False on a new phone, where erasing the storage would destroy the user's only copy. */
export function useHasSyncedCopy(): boolean {
  const syncOn = useSetting('syncOn');
  const lastSyncAt = useSetting('lastSyncAt');
  return syncOn || lastSyncAt !== null;
}
