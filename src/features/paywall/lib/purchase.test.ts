import { describe, expect, it, vi } from 'vitest';

import { selectTier } from '@/entities/entitlement/lib/queries';
import { MS_PER_DAY } from '@/shared/lib/calendarDate';
import { BillingError } from '@/shared/services/billing';
import { createTestRuntime } from '@dev/testing/testRuntime';

import { refreshEntitlement, startEntitlementRefresh } from './entitlementRefresh';
import { purchasePro, restorePro } from './purchase';

const getTier = ({ services, store }) => selectTier(store.database, services.clock.getTimeMs());

async function createSubscriberRuntime() {
  const runtime = await createTestRuntime();
  await purchasePro(runtime, 'monthly');
  return runtime;
}

describe('purchasePro', () => {
  it.each([
    ['purchased', 'pro'],
    ['cancelled', 'free'],
    ['refused', 'free'],
    ['pending', 'free'],
  ])('after "%s" the tier is %s', async (outcome, expectedTier) => {
    const runtime = await createTestRuntime();
    runtime.services.billing.setOutcome(outcome);

    expect(await purchasePro(runtime, 'yearly')).toBe(outcome);
    expect(getTier(runtime)).toBe(expectedTier);
  });

  it('grants Pro when the store becomes unreachable right after the purchase', async () => {
    const runtime = await createTestRuntime();
    vi.spyOn(runtime.services.billing, 'getCurrentEntitlement').mockRejectedValue(
      new BillingError('simulated outage'),
    );

    await purchasePro(runtime, 'lifetime');

    expect(getTier(runtime)).toBe('pro');
  });
});

describe('restorePro', () => {
  it('grants what the store account owns', async () => {
    const runtime = await createTestRuntime();
    runtime.services.billing.setEntitlement({ kind: 'lifetime', expiresAt: null });

    expect(await restorePro(runtime)).toBe(true);
    expect(getTier(runtime)).toBe('pro');
  });
});

describe('refreshEntitlement', () => {
  it('keeps Pro while the store is unreachable', async () => {
    const runtime = await createSubscriberRuntime();
    runtime.services.billing.setOutcome('unreachable');
    runtime.services.clock.advanceTime(40 * MS_PER_DAY);

    await refreshEntitlement(runtime);

    expect(getTier(runtime)).toBe('pro');
  });

  it('downgrades as soon as the store reports no purchase', async () => {
    const runtime = await createSubscriberRuntime();
    runtime.services.billing.setEntitlement(null);

    await refreshEntitlement(runtime);

    expect(getTier(runtime)).toBe('free');
  });
});

describe('startEntitlementRefresh', () => {
  it('grants a pending purchase when the store approves it', async () => {
    const runtime = await createTestRuntime();
    startEntitlementRefresh(runtime);
    runtime.services.billing.setOutcome('pending');
    await purchasePro(runtime, 'yearly');

    runtime.services.billing.completePendingPurchase();

    await expect.poll(() => getTier(runtime)).toBe('pro');
  });

  it('retries an interrupted purchase by reading the entitlement, without buying again', async () => {
    const runtime = await createTestRuntime();
    const { billing } = runtime.services;
    startEntitlementRefresh(runtime);
    billing.setOutcome('unreachable');
    await expect(purchasePro(runtime, 'lifetime')).rejects.toThrow(BillingError);
    const purchaseOffer = vi.spyOn(billing, 'purchaseOffer');
    billing.setOutcome('purchased');
    billing.setEntitlement({ kind: 'lifetime', expiresAt: null });

    runtime.notifyForeground();

    await expect.poll(() => getTier(runtime)).toBe('pro');
    expect(purchaseOffer).not.toHaveBeenCalled();
  });
});
