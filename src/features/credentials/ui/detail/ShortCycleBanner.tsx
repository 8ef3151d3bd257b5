import { router } from 'expo-router';

import type { CredentialTotals, Progress } from '@/entities/progress/model';
import { formatHours } from '@/shared/lib/hours';
import { Banner } from '@/shared/ui/Banner';

import { findRecentShortCycle } from '../../lib/cycles';

interface ShortCycleBannerProps {
  totals: CredentialTotals;
  progress: Progress;
}

/** A renewal starts with an "On track" status, which would hide the previous cycle's deficit. */
export function ShortCycleBanner({ progress, totals }: ShortCycleBannerProps) {
  const shortProgress = findRecentShortCycle(totals, progress);
  if (shortProgress === null) {
    return null;
  }
  const { cycle, deficitHours } = shortProgress;

  return (
    <Banner
      tone="warning"
      title={`Your last cycle ended ${formatHours(deficitHours)} short`}
      message="Add any CE you haven’t logged yet, or ask your board about your options."
      action={{
        label: 'View last cycle',
        onPress: () => router.setParams({ cycleIndex: String(cycle.cycleIndex) }),
      }}
    />
  );
}
