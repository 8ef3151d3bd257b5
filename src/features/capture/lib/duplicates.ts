import { and, eq, inArray } from 'drizzle-orm';

import { getActivityKey } from '@/entities/activity/lib/activityKey';
import { isLiveActivity, selectActivities } from '@/entities/activity/lib/queries';
import { activityTable, type LinkedActivity } from '@/entities/activity/model';
import { selectStagedItems } from '@/entities/staged/lib/queries';
import { OPEN_STATUSES, type Staged, stagedTable } from '@/entities/staged/model';
import type { Database } from '@/shared/services/database';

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

/** Returns, for each item, the id of a saved activity with the same title and date, or null. */
export function findPossibleDuplicateIds(database: Database, items: Staged[]): (null | string)[] {
  const dates = items.flatMap(({ fields }) => fields?.completedOn.value ?? []);
  const { completedOn, id, title } = activityTable;
  const activities = database
    .select({ completedOn, id, title })
    .from(activityTable)
    .where(and(isLiveActivity, inArray(completedOn, [...new Set(dates)])))
    .all();
  const idsByKey = new Map(activities.map((activity) => [getActivityKey(activity), activity.id]));

  return items.map(({ fields }) => {
    if (!fields?.title.value || !fields.completedOn.value) {
      return null;
    }
    const key = getActivityKey({
      title: fields.title.value,
      completedOn: fields.completedOn.value,
    });
    return idsByKey.get(key) ?? null;
  });
}

export function findPossibleDuplicateId(database: Database, staged: Staged): null | string {
  return findPossibleDuplicateIds(database, [staged])[0] ?? null;
}
