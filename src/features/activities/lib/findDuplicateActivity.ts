import { eq } from 'drizzle-orm';

import { getActivityKey } from '@/entities/activity/lib/activityKey';
import { selectActivities } from '@/entities/activity/lib/queries';
import { type ActivityFields, activityTable, type LinkedActivity } from '@/entities/activity/model';
import type { Database } from '@/shared/services/database';

/** Returns an activity other than `excludedId` that has the same title and date. */
export function findDuplicateActivity(
  database: Database,
  fields: Pick<ActivityFields, 'completedOn' | 'title'>,
  excludedId?: string,
): LinkedActivity | null {
  const key = getActivityKey(fields);
  const candidates = selectActivities(database, eq(activityTable.completedOn, fields.completedOn));
  return (
    candidates.find((other) => other.id !== excludedId && getActivityKey(other) === key) ?? null
  );
}
