import { and, eq, inArray } from 'drizzle-orm';

import { isLiveActivity, selectActivities } from '@/entities/activity/lib/queries';
import { activityTable, type LinkedActivity } from '@/entities/activity/model';
import type { StagedFields } from '@/entities/staged/lib/fields';
import { selectStagedItems } from '@/entities/staged/lib/queries';
import { OPEN_STATUSES, type Staged, stagedTable } from '@/entities/staged/model';
import { normalizeText } from '@/shared/lib/normalizeText';
import type { Database } from '@/shared/services/database';

/** A PDF, a photo and a typed entry of one title differ in quotes, dashes and spaces. */
const getTitleKey = (title: string) => normalizeText(title).replace(/[^\p{L}\p{N}]/gu, '');

export function findActivityWithCertificate(
  database: Database,
  certificateId: string,
): LinkedActivity | null {
  return selectActivities(database, eq(activityTable.certificateId, certificateId)).at(-1) ?? null;
}

export function findOpenItemWithCertificate(
  database: Database,
  certificateId: string,
): null | Staged {
  const condition = and(
    eq(stagedTable.certificateId, certificateId),
    inArray(stagedTable.status, OPEN_STATUSES),
  );
  return selectStagedItems(database, condition)[0] ?? null;
}

/** A certificate that is kept only for Undo is not in use, so importing it again is no duplicate. */
export function isCertificateInUse(database: Database, certificateId: string): boolean {
  return (
    findActivityWithCertificate(database, certificateId) !== null ||
    findOpenItemWithCertificate(database, certificateId) !== null
  );
}

/** Returns the id of a saved activity with the same title and date, or null. */
export function findPossibleDuplicateId(
  database: Database,
  { completedOn, title }: StagedFields,
): null | string {
  if (title.value === null || completedOn.value === null) {
    return null;
  }
  const titleKey = getTitleKey(title.value);
  const activitiesOfDate = database
    .select({ id: activityTable.id, title: activityTable.title })
    .from(activityTable)
    .where(and(isLiveActivity, eq(activityTable.completedOn, completedOn.value)))
    .all();
  return activitiesOfDate.find((activity) => getTitleKey(activity.title) === titleKey)?.id ?? null;
}
