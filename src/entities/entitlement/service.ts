import type { Transaction } from '@/shared/database/dataStore';
import { ExpectedError } from '@/shared/lib/errorMessage';
import type { StoreEntitlement } from '@/shared/services/billing';

import { selectTier } from './lib/queries';
import { canAddRecord, FREE_RECORD_LIMITS, type RecordKind } from './lib/tier';
import { entitlementTable } from './model';

const PLURAL_NOUNS: Record<RecordKind, string> = { credential: 'licenses', activity: 'CE records' };

export class FreeLimitError extends ExpectedError<RecordKind> {
  constructor(recordKind: RecordKind) {
    const limit = FREE_RECORD_LIMITS[recordKind];
    super(
      recordKind,
      `The free plan holds ${limit} ${PLURAL_NOUNS[recordKind]}.`,
      `${recordKind} row count is at the free limit (${limit})`,
    );
  }
}

/** Throws `FreeLimitError`. `countLiveRows` is not called on the paid tier. */
export function assertCanAddRecord(
  { database, nowMs }: Transaction,
  recordKind: RecordKind,
  countLiveRows: () => number,
): void {
  const tier = selectTier(database, nowMs);
  if (tier === 'free' && !canAddRecord(tier, recordKind, countLiveRows())) {
    throw new FreeLimitError(recordKind);
  }
}

/** Caches the store's answer; null means that the user owns nothing. */
export function saveEntitlement(
  { database, nowMs }: Transaction,
  storeEntitlement: null | StoreEntitlement,
): void {
  database.delete(entitlementTable).run();
  database
    .insert(entitlementTable)
    .values({ ...storeEntitlement, tier: storeEntitlement ? 'pro' : 'free', checkedAt: nowMs })
    .run();
}
