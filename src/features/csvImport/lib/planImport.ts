import { getActivityKey } from '@/entities/activity/lib/activityKey';
import { getAutoMatchLinks } from '@/entities/activity/lib/matching';
import type { Activity, ActivityDraft, LinkDraft } from '@/entities/activity/model';
import type { Credential } from '@/entities/credential/model';
import { groupBy } from '@/shared/lib/groupBy';
import { normalizeText } from '@/shared/lib/normalizeText';

import type { ParsedRow } from './parseActivityRows';

export interface PlannedActivity extends ActivityDraft {
  rowNumber: number;
  /** The id from the app's own export. */
  exportedId: null | string;
}

export interface ImportPlan {
  /** Newest first. */
  activities: PlannedActivity[];
  /** Activities of the file that the app already has, or that the file lists twice. */
  duplicateCount: number;
}

export interface StoredRecords {
  credentials: Credential[];
  activities: Pick<Activity, 'completedOn' | 'hours' | 'id' | 'title'>[];
}

const getRowKey = (fields: Pick<Activity, 'completedOn' | 'hours' | 'title'>) =>
  `${getActivityKey(fields)} ${fields.hours}`;

function createLinkResolver(credentials: Credential[]) {
  const credentialsById = new Map(credentials.map((credential) => [credential.id, credential]));
  const credentialsByName = new Map(
    credentials.map((credential) => [normalizeText(credential.name), credential]),
  );

  /** Rows that name a known license link to it. A spreadsheet's other rows follow the auto-match rule. */
  return (firstRow: ParsedRow, rows: ParsedRow[]): LinkDraft[] => {
    const links = new Map<string, LinkDraft>();
    for (const { credentialId, credentialName, creditedHours } of rows) {
      const credential =
        credentialsById.get(credentialId) ?? credentialsByName.get(normalizeText(credentialName));
      if (credential) {
        links.set(credential.id, { credentialId: credential.id, hours: creditedHours });
      }
    }
    const isExportedWithoutLink = firstRow.activityId !== null && firstRow.credentialName === '';
    return links.size > 0 || isExportedWithoutLink
      ? [...links.values()]
      : getAutoMatchLinks(firstRow.fields, credentials);
  };
}

/** Rows with one id, or else with one title, date and hours, are one activity. */
export function planImport(parsedRows: ParsedRow[], stored: StoredRecords): ImportPlan {
  const storedKeys = new Set(
    stored.activities.flatMap((activity) => [activity.id, getRowKey(activity)]),
  );
  const resolveLinks = createLinkResolver(stored.credentials);
  const activities: PlannedActivity[] = [];
  let duplicateCount = 0;

  for (const [key, rows] of groupBy(parsedRows, (row) => row.activityId ?? getRowKey(row.fields))) {
    const [firstRow] = rows;
    if (
      firstRow === undefined ||
      storedKeys.has(key) ||
      (firstRow.activityId !== null && storedKeys.has(getRowKey(firstRow.fields)))
    ) {
      duplicateCount += 1;
      continue;
    }
    duplicateCount +=
      rows.length - new Set(rows.map((row) => `${row.credentialId} ${row.credentialName}`)).size;
    const { rowNumber, fields, activityId } = firstRow;
    activities.push({
      certificateId: null,
      links: resolveLinks(firstRow, rows),
      rowNumber,
      exportedId: activityId,
      ...fields,
    });
  }

  activities.sort(
    (first, second) =>
      Number(first.completedOn < second.completedOn) -
      Number(first.completedOn > second.completedOn),
  );
  return { activities, duplicateCount };
}
