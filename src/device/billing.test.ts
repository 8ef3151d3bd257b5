import { expect, test, vi } from 'vitest';

import { BillingError } from '@/shared/services/billing';
import type {
  PurchaseResult,
  StoreBillingModule,
  StorePurchase,
} from '@modules/store-billing/types';

import { createDeviceBilling } from './billing';
import { PRODUCT_IDS } from './billingRules';

vi.mock('@/shared/lib/logError');

const rejectCall = () => Promise.reject(new Error('Network error'));

const createYearlyPurchase = (fields?: Partial<StorePurchase>): StorePurchase => ({
  productId: PRODUCT_IDS.yearly,
  state: 'purchased',
  purchaseToken: 'yearly-token',
  isAcknowledged: false,
  ...fields,
});

function createBilling(overrides: Partial<StoreBillingModule> = {}) {
  const store: StoreBillingModule = {
    getOffers: async () =>
      Object.values(PRODUCT_IDS).map((productId) => ({ productId, displayPrice: '$9.99' })),
    getPurchases: async () => [],
    launchPurchase: vi.fn(),
    acknowledgePurchase: vi.fn(async () => undefined),
    addListener: vi.fn(),
    ...overrides,
  };
  return { billing: createDeviceBilling(store), store };
}

test.each<[PurchaseResult['status'], StorePurchase['state'][], string]>([
  ['completed', ['purchased'], 'purchased'],
  ['completed', ['pending'], 'pending'],
  ['completed', ['unverified'], 'refused'],
  ['deferred', [], 'pending'],
  ['cancelled', [], 'cancelled'],
  ['failed', [], 'refused'],
])('the store result %s with %j gives the outcome %s', async (status, states, outcome) => {
  const purchases = states.map((state) => createYearlyPurchase({ state }));
  const { billing } = createBilling({ launchPurchase: async () => ({ status, purchases }) });

  expect(await billing.purchaseOffer('yearly')).toBe(outcome);
});

test('a completed purchase is acknowledged', async () => {
  const { billing, store } = createBilling({
    launchPurchase: async () => ({ status: 'completed', purchases: [createYearlyPurchase()] }),
  });

  await billing.purchaseOffer('yearly');

  expect(store.acknowledgePurchase).toHaveBeenCalledExactlyOnceWith('yearly-token');
});

test('a query acknowledges only purchases that are paid and unacknowledged', async () => {
  const { billing, store } = createBilling({
    getPurchases: async () => [
      createYearlyPurchase({ purchaseToken: 'paid' }),
      createYearlyPurchase({ purchaseToken: 'pending', state: 'pending' }),
      createYearlyPurchase({ purchaseToken: 'acknowledged', isAcknowledged: true }),
    ],
  });

  await billing.getCurrentEntitlement();

  expect(store.acknowledgePurchase).toHaveBeenCalledExactlyOnceWith('paid');
});

test('a failed acknowledgement still grants the entitlement', async () => {
  const { billing } = createBilling({
    getPurchases: async () => [createYearlyPurchase()],
    acknowledgePurchase: rejectCall,
  });

  expect(await billing.getCurrentEntitlement()).toEqual({ kind: 'yearly', expiresAt: null });
});

test('a product that is already owned counts as purchased', async () => {
  const { billing } = createBilling({
    getPurchases: vi.fn().mockResolvedValueOnce([]).mockResolvedValue([createYearlyPurchase()]),
    launchPurchase: async () => ({ status: 'alreadyOwned', purchases: [] }),
  });

  expect(await billing.purchaseOffer('yearly')).toBe('purchased');
});

test('an owner of lifetime is never charged for a subscription', async () => {
  const { billing, store } = createBilling({
    getPurchases: async () => [{ productId: PRODUCT_IDS.lifetime, state: 'purchased' }],
  });

  expect(await billing.purchaseOffer('monthly')).toBe('purchased');
  expect(store.launchPurchase).not.toHaveBeenCalled();
});

test('a connection lost during a purchase rejects with BillingError', async () => {
  const { billing } = createBilling({
    launchPurchase: async () => ({ status: 'unreachable', purchases: [] }),
  });

  await expect(billing.purchaseOffer('yearly')).rejects.toBeInstanceOf(BillingError);
});

test('an unreachable store rejects instead of reporting no entitlement', async () => {
  const { billing } = createBilling({ getPurchases: rejectCall });

  await expect(billing.getCurrentEntitlement()).rejects.toBeInstanceOf(BillingError);
});

test('an empty product list rejects with BillingError', async () => {
  const { billing } = createBilling({ getOffers: async () => [] });

  await expect(billing.getOffers()).rejects.toBeInstanceOf(BillingError);
});

test('only a restore synchronizes with the App Store', async () => {
  const purchases: StorePurchase[] = [];
  const { billing } = createBilling({
    getPurchases: async () => purchases,
    synchronizePurchases: async () => {
      purchases.push({ productId: PRODUCT_IDS.lifetime, state: 'purchased' });
    },
  });

  expect(await billing.getCurrentEntitlement()).toBeNull();
  expect(await billing.restorePurchases()).toEqual({ kind: 'lifetime', expiresAt: null });
});
