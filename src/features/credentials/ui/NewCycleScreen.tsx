import { getPreviousCycleDates } from '@/entities/credential/lib/cycleDates';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';

import { copyCycleRules } from '../lib/cycles';
import { useRouteCredential } from '../lib/useRouteCredential';
import { PastCycleForm } from './form/PastCycleForm';

export function NewCycleScreen() {
  const credential = useRouteCredential().totals?.credential;
  const earliestCycle = credential?.cycles[0];
  if (!credential || !earliestCycle) {
    return <NotFoundScreen />;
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
