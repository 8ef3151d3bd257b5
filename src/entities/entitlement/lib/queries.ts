import type { Database } from '@/shared/services/database';

import { type Entitlement, entitlementTable, type Tier } from '../model';
import { getTier } from './tier';

export function selectEntitlement(database: Database): Entitlement | null {
  return database.select().from(entitlementTable).get() ?? null;
}

export function selectTier(database: Database, nowMs: number): Tier {
  return getTier(selectEntitlement(database), nowMs);
}
