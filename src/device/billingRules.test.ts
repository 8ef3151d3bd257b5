import { describe, expect, test } from 'vitest';

import type { IntroductoryPhase, StorePurchase } from '@modules/store-billing/types';

import {
  createPurchaseRequest,
  PRODUCT_IDS,
  selectEntitlement,
  selectOffers,
  selectStoreOffer,
} from './billingRules';

const createYearlyOffer = (phase: null | Partial<IntroductoryPhase>, offerToken?: string) => ({
  productId: PRODUCT_IDS.yearly,
  displayPrice: '$29.99',
  offerToken,
  introductoryPhase: phase && {
    isFree: true,
    isEligible: true,
    period: 'P1W',
    periodCount: 1,
    ...phase,
  },
});

const createPurchase = (productId: string, fields?: Partial<StorePurchase>): StorePurchase => ({
  productId,
  state: 'purchased',
  ...fields,
});

describe('offers', () => {
  test.each([
    [{ period: 'P1W' }, 7],
    [{ period: 'P3D' }, 3],
    [{ period: 'P1M' }, 30],
    [{ period: 'P4W2D' }, 30],
    [{ period: 'P1W', periodCount: 2 }, 14],
    [{ isEligible: false }, null],
    [{ isFree: false }, null],
    [null, null],
  ])('the introductory phase %j gives a trialDayCount of %s', (phase, trialDayCount) => {
    expect(selectOffers([createYearlyOffer(phase)])).toEqual([
      { kind: 'yearly', displayPrice: '$29.99', trialDayCount },
    ]);
  });

  test('are ordered by duration, without unknown products', () => {
    const productIds = [PRODUCT_IDS.lifetime, 'retired_product', PRODUCT_IDS.monthly];
    const offers = selectOffers(productIds.map((productId) => ({ productId, displayPrice: '$1' })));

    expect(offers.map((offer) => offer.kind)).toEqual(['monthly', 'lifetime']);
  });

  test('the longest trial wins over the base plan', () => {
    const offers = [
      createYearlyOffer(null, 'base'),
      createYearlyOffer({ period: 'P3D' }, 'short'),
      createYearlyOffer({ period: 'P2W' }, 'long'),
    ];

    expect(selectStoreOffer(offers, 'yearly')?.offerToken).toBe('long');
  });

  test('the base plan wins over a paid introductory price', () => {
    const offers = [createYearlyOffer({ isFree: false }, 'paid'), createYearlyOffer(null, 'base')];

    expect(selectStoreOffer(offers, 'yearly')?.offerToken).toBe('base');
  });
});

describe('selectEntitlement', () => {
  test('prefers lifetime to a subscription', () => {
    const purchases = [
      createPurchase(PRODUCT_IDS.lifetime),
      createPurchase(PRODUCT_IDS.yearly, { expiresAtMs: 2_000_000_000_000 }),
    ];

    expect(selectEntitlement(purchases)).toEqual({ kind: 'lifetime', expiresAt: null });
  });

  test('grants a listed subscription whose expiry has passed', () => {
    expect(selectEntitlement([createPurchase(PRODUCT_IDS.monthly, { expiresAtMs: 1000 })])).toEqual(
      { kind: 'monthly', expiresAt: 1000 },
    );
  });

  test.each(['pending', 'revoked', 'suspended', 'unverified'] as const)(
    'does not grant a purchase that is %s',
    (state) => {
      expect(selectEntitlement([createPurchase(PRODUCT_IDS.yearly, { state })])).toBeNull();
    },
  );

  test('ignores an unknown product', () => {
    expect(selectEntitlement([createPurchase('retired_product')])).toBeNull();
  });
});

describe('createPurchaseRequest', () => {
  const monthlyPurchase = createPurchase(PRODUCT_IDS.monthly, { purchaseToken: 'monthly-token' });

  test('replaces the other subscription on Google Play', () => {
    expect(createPurchaseRequest(createYearlyOffer(null, 'base'), [monthlyPurchase])).toEqual({
      productId: 'perennial_pro_yearly',
      offerToken: 'base',
      replacedProductId: 'perennial_pro_monthly',
      replacedPurchaseToken: 'monthly-token',
    });
  });

  test('replaces nothing when buying lifetime', () => {
    const offer = { productId: PRODUCT_IDS.lifetime, displayPrice: '$79.99' };

    expect(createPurchaseRequest(offer, [monthlyPurchase])).toStrictEqual({
      productId: 'perennial_pro_lifetime',
    });
  });

  test('does not replace a subscription that is still pending', () => {
    const purchases = [{ ...monthlyPurchase, state: 'pending' as const }];

    expect(createPurchaseRequest(createYearlyOffer(null), purchases)).toStrictEqual({
      productId: 'perennial_pro_yearly',
    });
  });
});
