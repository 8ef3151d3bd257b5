import { useEffect, useState } from 'react';

import type { Offer, OfferKind } from '@/shared/services/billing';
import { useServices } from '@/shared/services/ServicesContext';

const DISPLAY_ORDER: OfferKind[] = ['yearly', 'monthly', 'lifetime'];

type OffersState =
  { status: 'failed' } | { status: 'loaded'; offers: Offer[] } | { status: 'loading' };

export function useOffers() {
  const { billing } = useServices();
  const [state, setState] = useState<OffersState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      billing.getOffers().then(
        (storeOffers) => {
          const offers = DISPLAY_ORDER.flatMap((kind) =>
            storeOffers.filter((offer) => offer.kind === kind),
          );
          setState(offers.length > 0 ? { status: 'loaded', offers } : { status: 'failed' });
        },
        () => setState({ status: 'failed' }),
      );
    }
  }, [billing, isLoading]);

  return {
    status: state.status,
    offers: state.status === 'loaded' ? state.offers : [],
    reloadOffers: () => setState({ status: 'loading' }),
  };
}
