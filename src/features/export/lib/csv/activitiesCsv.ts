import { getCategoryName } from '@/entities/category/lib/categoryName';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';

import type { ExportContent, ExportedActivity, ExportedLink } from '../exportContent';
import { formatCategoryHoursList } from './csvCells';
import { ACTIVITY_CSV_HEADERS } from './csvHeaders';
import { type CsvRow, formatCsv } from './formatCsv';

type ActivityRow = CsvRow<typeof ACTIVITY_CSV_HEADERS>;

function createActivityRow(activity: ExportedActivity): ActivityRow {
  return {
    activityId: activity.id,
    title: activity.title,
    provider: activity.provider,
    hours: activity.hours,
    completedOn: activity.completedOn,
    category: getCategoryName(activity.category),
    categorySplit: formatCategoryHoursList(activity.categorySplit),
    notes: activity.notes,
    certificateFileName: activity.certificate?.fileName,
  };
}

function createLinkRow(credential: Credential, link: ExportedLink): ActivityRow {
  const cycle = findCycle(credential, link.activity.completedOn);
  return {
    ...createActivityRow(link.activity),
    credentialId: credential.id,
    credentialName: credential.name,
    licenseNumber: credential.licenseNumber,
    creditedHours: link.creditedHours,
    cycleStart: cycle?.cycleStart,
    cycleEnd: cycle?.cycleEnd,
    isCounted: cycle !== null,
  };
}

/** One row for each link, grouped by credential, then one for each unlinked activity. */
export function formatActivitiesCsv({
  credentials,
  includesNotes,
  unlinkedActivities,
}: ExportContent): string {
  const rows = [
    ...credentials.flatMap(({ credential, links }) =>
      links.map((link) => createLinkRow(credential, link)),
    ),
    ...unlinkedActivities.map(createActivityRow),
  ];
  return formatCsv(
    ACTIVITY_CSV_HEADERS,
    includesNotes ? rows : rows.map(({ notes, ...row }) => row),
  );
}
