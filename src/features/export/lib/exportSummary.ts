import { formatCount } from '@/shared/lib/formatCount';

import type { ExportContent } from './exportContent';
import { describePeriod } from './selection';

export interface ExportSummary {
  subject: string;
  title: string;
  detail: string;
  /** A caveat about activities that the transcript does not list. */
  note: null | string;
  activityRowCount: number;
  cycleRowCount: number;
  includesNotes: boolean;
}

const formatActivityCount = (count: number) => formatCount(count, 'activity', 'activities');

function describeTranscript({ credentials, period }: ExportContent, selectedCount: number) {
  if (credentials.length === 0) {
    return selectedCount === 0
      ? { title: 'No license chosen', detail: 'A transcript needs at least one license.' }
      : { title: 'No previous cycle', detail: 'Choose another period or license.' };
  }
  const activities = [
    ...new Set(credentials.flatMap(({ links }) => links.map((link) => link.activity))),
  ];
  if (activities.length === 0) {
    const detail =
      period.kind === 'allDates'
        ? 'No CE counts toward your choice yet.'
        : 'No CE falls in this period. Try another one.';
    return { title: 'No activities', detail };
  }
  const certificateIds = activities.flatMap(({ certificateId }) => certificateId ?? []);
  const withoutCount = activities.length - certificateIds.length;
  const attachedText = `${formatCount(new Set(certificateIds).size, 'certificate')} to attach`;
  const withoutText = `${formatActivityCount(withoutCount)} without a certificate`;
  return {
    title: formatActivityCount(activities.length),
    detail: [certificateIds.length > 0 && attachedText, withoutCount > 0 && withoutText]
      .filter(Boolean)
      .join('\n'),
  };
}

/** Says what the export of `content` will contain. `selectedCount` counts the chosen credentials. */
export function getExportSummary(content: ExportContent, selectedCount: number): ExportSummary {
  const { credentials, includesNotes, period, unlinkedActivities } = content;
  const unlinkedCount = unlinkedActivities.length;
  const names =
    credentials.length === 1
      ? credentials[0]?.credential.name
      : formatCount(credentials.length, 'license');
  return {
    ...describeTranscript(content, selectedCount),
    subject: credentials.length === 0 ? 'PDF transcript' : `${names} · ${describePeriod(period)}`,
    note:
      unlinkedCount === 0
        ? null
        : `${formatActivityCount(unlinkedCount)} with no license will be in the CSV only.`,
    activityRowCount: credentials.reduce((sum, { links }) => sum + links.length, unlinkedCount),
    cycleRowCount: credentials.reduce((sum, { cycleTotals }) => sum + cycleTotals.length, 0),
    includesNotes,
  };
}
