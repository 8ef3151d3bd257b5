import { useStore } from 'zustand';

import type { BillingOutcome, FakeBilling } from '@dev/fakes/fakeBilling';

import { MenuAction, MenuChoice, MenuSection } from '../MenuControls';

const OUTCOME_OPTIONS: Record<string, BillingOutcome> = {
  Purchased: 'purchased',
  Cancelled: 'cancelled',
  Refused: 'refused',
  Pending: 'pending',
  Unreachable: 'unreachable',
};

export function BillingSection({ billing }: { billing: FakeBilling }) {
  const { delayMs, entitlement, outcome, pendingKind } = useStore(billing.store);

  return (
    <MenuSection title={`Billing (owns ${entitlement?.kind ?? 'nothing'})`}>
      <MenuChoice
        label="Billing outcome"
        onChange={billing.setOutcome}
        options={OUTCOME_OPTIONS}
        value={outcome}
      />
      <MenuChoice
        label="Billing delay"
        onChange={billing.setDelayMs}
        options={{ None: 0, '2 s': 2000, '30 s': 30_000 }}
        value={delayMs}
      />
      {entitlement && <MenuAction label="Expire purchase" onPress={billing.expireEntitlement} />}
      {pendingKind && (
        <MenuAction label="Complete pending purchase" onPress={billing.completePendingPurchase} />
      )}
    </MenuSection>
  );
}
