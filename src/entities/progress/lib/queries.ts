import { and, eq, inArray, isNull } from 'drizzle-orm';

import { selectLinkedActivityIds } from '@/entities/activity/lib/linkedActivityIds';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import type { CategoryHours } from '@/entities/category/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import { selectColumns } from '@/shared/database/selectColumns';
import type { Database } from '@/shared/services/database';

import type { CredentialTotals, Credit } from '../model';
import { getCredentialTotals } from './cycleTotals';

const NO_SPLIT: CategoryHours[] = [];

function selectCreditsByActivityId(database: Database, credentialId?: string): Map<string, Credit> {
  const { id, completedOn, hours, category, categorySplit } = activityTable;
  const isLinked =
    credentialId === undefined
      ? undefined
      : inArray(id, selectLinkedActivityIds(database, credentialId));
  const columns = selectColumns(
    database,
    activityTable,
    { id, completedOn, hours, category, categorySplit },
    and(isLiveActivity, isLinked),
  );
  const credits = new Map<string, Credit>();
  columns.id.forEach((activityId, index) => {
    const activityHours = columns.hours[index] as number;
    const splitJson = columns.categorySplit[index] as string;
    credits.set(activityId, {
      activityId,
      completedOn: columns.completedOn[index] as string,
      hours: activityHours,
      creditedHours: activityHours,
      category: columns.category[index] as string,
      categorySplit: splitJson === '[]' ? NO_SPLIT : JSON.parse(splitJson),
    });
  });
  return credits;
}

function selectLinkColumns(database: Database, credentialId?: string) {
  const link = activityCredentialTable;
  const isOfCredential =
    credentialId === undefined ? undefined : eq(link.credentialId, credentialId);
  return selectColumns(
    database,
    link,
    { activityId: link.activityId, credentialId: link.credentialId, hours: link.hours },
    and(isNull(link.deletedAt), isOfCredential),
  );
}

/** Includes archived credentials. Sorted by name. `credentialId` restricts it to one credential. */
export function selectCredentialTotals(
  database: Database,
  credentialId?: string,
): CredentialTotals[] {
  const credentials = selectCredentials(database, credentialId);
  const creditsByActivityId = selectCreditsByActivityId(database, credentialId);
  const creditsByCredentialId = new Map<string, Credit[]>(credentials.map(({ id }) => [id, []]));
  const links = selectLinkColumns(database, credentialId);

  links.activityId.forEach((activityId, index) => {
    const credit = creditsByActivityId.get(activityId);
    const creditedHours = links.hours[index] ?? null;
    if (credit) {
      creditsByCredentialId
        .get(links.credentialId[index] as string)
        ?.push(creditedHours === null ? credit : { ...credit, creditedHours });
    }
  });
  return credentials.map((credential) =>
    getCredentialTotals(credential, creditsByCredentialId.get(credential.id) ?? []),
  );
}
