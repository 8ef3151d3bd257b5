import { MS_PER_DAY } from '@/shared/lib/calendarDate';

import type { Entitlement, Tier } from '../model';

export type RecordKind = 'activity' | 'credential';
export type PaidFeature = 'customCadence' | 'export';

export const FREE_RECORD_LIMITS: Record<RecordKind, number> = { credential: 2, activity: 20 };

const FEATURES_BY_TIER: Record<Tier, PaidFeature[]> = {
  free: [],
  pro: ['customCadence', 'export'],
};
const OFFLINE_ALLOWANCE_DAYS = 14;
const BILLING_PERIOD_DAYS = { monthly: 31, yearly: 366 };

/** A cached subscription lapses only when the store has stayed unreachable past the allowance. */
export function getTier(entitlement: Entitlement | null, nowMs: number): Tier {
  if (entitlement?.tier !== 'pro' || entitlement.kind === null) {
    return 'free';
  }
  const { kind, expiresAt, checkedAt } = entitlement;
  if (kind === 'lifetime') {
    return 'pro';
  }
  const paidUntilMs =
    expiresAt === null
      ? checkedAt + BILLING_PERIOD_DAYS[kind] * MS_PER_DAY
      : Math.max(expiresAt, checkedAt);
  return nowMs <= paidUntilMs + OFFLINE_ALLOWANCE_DAYS * MS_PER_DAY ? 'pro' : 'free';
}

export function countAddableRecords(
  tier: Tier,
  recordKind: RecordKind,
  liveRowCount: number,
): number {
  return tier === 'pro' ? Infinity : Math.max(0, FREE_RECORD_LIMITS[recordKind] - liveRowCount);
}

export function canAddRecord(tier: Tier, recordKind: RecordKind, liveRowCount: number): boolean {
  return countAddableRecords(tier, recordKind, liveRowCount) > 0;
}

export function canUseFeature(tier: Tier, feature: PaidFeature): boolean {
  return FEATURES_BY_TIER[tier].includes(feature);
}
