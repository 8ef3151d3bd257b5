import { and, eq, isNull, sql } from 'drizzle-orm';

import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Database } from '@/shared/services/database';

import type { CredentialTotals, Credit } from '../model';
import { getCredentialTotals } from './cycleTotals';

// One JSON text for each credential crosses the SQLite boundary much faster than one row for each link.
const creditsJson = sql<string>`json_group_array(json_object(
  'activityId', ${activityTable.id},
  'completedOn', ${activityTable.completedOn},
  'hours', ${activityTable.hours},
  'creditedHours', coalesce(${activityCredentialTable.hours}, ${activityTable.hours}),
  'category', ${activityTable.category},
  'categorySplit', json(${activityTable.categorySplit})
))`;

function selectCreditsByCredentialId(database: Database): Map<string, Credit[]> {
  const rows = database
    .select({ credentialId: activityCredentialTable.credentialId, creditsJson })
    .from(activityCredentialTable)
    .innerJoin(activityTable, eq(activityTable.id, activityCredentialTable.activityId))
    .where(and(isLiveActivity, isNull(activityCredentialTable.deletedAt)))
    .groupBy(activityCredentialTable.credentialId)
    .all();
  return new Map(rows.map((row) => [row.credentialId, JSON.parse(row.creditsJson) as Credit[]]));
}

/** Includes archived credentials. Sorted by name. */
export function selectCredentialTotals(database: Database): CredentialTotals[] {
  const creditsByCredentialId = selectCreditsByCredentialId(database);
  return selectCredentials(database).map((credential) =>
    getCredentialTotals(credential, creditsByCredentialId.get(credential.id) ?? []),
  );
}
