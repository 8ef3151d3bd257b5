import type { Settings } from '@/entities/settings/model';
import { type CalendarDate, toCalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatNearDate } from '@/shared/lib/formatDate';
import type { SyncStore } from '@/shared/services/syncStore';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

import { getProblemMessage } from './syncMessages';

export interface SyncStatus {
  label: string;
  /** The label, with the time when sync is up to date. */
  summary: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

const NO_BREAK_SPACE = '\u00a0';

const STATE_STYLES: Record<Settings['syncState'], Pick<SyncStatus, 'icon' | 'label' | 'tone'>> = {
  off: { label: 'Sync off', icon: 'cloudOff', tone: 'neutral' },
  syncing: { label: 'Syncing', icon: 'sync', tone: 'accent' },
  pending: { label: 'Sync pending', icon: 'clock', tone: 'warning' },
  upToDate: { label: 'Up to date', icon: 'cloudDone', tone: 'success' },
  error: { label: 'Sync error', icon: 'error', tone: 'danger' },
};

/** "2:05 PM" today, otherwise the date. */
export function formatSyncTime(timeMs: number, today: CalendarDate): string {
  const date = toCalendarDate(timeMs);
  return date === today
    ? new Date(timeMs)
        .toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' })
        .replace(' ', NO_BREAK_SPACE)
    : formatNearDate(date, today);
}

/** "Up to date" would invite the user to erase the only phone that has the files. */
function getIncompleteStatus(missingCertificateCount: number): SyncStatus {
  const label = `${formatCount(missingCertificateCount, 'certificate')} missing`;
  const detail = 'Your licenses and CE records are synced, but not all of their certificates.';
  return { ...STATE_STYLES.pending, label, summary: label, detail };
}

export function getSyncStatus(
  {
    lastSyncAt,
    missingCertificateCount,
    syncProblem,
    syncState,
  }: Pick<Settings, 'lastSyncAt' | 'missingCertificateCount' | 'syncProblem' | 'syncState'>,
  storeKind: SyncStore['kind'],
  today: CalendarDate,
): SyncStatus {
  if (syncState === 'upToDate' && missingCertificateCount > 0) {
    return getIncompleteStatus(missingCertificateCount);
  }
  const style = STATE_STYLES[syncState];
  const problemMessage = syncProblem && getProblemMessage(syncProblem, storeKind);
  const details: Record<Settings['syncState'], string> = {
    off: 'Changes are saved only on this phone.',
    syncing: 'Sending and receiving changes.',
    pending: problemMessage ?? 'Your latest changes are saved and will sync in a moment.',
    upToDate: 'Your licenses and CE records are synced.',
    error: problemMessage ?? getProblemMessage('failed', storeKind),
  };
  const summary =
    syncState === 'upToDate' && lastSyncAt !== null
      ? `${style.label} · ${formatSyncTime(lastSyncAt, today)}`
      : style.label;
  return { ...style, summary, detail: details[syncState] };
}
