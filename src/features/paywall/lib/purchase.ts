import { saveEntitlement } from '@/entities/entitlement/service';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { OfferKind, PurchaseOutcome } from '@/shared/services/billing';

import { refreshEntitlement } from './entitlementRefresh';

/** Rejects with `BillingError` when the store is unreachable. */
export async function purchasePro(runtime: Runtime, kind: OfferKind): Promise<PurchaseOutcome> {
  const outcome = await runtime.services.billing.purchaseOffer(kind);
  if (outcome === 'purchased') {
    // Cached first, so that a buyer has Pro even when the store is unreachable for the next call.
    runtime.store.write((transaction) => saveEntitlement(transaction, { kind, expiresAt: null }));
    await refreshEntitlement(runtime);
  }
  return outcome;
}

/** Returns whether the store account owns Pro. Rejects with `BillingError` when it is unreachable. */
export async function restorePro({ services, store }: Runtime): Promise<boolean> {
  const storeEntitlement = await services.billing.restorePurchases();
  store.write((transaction) => saveEntitlement(transaction, storeEntitlement));
  return storeEntitlement !== null;
}
