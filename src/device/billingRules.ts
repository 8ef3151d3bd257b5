import type {
  Offer,
  OfferKind,
  PurchaseOutcome,
  StoreEntitlement,
} from '@/shared/services/billing';
import type { PurchaseRequest, StoreOffer, StorePurchase } from '@modules/store-billing/types';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<OfferKind, string> = {
  monthly: 'perennial_pro_monthly',
  yearly: 'perennial_pro_yearly',
  lifetime: 'perennial_pro_lifetime',
};

const KINDS_BY_DURATION: OfferKind[] = ['monthly', 'yearly', 'lifetime'];

export const SUBSCRIPTION_IDS = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];

const DAY_COUNTS_BY_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** `period` is an ISO 8601 duration, such as `P1W` or `P4W2D`. */
function countPeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, unit = '']) => dayCount + Number(count) * (DAY_COUNTS_BY_UNIT[unit] ?? 0),
    0,
  );
}

function countTrialDays({ introductoryPhase: phase }: StoreOffer): number {
  return phase?.isFree && phase.isEligible ? countPeriodDays(phase.period) * phase.periodCount : 0;
}

/** Prefers the longest free trial, then the plain price, which is the one the paywall shows. */
export function selectStoreOffer(offers: StoreOffer[], kind: OfferKind): StoreOffer | undefined {
  const countPhases = (offer: StoreOffer) => (offer.introductoryPhase ? 2 : 1);
  return offers
    .filter((offer) => offer.productId === PRODUCT_IDS[kind])
    .sort((a, b) => countTrialDays(b) - countTrialDays(a) || countPhases(a) - countPhases(b))[0];
}

export function selectOffers(storeOffers: StoreOffer[]): Offer[] {
  return KINDS_BY_DURATION.flatMap((kind) => {
    const offer = selectStoreOffer(storeOffers, kind);
    return offer
      ? [{ kind, displayPrice: offer.displayPrice, trialDayCount: countTrialDays(offer) || null }]
      : [];
  });
}

/**
 * The longest owned product wins. `expiresAtMs` is not compared with the clock, because the store
 * still lists a subscription in its grace period, with an expiry in the past.
 */
export function selectEntitlement(purchases: StorePurchase[]): null | StoreEntitlement {
  const entitlements = KINDS_BY_DURATION.flatMap((kind) =>
    purchases
      .filter(({ productId, state }) => productId === PRODUCT_IDS[kind] && state === 'purchased')
      .map((purchase) => ({ kind, expiresAt: purchase.expiresAtMs ?? null })),
  );
  return entitlements.at(-1) ?? null;
}

/** Google refunds a purchase that is not acknowledged within three days of being paid. */
export function selectUnacknowledgedTokens(purchases: StorePurchase[]): string[] {
  return purchases
    .filter(({ state, isAcknowledged }) => state === 'purchased' && isAcknowledged === false)
    .flatMap(({ purchaseToken }) => purchaseToken ?? []);
}

/** Google Play bills both plans unless the request names the subscription that it replaces. */
export function createPurchaseRequest(
  { productId, offerToken }: StoreOffer,
  purchases: StorePurchase[],
): PurchaseRequest {
  const replacedPurchase = purchases.find(
    (purchase) =>
      SUBSCRIPTION_IDS.includes(productId) &&
      SUBSCRIPTION_IDS.includes(purchase.productId) &&
      purchase.productId !== productId &&
      (purchase.state === 'purchased' || purchase.state === 'suspended'),
  );
  return {
    productId,
    ...(offerToken !== undefined && { offerToken }),
    ...(replacedPurchase?.purchaseToken !== undefined && {
      replacedProductId: replacedPurchase.productId,
      replacedPurchaseToken: replacedPurchase.purchaseToken,
    }),
  };
}

/** Any owned plan counts, since the App Store answers a downgrade with the plan still running. */
export function getPurchaseOutcome(purchases: StorePurchase[]): PurchaseOutcome {
  if (selectEntitlement(purchases) !== null) {
    return 'purchased';
  }
  return purchases.some(({ state }) => state === 'pending') ? 'pending' : 'refused';
}
