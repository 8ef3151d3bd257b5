import {
  FREE_RECORD_LIMITS,
  type PaidFeature,
  type RecordKind,
} from '@/entities/entitlement/lib/tier';
import type { Entitlement } from '@/entities/entitlement/model';
import { toCalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';
import type { Offer, OfferKind } from '@/shared/services/billing';

export type PaywallTrigger = PaidFeature | RecordKind;

export const PLAN_NAMES: Record<OfferKind, string> = {
  yearly: 'Yearly',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

const TRIGGER_MESSAGES = new Map<string | undefined, string>([
  [
    'credential',
    `The free plan holds ${FREE_RECORD_LIMITS.credential} licenses. Add as many as you have.`,
  ],
  [
    'activity',
    `The free plan holds ${FREE_RECORD_LIMITS.activity} CE records. Keep every one you earn.`,
  ],
  ['export', 'Hand an auditor one file with your hours and every certificate.'],
  ['customCadence', 'Get pace reminders every week or every 2 weeks.'],
]);

/** `trigger` is a route parameter, so it can be any text. */
export function getPaywallMessage(
  trigger: string | undefined,
  ownedKind: null | OfferKind,
): string {
  if (ownedKind !== null) {
    return `You have the ${PLAN_NAMES[ownedKind]} plan. You can switch to another here.`;
  }
  return (
    TRIGGER_MESSAGES.get(trigger) ?? 'Every license and every certificate, ready for an audit.'
  );
}

export function describeOffer({ kind, trialDayCount }: Offer): string {
  if (kind === 'lifetime') {
    return 'Pay once';
  }
  return trialDayCount === null
    ? `Billed ${kind}, cancel any time`
    : `${formatCount(trialDayCount, 'day')} free, then billed ${kind}`;
}

export function getPurchaseLabel({ kind, displayPrice, trialDayCount }: Offer): string {
  if (kind === 'lifetime') {
    return `Buy for ${displayPrice}`;
  }
  return trialDayCount === null ? `Subscribe for ${displayPrice}` : 'Start free trial';
}

export function describeBillingTerms({ kind, displayPrice, trialDayCount }: Offer): string {
  if (kind === 'lifetime') {
    return 'One payment. Nothing renews.';
  }
  const price = `${displayPrice} a ${kind === 'yearly' ? 'year' : 'month'}`;
  const firstCharge =
    trialDayCount === null ? price : `${price} after ${formatCount(trialDayCount, 'free day')}`;
  return `${firstCharge}. Renews automatically until you cancel.`;
}

export function describePlan({ kind, expiresAt }: Entitlement, nowMs: number): string {
  const planName = `${PLAN_NAMES[kind ?? 'lifetime']} plan`;
  return expiresAt === null || expiresAt < nowMs
    ? planName
    : `${planName} · active through ${formatDate(toCalendarDate(expiresAt))}`;
}

/** A downgrade, a sync or a restore can leave more records than the limit. */
function formatUsage(recordCount: number, limit: number, pluralNoun: string): string {
  return recordCount > limit
    ? `${recordCount} ${pluralNoun} (limit ${limit})`
    : `${recordCount} of ${limit} ${pluralNoun}`;
}

export function describeFreeUsage(credentialCount: number, activityCount: number): string {
  return [
    formatUsage(credentialCount, FREE_RECORD_LIMITS.credential, 'licenses'),
    formatUsage(activityCount, FREE_RECORD_LIMITS.activity, 'CE records'),
  ].join('\n');
}
