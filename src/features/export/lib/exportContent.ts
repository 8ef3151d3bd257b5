import { selectActivities } from '@/entities/activity/lib/queries';
import type { Activity, LinkedActivity } from '@/entities/activity/model';
import { selectCertificates } from '@/entities/certificate/lib/queries';
import type { Certificate } from '@/entities/certificate/model';
import type { Credential } from '@/entities/credential/model';
import type { CredentialTotals } from '@/entities/progress/model';
import { loadCredentialTotals } from '@/entities/progress/service';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { groupBy } from '@/shared/lib/groupBy';
import type { Runtime } from '@/shared/runtime/createRuntime';

import {
  type CredentialScope,
  type ExportPeriod,
  type ExportSelection,
  getCredentialScope,
  getFixedDateRange,
  isInDateRange,
} from './selection';

export interface ExportedActivity extends Activity {
  certificate: Certificate | null;
}

/** One activity as one credential counts it. */
export interface ExportedLink {
  activity: ExportedActivity;
  creditedHours: number;
}

export interface ExportedCredential extends CredentialScope {
  credential: Credential;
  /** The links inside `dateRange`, oldest first. */
  links: ExportedLink[];
}

/** Everything that an export can contain. */
export interface ExportSource {
  totalsList: CredentialTotals[];
  /** Oldest first. */
  activities: (ExportedActivity & LinkedActivity)[];
}

/** What a selection contains. Each export format reads only this. */
export interface ExportContent {
  today: CalendarDate;
  period: ExportPeriod;
  credentials: ExportedCredential[];
  /** Empty unless every credential is selected. */
  unlinkedActivities: ExportedActivity[];
  /** Notes are private, so they leave only in an export of every credential and date. */
  includesNotes: boolean;
}

export function loadExportSource(runtime: Runtime): ExportSource {
  const { database } = runtime.store;
  const certificatesById = new Map<null | string, Certificate>(
    selectCertificates(database).map((certificate) => [certificate.id, certificate]),
  );
  return {
    totalsList: loadCredentialTotals(runtime),
    activities: selectActivities(database)
      .reverse()
      .map((activity) => ({
        ...activity,
        certificate: certificatesById.get(activity.certificateId) ?? null,
      })),
  };
}

export function getExportContent(
  { totalsList, activities }: ExportSource,
  { credentialIds, period }: ExportSelection,
  today: CalendarDate,
): ExportContent {
  const linksByCredentialId = groupBy(
    activities.flatMap((activity) =>
      activity.links.map(({ credentialId, hours }) => ({
        credentialId,
        activity,
        creditedHours: hours ?? activity.hours,
      })),
    ),
    (link) => link.credentialId,
  );
  const selectedTotals = totalsList.filter(({ credential }) =>
    credentialIds.includes(credential.id),
  );
  const credentials = selectedTotals.flatMap((totals) => {
    const { credential } = totals;
    const scope = getCredentialScope(totals, period, today);
    if (scope === null) {
      return [];
    }
    const links = (linksByCredentialId.get(credential.id) ?? []).filter(({ activity }) =>
      isInDateRange(scope.dateRange, activity.completedOn),
    );
    return [{ ...scope, credential, links }];
  });

  const fixedDateRange = getFixedDateRange(period);
  const dateRanges = fixedDateRange ? [fixedDateRange] : credentials.map((item) => item.dateRange);
  const isEveryCredentialSelected = selectedTotals.length === totalsList.length;
  const unlinkedActivities = activities.filter(
    ({ links, completedOn }) =>
      isEveryCredentialSelected &&
      links.length === 0 &&
      dateRanges.some((dateRange) => isInDateRange(dateRange, completedOn)),
  );
  const includesNotes = isEveryCredentialSelected && period.kind === 'allDates';
  return { today, period, credentials, unlinkedActivities, includesNotes };
}
