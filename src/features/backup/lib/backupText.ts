import type { RecordSet } from '@/features/sync/lib/recordSet';
import { toCalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';

import type { RestoreResult } from './restoreBackup';
import { isLiveRow, type RecordCounts, type RestoreSummary } from './restorePlan';

const MAX_LISTED_NAME_COUNT = 3;

/** "2 licenses and 1 CE record"; empty when both counts are 0. */
export function formatRecordCounts({ activityCount, credentialCount }: RecordCounts): string {
  return [
    credentialCount > 0 && formatCount(credentialCount, 'license'),
    activityCount > 0 && formatCount(activityCount, 'CE record'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeLastBackup(lastBackupAt: null | number): string {
  return lastBackupAt === null
    ? 'No backup yet'
    : `Last backup ${formatDate(toCalendarDate(lastBackupAt))}`;
}

export function describeContents({ activities, credentials }: RecordSet): string {
  const counts = {
    credentialCount: credentials.filter(isLiveRow).length,
    activityCount: activities.filter(isLiveRow).length,
  };
  return formatRecordCounts(counts) || 'No records';
}

/** "A, B, C and 2 more" */
export function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

function describeChanges(
  summary: RestoreSummary,
  [addVerb, updateVerb, removeVerb]: string[],
): string[] {
  const [added, updated, removed] = [summary.added, summary.updated, summary.removed].map(
    formatRecordCounts,
  );
  return [
    added && `${addVerb} ${added}.`,
    updated && `${updateVerb} ${updated}.`,
    removed && `${removeVerb} ${removed} that you deleted on another phone.`,
  ].filter((sentence): sentence is string => Boolean(sentence));
}

export function describePreview(summary: RestoreSummary): string {
  const sentences = describeChanges(summary, ['Adds', 'Updates', 'Removes']);
  return sentences.length > 0
    ? `${sentences.join(' ')} Anything newer on this phone stays.`
    : 'Nothing in this backup is newer than this phone. Restoring still fills in any missing certificates.';
}

export function describeResult(result: RestoreResult): string {
  const { deletedNames, missingCertificateCount, restoredCertificateCount } = result;
  const sentences = [
    ...describeChanges(result, ['Added', 'Updated', 'Removed']),
    restoredCertificateCount > 0 &&
      `Restored ${formatCount(restoredCertificateCount, 'certificate')}.`,
    deletedNames.length > 0 &&
      `${formatCount(deletedNames.length, 'record')} that you deleted after this backup stayed deleted.`,
    missingCertificateCount > 0 &&
      `${formatCount(missingCertificateCount, 'certificate was', 'certificates were')} missing or damaged in this backup.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'This phone already had everything in the backup.';
}

export function describeMissingCertificates(missingCount: number): string {
  const subject = formatCount(missingCount, 'certificate is', 'certificates are');
  return `${subject} not on this phone, so the backup has only the CE details. Sync or restore first, then back up again.`;
}
