export type OfferKind = 'lifetime' | 'monthly' | 'yearly';

export interface Offer {
  kind: OfferKind;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  /** Null when the offer has no free trial or the user is not eligible for it. */
  trialDayCount: null | number;
}

export type PurchaseOutcome = 'cancelled' | 'pending' | 'purchased' | 'refused';

export interface StoreEntitlement {
  kind: OfferKind;
  /** Epoch milliseconds. Null for `lifetime` and on Google Play; in the past during a grace period. */
  expiresAt: null | number;
}

export class BillingError extends Error {
  readonly reason = 'unreachable';

  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BillingError';
  }
}

/** Each call rejects with `BillingError` when the store cannot be asked; null means "owns nothing". */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchaseOffer(kind: OfferKind): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<null | StoreEntitlement>;
  getCurrentEntitlement(): Promise<null | StoreEntitlement>;
  /** Reports a change made outside a call, such as a pending purchase that completed. */
  subscribeToChanges(listener: () => void): () => void;
}
