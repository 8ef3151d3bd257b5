import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/shared/services/database';

import { activityCredentialTable } from '../model';

/** A subquery for `inArray` and `notInArray`. */
export function selectLinkedActivityIds(database: Database, credentialId: string) {
  const { activityId, credentialId: linkedCredentialId, deletedAt } = activityCredentialTable;
  return database
    .select({ activityId })
    .from(activityCredentialTable)
    .where(and(eq(linkedCredentialId, credentialId), isNull(deletedAt)));
}
