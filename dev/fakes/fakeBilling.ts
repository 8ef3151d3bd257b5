import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Billing,
  BillingError,
  type Offer,
  type OfferKind,
  type PurchaseOutcome,
  type StoreEntitlement,
} from '@/shared/services/billing';
import type { Services } from '@/shared/services/services';

const TRIAL_DAY_COUNT = 7;

/** `unreachable` makes every call reject; the other values are the result of `purchaseOffer`. */
export type BillingOutcome = 'unreachable' | PurchaseOutcome;

interface BillingState {
  outcome: BillingOutcome;
  delayMs: number;
  entitlement: null | StoreEntitlement;
  pendingKind: null | OfferKind;
  isTrialUsed: boolean;
}

export interface FakeBilling extends Billing {
  store: StoreApi<BillingState>;
  setOutcome(outcome: BillingOutcome): void;
  setDelayMs(delayMs: number): void;
  /** Sets what the store account owns, without notifying subscribers. */
  setEntitlement(entitlement: null | StoreEntitlement): void;
  /** Ends the entitlement and notifies subscribers. A subscription also ends at its `expiresAt`. */
  expireEntitlement(): void;
  /** Grants the purchase that ended as `pending` and notifies subscribers. */
  completePendingPurchase(): void;
}

export function createFakeBilling({
  clock,
  networkMonitor,
}: Pick<Services, 'clock' | 'networkMonitor'>): FakeBilling {
  const store = createStore<BillingState>(() => ({
    outcome: 'purchased',
    delayMs: 0,
    entitlement: null,
    pendingKind: null,
    isTrialUsed: false,
  }));
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  async function simulateRequest(): Promise<PurchaseOutcome> {
    const { delayMs, outcome } = store.getState();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    const isOnline = await networkMonitor.isOnline();
    if (outcome === 'unreachable' || !isOnline) {
      throw new BillingError(`Store is unreachable (outcome: ${outcome}, isOnline: ${isOnline})`);
    }
    return outcome;
  }

  function getExpiryMs(kind: OfferKind): null | number {
    if (kind === 'lifetime') {
      return null;
    }
    if (kind === 'yearly' && !store.getState().isTrialUsed) {
      return addDays(clock.getTimeMs(), TRIAL_DAY_COUNT).getTime();
    }
    return addMonths(clock.getTimeMs(), kind === 'yearly' ? 12 : 1).getTime();
  }

  function grantEntitlement(kind: OfferKind) {
    store.setState(({ isTrialUsed }) => ({
      entitlement: { kind, expiresAt: getExpiryMs(kind) },
      pendingKind: null,
      isTrialUsed: isTrialUsed || kind === 'yearly',
    }));
  }

  async function getCurrentEntitlement() {
    await simulateRequest();
    const { entitlement } = store.getState();
    return (entitlement?.expiresAt ?? Infinity) > clock.getTimeMs() ? entitlement : null;
  }

  return {
    store,
    setOutcome: (outcome) => store.setState({ outcome }),
    setDelayMs: (delayMs) => store.setState({ delayMs }),
    setEntitlement: (entitlement) => store.setState({ entitlement }),
    expireEntitlement() {
      store.setState({ entitlement: null });
      notifyListeners();
    },
    completePendingPurchase() {
      const { pendingKind } = store.getState();
      if (pendingKind === null) {
        throw new Error('completePendingPurchase was called while pendingKind is null');
      }
      grantEntitlement(pendingKind);
      notifyListeners();
    },
    async getOffers(): Promise<Offer[]> {
      await simulateRequest();
      const trialDayCount = store.getState().isTrialUsed ? null : TRIAL_DAY_COUNT;
      return [
        { kind: 'monthly', displayPrice: '$3.99', trialDayCount: null },
        { kind: 'yearly', displayPrice: '$29.99', trialDayCount },
        { kind: 'lifetime', displayPrice: '$69.99', trialDayCount: null },
      ];
    },
    async purchaseOffer(kind) {
      const outcome = await simulateRequest();
      if (outcome === 'purchased') {
        grantEntitlement(kind);
      } else if (outcome === 'pending') {
        store.setState({ pendingKind: kind });
      }
      return outcome;
    },
    restorePurchases: getCurrentEntitlement,
    getCurrentEntitlement,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
