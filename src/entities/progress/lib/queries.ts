import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { selectLinkedActivityIds } from '@/entities/activity/lib/linkedActivityIds';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import type { CategoryHours } from '@/entities/category/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import { selectTuples } from '@/shared/database/selectTuples';
import type { Database } from '@/shared/services/database';

import type { CredentialTotals, Credit } from '../model';
import { getCredentialTotals } from './cycleTotals';

type ActivityTuple = [
  id: string,
  completedOn: string,
  hours: number,
  category: string,
  splitJson: string,
];

const NO_SPLIT: CategoryHours[] = [];

function selectCreditsByActivityId(database: Database, credentialId?: string): Map<string, Credit> {
  const { id, completedOn, hours, category, categorySplit } = activityTable;
  const isLinked =
    credentialId === undefined
      ? undefined
      : inArray(id, selectLinkedActivityIds(database, credentialId));
  const tuples = selectTuples<ActivityTuple>(
    database,
    activityTable,
    [id, completedOn, hours, category, categorySplit],
    and(isLiveActivity, isLinked),
  );
  const credits = new Map<string, Credit>();
  for (const [activityId, completedOn, hours, category, splitJson] of tuples) {
    const categorySplit = splitJson === '[]' ? NO_SPLIT : JSON.parse(splitJson);
    credits.set(activityId, {
      activityId,
      completedOn,
      hours,
      creditedHours: hours,
      category,
      categorySplit,
    });
  }
  return credits;
}

/** Returns one row for each credential, with its links as two parallel JSON arrays. */
function selectLinkGroups(database: Database, credentialId?: string) {
  const link = activityCredentialTable;
  return database
    .select({
      credentialId: link.credentialId,
      activityIds: sql`json_group_array(${link.activityId})`.mapWith((json): string[] =>
        JSON.parse(json),
      ),
      linkHours: sql`json_group_array(${link.hours})`.mapWith((json): (null | number)[] =>
        JSON.parse(json),
      ),
    })
    .from(link)
    .where(
      and(
        isNull(link.deletedAt),
        credentialId === undefined ? undefined : eq(link.credentialId, credentialId),
      ),
    )
    .groupBy(link.credentialId)
    .all();
}

function selectCreditsByCredentialId(database: Database, credentialId?: string) {
  const creditsByActivityId = selectCreditsByActivityId(database, credentialId);
  return new Map(
    selectLinkGroups(database, credentialId).map((group) => {
      const credits: Credit[] = [];
      group.activityIds.forEach((activityId, index) => {
        const credit = creditsByActivityId.get(activityId);
        const creditedHours = group.linkHours[index] ?? null;
        if (credit) {
          credits.push(creditedHours === null ? credit : { ...credit, creditedHours });
        }
      });
      return [group.credentialId, credits];
    }),
  );
}

/** Includes archived credentials. Sorted by name. `credentialId` restricts it to one credential. */
export function selectCredentialTotals(
  database: Database,
  credentialId?: string,
): CredentialTotals[] {
  const creditsByCredentialId = selectCreditsByCredentialId(database, credentialId);
  return selectCredentials(database, credentialId).map((credential) =>
    getCredentialTotals(credential, creditsByCredentialId.get(credential.id) ?? []),
  );
}
