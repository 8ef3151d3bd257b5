import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';

import { useRouteCredential } from '../lib/useRouteCredential';
import { PastCycleForm } from './form/PastCycleForm';

export function EditCycleScreen() {
  const { cycleIndex, totals } = useRouteCredential();
  const cycle = totals?.credential.cycles.find((other) => other.cycleIndex === cycleIndex);

  return totals && cycle ? (
    <PastCycleForm title="Edit cycle" credential={totals.credential} cycle={cycle} />
  ) : (
    <NotFoundScreen title="We can’t find that cycle" />
  );
}
