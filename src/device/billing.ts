import { logError } from '@/shared/lib/logError';
import { type Billing, BillingError } from '@/shared/services/billing';
import type { StoreBillingModule, StorePurchase } from '@modules/store-billing/types';

import {
  createPurchaseRequest,
  getPurchaseOutcome,
  PRODUCT_IDS,
  selectEntitlement,
  selectOffers,
  selectStoreOffer,
  selectUnacknowledgedTokens,
  SUBSCRIPTION_IDS,
} from './billingRules';

function throwBillingError(cause: unknown): never {
  throw new BillingError('The store request failed', { cause });
}

export function createDeviceBilling(store: StoreBillingModule): Billing {
  async function getStoreOffers() {
    const offers = await store
      .getOffers(SUBSCRIPTION_IDS, [PRODUCT_IDS.lifetime])
      .catch(throwBillingError);
    if (offers.length === 0) {
      throw new BillingError(`The store lists none of ${Object.values(PRODUCT_IDS).join(', ')}`);
    }
    return offers;
  }

  /** The user has paid either way, and the next query retries a failed acknowledgement. */
  async function acknowledgePurchases(purchases: StorePurchase[]) {
    for (const purchaseToken of selectUnacknowledgedTokens(purchases)) {
      await store.acknowledgePurchase?.(purchaseToken).catch(logError);
    }
    return purchases;
  }

  const getPurchases = () => store.getPurchases().then(acknowledgePurchases, throwBillingError);

  const getCurrentEntitlement = async () => selectEntitlement(await getPurchases());

  return {
    getOffers: async () => selectOffers(await getStoreOffers()),
    async purchaseOffer(kind) {
      const offer = selectStoreOffer(await getStoreOffers(), kind);
      if (offer === undefined) {
        return 'refused';
      }
      const ownedPurchases = await getPurchases();
      if (selectEntitlement(ownedPurchases)?.kind === 'lifetime') {
        return 'purchased';
      }

      const result = await store
        .launchPurchase(createPurchaseRequest(offer, ownedPurchases))
        .catch(throwBillingError);
      switch (result.status) {
        case 'completed':
          return getPurchaseOutcome(await acknowledgePurchases(result.purchases));
        case 'alreadyOwned':
          return getPurchaseOutcome(await getPurchases());
        case 'deferred':
          return 'pending';
        case 'cancelled':
          return 'cancelled';
        case 'failed':
          return 'refused';
        case 'unreachable':
          throw new BillingError(`The store was unreachable while buying ${offer.productId}`);
      }
    },
    async restorePurchases() {
      await store.synchronizePurchases?.().catch(throwBillingError);
      return getCurrentEntitlement();
    },
    getCurrentEntitlement,
    subscribeToChanges(listener) {
      const subscription = store.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
