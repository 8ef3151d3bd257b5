import type { SyncProblem } from '@/entities/settings/model';
import type { SyncStore } from '@/shared/services/syncStore';

export const SKIPPED_SNAPSHOT_MESSAGE =
  'Sync skipped a damaged copy of your records. Nothing on this phone was lost.';

const REFUSAL_MESSAGES: Record<SyncStore['kind'], string> = {
  icloud:
    'iCloud didn’t accept the sync. Check that you’re signed in, iCloud Drive is on and it has free space.',
  directory:
    'Your sync folder can’t be used. Check that it still exists and has free space, or choose it again.',
};

export function getProblemMessage(problem: SyncProblem, kind: SyncStore['kind']): string {
  const messages: Record<SyncProblem, string> = {
    unreachable: 'You’re offline. Changes are saved on this phone and will sync later.',
    downloading: 'Changes from your other phone are still downloading.',
    refused: REFUSAL_MESSAGES[kind],
    newerFormat: 'Another phone uses a newer version of Perennial. Update the app to keep syncing.',
    failed: 'Sync couldn’t finish. Check that your phone has free storage.',
  };
  return messages[problem];
}
