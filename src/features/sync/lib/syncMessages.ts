import type { SyncProblem } from '@/entities/settings/model';
import type { SyncStore } from '@/shared/services/syncStore';

/** The wording that depends on where the synced copy is stored. */
export const STORE_TEXT = {
  icloud: {
    switchTitle: 'Sync with iCloud',
    explanation:
      'Sync keeps a copy of your licenses, CE records and certificates in your own iCloud, and keeps your iPhones in step. It’s free, and we can’t see any of it.',
    eraseTitle: 'Erase the iCloud copy',
    refusal:
      'iCloud didn’t accept the sync. Check that you’re signed in, iCloud Drive is on and it has free space.',
  },
  directory: {
    switchTitle: 'Sync to a folder',
    explanation:
      'Sync keeps a copy of your licenses, CE records and certificates in a folder you choose. Pick an empty folder that an app such as Nextcloud keeps in the cloud, and the same one on your other phone. It’s free, and we can’t see any of it.',
    eraseTitle: 'Erase the sync folder’s copy',
    refusal:
      'Your sync folder can’t be used. Check that it still exists and has free space, or choose it again.',
  },
} satisfies Record<SyncStore['kind'], Record<string, string>>;

export const SKIPPED_SNAPSHOT_MESSAGE =
  'Sync skipped a damaged copy of your records. Nothing on this phone was lost.';

export function getProblemMessage(problem: SyncProblem, kind: SyncStore['kind']): string {
  const messages: Record<SyncProblem, string> = {
    unreachable: 'You’re offline. Changes are saved on this phone and will sync later.',
    downloading: 'Changes from your other phone are still downloading.',
    refused: STORE_TEXT[kind].refusal,
    newerFormat: 'Another phone uses a newer version of Perennial. Update the app to keep syncing.',
    failed: 'Sync couldn’t finish. Check that your phone has free storage.',
  };
  return messages[problem];
}
