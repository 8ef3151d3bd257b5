import { getDistinctCategories } from '@/entities/category/lib/categoryOptions';
import type { CategoryId } from '@/entities/category/model';
import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Database } from '@/shared/services/database';

import { activityTable } from '../model';
import { isLiveActivity } from './queries';

/** Returns the categories of live activities, split parts included. */
export function selectActivityCategories(database: Database): CategoryId[] {
  const rows = database
    .selectDistinct({ category: activityTable.category, parts: activityTable.categorySplit })
    .from(activityTable)
    .where(isLiveActivity)
    .all();
  return getDistinctCategories(
    rows.flatMap(({ category, parts }) => [category, ...parts.map((part) => part.category)]),
  );
}

/** Returns the categories that any credential or activity uses, for `CategoryField`. */
export function selectUsedCategories(database: Database): CategoryId[] {
  const credentialCategories = selectCredentials(database)
    .flatMap((credential) => credential.cycles)
    .flatMap((cycle) => cycle.categoryMinimums.map((minimum) => minimum.category));
  return getDistinctCategories([...credentialCategories, ...selectActivityCategories(database)]);
}
