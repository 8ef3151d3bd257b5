import { formatCount } from '@/shared/lib/formatCount';

import type { ImportSummary } from './importSummary';

/** "Reading 9 of 12", then "12 files checked" */
export function formatSummaryTitle({ fileCount, isRunning, readCount }: ImportSummary): string {
  return isRunning
    ? `Reading ${Math.min(readCount + 1, fileCount)} of ${fileCount}`
    : `${formatCount(fileCount, 'file')} checked`;
}

/** "6 filed · 2 to review · 1 skipped", without the counts that are 0. */
export function formatSummaryCounts(summary: ImportSummary): string {
  const countsByLabel = {
    filed: summary.filedCount,
    'to review': summary.reviewCount,
    skipped: summary.duplicateCount,
  };
  return Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(' · ');
}
