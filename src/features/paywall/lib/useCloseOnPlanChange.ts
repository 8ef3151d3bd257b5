import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { OfferKind } from '@/shared/services/billing';
import { navigateBack } from '@/shared/ui/screens/navigateBack';

/** Returns to the draft that opened the Paywall after a purchase, a restore or an approval. */
export function useCloseOnPlanChange(ownedKind: null | OfferKind, isBusy: boolean) {
  const [initialKind] = useState(ownedKind);
  const isFocused = useIsFocused();
  const shouldClose =
    isFocused &&
    !isBusy &&
    ownedKind !== null &&
    (ownedKind !== initialKind || ownedKind === 'lifetime');
  useEffect(() => {
    if (shouldClose) {
      navigateBack();
    }
  }, [shouldClose]);
}
