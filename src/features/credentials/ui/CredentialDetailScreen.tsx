import { router, useIsFocused } from 'expo-router';

import { getProgress } from '@/entities/progress/lib/progress';
import { useToday } from '@/shared/runtime/useToday';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { TextButton } from '@/shared/ui/TextButton';

import { useRouteCredential } from '../lib/useRouteCredential';
import { CredentialNotFoundScreen } from './CredentialNotFoundScreen';
import { CycleSelector } from './detail/CycleSelector';
import { DetailList } from './detail/DetailList';

export function CredentialDetailScreen() {
  const today = useToday();
  const { cycleIndex, totals } = useRouteCredential();
  const isFocused = useIsFocused();
  if (!totals) {
    // After Delete, the screen stays mounted for its exit transition.
    return isFocused ? <CredentialNotFoundScreen /> : null;
  }
  const { cycles, id, name } = totals.credential;
  const progress = getProgress(totals, today, cycleIndex);

  return (
    <StackScreen
      title={cycles.length > 1 ? <CycleSelector totals={totals} progress={progress} /> : name}
      isScrollable={false}
      trailing={
        <TextButton
          label="Edit"
          onPress={() => router.navigate({ pathname: '/credentials/[id]/edit', params: { id } })}
        />
      }
    >
      <DetailList key={progress.cycle.cycleIndex} progress={progress} />
    </StackScreen>
  );
}
