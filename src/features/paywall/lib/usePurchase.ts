import { useState } from 'react';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { OfferKind, PurchaseOutcome } from '@/shared/services/billing';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';
import { showToast } from '@/shared/ui/toast/toastStore';

import { purchasePro } from './purchase';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string> = {
  purchased: 'Welcome to Perennial Pro.',
  cancelled: 'Purchase canceled. You weren’t charged.',
  refused: 'The store declined this purchase. Check your payment method and try again.',
  pending: 'Your purchase is waiting for approval.',
};

export function usePurchase() {
  const runtime = useRuntime();
  const [isPending, setIsPending] = useState(false);

  function reportOutcome(outcome: PurchaseOutcome) {
    setIsPending(outcome === 'pending');
    showToast({ message: OUTCOME_MESSAGES[outcome] });
    if (outcome === 'purchased') {
      playSaveHaptic();
    }
  }

  const startPurchase = (kind: OfferKind) =>
    purchasePro(runtime, kind).then(reportOutcome, showErrorToast);

  return { isPending, startPurchase };
}
