import { router } from 'expo-router';

import { DEFICIT_ADVICE } from '@/entities/progress/lib/headline';
import type { Progress } from '@/entities/progress/model';
import { formatHours } from '@/shared/lib/hours';
import { Banner } from '@/shared/ui/Banner';

/** A renewal starts with an "On track" status, which would hide the previous cycle's deficit. */
export function ShortCycleBanner({ progress }: { progress: Progress }) {
  if (progress.shortPreviousCycle === null) {
    return null;
  }
  const { cycle, deficitHours } = progress.shortPreviousCycle;

  return (
    <Banner
      tone="warning"
      title={`Your last cycle ended ${formatHours(deficitHours)} short`}
      message={DEFICIT_ADVICE}
      action={{
        label: 'View last cycle',
        onPress: () => router.setParams({ cycleIndex: String(cycle.cycleIndex) }),
      }}
    />
  );
}
