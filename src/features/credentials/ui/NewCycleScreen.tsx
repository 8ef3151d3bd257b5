import { getPreviousCycleDates } from '@/entities/credential/lib/cycleDates';

import { copyCycleRules } from '../lib/cycles';
import { useRouteCredential } from '../lib/useRouteCredential';
import { CredentialNotFoundScreen } from './CredentialNotFoundScreen';
import { PastCycleForm } from './form/PastCycleForm';

export function NewCycleScreen() {
  const credential = useRouteCredential().totals?.credential;
  const earliestCycle = credential?.cycles[0];
  if (!credential || !earliestCycle) {
    return <CredentialNotFoundScreen />;
  }

  return (
    <PastCycleForm
      title="Add earlier cycle"
      credential={credential}
      cycle={{
        ...copyCycleRules(earliestCycle, getPreviousCycleDates(earliestCycle)),
        cycleIndex: earliestCycle.cycleIndex - 1,
      }}
    />
  );
}
