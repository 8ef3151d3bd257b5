import { isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import type { CategoryHours } from '@/entities/category/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Database } from '@/shared/services/database';

import type { CredentialTotals, Credit } from '../model';
import { getCredentialTotals } from './cycleTotals';

type ActivityTuple = [id: string, completedOn: string, hours: number, category: string, splitJson: string];
type LinkTuple = [activityId: string, credentialId: string, hours: null | number];

const NO_SPLIT: CategoryHours[] = [];

/** Reads a table as one JSON text, which leaves SQLite several times faster than its rows do. */
function selectTuples<Tuple>(database: Database, table: SQLiteTable, columns: SQLiteColumn[], condition: SQL): Tuple[] {
  const row = database
    .select({ tuplesJson: sql<string>`json_group_array(json_array(${sql.join(columns, sql`, `)}))` })
    .from(table)
    .where(condition)
    .get();
  return JSON.parse(row?.tuplesJson ?? '[]');
}

function selectCreditsByActivityId(database: Database): Map<string, Credit> {
  const { id, completedOn, hours, category, categorySplit } = activityTable;
  const tuples = selectTuples<ActivityTuple>(database, activityTable, [id, completedOn, hours, category, categorySplit], isLiveActivity);
  const credits = new Map<string, Credit>();
  for (const [activityId, completedOn, hours, category, splitJson] of tuples) {
    const categorySplit = splitJson === '[]' ? NO_SPLIT : JSON.parse(splitJson);
    credits.set(activityId, { activityId, completedOn, hours, creditedHours: hours, category, categorySplit });
  }
  return credits;
}

function selectLinks(database: Database): LinkTuple[] {
  const { activityId, credentialId, hours, deletedAt } = activityCredentialTable;
  return selectTuples(database, activityCredentialTable, [activityId, credentialId, hours], isNull(deletedAt));
}

/** Includes archived credentials. Sorted by name. */
export function selectCredentialTotals(database: Database): CredentialTotals[] {
  const credentials = selectCredentials(database);
  const creditsByActivityId = selectCreditsByActivityId(database);
  const creditsByCredentialId = new Map<string, Credit[]>(credentials.map(({ id }) => [id, []]));

  for (const [activityId, credentialId, linkHours] of selectLinks(database)) {
    const credit = creditsByActivityId.get(activityId);
    if (credit) {
      creditsByCredentialId.get(credentialId)?.push(linkHours === null ? credit : { ...credit, creditedHours: linkHours });
    }
  }
  return credentials.map((credential) => getCredentialTotals(credential, creditsByCredentialId.get(credential.id) ?? []));
}
