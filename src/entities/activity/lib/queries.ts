import { and, count, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';

import { credentialTable } from '@/entities/credential/model';
import { groupBy } from '@/shared/lib/groupBy';
import type { Database } from '@/shared/services/database';

import { activityCredentialTable, activityTable, type LinkedActivity } from '../model';

const { deletedAt, updatedBy, ...activityColumns } = getTableColumns(activityTable);

export const isLiveActivity = isNull(deletedAt);

export const newestFirstOrder = [
  desc(activityTable.completedOn),
  desc(activityTable.createdAt),
  activityTable.id,
];

/** Selects `ActivityRowFields`. */
export const activityRowColumns = {
  id: activityTable.id,
  title: activityTable.title,
  provider: activityTable.provider,
  hours: activityTable.hours,
  completedOn: activityTable.completedOn,
  certificateId: activityTable.certificateId,
};

/** Returns live activities with their live links, newest first. `condition` reads `activityTable`. */
export function selectActivities(database: Database, condition?: SQL): LinkedActivity[] {
  const links = database
    .select({
      activityId: activityCredentialTable.activityId,
      credentialId: activityCredentialTable.credentialId,
      hours: activityCredentialTable.hours,
    })
    .from(activityTable)
    .innerJoin(activityCredentialTable, eq(activityCredentialTable.activityId, activityTable.id))
    .innerJoin(credentialTable, eq(credentialTable.id, activityCredentialTable.credentialId))
    .where(
      and(
        isLiveActivity,
        isNull(activityCredentialTable.deletedAt),
        isNull(credentialTable.deletedAt),
        condition,
      ),
    )
    .all();
  const linksByActivityId = groupBy(links, (link) => link.activityId);

  return database
    .select(activityColumns)
    .from(activityTable)
    .where(and(isLiveActivity, condition))
    .orderBy(...newestFirstOrder)
    .all()
    .map((activity) => ({
      ...activity,
      links: (linksByActivityId.get(activity.id) ?? []).map(({ activityId, ...link }) => link),
    }));
}

export function selectActivity(database: Database, id: string): LinkedActivity | null {
  return selectActivities(database, eq(activityTable.id, id))[0] ?? null;
}

export function countActivities(database: Database): number {
  const row = database
    .select({ rowCount: count() })
    .from(activityTable)
    .where(isLiveActivity)
    .get();
  return row?.rowCount ?? 0;
}
